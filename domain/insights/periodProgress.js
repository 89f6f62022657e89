import {isScored} from '../evaluations.js';

/** Returns done, draft or notStarted for those of one person's `evaluations` that are in `periodLabel`. */
export function getPeriodProgress(evaluations, periodLabel) {
  const periodEvaluations = evaluations.filter(evaluation => evaluation.periodLabel === periodLabel);
  if (periodEvaluations.length === 0) {
    return 'notStarted';
  }
  return periodEvaluations.some(isScored) ? 'done' : 'draft';
}
