import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Chip} from '../../../components/chips/Chip';
import {StatusChip} from '../../../components/chips/StatusChip';
import {RowGroup} from '../../../components/lists/RowGroup';
import {useFocusedSelector} from '../../../hooks/useFocusedSelector';
import {usePullAction} from '../../../hooks/usePullAction';
import {ROUTES} from '../../../navigation/routeNames';
import {selectIsCompiler} from '../../../redux/selectors/connectionSelectors';
import {selectUnpublishedChangeCount} from '../../../redux/selectors/standardsSelectors';
import {
  selectIsPullPending,
  selectPendingCount,
  selectReadyEvaluations,
} from '../../../redux/selectors/syncSelectors';
import {ActionRow} from '../ActionRow';
import {useLastPullText} from '../pull/useLastPullText';
import {WorkspaceRow} from '../WorkspaceRow';
import {LocalSummaryRow} from './LocalSummaryRow';

export function WorkspaceMenu({workspace}) {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const isCompiler = useSelector(selectIsCompiler);
  const isPullPending = useSelector(selectIsPullPending);
  const pendingCount = useSelector(selectPendingCount);
  const readyCount = useFocusedSelector(state => selectReadyEvaluations(state).length);
  const changeCount = useFocusedSelector(selectUnpublishedChangeCount);
  const lastPullText = useLastPullText(workspace);
  const pullAction = usePullAction();

  return (
    <RowGroup>
      <WorkspaceRow workspace={workspace} onPress={() => navigation.navigate(ROUTES.WORKSPACE_DETAILS)} />
      <ActionRow
        icon="cloud-download-outline"
        title={pullAction.label}
        subtitle={lastPullText}
        chip={isPullPending && <StatusChip status="pending" />}
        onPress={pullAction.onPress}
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
          title={t('report.title')}
          subtitle={workspace.currentPeriodLabel ?? t('report.allPeriods')}
          onPress={() => navigation.navigate(ROUTES.SUMMARY_REPORT)}
        />
      ) : (
        <LocalSummaryRow />
      )}
    </RowGroup>
  );
}
