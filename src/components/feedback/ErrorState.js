import {useTranslation} from 'react-i18next';
import {EmptyState} from './EmptyState';

export function ErrorState({illustration = 'error', title, message, onRetry}) {
  const {t} = useTranslation();
  return (
    <EmptyState
      illustration={illustration}
      title={title ?? t('common.errorTitle')}
      message={message}
      action={{label: t('common.retry'), onPress: onRetry}}
    />
  );
}
