import {isImported} from '@facetwise/domain/evaluations.js';

/** Returns a text such as "By Marta Silva" for a colleague's `evaluation`, or null for the user's own. */
export function formatAuthor(evaluation, t) {
  if (!isImported(evaluation)) {
    return null;
  }
  return evaluation.evaluatorName
    ? t('results.author', {name: evaluation.evaluatorName})
    : t('results.unnamedAuthor');
}
