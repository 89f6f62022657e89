import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {MenuSheet} from '../../components/sheets/MenuSheet';
import {joinDetails} from '../../components/text/joinDetails';
import {useOpenSheet} from '../../hooks/useOpenSheet';
import {shareWorkspaceCsv} from '../../redux/thunks/shareWorkspaceCsv';
import {ApiError} from '../../services/api/ApiError';
import {useFileTask} from '../share/tasks/useFileTask';
import {useSummaryPdf} from './useSummaryPdf';

/** Returns the header's `exportAction`, which is false while there is nothing to export, and the CSV's progress. */
export function useReportExport({summary, filters, sourceName}) {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const openSheet = useOpenSheet();
  const shareSummaryPdf = useSummaryPdf({summary, filters, sourceName});
  const {progress, errorMessage, runTask} = useFileTask();
  const [apiErrorCode, setApiErrorCode] = useState(null);
  const submittedCount = summary?.statusCounts.submitted ?? 0;

  async function shareCsv(reportProgress) {
    const options = {
      filters,
      expectedCount: submittedCount,
      subject: joinDetails(sourceName, filters.periodLabel),
    };
    setApiErrorCode(null);
    try {
      await dispatch(shareWorkspaceCsv({...options, reportProgress}));
    } catch (error) {
      if (!(error instanceof ApiError)) {
        throw error;
      }
      setApiErrorCode(error.code);
    }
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
        onPress: () => runTask(shareCsv, 'shareFailed'),
      },
    ];
    openSheet(<MenuSheet title={t('common.export')} items={items} />);
  }

  const exportAction = submittedCount > 0 && {
    icon: 'export-variant',
    label: t('common.export'),
    onPress: openMenu,
  };
  return {exportAction, progress, errorMessage: apiErrorCode ? t(`apiErrors.${apiErrorCode}`) : errorMessage};
}
