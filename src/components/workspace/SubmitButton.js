import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {selectCanSubmit} from '../../redux/selectors/syncSelectors';
import {Button} from '../buttons/Button';
import {useSubmitConfirmation} from './useSubmitConfirmation';

/** Renders nothing unless the evaluation can be submitted. */
export function SubmitButton({evaluationId}) {
  const {t} = useTranslation();
  const canSubmit = useSelector(state => selectCanSubmit(state, evaluationId));
  const confirmSubmit = useSubmitConfirmation();
  return canSubmit ? (
    <Button label={t('sync.submit.action')} onPress={() => confirmSubmit([evaluationId])} />
  ) : null;
}
