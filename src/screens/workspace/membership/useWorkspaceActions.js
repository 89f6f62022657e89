import {getNameKey} from '@facetwise/domain/names.js';
import {useTranslation} from 'react-i18next';
import {string} from 'yup';
import {Notice} from '../../../components/feedback/Notice';
import {showToast} from '../../../components/feedback/showToast';
import {ConfirmationSheet} from '../../../components/sheets/ConfirmationSheet';
import {TextPromptSheet} from '../../../components/sheets/TextPromptSheet';
import {useOpenSheet} from '../../../hooks/useOpenSheet';
import {
  deleteWorkspace,
  disconnectPhone,
  leaveWorkspace,
  replaceJoinCode,
} from '../../../redux/thunks/workspaceThunks';
import {useDisconnectWarning} from '../useDisconnectWarning';

/** Returns the functions that confirm an action on `workspace` and then pass its thunk to `runRequest`. */
export function useWorkspaceActions(workspace, runRequest) {
  const {t} = useTranslation();
  const openSheet = useOpenSheet();
  const disconnectWarning = useDisconnectWarning();

  function confirmNewCode() {
    openSheet(
      <ConfirmationSheet
        icon="key-change"
        title={t('account.newCode.confirmTitle')}
        message={t('account.newCode.message')}
        confirmLabel={t('account.newCode.action')}
        onConfirm={() => runRequest(replaceJoinCode(), () => showToast(t('account.newCode.done')))}
      />,
    );
  }

  function confirmDeparture(textKey, thunk) {
    openSheet(
      <ConfirmationSheet
        icon="exit-to-app"
        title={t(`account.${textKey}.confirmTitle`)}
        message={disconnectWarning}
        confirmLabel={t(`account.${textKey}.action`)}
        isDestructive
        onConfirm={() => runRequest(thunk)}
      />,
    );
  }

  function confirmDeletion() {
    const isWorkspaceName = (name = '') => getNameKey(name) === getNameKey(workspace.name);
    openSheet(
      <TextPromptSheet
        title={t('account.deleteWorkspace.title')}
        label={t('account.workspaceName')}
        hint={t('account.deleteWorkspace.hint', {name: workspace.name})}
        schema={string().test(
          'isWorkspaceName',
          () => t('account.deleteWorkspace.hint', {name: workspace.name}),
          isWorkspaceName,
        )}
        autoFocus={false}
        autoCorrect={false}
        submitLabel={t('common.delete')}
        submitVariant="destructive"
        onSubmit={() => runRequest(deleteWorkspace())}
      >
        <Notice tone="error" message={t('account.deleteWorkspace.message')} />
      </TextPromptSheet>,
    );
  }

  return {
    confirmNewCode,
    confirmDeletion,
    confirmLeave: () => confirmDeparture('leave', leaveWorkspace()),
    confirmDisconnect: () => confirmDeparture('disconnect', disconnectPhone()),
  };
}
