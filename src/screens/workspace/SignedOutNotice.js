import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {Notice} from '../../components/feedback/Notice';
import {ROUTES} from '../../navigation/routeNames';

export function SignedOutNotice() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  return (
    <Notice
      tone="warning"
      icon="account-alert-outline"
      title={t('account.signedOut.title')}
      message={t('account.signedOut.message')}
      action={{label: t('account.signedOut.action'), onPress: () => navigation.navigate(ROUTES.SIGN_IN)}}
    />
  );
}
