import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {EmptyState} from '../../../components/feedback/EmptyState';
import {SectionHeader} from '../../../components/headers/SectionHeader';
import {Column} from '../../../components/layout/Column';
import {Screen} from '../../../components/layout/Screen';
import {CardList} from '../../../components/lists/CardList';
import {RowGroup} from '../../../components/lists/RowGroup';
import {ConfirmationSheet} from '../../../components/sheets/ConfirmationSheet';
import {getQueryData, QueryStatus} from '../../../components/workspace/QueryStatus';
import {useOpenSheet} from '../../../hooks/useOpenSheet';
import {useRequest} from '../../../hooks/useRequest';
import {ROUTES} from '../../../navigation/routeNames';
import {selectWorkspace} from '../../../redux/selectors/connectionSelectors';
import {useGetWorkspacesQuery} from '../../../redux/workspaceApi';
import {switchWorkspace} from '../../../redux/thunks/workspaceThunks';
import {ActionRow} from '../ActionRow';
import {useDisconnectWarning} from '../useDisconnectWarning';
import {WorkspaceRow} from '../WorkspaceRow';
import {useOpenAboveTabs} from './useOpenAboveTabs';

export function WorkspaceChooserScreen({navigation}) {
  const {t} = useTranslation();
  const openSheet = useOpenSheet();
  const openAboveTabs = useOpenAboveTabs();
  const {runRequest} = useRequest();
  const query = useGetWorkspacesQuery(undefined, {refetchOnMountOrArgChange: true});
  const workspaces = getQueryData(query);
  const currentWorkspace = useSelector(selectWorkspace);
  const disconnectWarning = useDisconnectWarning();

  function connectPhone(workspace) {
    runRequest(switchWorkspace(workspace), () => openAboveTabs(ROUTES.PULL_STANDARDS));
  }

  function confirmSwitch(workspace) {
    openSheet(
      <ConfirmationSheet
        icon="swap-horizontal"
        title={t('account.switch.confirmTitle')}
        message={`${t('account.switch.warning', {name: currentWorkspace.name})} ${disconnectWarning}`}
        confirmLabel={t('account.switch.action')}
        onConfirm={() => connectPhone(workspace)}
      />,
    );
  }

  function renderWorkspace(workspace) {
    if (workspace.id === currentWorkspace?.id) {
      return (
        <WorkspaceRow workspace={workspace} subtitle={t('account.chooser.current')} hasChevron={false} />
      );
    }
    return (
      <WorkspaceRow
        workspace={workspace}
        onPress={() => (currentWorkspace ? confirmSwitch(workspace) : connectPhone(workspace))}
      />
    );
  }

  function renderPlaceholder() {
    return workspaces ? (
      <EmptyState
        illustration="workspace"
        title={t('account.chooser.emptyTitle')}
        message={t('account.chooser.emptyMessage')}
      />
    ) : (
      <QueryStatus query={query} />
    );
  }

  return (
    <Screen title={t('account.chooser.title')}>
      <CardList
        data={workspaces ?? []}
        renderRow={renderWorkspace}
        ListEmptyComponent={renderPlaceholder()}
        ListHeaderComponent={
          <Column gap="lg">
            <RowGroup>
              <ActionRow
                icon="key-outline"
                accent="green"
                title={t('account.join.title')}
                subtitle={t('account.join.detail')}
                onPress={() => navigation.navigate(ROUTES.JOIN_WORKSPACE)}
              />
              <ActionRow
                icon="domain-plus"
                accent="purple"
                title={t('account.create.title')}
                subtitle={t('account.create.detail')}
                onPress={() => navigation.navigate(ROUTES.CREATE_WORKSPACE)}
              />
            </RowGroup>
            {workspaces?.length > 0 && <SectionHeader title={t('account.chooser.memberships')} />}
          </Column>
        }
      />
    </Screen>
  );
}
