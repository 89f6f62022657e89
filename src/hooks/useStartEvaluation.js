import {isDraft} from '@facetwise/domain/evaluations.js';
import {useNavigation} from '@react-navigation/native';
import {useStore} from 'react-redux';
import {ROUTES} from '../navigation/routeNames';
import {selectPersonEvaluations} from '../redux/selectors/evaluationSelectors';

/** Returns a function that opens the draft of `personId`, or a new evaluation if there is no draft. */
export function useStartEvaluation() {
  const navigation = useNavigation();
  const store = useStore();

  return function startEvaluation({personId, periodLabel}) {
    const draft = selectPersonEvaluations(store.getState(), personId).find(isDraft);
    navigation.navigate(ROUTES.RATING, {personId, periodLabel, evaluationId: draft?.id});
  };
}
