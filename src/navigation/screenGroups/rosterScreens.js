import {PasteNamesScreen} from '../../screens/share/roster/PasteNamesScreen';
import {RosterImportScreen} from '../../screens/share/roster/RosterImportScreen';
import {ROUTES} from '../routeNames';

export const ROSTER_SCREENS = {
  [ROUTES.PASTE_NAMES]: PasteNamesScreen,
  [ROUTES.ROSTER_IMPORT]: RosterImportScreen,
};
