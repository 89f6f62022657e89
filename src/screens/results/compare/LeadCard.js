import {useTranslation} from 'react-i18next';
import {InsightCard} from '../../../components/cards/InsightCard';
import {useFormatters} from '../../../hooks/useFormatters';

/** States the result of compareEvaluations in words. */
export function LeadCard({comparison, seriesNames}) {
  const {lead, leaderAdvantage, runnerUpAdvantage} = comparison;
  const {t} = useTranslation();
  const {formatScore} = useFormatters();
  const leaderName = seriesNames[comparison.leaderIndex];
  const runnerUpName = seriesNames[comparison.runnerUpIndex];
  const isTie = lead === 0;
  const sentences = [
    leaderAdvantage &&
      t(isTie ? 'results.compare.aheadOn' : 'results.compare.biggestDifference', {
        name: leaderName,
        facetName: leaderAdvantage.facetName,
      }),
    runnerUpAdvantage &&
      t('results.compare.aheadOn', {name: runnerUpName, facetName: runnerUpAdvantage.facetName}),
  ];
  return (
    <InsightCard
      icon="scale-balance"
      accent="green"
      title={
        isTie
          ? t('results.compare.tie', {leaderName, runnerUpName})
          : t('results.compare.lead', {name: leaderName, points: formatScore(lead)})
      }
      description={sentences.filter(Boolean).join(' ')}
    />
  );
}
