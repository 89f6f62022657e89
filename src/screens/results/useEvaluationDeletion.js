import {isDraft} from '@facetwise/domain/evaluations.js';
import {useTranslation} from 'react-i18next';
import {DeletionSheet} from '../../components/sheets/DeletionSheet';
import {useDispatchChange} from '../../hooks/useDispatchChange';
import {useOpenSheet} from '../../hooks/useOpenSheet';
import {deleteEvaluation} from '../../redux/slices/evaluationsSlice';

/** Returns a function that deletes an evaluation after confirmation. */
export function useEvaluationDeletion() {
  const {t} = useTranslation();
  const dispatchChange = useDispatchChange();
  const openSheet = useOpenSheet();

  return function confirmDeletion(evaluation) {
    function handleConfirm() {
      dispatchChange(deleteEvaluation({id: evaluation.id}), t('results.deletion.done'));
    }

    const title = isDraft(evaluation) ? t('results.deletion.draftTitle') : t('results.deletion.title');
    openSheet(
      <DeletionSheet title={title} message={t('results.deletion.message')} onConfirm={handleConfirm} />,
    );
  };
}
