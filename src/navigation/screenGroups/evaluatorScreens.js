import {PersonFormScreen} from '../../screens/evaluator/personForm/PersonFormScreen';
import {RatingScreen} from '../../screens/evaluator/rating/RatingScreen';
import {ROUTES} from '../routeNames';

export const EVALUATOR_SCREENS = {
  [ROUTES.PERSON_FORM]: PersonFormScreen,
  [ROUTES.RATING]: RatingScreen,
};
