import {LocalSummaryScreen} from '../../screens/report/LocalSummaryScreen';
import {PersonReportScreen} from '../../screens/report/person/PersonReportScreen';
import {SummaryReportScreen} from '../../screens/report/SummaryReportScreen';
import {ROUTES} from '../routeNames';

export const REPORT_SCREENS = {
  [ROUTES.SUMMARY_REPORT]: SummaryReportScreen,
  [ROUTES.LOCAL_SUMMARY]: LocalSummaryScreen,
  [ROUTES.PERSON_REPORT]: PersonReportScreen,
};
