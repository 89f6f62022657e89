import {useTranslation} from 'react-i18next';
import {Card} from '../../../components/cards/Card';
import {LabeledBar} from '../../../components/charts/LabeledBar';
import {MarkerLegend} from '../../../components/charts/MarkerLegend';
import {Column} from '../../../components/layout/Column';
import {NoteText} from '../../../components/text/NoteText';
import {useFormatters} from '../../../hooks/useFormatters';

export function FacetScoresCard({scoredFacets, employeeAverage}) {
  const {t} = useTranslation();
  const {formatPercentage, formatScore} = useFormatters();
  return (
    <Card
      title={t('results.byFacet')}
      action={employeeAverage && <MarkerLegend label={t('results.employeeAverage')} />}
    >
      {scoredFacets.map(({facetId, facetName, weight, value, note}) => {
        const averageRating = employeeAverage?.ratingsByFacetId.get(facetId) ?? null;
        return (
          <Column key={facetId} gap="sm">
            <LabeledBar
              label={facetName}
              detail={t('common.weight', {weight})}
              valueText={formatPercentage(value)}
              percentage={value}
              markerPercentage={averageRating}
              markerDescription={
                averageRating !== null &&
                t('results.employeeAverageValue', {score: formatScore(averageRating)})
              }
            />
            <NoteText note={note} />
          </Column>
        );
      })}
    </Card>
  );
}
