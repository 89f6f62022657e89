import {useTranslation} from 'react-i18next';
import {ScreenScrollView} from '../../../components/layout/ScreenScrollView';
import {useGetSummaryQuery} from '../../../redux/workspaceApi';
import {getQueryData, QueryStatus} from '../../../components/workspace/QueryStatus';
import {useRefreshControl} from '../useRefreshControl';
import {SummaryOverview} from './SummaryOverview';

export function OverviewTab({filters, filterControls}) {
  const {t} = useTranslation();
  const query = useGetSummaryQuery(filters);
  const summary = getQueryData(query);
  return (
    <ScreenScrollView refreshControl={useRefreshControl()}>
      {filterControls}
      {summary ? (
        <SummaryOverview summary={summary} emptyMessage={t('report.overview.emptyMessage')} />
      ) : (
        <QueryStatus query={query} />
      )}
    </ScreenScrollView>
  );
}
