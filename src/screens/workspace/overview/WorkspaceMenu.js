import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useDispatch, useSelector} from 'react-redux';
import {Chip} from '../../../components/chips/Chip';
import {StatusChip} from '../../../components/chips/StatusChip';
import {RowGroup} from '../../../components/lists/RowGroup';
import {useFocusedSelector} from '../../../hooks/useFocusedSelector';
import {ROUTES} from '../../../navigation/routeNames';
import {selectIsCompiler} from '../../../redux/selectors/connectionSelectors';
import {selectCurrentPeriodLabel} from '../../../redux/selectors/evaluationSelectors';
import {selectUnpublishedChangeCount} from '../../../redux/selectors/standardsSelectors';
import {
  selectIsPullPending,
  selectPendingCount,
  selectReadyEvaluations,
} from '../../../redux/selectors/syncSelectors';
import {enqueuePull} from '../../../redux/slices/syncQueueSlice';
import {ActionRow} from '../ActionRow';
import {useLastPullText} from '../pull/useLastPullText';
import {WorkspaceRow} from '../WorkspaceRow';
import {LocalSummaryRow} from './LocalSummaryRow';

export function WorkspaceMenu({workspace}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const isCompiler = useSelector(selectIsCompiler);
  const isPullPending = useSelector(selectIsPullPending);
  const pendingCount = useSelector(selectPendingCount);
  const periodLabel = useSelector(selectCurrentPeriodLabel);
  const readyCount = useFocusedSelector(state => selectReadyEvaluations(state).length);
  const changeCount = useFocusedSelector(selectUnpublishedChangeCount);
  const lastPullText = useLastPullText(workspace);

  function pullStandards() {
    dispatch(enqueuePull());
    navigation.navigate(ROUTES.PULL_STANDARDS);
  }

  return (
    <RowGroup>
      <WorkspaceRow workspace={workspace} onPress={() => navigation.navigate(ROUTES.WORKSPACE_DETAILS)} />
      <ActionRow
        icon="cloud-download-outline"
        title={t('sync.pull.title')}
        subtitle={lastPullText}
        chip={isPullPending && <StatusChip status="pending" />}
        onPress={pullStandards}
      />
      <ActionRow
        icon="send-outline"
        title={t('sync.submit.title')}
        subtitle={readyCount > 0 ? t('sync.share.ready', {count: readyCount}) : t('sync.share.noneReady')}
        chip={
          pendingCount > 0 && <Chip tone="orange" label={t('sync.share.pending', {count: pendingCount})} />
        }
        onPress={() => navigation.navigate(ROUTES.SUBMIT_EVALUATIONS)}
      />
      {isCompiler && (
        <ActionRow
          icon="cloud-upload-outline"
          title={t('sync.publish.title')}
          subtitle={
            changeCount > 0
              ? t('sync.share.unpublished', {count: changeCount})
              : t('sync.share.publishDetail')
          }
          onPress={() => navigation.navigate(ROUTES.PUBLISH_STANDARDS)}
        />
      )}
      {isCompiler ? (
        <ActionRow
          icon="chart-box-outline"
          title={t('sync.share.report')}
          subtitle={periodLabel}
          onPress={() => navigation.navigate(ROUTES.SUMMARY_REPORT)}
        />
      ) : (
        <LocalSummaryRow />
      )}
    </RowGroup>
  );
}
