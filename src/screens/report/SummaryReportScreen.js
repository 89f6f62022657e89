import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Banner} from '../../components/feedback/Banner';
import {TopTabs} from '../../components/headers/TopTabs';
import {Screen} from '../../components/layout/Screen';
import {useGetSummaryQuery} from '../../redux/workspaceApi';
import {selectWorkspace} from '../../redux/selectors/connectionSelectors';
import {TaskProgress} from '../share/tasks/TaskProgress';
import {WorkspaceGuard} from '../workspace/WorkspaceGuard';
import {EvaluatorsTab} from './evaluators/EvaluatorsTab';
import {OverviewTab} from './overview/OverviewTab';
import {PeopleTab} from './people/PeopleTab';
import {ReportFilters} from './ReportFilters';
import {useReportExport} from './useReportExport';

const TAB_COMPONENTS = {overview: OverviewTab, people: PeopleTab, evaluators: EvaluatorsTab};

function SummaryReport() {
  const {t} = useTranslation();
  const workspace = useSelector(selectWorkspace);
  const [tabName, setTabName] = useState('overview');
  const [filters, setFilters] = useState({periodLabel: workspace.currentPeriodLabel, kind: null});
  const summaryQuery = useGetSummaryQuery(filters);
  const {exportAction, progress, errorMessage} = useReportExport({
    summary: summaryQuery.currentData,
    filters,
    sourceName: workspace.name,
  });
  const tabs = Object.keys(TAB_COMPONENTS).map(value => ({value, label: t(`report.${value}.title`)}));
  const Tab = TAB_COMPONENTS[tabName];

  if (progress) {
    return (
      <Screen title={t('report.title')} subtitle={workspace.name}>
        <TaskProgress title={t('files.progress.preparing')} progress={progress} />
      </Screen>
    );
  }

  return (
    <Screen
      title={t('report.title')}
      subtitle={workspace.name}
      actions={[exportAction]}
      headerContent={<TopTabs tabs={tabs} value={tabName} onChange={setTabName} />}
    >
      {errorMessage && <Banner tone="error" icon="alert-circle-outline" message={errorMessage} />}
      <Tab
        filters={filters}
        filterControls={
          <ReportFilters
            filters={filters}
            periodLabels={summaryQuery.data?.periodLabels ?? []}
            onChange={setFilters}
          />
        }
      />
    </Screen>
  );
}

export function SummaryReportScreen() {
  const {t} = useTranslation();
  return (
    <WorkspaceGuard compilerScreenTitle={t('report.title')}>
      <SummaryReport />
    </WorkspaceGuard>
  );
}
