import {useMemo, useState} from 'react';
import {useSelector} from 'react-redux';
import {selectExportableEvaluations} from '../../../redux/selectors/exportSelectors';

const NO_FILTERS = {positionId: null, periodLabel: null, status: null};

/** Returns the evaluations that have each non-null value of `filters`, and the means to change those. */
export function useEvaluationFilters(initialPositionId) {
  const allEvaluations = useSelector(selectExportableEvaluations);
  const [filters, setFilters] = useState({...NO_FILTERS, positionId: initialPositionId});
  const evaluations = useMemo(() => {
    const activeFilters = Object.entries(filters).filter(([, value]) => value !== null);
    return allEvaluations.filter(evaluation =>
      activeFilters.every(([field, value]) => evaluation[field] === value),
    );
  }, [allEvaluations, filters]);
  return {
    allEvaluations,
    evaluations,
    filters,
    setFilter: (field, value) => setFilters({...filters, [field]: value}),
    clearFilters: () => setFilters(NO_FILTERS),
  };
}
