import {countRatedFacets, upsertRating} from '@facetwise/domain/evaluations.js';
import {calculateScore, joinRatings} from '@facetwise/domain/score.js';
import {useContext} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {ProgressBar} from '../../../components/charts/ProgressBar';
import {FilterChip} from '../../../components/chips/FilterChip';
import {Column} from '../../../components/layout/Column';
import {Row} from '../../../components/layout/Row';
import {Caption} from '../../../components/text/Caption';
import {joinDetails} from '../../../components/text/joinDetails';
import {ScoreText} from '../../../components/text/ScoreText';
import {HEADER_BORDER_WIDTH, SPACING} from '../../../constants/sizes';
import {COMPACT_MAX_FONT_SCALE} from '../../../constants/typography';
import {useFormatters} from '../../../hooks/useFormatters';
import {useIsKeyboardVisible} from '../../../hooks/useIsKeyboardVisible';
import {useStyles} from '../../../hooks/useStyles';
import {useTheme} from '../../../hooks/useTheme';
import {DraggedRatingContext} from './DraggedRatingProvider';

// The height must not change during a drag, or the sliders below would move.
const SINGLE_LINE_PROPS = {numberOfLines: 1, maxFontSizeMultiplier: COMPACT_MAX_FONT_SCALE};

export function LiveScore({profile, fields, isPeriodExpanded, onPeriodPress}) {
  const {t} = useTranslation();
  const {formatShortDate} = useFormatters();
  const {isCompact} = useTheme();
  const styles = useStyles(createStyles);
  const draggedRating = useContext(DraggedRatingContext);
  const isKeyboardVisible = useIsKeyboardVisible();

  // With the keyboard open, a small screen has no height for both this panel and the note.
  if (isKeyboardVisible) {
    return null;
  }

  const ratings = draggedRating
    ? upsertRating(fields.ratings, draggedRating.facetId, draggedRating)
    : fields.ratings;
  const ratedCount = countRatedFacets(profile, ratings);
  const periodAndDate = joinDetails(fields.periodLabel, formatShortDate(fields.date));

  return (
    <Column gap="sm" style={styles.panel}>
      <Row gap="sm" justify="space-between">
        <Row accessible>
          <ScoreText
            variant="number"
            score={calculateScore(joinRatings(profile, ratings))}
            {...SINGLE_LINE_PROPS}
          />
          <View>
            <Caption {...SINGLE_LINE_PROPS}>{t('evaluator.rating.provisional')}</Caption>
            <Caption {...SINGLE_LINE_PROPS}>
              {t('evaluator.ratedCount', {ratedCount, facetCount: profile.length})}
            </Caption>
          </View>
        </Row>
        <FilterChip
          icon="calendar-blank-outline"
          label={isCompact ? fields.periodLabel : periodAndDate}
          accessibilityLabel={`${t('evaluator.rating.periodAndDate')}: ${periodAndDate}`}
          isSelected={isPeriodExpanded}
          onPress={onPeriodPress}
        />
      </Row>
      <ProgressBar percentage={(100 * ratedCount) / profile.length} />
    </Column>
  );
}

function createStyles({colors, gutter}) {
  return StyleSheet.create({
    panel: {
      // Covers the border of the header above, so that both look like one bar.
      marginTop: -HEADER_BORDER_WIDTH,
      paddingHorizontal: gutter,
      paddingBottom: SPACING.md,
      borderBottomWidth: 1,
      borderBottomColor: colors.border,
      backgroundColor: colors.surface,
    },
  });
}
