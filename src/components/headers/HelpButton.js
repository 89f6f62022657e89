import {useRoute} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useOpenSheet} from '../../hooks/useOpenSheet';
import {IconButton} from '../buttons/IconButton';
import {HelpSheet} from '../sheets/HelpSheet';

export function HelpButton() {
  const {t} = useTranslation();
  const route = useRoute();
  const openSheet = useOpenSheet();
  return (
    <IconButton
      icon="help-circle-outline"
      label={t('common.help')}
      onPress={() => openSheet(<HelpSheet routeName={route.name} />)}
    />
  );
}
