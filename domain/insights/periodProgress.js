import {isDraft, isScored} from '../evaluations.js';

/**
 * Returns done, draft or notStarted for one person's `evaluations`. A draft counts whatever its period, because it
 * is unfinished work in any case.
 */
export function getPeriodProgress(evaluations, periodLabel) {
  if (evaluations.some(evaluation => isScored(evaluation) && evaluation.periodLabel === periodLabel)) {
    return 'done';
  }
  return evaluations.some(isDraft) ? 'draft' : 'notStarted';
}
