import {findUnscoredRatings} from '@facetwise/domain/evaluations.js';
import {MAX_COMMENT_LENGTH} from '@facetwise/domain/limits.js';
import {calculateShare, calculateTotalWeight, joinRatings} from '@facetwise/domain/score.js';
import {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Card} from '../../../components/cards/Card';
import {Notice} from '../../../components/feedback/Notice';
import {Column} from '../../../components/layout/Column';
import {ScreenList} from '../../../components/lists/ScreenList';
import {selectFacetsById} from '../../../redux/selectors/facetSelectors';
import {DraggedRatingProvider} from './DraggedRatingProvider';
import {FacetRatingCard} from './FacetRatingCard';
import {LiveScore} from './LiveScore';
import {NoteInput} from './NoteInput';
import {PeriodCard} from './PeriodCard';

/** `editor` is the result of useEvaluationFields. An entry of `profile` with a `facetName` keeps that name. */
export function RatingForm({editor, profile, personKind}) {
  const {fields, updateFields, updateRating} = editor;
  const {t} = useTranslation();
  const facetsById = useSelector(selectFacetsById);
  const [isPeriodExpanded, setIsPeriodExpanded] = useState(false);
  const listRef = useRef(null);
  const totalWeight = calculateTotalWeight(profile);
  const unscoredNames = findUnscoredRatings(profile, fields.ratings).map(
    ({facetId}) => facetsById[facetId].name,
  );

  function togglePeriodCard() {
    setIsPeriodExpanded(!isPeriodExpanded);
    listRef.current.scrollToOffset({offset: 0, animated: false});
  }

  function renderFacetCard({item: {facetId, facetName, weight, value, note}}) {
    // A restored evaluation can name a facet that this phone has no record of.
    const facet = facetsById[facetId] ?? {id: facetId};
    return (
      <FacetRatingCard
        facet={facet}
        name={facetName ?? facet.name}
        share={calculateShare(weight, totalWeight)}
        value={value}
        note={note}
        isInterview={personKind === 'candidate'}
        onChange={updateRating}
      />
    );
  }

  const listFooter = (
    <Column>
      {unscoredNames.length > 0 && (
        <Notice tone="warning" message={t('evaluator.rating.unscored', {names: unscoredNames.join(', ')})} />
      )}
      <Card title={t('evaluator.rating.comment')}>
        <NoteInput
          label={t('evaluator.rating.comment')}
          placeholder={t('evaluator.rating.commentExample')}
          maxLength={MAX_COMMENT_LENGTH}
          value={fields.comment}
          onChangeText={comment => updateFields({comment})}
        />
      </Card>
    </Column>
  );

  return (
    <DraggedRatingProvider>
      <LiveScore
        profile={profile}
        fields={fields}
        isPeriodExpanded={isPeriodExpanded}
        onPeriodPress={togglePeriodCard}
      />
      <ScreenList
        ref={listRef}
        hasItemGap
        data={joinRatings(profile, fields.ratings)}
        keyExtractor={({facetId}) => facetId}
        renderItem={renderFacetCard}
        // On Android, detaching a clipped row would close the keyboard of its note.
        removeClippedSubviews={false}
        ListHeaderComponent={
          isPeriodExpanded ? (
            <PeriodCard fields={fields} onChange={updateFields} onClose={togglePeriodCard} />
          ) : null
        }
        ListFooterComponent={listFooter}
      />
    </DraggedRatingProvider>
  );
}
