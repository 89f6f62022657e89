import {isScored} from '@facetwise/domain/evaluations.js';
import {selectEvaluations} from './evaluationSelectors';
import {selectPersonCount} from './personSelectors';
import {selectProfiledPositions} from './positionSelectors';

/** Returns the next step toward a first score (profile, person or rating), or null once there is a score. */
export function selectFirstScoreStep(state) {
  if (selectEvaluations(state).some(isScored)) {
    return null;
  }
  if (selectProfiledPositions(state).length === 0) {
    return 'profile';
  }
  return selectPersonCount(state) === 0 ? 'person' : 'rating';
}
