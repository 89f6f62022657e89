import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {ROUTES} from '../../navigation/routeNames';
import {selectPendingCount, selectQueueStatus, selectSyncStatus} from '../../redux/selectors/syncSelectors';
import {retrySyncQueue} from '../../redux/thunks/processSyncQueue';
import {Banner} from '../feedback/Banner';

/** Says what the sync queue is waiting on. Renders nothing while the queue is empty. */
export function QueueBanner() {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const queueStatus = useSelector(selectQueueStatus);
  const pendingCount = useSelector(selectPendingCount);
  const {errorCode, unappliedResultCount} = useSelector(selectSyncStatus);

  if (queueStatus === 'empty') {
    return null;
  }
  if (queueStatus === 'sending') {
    const count = Math.max(pendingCount - unappliedResultCount, 1);
    return (
      <Banner
        tone="info"
        isBusy
        message={pendingCount > 0 ? t('sync.bar.sending', {count}) : t('sync.bar.pulling')}
      />
    );
  }

  const {icon, cause, action} = {
    offline: {icon: 'cloud-off-outline', cause: 'offline'},
    signedOut: {
      icon: 'account-alert-outline',
      cause: 'signedOut',
      action: {label: t('account.signIn.title'), onPress: () => navigation.navigate(ROUTES.SIGN_IN)},
    },
    failed: {
      icon: 'cloud-alert-outline',
      cause: errorCode,
      action: {label: t('common.retry'), onPress: () => dispatch(retrySyncQueue())},
    },
  }[queueStatus];
  const causeText = t([`sync.bar.causes.${cause}`, 'sync.bar.causes.network_error']);
  const effectText =
    pendingCount > 0 ? t('sync.bar.sendLater', {count: pendingCount}) : t('sync.bar.pullLater');
  return <Banner tone="warning" icon={icon} message={`${causeText} ${effectText}`} action={action} />;
}
