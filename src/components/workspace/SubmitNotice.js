import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {useFormatters} from '../../hooks/useFormatters';
import {selectNotice, selectQueueStatus} from '../../redux/selectors/syncSelectors';
import {dismissNotice} from '../../redux/slices/syncQueueSlice';
import {Notice} from '../feedback/Notice';

/** Says why an evaluation is pending, was rejected or differs from what was sent. Otherwise renders nothing. */
export function SubmitNotice({evaluationId}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const {formatScore} = useFormatters();
  const notice = useSelector(state => selectNotice(state, evaluationId));
  const queueStatus = useSelector(state => evaluationId in state.syncQueue && selectQueueStatus(state));

  if (queueStatus) {
    return <Notice icon="clock-outline" message={t(`sync.submit.pending.${queueStatus}`)} />;
  }
  if (!notice) {
    return null;
  }

  const action = !notice.isDismissed && {
    label: t('sync.dismiss'),
    trailingIcon: null,
    onPress: () => dispatch(dismissNotice(evaluationId)),
  };
  if (notice.type === 'rejected') {
    return (
      <Notice
        tone="error"
        title={t('sync.submit.rejected')}
        message={t(`apiErrors.${notice.errorCode}`)}
        action={action}
      />
    );
  }
  const message =
    notice.type === 'replaced'
      ? t('sync.submit.replaced', {previousScore: formatScore(notice.previousScore)})
      : t('sync.submit.submittedByOther');
  return (
    <Notice tone="warning" title={t('sync.submit.alreadySubmitted')} message={message} action={action} />
  );
}
