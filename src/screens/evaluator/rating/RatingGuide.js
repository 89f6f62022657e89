import {getRatingLevelIndex, RATING_LEVELS} from '@facetwise/domain/ratingLevels.js';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Caption} from '../../../components/text/Caption';

function Sentence({isVisible, children}) {
  return (
    <Caption aria-hidden={!isVisible} style={[styles.sentence, !isVisible && styles.invisible]}>
      {children}
    </Caption>
  );
}

/**
 * Shows the sentence for the level of `value`, or the facet's description while unrated. All sentences are laid out
 * on top of one another, so the height is that of the longest and the slider below never moves.
 */
export function RatingGuide({facet, value}) {
  const {t} = useTranslation();
  const currentLevelIndex = value === null ? null : getRatingLevelIndex(value);
  return (
    <View style={styles.container}>
      <Sentence isVisible={value === null}>{facet.description}</Sentence>
      {RATING_LEVELS.map(({key}, levelIndex) => (
        <Sentence key={key} isVisible={levelIndex === currentLevelIndex}>
          <Caption variant="captionStrong">{t(`common.levels.${key}`)}.</Caption>{' '}
          {facet.levelDescriptions?.[levelIndex]}
        </Sentence>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {flexDirection: 'row'},
  sentence: {width: '100%', marginRight: '-100%'},
  invisible: {opacity: 0},
});
