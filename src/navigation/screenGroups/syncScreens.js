import {PublishStandardsScreen} from '../../screens/workspace/publish/PublishStandardsScreen';
import {PullStandardsScreen} from '../../screens/workspace/pull/PullStandardsScreen';
import {SubmitEvaluationsScreen} from '../../screens/workspace/submit/SubmitEvaluationsScreen';
import {ROUTES} from '../routeNames';

export const SYNC_SCREENS = {
  [ROUTES.PULL_STANDARDS]: PullStandardsScreen,
  [ROUTES.PUBLISH_STANDARDS]: PublishStandardsScreen,
  [ROUTES.SUBMIT_EVALUATIONS]: SubmitEvaluationsScreen,
};
