import {MAX_DISPLAY_NAME_LENGTH} from '@facetwise/domain/limits.js';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {selectSettings} from '../../redux/selectors/settingsSelectors';
import {updateSettings} from '../../redux/slices/settingsSlice';
import {createNameFieldSchema} from '../inputs/fieldSchemas';
import {TextPromptSheet} from './TextPromptSheet';

/** Edits `settings.userName`, then calls `onSaved` if it is given. */
export function UserNameSheet({onSaved}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const settings = useSelector(selectSettings);

  function saveUserName(userName) {
    dispatch(updateSettings({userName}));
    onSaved?.();
  }

  return (
    <TextPromptSheet
      title={t('settings.userName.title')}
      label={t('common.name')}
      hint={t('settings.userName.hint')}
      initialValue={settings.userName}
      schema={createNameFieldSchema(t, MAX_DISPLAY_NAME_LENGTH)}
      autoCapitalize="words"
      autoComplete="name"
      onSubmit={saveUserName}
    />
  );
}
