import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Screen} from '../../components/layout/Screen';
import {ScreenScrollView} from '../../components/layout/ScreenScrollView';
import {ROUTES} from '../../navigation/routeNames';
import {selectSettings} from '../../redux/selectors/settingsSelectors';
import {selectLocalSummary} from '../../redux/selectors/summarySelectors';
import {SummaryOverview} from './overview/SummaryOverview';
import {ReportFilters} from './ReportFilters';
import {useSummaryPdf} from './useSummaryPdf';

export function LocalSummaryScreen({navigation}) {
  const {t} = useTranslation();
  const [filters, setFilters] = useState({periodLabel: null, kind: null});
  const summary = useSelector(state => selectLocalSummary(state, filters));
  const {userName} = useSelector(selectSettings);
  const shareSummaryPdf = useSummaryPdf({summary, filters, sourceName: userName || t('report.title')});

  return (
    <Screen
      title={t('report.title')}
      subtitle={t('report.thisPhone')}
      actions={[
        summary.positions.length > 0 && {
          icon: 'export-variant',
          label: t('report.pdf.share'),
          onPress: shareSummaryPdf,
        },
      ]}
    >
      <ScreenScrollView>
        <ReportFilters filters={filters} periodLabels={summary.periodLabels} onChange={setFilters} />
        <SummaryOverview
          summary={summary}
          emptyMessage={t('report.overview.emptyLocalMessage')}
          emptyAction={{
            label: t('common.rateSomeone'),
            onPress: () => navigation.popTo(ROUTES.TABS, {screen: ROUTES.EVALUATOR}),
          }}
        />
      </ScreenScrollView>
    </Screen>
  );
}
