import {useState} from 'react';

/** Tracks a selection of records in which all are selected at first, except `initiallyExcludedRecords`. */
export function useSelection(initiallyExcludedRecords = []) {
  const [excludedIds, setExcludedIds] = useState(() => new Set(initiallyExcludedRecords.map(({id}) => id)));

  function isSelected(record) {
    return !excludedIds.has(record.id);
  }

  function setSelected(records, shouldSelect) {
    const nextExcludedIds = new Set(excludedIds);
    records.forEach(({id}) => (shouldSelect ? nextExcludedIds.delete(id) : nextExcludedIds.add(id)));
    setExcludedIds(nextExcludedIds);
  }

  return {isSelected, setSelected};
}
