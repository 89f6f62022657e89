import {getScoredFacets} from '@facetwise/domain/evaluations.js';
import {getRatingLevelIndex, RATING_LEVELS} from '@facetwise/domain/ratingLevels.js';
import {calculateShare, calculateTotalWeight} from '@facetwise/domain/score.js';
import {createHtml} from './createHtml';
import {renderBarRow, renderDocument} from './documentParts';

function renderDetail(label, value) {
  return value ? createHtml`<p><span class="secondary">${label}:</span> ${value}</p>` : '';
}

function renderOverview({evaluation, person, evaluatorName, i18n: {t}, formatters}) {
  return createHtml`
    <div class="columns">
      <div class="tile">
        <span class="secondary">${t('report.pdf.score')}</span>
        <strong class="number score">${formatters.formatScore(evaluation.score)}</strong>
        <span class="secondary">${t('report.pdf.scoreExplanation')}</span>
      </div>
      <div class="tile">
        ${renderDetail(t('evaluator.rating.date'), formatters.formatDate(evaluation.date))}
        ${renderDetail(t('report.pdf.evaluator'), evaluatorName)}
        ${renderDetail(t('evaluator.personForm.kind'), t(`common.kind.${evaluation.personKind}`))}
        ${renderDetail(t('evaluator.personForm.team'), person.team)}
        ${renderDetail(t('evaluator.personForm.externalId'), person.externalId)}
      </div>
    </div>`;
}

function renderFacets({evaluation, i18n: {t, language}, formatters: {formatPercentage}}) {
  const totalWeight = calculateTotalWeight(evaluation.profileSnapshot);
  const rows = getScoredFacets(evaluation, language).map(({facetName, weight, value, note}) => {
    const levelName = t(`common.levels.${RATING_LEVELS[getRatingLevelIndex(value)].key}`);
    return renderBarRow({
      label: facetName,
      detail: t('evaluator.rating.share', {share: formatPercentage(calculateShare(weight, totalWeight))}),
      valueText: `${levelName} · ${formatPercentage(value)}`,
      percentage: value,
      note,
    });
  });
  return createHtml`<h2>${t('results.byFacet')}</h2>${rows}`;
}

function renderCommentAndSignatures({evaluation: {comment, personKind}, person, evaluatorName, i18n: {t}}) {
  function renderSignature(role, name) {
    return createHtml`<div><p class="secondary">${t('report.pdf.signature', {role})}</p><p>${name}</p></div>`;
  }

  return createHtml`
    <div class="unbroken">
      ${comment ? createHtml`<h2>${t('evaluator.rating.comment')}</h2><p class="text">${comment}</p>` : ''}
      <div class="columns signatures unbroken">
        ${renderSignature(t('report.pdf.evaluator'), evaluatorName)}
        ${renderSignature(t(`common.kind.${personKind}`), person.name)}
      </div>
    </div>`;
}

/**
 * Returns the HTML of a document for the evaluated person, so it holds nobody else's score and no rank.
 * `context` is `{evaluation, person, positionTitle, evaluatorName, i18n, formatters}`.
 */
export function renderEvaluationDocument(context) {
  const {evaluation, person, positionTitle, i18n} = context;
  return renderDocument({
    i18n,
    documentType: i18n.t(`report.pdf.documentType.${evaluation.personKind}`),
    title: person.name,
    subtitle: `${positionTitle} · ${evaluation.periodLabel}`,
    content: [renderOverview(context), renderFacets(context), renderCommentAndSignatures(context)],
  });
}
