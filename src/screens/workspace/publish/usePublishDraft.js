import {createPublishItems} from '@facetwise/domain/standards/publishing.js';
import {useMemo, useState} from 'react';
import {useSelector} from 'react-redux';
import {useSelection} from '../../../hooks/useSelection';
import {selectWorkspace} from '../../../redux/selectors/connectionSelectors';
import {selectPublishableRecords} from '../../../redux/selectors/standardsSelectors';

/** What the compiler has chosen on the Publish screen, and the `items` that a publish would send for it. */
export function usePublishDraft() {
  const records = useSelector(selectPublishableRecords);
  const workspace = useSelector(selectWorkspace);
  const positionSelection = useSelection();
  const personSelection = useSelection();
  const [enteredPeriodLabel, setPeriodLabel] = useState(null);

  const chosenIds = useMemo(
    () => ({positionIds: [...positionSelection.exceptionIds], personIds: [...personSelection.exceptionIds]}),
    [positionSelection.exceptionIds, personSelection.exceptionIds],
  );
  const items = useMemo(() => createPublishItems(records, chosenIds), [records, chosenIds]);
  const newPeriodLabel = enteredPeriodLabel === workspace.currentPeriodLabel ? null : enteredPeriodLabel;

  function clearDraft() {
    positionSelection.resetSelection();
    personSelection.resetSelection();
    setPeriodLabel(null);
  }

  return {
    selections: {positions: positionSelection, people: personSelection},
    chosenIds,
    items,
    newPeriodLabel,
    hasChoices: chosenIds.positionIds.length + chosenIds.personIds.length > 0 || newPeriodLabel !== null,
    setPeriodLabel,
    clearDraft,
  };
}
