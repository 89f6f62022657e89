import {createFormatters} from '../../translations/createFormatters';
import {createI18n} from '../../translations/createI18n';
import {renderSummaryDocument} from './renderSummaryDocument';

function buildPositionSummary(overrides) {
  const facets = [{facetId: 'teamwork', name: 'Teamwork', ratingCount: 2, averageRating: 82.5}];
  return {title: 'Barista', origin: 'standard', evaluationCount: 2, averageScore: 70.5, facets, ...overrides};
}

function renderHtml(positions, sourceName = 'Northside Stores') {
  return renderSummaryDocument({
    summary: {statusCounts: {draft: 1, complete: 0, submitted: 1200}, periodLabels: [], positions},
    sourceName,
    subtitle: 'Q4 2026',
    i18n: createI18n('en'),
    formatters: createFormatters({language: 'en', decimalSeparator: '.'}),
  });
}

it('contains the count per status', () => {
  expect(renderHtml([]).match(/(?<=class="number">)[\d,]+/g)).toEqual(['1', '0', '1,200']);
});

it('contains the averages by position and by facet', () => {
  expect(renderHtml([buildPositionSummary()]).match(/(?<=<strong>)\d+\.\d/g)).toEqual(['70.5', '82.5']);
});

it('marks a local position that is listed beside a standard one', () => {
  expect(renderHtml([buildPositionSummary(), buildPositionSummary({origin: 'local'})])).toContain(
    'Barista · Local',
  );
});

it('escapes markup in the workspace name and in titles', () => {
  expect(renderHtml([buildPositionSummary({title: '<b>Chef</b>'})], '<b>Stores</b>')).not.toContain('<b>');
});
