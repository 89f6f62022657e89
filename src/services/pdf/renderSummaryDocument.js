import {createPositionBars, SUMMARY_STATUSES} from '../summaryBars';
import {createHtml} from './createHtml';
import {renderBarRow, renderDocument} from './documentParts';

/** Returns the HTML of the Summary report. `sourceName` names the workspace or phone; `subtitle` the filters. */
export function renderSummaryDocument({summary, sourceName, subtitle, i18n, formatters}) {
  const {t} = i18n;
  const positionBars = createPositionBars(summary, {i18n, formatters});
  const statusTiles = SUMMARY_STATUSES.map(
    status => createHtml`
      <div class="tile">
        <span class="secondary">${t(`common.status.${status}`)}</span>
        <strong class="number">${formatters.formatCount(summary.statusCounts[status])}</strong>
      </div>`,
  );
  const facetSections = positionBars.map(
    ({label, facetBars}) => createHtml`
      <div class="unbroken">
        <h2>${t('report.overview.byFacet')}: ${label}</h2>
        ${facetBars.map(renderBarRow)}
      </div>`,
  );
  const content = createHtml`
    <div class="columns">${statusTiles}</div>
    <h2>${t('report.overview.byPosition')}</h2>
    ${positionBars.map(renderBarRow)}
    ${facetSections}`;
  return renderDocument({i18n, documentType: t('report.title'), title: sourceName, subtitle, content});
}
