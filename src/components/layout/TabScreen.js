import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {ROUTES} from '../../navigation/routeNames';
import {SyncBar} from '../workspace/SyncBar';
import {Screen} from './Screen';

/** The Screen of a bottom tab: a large title, Settings, the sync bar, and no back button. */
export function TabScreen({headerContent, ...screenProps}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const settingsAction = {
    icon: 'cog-outline',
    label: t('settings.title'),
    onPress: () => navigation.navigate(ROUTES.SETTINGS),
  };
  return (
    <Screen
      isRoot
      actions={[settingsAction]}
      headerContent={
        <>
          {headerContent}
          <SyncBar />
        </>
      }
      {...screenProps}
    />
  );
}
