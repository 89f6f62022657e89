import {getCalendarDate} from '@facetwise/domain/dates.js';
import {useTranslation} from 'react-i18next';
import {joinDetails} from '../../components/text/joinDetails';
import {useFormatters} from '../../hooks/useFormatters';
import {usePdfSharing} from '../../hooks/usePdfSharing';
import {renderSummaryDocument} from '../../services/pdf/renderSummaryDocument';

/** Returns a function that shares `summary` as a PDF headed `sourceName`. */
export function useSummaryPdf({summary, filters, sourceName}) {
  const {t, i18n} = useTranslation();
  const formatters = useFormatters();
  const {sharePdf} = usePdfSharing();

  return function shareSummaryPdf() {
    const date = getCalendarDate(new Date());
    const periodText = filters.periodLabel ?? t('report.allPeriods');
    const kindText = filters.kind ? t(`common.kinds.${filters.kind}`) : t('report.everyone');
    const subtitle = joinDetails(periodText, kindText, formatters.formatDate(date));
    sharePdf({
      html: renderSummaryDocument({summary, sourceName, subtitle, i18n, formatters}),
      labels: [t('report.title'), periodText],
      date,
    });
  };
}
