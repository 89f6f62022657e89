import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Card} from '../../../components/cards/Card';
import {TileRow} from '../../../components/cards/TileRow';
import {ProgressBar} from '../../../components/charts/ProgressBar';
import {ListRow} from '../../../components/lists/ListRow';
import {RowGroup} from '../../../components/lists/RowGroup';
import {AppText} from '../../../components/text/AppText';
import {Caption} from '../../../components/text/Caption';
import {formatIdentification} from '../../../components/text/formatIdentification';
import {joinDetails} from '../../../components/text/joinDetails';
import {ScoreText} from '../../../components/text/ScoreText';
import {getSeriesColor} from '../../../constants/colors';
import {SPACING} from '../../../constants/sizes';
import {COMPACT_MAX_FONT_SCALE} from '../../../constants/typography';
import {useTheme} from '../../../hooks/useTheme';
import {formatAuthor} from '../formatAuthor';

const MAX_TILE_COUNT = 2;

function ScoreTile({name, details, score, color}) {
  return (
    <Card accessible style={styles.tile}>
      <View style={styles.tileTexts}>
        <AppText variant="heading" numberOfLines={3}>
          {name}
        </AppText>
        <Caption numberOfLines={5}>{details.join('\n')}</Caption>
      </View>
      <ScoreText variant="number" score={score} />
      <ProgressBar percentage={score} color={color} />
    </Card>
  );
}

function ScoreRow({name, details, score, color}) {
  return (
    <View accessible style={styles.row}>
      <ListRow
        title={name}
        subtitle={joinDetails(...details)}
        trailing={<ScoreText variant="title" score={score} maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE} />}
      />
      <ProgressBar percentage={score} color={color} />
    </View>
  );
}

/** Shows the scores side by side, or one below the other where tiles would be too narrow for a name. */
export function ComparedScores({evaluations, people, seriesNames}) {
  const {t} = useTranslation();
  const {isCompact} = useTheme();
  const isStacked = isCompact || evaluations.length > MAX_TILE_COUNT;
  const Container = isStacked ? RowGroup : TileRow;
  const Score = isStacked ? ScoreRow : ScoreTile;

  return (
    <Container>
      {evaluations.map((evaluation, index) => (
        <Score
          key={evaluation.id}
          name={seriesNames[index]}
          details={[
            joinDetails(t(`common.kind.${evaluation.personKind}`), evaluation.periodLabel),
            formatAuthor(evaluation, t),
            formatIdentification(people[index]),
          ].filter(Boolean)}
          score={evaluation.score}
          color={getSeriesColor(index)}
        />
      ))}
    </Container>
  );
}

const styles = StyleSheet.create({
  tile: {flex: 1, gap: SPACING.xs},
  tileTexts: {flexGrow: 1},
  row: {paddingBottom: SPACING.lg},
});
