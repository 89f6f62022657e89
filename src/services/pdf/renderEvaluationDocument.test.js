import {buildEvaluation, buildPerson} from '@facetwise/domain/testing/builders.js';
import {createFormatters} from '../../translations/createFormatters';
import {createI18n} from '../../translations/createI18n';
import {renderEvaluationDocument} from './renderEvaluationDocument';

function renderHtml({language = 'en', decimalSeparator = '.', ...overrides} = {}) {
  return renderEvaluationDocument({
    evaluation: buildEvaluation(),
    person: buildPerson(),
    positionTitle: 'Barista',
    evaluatorName: 'Marta Silva',
    i18n: createI18n(language),
    formatters: createFormatters({language, decimalSeparator}),
    ...overrides,
  });
}

function renderWithTextInEveryField(text) {
  return renderHtml({
    evaluation: buildEvaluation({
      periodLabel: text,
      comment: text,
      profileSnapshot: [{facetId: 'facet-1', facetName: text, weight: 5}],
      ratings: [{facetId: 'facet-1', value: 50, note: text}],
    }),
    person: buildPerson({name: text, team: text, externalId: text}),
    positionTitle: text,
    evaluatorName: text,
  });
}

it('contains the score', () => {
  expect(renderHtml()).toContain('>76.0<');
});

it('draws one bar per facet, as wide as its rating', () => {
  expect(renderHtml().match(/(?<=class="fill" style="width: )\d+/g)).toEqual(['90', '20']);
});

it('has a signature line for the evaluator and one for the person', () => {
  expect(renderHtml().match(/\w+(?=: signature and date)/g)).toEqual(['Evaluator', 'Employee']);
});

it('translates common facets into the language of the app', () => {
  expect(renderHtml({language: 'pt'})).toContain('Trabalho em equipe');
});

it('escapes markup in every user-entered field', () => {
  expect(renderWithTextInEveryField('<script>alert(1)</script>')).not.toContain('<script');
});

it('keeps formulas, line breaks and emoji in a note', () => {
  expect(renderWithTextInEveryField('=1+1\n😀')).toContain('<p class="note text">=1+1\n😀</p>');
});
