import {isDraft} from '@facetwise/domain/evaluations.js';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {showToast} from '../../components/feedback/showToast';
import {DeletionSheet} from '../../components/sheets/DeletionSheet';
import {useOpenSheet} from '../../hooks/useOpenSheet';
import {deleteEvaluation} from '../../redux/slices/evaluationsSlice';

/** Returns a function that deletes an evaluation after confirmation. */
export function useEvaluationDeletion() {
  const {t} = useTranslation();
  const dispatch = useDispatch();
  const openSheet = useOpenSheet();

  return function confirmDeletion(evaluation) {
    function handleConfirm() {
      dispatch(deleteEvaluation({id: evaluation.id}));
      showToast(t('results.deletion.done'));
    }

    const title = isDraft(evaluation) ? t('results.deletion.draftTitle') : t('results.deletion.title');
    openSheet(
      <DeletionSheet title={title} message={t('results.deletion.message')} onConfirm={handleConfirm} />,
    );
  };
}
