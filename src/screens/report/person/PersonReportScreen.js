import {useTranslation} from 'react-i18next';
import {EmptyState} from '../../../components/feedback/EmptyState';
import {SectionHeader} from '../../../components/headers/SectionHeader';
import {Column} from '../../../components/layout/Column';
import {Screen} from '../../../components/layout/Screen';
import {ScreenList} from '../../../components/lists/ScreenList';
import {joinDetails} from '../../../components/text/joinDetails';
import {RequestBanner} from '../../../components/workspace/RequestBanner';
import {useGetPersonEvaluationsQuery} from '../../../redux/workspaceApi';
import {WorkspaceGuard} from '../../workspace/WorkspaceGuard';
import {getQueryData, QueryStatus} from '../../../components/workspace/QueryStatus';
import {useRefreshControl} from '../useRefreshControl';
import {PanelResult} from './PanelResult';
import {SubmissionCard} from './SubmissionCard';
import {useCorrections} from './useCorrections';

function PersonReport({personId, personName, positionId, positionTitle, filters}) {
  const {t} = useTranslation();
  const query = useGetPersonEvaluationsQuery({personId, positionId, ...filters});
  const {request, openPersonMenu, promptVoidReason} = useCorrections({personId, personName});
  const evaluations = getQueryData(query)?.evaluations;
  const countedEvaluations = evaluations?.filter(evaluation => evaluation.isLatest) ?? [];

  const header = (
    <Column>
      {countedEvaluations.length > 0 && <PanelResult evaluations={countedEvaluations} />}
      {evaluations?.length > 0 && <SectionHeader title={t('report.person.submissions')} />}
    </Column>
  );
  const emptyState = (
    <EmptyState
      illustration="rating"
      title={t('results.history.emptyTitle')}
      message={t('report.overview.emptyMessage')}
    />
  );

  return (
    <Screen
      title={personName}
      subtitle={joinDetails(positionTitle, filters.periodLabel ?? t('report.allPeriods'))}
      actions={[{icon: 'dots-vertical', label: t('common.moreActions'), onPress: openPersonMenu}]}
      headerContent={<RequestBanner request={request} />}
    >
      <ScreenList
        hasItemGap
        data={evaluations}
        renderItem={({item: evaluation}) => (
          <SubmissionCard evaluation={evaluation} onVoid={() => promptVoidReason(evaluation)} />
        )}
        refreshControl={useRefreshControl()}
        ListHeaderComponent={header}
        ListEmptyComponent={evaluations ? emptyState : <QueryStatus query={query} />}
      />
    </Screen>
  );
}

export function PersonReportScreen({route}) {
  const {t} = useTranslation();
  return (
    <WorkspaceGuard compilerScreenTitle={t('report.title')}>
      <PersonReport {...route.params} />
    </WorkspaceGuard>
  );
}
