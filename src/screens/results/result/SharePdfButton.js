import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {Button} from '../../../components/buttons/Button';
import {useFormatters} from '../../../hooks/useFormatters';
import {usePdfSharing} from '../../../hooks/usePdfSharing';
import {selectSettings} from '../../../redux/selectors/settingsSelectors';
import {renderEvaluationDocument} from '../../../services/pdf/renderEvaluationDocument';

export function SharePdfButton({evaluation, person, positionTitle}) {
  const {t, i18n} = useTranslation();
  const formatters = useFormatters();
  const {userName} = useSelector(selectSettings);
  const {isSharing, sharePdf} = usePdfSharing();

  function handlePress() {
    const evaluatorName = evaluation.evaluatorName ?? userName;
    sharePdf({
      html: renderEvaluationDocument({evaluation, person, positionTitle, evaluatorName, i18n, formatters}),
      labels: [person.name, evaluation.periodLabel],
      date: evaluation.date,
    });
  }

  return (
    <Button variant="outlined" label={t('report.pdf.share')} isLoading={isSharing} onPress={handlePress} />
  );
}
