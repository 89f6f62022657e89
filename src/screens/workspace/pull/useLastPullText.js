import {useTranslation} from 'react-i18next';
import {useFormatters} from '../../../hooks/useFormatters';

export function useLastPullText({lastCheckedAt}) {
  const {t} = useTranslation();
  const {formatDateTime} = useFormatters();
  return lastCheckedAt
    ? t('sync.pull.lastPulled', {time: formatDateTime(lastCheckedAt)})
    : t('sync.pull.never');
}
