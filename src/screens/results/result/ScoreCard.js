import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {Card} from '../../../components/cards/Card';
import {ScoreGauge} from '../../../components/charts/ScoreGauge';
import {StatusChip} from '../../../components/chips/StatusChip';
import {DifferentWeightsNotice} from '../../../components/feedback/DifferentWeightsNotice';
import {Row} from '../../../components/layout/Row';
import {Caption} from '../../../components/text/Caption';
import {joinDetails} from '../../../components/text/joinDetails';
import {Statistic} from '../../../components/text/Statistic';
import {SPACING} from '../../../constants/sizes';
import {useFormatters} from '../../../hooks/useFormatters';
import {useTheme} from '../../../hooks/useTheme';
import {selectEvaluationStatus} from '../../../redux/selectors/evaluationSelectors';
import {formatAuthor} from '../formatAuthor';

function getChangeColor(scoreChange) {
  if (scoreChange === 0) {
    return 'textPrimary';
  }
  return scoreChange > 0 ? 'successText' : 'errorText';
}

/** `insights` is the result of selectEvaluationInsights. */
export function ScoreCard({evaluation, insights: {change, ranking, employeeAverage}}) {
  const {t} = useTranslation();
  const {formatDate, formatScore, formatScoreChange} = useFormatters();
  const {isSingleColumn} = useTheme();
  const status = useSelector(state => selectEvaluationStatus(state, evaluation));
  const hasRank = ranking !== null && ranking.personCount > 1;

  return (
    <Card>
      <Row>
        <Caption style={styles.details}>
          {joinDetails(
            formatDate(evaluation.date),
            t(`common.kind.${evaluation.personKind}`),
            formatAuthor(evaluation, t),
          )}
        </Caption>
        <StatusChip status={status} />
      </Row>
      <ScoreGauge score={evaluation.score} />
      <Row gap="none" align="flex-start" style={isSingleColumn && styles.wideStatistics}>
        {change && (
          <Statistic
            valueText={formatScoreChange(change.scoreChange)}
            color={getChangeColor(change.scoreChange)}
            label={t('results.result.since', {periodLabel: change.previousEvaluation.periodLabel})}
          />
        )}
        {hasRank && (
          <Statistic valueText={t('results.result.rank', ranking)} label={t('results.result.inPosition')} />
        )}
        {employeeAverage && (
          <Statistic valueText={formatScore(employeeAverage.score)} label={t('results.employeeAverage')} />
        )}
      </Row>
      {(change?.hasDifferentWeights || ranking?.hasDifferentWeights) && (
        <DifferentWeightsNotice message={t('results.result.differentWeights')} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  details: {flex: 1},
  // Three labels need the card's padding too with large text on a narrow screen.
  wideStatistics: {marginHorizontal: -SPACING.md},
});
