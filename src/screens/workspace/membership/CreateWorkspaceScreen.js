import {MAX_WORKSPACE_NAME_LENGTH} from '@facetwise/domain/limits.js';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {showToast} from '../../../components/feedback/showToast';
import {createNameFieldSchema} from '../../../components/inputs/fieldSchemas';
import {ROUTES} from '../../../navigation/routeNames';
import {selectWorkspace} from '../../../redux/selectors/connectionSelectors';
import {createWorkspace} from '../../../redux/thunks/workspaceThunks';
import {SingleFieldScreen} from '../SingleFieldScreen';
import {SwitchNotice} from './SwitchNotice';
import {useOpenAboveTabs} from './useOpenAboveTabs';

export function CreateWorkspaceScreen() {
  const {t} = useTranslation();
  const openAboveTabs = useOpenAboveTabs();
  const workspace = useSelector(selectWorkspace);

  function handleCreated() {
    showToast(t('account.create.done'));
    openAboveTabs(ROUTES.WORKSPACE_DETAILS);
  }

  return (
    <SingleFieldScreen
      title={t('account.create.title')}
      heading={{
        icon: 'domain-plus',
        title: t('account.create.heading'),
        message: t('account.create.message'),
      }}
      field={{
        label: t('account.workspaceName'),
        autoCapitalize: 'words',
        // The keyboard would cover the SwitchNotice.
        autoFocus: !workspace,
      }}
      schema={createNameFieldSchema(t, MAX_WORKSPACE_NAME_LENGTH).required(
        t('common.validation.nameRequired'),
      )}
      submitLabel={t('account.create.action')}
      createThunk={createWorkspace}
      onSuccess={handleCreated}
    >
      <SwitchNotice />
    </SingleFieldScreen>
  );
}
