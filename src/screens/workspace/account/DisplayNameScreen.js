import {MAX_DISPLAY_NAME_LENGTH} from '@facetwise/domain/limits.js';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {createNameFieldSchema} from '../../../components/inputs/fieldSchemas';
import {selectAccount} from '../../../redux/selectors/connectionSelectors';
import {selectSettings} from '../../../redux/selectors/settingsSelectors';
import {renameAccount} from '../../../redux/thunks/accountThunks';
import {SingleFieldScreen} from '../SingleFieldScreen';
import {useSignInSteps} from './useSignInSteps';

/** A step of the first sign-in, and the editor of the name afterwards. */
export function DisplayNameScreen({navigation}) {
  const {t} = useTranslation();
  const {displayName} = useSelector(selectAccount);
  const {userName} = useSelector(selectSettings);
  const openNextStep = useSignInSteps();
  const [isFirstSignIn] = useState(displayName === '');

  return (
    <SingleFieldScreen
      title={t('settings.userName.title')}
      heading={{
        icon: 'account-outline',
        title: t('account.name.heading'),
        message: t('account.name.message'),
      }}
      field={{label: t('common.name'), autoCapitalize: 'words', autoComplete: 'name'}}
      initialValue={displayName || userName}
      schema={createNameFieldSchema(t, MAX_DISPLAY_NAME_LENGTH).required(t('common.validation.nameRequired'))}
      submitLabel={t(isFirstSignIn ? 'common.continue' : 'common.save')}
      createThunk={renameAccount}
      onSuccess={isFirstSignIn ? openNextStep : () => navigation.goBack()}
    />
  );
}
