import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Screen} from '../../../components/layout/Screen';
import {ScreenScrollView} from '../../../components/layout/ScreenScrollView';
import {RowGroup} from '../../../components/lists/RowGroup';
import {RequestBanner} from '../../../components/workspace/RequestBanner';
import {useRequest} from '../../../hooks/useRequest';
import {ROUTES} from '../../../navigation/routeNames';
import {
  selectIsCompiler,
  selectIsSignedIn,
  selectWorkspace,
} from '../../../redux/selectors/connectionSelectors';
import {useGetWorkspacesQuery} from '../../../redux/workspaceApi';
import {ActionRow} from '../ActionRow';
import {SignedOutNotice} from '../SignedOutNotice';
import {WorkspaceGuard} from '../WorkspaceGuard';
import {InviteCard} from './InviteCard';
import {useWorkspaceActions} from './useWorkspaceActions';

function WorkspaceDetails() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const workspace = useSelector(selectWorkspace);
  const isSignedIn = useSelector(selectIsSignedIn);
  const isCompiler = useSelector(selectIsCompiler);
  const request = useRequest();
  const actions = useWorkspaceActions(workspace, request.runRequest);
  // Another compiler may have replaced the code. Offline, the stored one is shown.
  useGetWorkspacesQuery(undefined, {refetchOnMountOrArgChange: true});

  function getRowTexts(textKey) {
    return {title: t(`account.${textKey}.title`), subtitle: t(`account.${textKey}.detail`)};
  }

  return (
    <Screen
      title={workspace.name}
      subtitle={t(`account.yourRole.${workspace.role}`)}
      headerContent={<RequestBanner request={request} />}
    >
      {isSignedIn ? (
        <ScreenScrollView>
          <InviteCard workspace={workspace} />
          <RowGroup>
            {isCompiler && (
              <ActionRow
                icon="account-group-outline"
                {...getRowTexts('members')}
                onPress={() => navigation.navigate(ROUTES.MEMBERS)}
              />
            )}
            {isCompiler && (
              <ActionRow icon="key-change" {...getRowTexts('newCode')} onPress={actions.confirmNewCode} />
            )}
            <ActionRow
              icon="swap-horizontal"
              {...getRowTexts('switch')}
              onPress={() => navigation.navigate(ROUTES.WORKSPACE_CHOOSER)}
            />
          </RowGroup>
          <RowGroup>
            <ActionRow
              icon="exit-to-app"
              {...getRowTexts('leave')}
              isDestructive
              onPress={actions.confirmLeave}
            />
            {isCompiler && (
              <ActionRow
                icon="trash-can-outline"
                {...getRowTexts('deleteWorkspace')}
                isDestructive
                onPress={actions.confirmDeletion}
              />
            )}
          </RowGroup>
        </ScreenScrollView>
      ) : (
        <ScreenScrollView>
          <SignedOutNotice />
          <RowGroup>
            <ActionRow
              icon="exit-to-app"
              {...getRowTexts('disconnect')}
              isDestructive
              onPress={actions.confirmDisconnect}
            />
          </RowGroup>
        </ScreenScrollView>
      )}
    </Screen>
  );
}

export function WorkspaceDetailsScreen() {
  return (
    <WorkspaceGuard>
      <WorkspaceDetails />
    </WorkspaceGuard>
  );
}
