// The rows of the Summary report's bar charts, for the screen and for the PDF.
import {translateFacetName} from '@facetwise/domain/catalog/translateRecords.js';
import {isStandard} from '@facetwise/domain/standards/standardItems.js';

export const SUMMARY_STATUSES = ['draft', 'complete', 'submitted'];

/** Returns one `{label, detail, valueText, percentage, facetBars}` per position of `summary`. */
export function createPositionBars(summary, {i18n: {t, language}, formatters: {formatScore}}) {
  // A local position can have the title of a standard one.
  const hasStandard = summary.positions.some(isStandard);

  return summary.positions.map(({title, origin, evaluationCount, averageScore, facets}) => ({
    label: hasStandard && origin === 'local' ? t('report.localTitle', {title}) : title,
    detail: t('common.evaluationCount', {count: evaluationCount}),
    valueText: formatScore(averageScore),
    percentage: averageScore,
    facetBars: facets.map(({facetId, name, ratingCount, averageRating}) => ({
      label: translateFacetName({facetId, facetName: name}, language),
      detail: ratingCount < evaluationCount ? t('common.evaluationCount', {count: ratingCount}) : null,
      valueText: formatScore(averageRating),
      percentage: averageRating,
    })),
  }));
}
