import {upsertRating} from '@facetwise/domain/evaluations.js';
import {useCallback, useState} from 'react';

/** Holds the editable `fields` of an evaluation. Both update functions keep their identity across renders. */
export function useEvaluationFields({ratings, comment, periodLabel, date}) {
  const [initialFields] = useState({ratings, comment, periodLabel, date});
  const [fields, setFields] = useState(initialFields);

  const updateFields = useCallback(changes => {
    setFields(currentFields => ({...currentFields, ...changes}));
  }, []);

  const updateRating = useCallback((facetId, changes) => {
    setFields(currentFields => ({
      ...currentFields,
      ratings: upsertRating(currentFields.ratings, facetId, changes),
    }));
  }, []);

  return {fields, isEdited: fields !== initialFields, updateFields, updateRating};
}
