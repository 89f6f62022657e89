import {JOIN_CODE_LENGTH} from '@facetwise/domain/limits.js';
import {useTranslation} from 'react-i18next';
import {string} from 'yup';
import {Notice} from '../../../components/feedback/Notice';
import {ROUTES} from '../../../navigation/routeNames';
import {joinWorkspace} from '../../../redux/thunks/workspaceThunks';
import {SingleFieldScreen} from '../SingleFieldScreen';
import {SwitchNotice} from './SwitchNotice';
import {useOpenAboveTabs} from './useOpenAboveTabs';

function createJoinCodeSchema(t) {
  const message = t('account.join.invalidCode');
  return string()
    .transform(code => code.replace(/[\s-]/g, ''))
    .required(message)
    .length(JOIN_CODE_LENGTH, message);
}

export function JoinWorkspaceScreen() {
  const {t} = useTranslation();
  const openAboveTabs = useOpenAboveTabs();

  return (
    <SingleFieldScreen
      title={t('account.join.title')}
      heading={{icon: 'key-outline', title: t('account.join.heading'), message: t('account.join.message')}}
      field={{
        label: t('account.workspaceCode'),
        autoCapitalize: 'characters',
        autoComplete: 'off',
        // The keyboard would cover the notices.
        autoFocus: false,
      }}
      schema={createJoinCodeSchema(t)}
      submitLabel={t('account.join.action')}
      errorMessages={{workspace_not_found: t('account.join.unknownCode')}}
      createThunk={joinWorkspace}
      onSuccess={() => openAboveTabs(ROUTES.PULL_STANDARDS)}
    >
      <SwitchNotice />
      <Notice
        icon="shield-lock-outline"
        title={t('account.join.privacyTitle')}
        message={t('account.join.privacy')}
      />
    </SingleFieldScreen>
  );
}
