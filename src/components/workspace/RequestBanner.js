import {useTranslation} from 'react-i18next';
import {Banner} from '../feedback/Banner';

/** Shows the progress or the error of a `request` from useRequest under a screen's header. */
export function RequestBanner({request, errorMessage}) {
  const {t} = useTranslation();
  if (request.isLoading) {
    return <Banner tone="info" isBusy message={t('sync.contactingServer')} />;
  }
  if (!request.errorCode) {
    return null;
  }
  return (
    <Banner
      tone="error"
      icon="alert-circle-outline"
      message={errorMessage ?? t(`apiErrors.${request.errorCode}`)}
      action={{label: t('common.ok'), onPress: request.clearError}}
    />
  );
}
