import {SettingsScreen} from '../screens/settings/SettingsScreen';
import {ROUTES} from './routeNames';
import {ACCOUNT_SCREENS} from './screenGroups/accountScreens';
import {EVALUATOR_SCREENS} from './screenGroups/evaluatorScreens';
import {FILES_SCREENS} from './screenGroups/filesScreens';
import {PROFILER_SCREENS} from './screenGroups/profilerScreens';
import {REPORT_SCREENS} from './screenGroups/reportScreens';
import {RESULT_SCREENS} from './screenGroups/resultScreens';
import {ROSTER_SCREENS} from './screenGroups/rosterScreens';
import {SYNC_SCREENS} from './screenGroups/syncScreens';

/** The screens above the tabs, by route name. */
export const STACK_SCREENS = {
  [ROUTES.SETTINGS]: SettingsScreen,
  ...PROFILER_SCREENS,
  ...EVALUATOR_SCREENS,
  ...RESULT_SCREENS,
  ...FILES_SCREENS,
  ...ROSTER_SCREENS,
  ...ACCOUNT_SCREENS,
  ...SYNC_SCREENS,
  ...REPORT_SCREENS,
};
