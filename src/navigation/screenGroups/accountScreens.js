import {AccountScreen} from '../../screens/workspace/account/AccountScreen';
import {CodeEntryScreen} from '../../screens/workspace/account/CodeEntryScreen';
import {DisplayNameScreen} from '../../screens/workspace/account/DisplayNameScreen';
import {SignInScreen} from '../../screens/workspace/account/SignInScreen';
import {MembersScreen} from '../../screens/workspace/members/MembersScreen';
import {CreateWorkspaceScreen} from '../../screens/workspace/membership/CreateWorkspaceScreen';
import {JoinWorkspaceScreen} from '../../screens/workspace/membership/JoinWorkspaceScreen';
import {WorkspaceChooserScreen} from '../../screens/workspace/membership/WorkspaceChooserScreen';
import {WorkspaceDetailsScreen} from '../../screens/workspace/membership/WorkspaceDetailsScreen';
import {ROUTES} from '../routeNames';

export const ACCOUNT_SCREENS = {
  [ROUTES.SIGN_IN]: SignInScreen,
  [ROUTES.CODE_ENTRY]: CodeEntryScreen,
  [ROUTES.DISPLAY_NAME]: DisplayNameScreen,
  [ROUTES.ACCOUNT]: AccountScreen,
  [ROUTES.WORKSPACE_CHOOSER]: WorkspaceChooserScreen,
  [ROUTES.CREATE_WORKSPACE]: CreateWorkspaceScreen,
  [ROUTES.JOIN_WORKSPACE]: JoinWorkspaceScreen,
  [ROUTES.WORKSPACE_DETAILS]: WorkspaceDetailsScreen,
  [ROUTES.MEMBERS]: MembersScreen,
};
