import {useState} from 'react';

/** The set of checked ids of a list. */
export function useSelection(initialRecords = []) {
  const [selectedIds, setSelectedIds] = useState(() => new Set(initialRecords.map(({id}) => id)));

  function setSelected(records, isSelected) {
    setSelectedIds(currentIds => {
      const nextIds = new Set(currentIds);
      records.forEach(({id}) => (isSelected ? nextIds.add(id) : nextIds.delete(id)));
      return nextIds;
    });
  }

  return {selectedIds, setSelected, clearSelection: () => setSelectedIds(new Set())};
}
