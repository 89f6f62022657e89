import {alignFacets, DISAGREEMENT_SPREAD} from '@facetwise/domain/insights/comparison.js';
import {hasDifferentWeights} from '@facetwise/domain/insights/weights.js';
import {calculateAverageScore} from '@facetwise/domain/score.js';
import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/cards/Card';
import {FacetComparison} from '../../../components/charts/FacetComparison';
import {ScoreGauge} from '../../../components/charts/ScoreGauge';
import {Chip} from '../../../components/chips/Chip';
import {DifferentWeightsNotice} from '../../../components/feedback/DifferentWeightsNotice';
import {Row} from '../../../components/layout/Row';
import {Statistic} from '../../../components/text/Statistic';
import {useFormatters} from '../../../hooks/useFormatters';
import {formatMemberName} from './formatMemberName';

/** The average of `evaluations`, one per evaluator, and their ratings side by side. */
export function PanelResult({evaluations}) {
  const {t, i18n} = useTranslation();
  const {formatScore} = useFormatters();
  const scores = evaluations.map(evaluation => evaluation.score);
  const evaluatorNames = evaluations.map(({evaluator}) => formatMemberName(evaluator, t));

  return (
    <>
      <Card>
        <ScoreGauge score={calculateAverageScore(scores)} />
        {scores.length > 1 && (
          <Row gap="none">
            <Statistic valueText={formatScore(Math.min(...scores))} label={t('report.person.lowest')} />
            <Statistic valueText={scores.length} label={t('report.person.evaluators')} />
            <Statistic valueText={formatScore(Math.max(...scores))} label={t('report.person.highest')} />
          </Row>
        )}
        {hasDifferentWeights(evaluations) && <DifferentWeightsNotice />}
      </Card>
      <Card title={t('results.byFacet')}>
        {alignFacets(evaluations, i18n.language).map(facet => (
          <FacetComparison
            key={facet.facetId}
            facet={facet}
            seriesNames={evaluatorNames}
            chip={
              facet.spread >= DISAGREEMENT_SPREAD && (
                <Chip
                  tone="yellow"
                  icon="arrow-expand-horizontal"
                  label={t('report.person.disagreement', {spread: facet.spread})}
                />
              )
            }
          />
        ))}
      </Card>
    </>
  );
}
