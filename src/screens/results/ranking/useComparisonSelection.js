import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {showToast} from '../../../components/feedback/showToast';

export const MIN_COMPARED_COUNT = 2;
const MAX_COMPARED_COUNT = 3;

/** Holds the evaluations of `ranking` that are chosen for Compare. `selectedIds` is in ranking order. */
export function useComparisonSelection(ranking) {
  const {t} = useTranslation();
  const [chosenIds, setChosenIds] = useState(null);
  const isSelecting = chosenIds !== null;
  // A filter can hide a chosen evaluation.
  const selectedIds = isSelecting ? ranking.map(({id}) => id).filter(id => chosenIds.includes(id)) : [];

  function toggleEvaluation(evaluationId) {
    if (selectedIds.includes(evaluationId)) {
      setChosenIds(selectedIds.filter(id => id !== evaluationId));
    } else if (selectedIds.length < MAX_COMPARED_COUNT) {
      setChosenIds([...selectedIds, evaluationId]);
    } else {
      showToast(t('results.compare.limitReached'), 'error');
    }
  }

  return {
    isSelecting,
    selectedIds,
    toggleEvaluation,
    startSelection: () => setChosenIds([]),
    cancelSelection: () => setChosenIds(null),
  };
}
