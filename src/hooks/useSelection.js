import {useState} from 'react';

/**
 * Tracks which records of a list are checked. `exceptionIds` holds those whose state differs from
 * `isSelectedByDefault`, and starts with the ids of `initialExceptions`.
 */
export function useSelection({isSelectedByDefault = false, initialExceptions = []} = {}) {
  const [exceptionIds, setExceptionIds] = useState(() => new Set(initialExceptions.map(({id}) => id)));

  function isSelected({id}) {
    return exceptionIds.has(id) !== isSelectedByDefault;
  }

  function setSelected(records, shouldSelect) {
    const nextIds = new Set(exceptionIds);
    records.forEach(({id}) => (shouldSelect === isSelectedByDefault ? nextIds.delete(id) : nextIds.add(id)));
    setExceptionIds(nextIds);
  }

  return {exceptionIds, isSelected, setSelected, resetSelection: () => setExceptionIds(new Set())};
}
