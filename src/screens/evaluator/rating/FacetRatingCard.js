import {MAX_NOTE_LENGTH} from '@facetwise/domain/limits.js';
import {memo, useContext, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {LinkButton} from '../../../components/buttons/LinkButton';
import {Card} from '../../../components/cards/Card';
import {Notice} from '../../../components/feedback/Notice';
import {RatingSlider} from '../../../components/inputs/RatingSlider';
import {Row} from '../../../components/layout/Row';
import {SPACING} from '../../../constants/sizes';
import {SetDraggedRatingContext} from './DraggedRatingProvider';
import {FacetHeading} from './FacetHeading';
import {NoteInput} from './NoteInput';
import {RatingGuide} from './RatingGuide';

export const FacetRatingCard = memo(function FacetRatingCard({
  facet,
  name,
  share,
  value,
  note,
  isInterview,
  onChange,
}) {
  const {t} = useTranslation();
  const setDraggedRating = useContext(SetDraggedRatingContext);
  const [draggedValue, setDraggedValue] = useState(null);
  const [isNoteVisible, setIsNoteVisible] = useState(note !== '');
  const shownValue = draggedValue ?? value;

  function handleDrag(newValue) {
    setDraggedValue(newValue);
    setDraggedRating({facetId: facet.id, value: newValue});
  }

  function commitValue(newValue) {
    setDraggedValue(null);
    setDraggedRating(null);
    onChange(facet.id, {value: newValue});
  }

  return (
    <Card style={styles.card}>
      <FacetHeading name={name} share={share} value={shownValue} />
      {isInterview && facet.interviewQuestion ? (
        <View style={styles.question}>
          <Notice icon="chat-question-outline" message={facet.interviewQuestion} />
        </View>
      ) : null}
      <RatingGuide facet={facet} value={shownValue} />
      <RatingSlider
        label={name}
        value={value}
        isDragging={draggedValue !== null}
        onDrag={handleDrag}
        onChange={commitValue}
      />
      {isNoteVisible && (
        <NoteInput
          label={t('evaluator.rating.noteOn', {name})}
          placeholder={t('evaluator.rating.noteExample')}
          maxLength={MAX_NOTE_LENGTH}
          autoFocus={note === ''}
          value={note}
          onChangeText={newNote => onChange(facet.id, {note: newNote})}
        />
      )}
      <Row justify={isNoteVisible ? 'flex-end' : 'space-between'} isWrapping style={styles.links}>
        {!isNoteVisible && (
          <LinkButton
            icon="note-plus-outline"
            label={t('evaluator.rating.addNote')}
            accessibilityLabel={`${t('evaluator.rating.addNote')}: ${name}`}
            onPress={() => setIsNoteVisible(true)}
          />
        )}
        {value !== null && (
          <LinkButton
            color="textSecondary"
            label={t('evaluator.rating.clear')}
            accessibilityLabel={`${t('evaluator.rating.clear')}: ${name}`}
            onPress={() => commitValue(null)}
          />
        )}
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {gap: SPACING.xs, paddingBottom: SPACING.xs},
  question: {marginVertical: SPACING.xs},
  links: {minHeight: SPACING.md, marginTop: -SPACING.xs},
});
