import {CompareScreen} from '../../screens/results/compare/CompareScreen';
import {EvaluationHistoryScreen} from '../../screens/results/history/EvaluationHistoryScreen';
import {RankingScreen} from '../../screens/results/ranking/RankingScreen';
import {EvaluationResultScreen} from '../../screens/results/result/EvaluationResultScreen';
import {ROUTES} from '../routeNames';

export const RESULT_SCREENS = {
  [ROUTES.EVALUATION_HISTORY]: EvaluationHistoryScreen,
  [ROUTES.EVALUATION_RESULT]: EvaluationResultScreen,
  [ROUTES.RANKING]: RankingScreen,
  [ROUTES.COMPARE]: CompareScreen,
};
