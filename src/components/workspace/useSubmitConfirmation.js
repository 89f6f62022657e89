import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {useOpenSheet} from '../../hooks/useOpenSheet';
import {selectWorkspace} from '../../redux/selectors/connectionSelectors';
import {enqueueSubmits} from '../../redux/slices/syncQueueSlice';
import {ConfirmationSheet} from '../sheets/ConfirmationSheet';

/** Returns a function that asks before it queues `evaluationIds`, which makes them read-only. */
export function useSubmitConfirmation() {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const openSheet = useOpenSheet();
  const workspace = useSelector(selectWorkspace);

  return function confirmSubmit(evaluationIds) {
    const count = evaluationIds.length;
    openSheet(
      <ConfirmationSheet
        icon="send-outline"
        accent="blue"
        title={t('sync.submit.confirmTitle', {count})}
        message={t('sync.submit.confirmMessage', {count, name: workspace.name})}
        confirmLabel={t('sync.submit.confirmAction')}
        onConfirm={() => dispatch(enqueueSubmits(evaluationIds))}
      />,
    );
  };
}
