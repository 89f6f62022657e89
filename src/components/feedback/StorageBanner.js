import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {dismissUnreadableRecords} from '../../redux/slices/storageStatusSlice';
import {retryStorageWrite} from '../../redux/thunks/retryStorageWrite';
import {Banner} from './Banner';

export function StorageBanner() {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {hasWriteFailed, unreadableRecordCount} = useSelector(state => state.storageStatus);

  if (hasWriteFailed) {
    return (
      <Banner
        tone="error"
        icon="content-save-alert-outline"
        message={t('common.storage.writeFailed')}
        action={{label: t('common.retry'), onPress: () => dispatch(retryStorageWrite())}}
      />
    );
  }
  if (unreadableRecordCount > 0) {
    return (
      <Banner
        tone="warning"
        icon="database-alert-outline"
        message={t('common.storage.unreadableRecords', {count: unreadableRecordCount})}
        action={{label: t('common.ok'), onPress: () => dispatch(dismissUnreadableRecords())}}
      />
    );
  }
  return null;
}
