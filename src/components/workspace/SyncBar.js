import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {ROUTES} from '../../navigation/routeNames';
import {selectWorkspace} from '../../redux/selectors/connectionSelectors';
import {selectConnectionNotices, selectEvaluationsWithNotice} from '../../redux/selectors/syncSelectors';
import {dismissNotice} from '../../redux/slices/syncQueueSlice';
import {Banner} from '../feedback/Banner';
import {QueueBanner} from './QueueBanner';

/** The banners of the tabs: changes to the connection, evaluations that need attention, and the queue. */
export function SyncBar() {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const [notice] = useSelector(selectConnectionNotices);
  const attentionCount = useSelector(state =>
    selectWorkspace(state) ? selectEvaluationsWithNotice(state).length : 0,
  );

  return (
    <>
      {notice && (
        <Banner
          tone="info"
          icon="information-outline"
          message={t(`sync.notices.${notice.type}`, {count: notice.count, name: notice.workspaceName})}
          action={{label: t('common.ok'), onPress: () => dispatch(dismissNotice(notice.id))}}
        />
      )}
      {attentionCount > 0 && (
        <Banner
          tone="error"
          icon="alert-circle-outline"
          message={t('sync.bar.attention', {count: attentionCount})}
          action={{label: t('sync.bar.view'), onPress: () => navigation.navigate(ROUTES.SUBMIT_EVALUATIONS)}}
        />
      )}
      <QueueBanner />
    </>
  );
}
