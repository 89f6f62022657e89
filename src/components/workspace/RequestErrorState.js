import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {ROUTES} from '../../navigation/routeNames';
import {EmptyState} from '../feedback/EmptyState';
import {ErrorState} from '../feedback/ErrorState';

/** Fills a screen whose data could not be fetched. */
export function RequestErrorState({errorCode, onRetry}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const message = t(`apiErrors.${errorCode}`);

  if (errorCode === 'invalid_token') {
    const action = {label: t('account.signIn.title'), onPress: () => navigation.navigate(ROUTES.SIGN_IN)};
    return (
      <EmptyState
        illustration="workspace"
        title={t('account.signedOut.title')}
        message={message}
        action={action}
      />
    );
  }
  if (errorCode === 'network_error') {
    return (
      <ErrorState illustration="offline" title={t('sync.noConnection')} message={message} onRetry={onRetry} />
    );
  }
  return <ErrorState message={message} onRetry={onRetry} />;
}
