import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {ROUTES} from '../../navigation/routeNames';
import {Screen} from './Screen';

/** The Screen of a bottom tab: a large title, Settings, and no back button. */
export function TabScreen(screenProps) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const settingsAction = {
    icon: 'cog-outline',
    label: t('settings.title'),
    onPress: () => navigation.navigate(ROUTES.SETTINGS),
  };
  return <Screen isRoot actions={[settingsAction]} {...screenProps} />;
}
