import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Card} from '../../../components/cards/Card';
import {TileRow} from '../../../components/cards/TileRow';
import {ProgressBar} from '../../../components/charts/ProgressBar';
import {AppText} from '../../../components/text/AppText';
import {Caption} from '../../../components/text/Caption';
import {formatIdentification} from '../../../components/text/formatIdentification';
import {ScoreText} from '../../../components/text/ScoreText';
import {getSeriesColor} from '../../../constants/colors';
import {SPACING} from '../../../constants/sizes';
import {COMPACT_MAX_FONT_SCALE} from '../../../constants/typography';
import {useStyles} from '../../../hooks/useStyles';
import {formatAuthor} from '../formatAuthor';

export function ComparedScores({evaluations, people, seriesNames}) {
  const {t} = useTranslation();
  const styles = useStyles(createStyles);
  return (
    <TileRow>
      {evaluations.map((evaluation, index) => (
        <Card key={evaluation.id} accessible style={styles.tile}>
          <View style={styles.texts}>
            <AppText variant="labelStrong" numberOfLines={3} maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
              {seriesNames[index]}
            </AppText>
            <Caption maxFontSizeMultiplier={1}>
              {[
                t(`common.kind.${evaluation.personKind}`),
                evaluation.periodLabel,
                formatIdentification(people[index]),
                formatAuthor(evaluation, t),
              ]
                .filter(Boolean)
                .join('\n')}
            </Caption>
          </View>
          <ScoreText variant="number" score={evaluation.score} maxFontSizeMultiplier={1} />
          <ProgressBar percentage={evaluation.score} color={getSeriesColor(index)} />
        </Card>
      ))}
    </TileRow>
  );
}

function createStyles({isCompact}) {
  return StyleSheet.create({
    tile: {
      flex: 1,
      gap: 0,
      paddingVertical: SPACING.md,
      paddingHorizontal: isCompact ? SPACING.sm : SPACING.md,
    },
    texts: {flexGrow: 1},
  });
}
