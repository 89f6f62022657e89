import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {MenuSheet} from '../../components/sheets/MenuSheet';
import {joinDetails} from '../../components/text/joinDetails';
import {useOpenSheet} from '../../hooks/useOpenSheet';
import {shareWorkspaceCsv} from '../../redux/thunks/shareWorkspaceCsv';
import {useFileTask} from '../share/tasks/useFileTask';
import {useSummaryPdf} from './useSummaryPdf';

/** Returns the header's `exportAction`, which is false while there is nothing to export, and the CSV's progress. */
export function useReportExport({summary, filters, sourceName}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const openSheet = useOpenSheet();
  const shareSummaryPdf = useSummaryPdf({summary, filters, sourceName});
  const {progress, errorMessage, runTask} = useFileTask();
  const submittedCount = summary?.statusCounts.submitted ?? 0;

  function shareCsv() {
    const options = {
      filters,
      expectedCount: submittedCount,
      subject: joinDetails(sourceName, filters.periodLabel),
    };
    runTask(reportProgress => dispatch(shareWorkspaceCsv({...options, reportProgress})), 'shareFailed');
  }

  function openMenu() {
    const items = [
      {
        icon: 'file-chart-outline',
        label: t('report.export.pdf'),
        description: t('report.export.pdfDescription'),
        onPress: shareSummaryPdf,
      },
      {
        icon: 'table-large',
        label: t('report.export.csv'),
        description: t('report.export.csvDescription', {count: submittedCount}),
        onPress: shareCsv,
      },
    ];
    openSheet(<MenuSheet title={t('results.ranking.export')} items={items} />);
  }

  const exportAction = submittedCount > 0 && {
    icon: 'export-variant',
    label: t('results.ranking.export'),
    onPress: openMenu,
  };
  return {exportAction, progress, errorMessage};
}
