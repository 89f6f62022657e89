import {groupBy} from '@facetwise/domain/collections.js';
import {getSearchKey} from '@facetwise/domain/names.js';
import {weakMapMemoize} from '@reduxjs/toolkit';
import {useMemo, useState} from 'react';
import {useFocusedSelector} from '../../../hooks/useFocusedSelector';
import {selectPeriodLabels} from '../../../redux/selectors/evaluationSelectors';
import {selectPersonRows} from '../../../redux/selectors/peopleListSelectors';
import {selectPositions} from '../../../redux/selectors/positionSelectors';

// Cached per record, because Unicode normalization of every name is too slow for each keystroke.
const getPersonSearchKey = weakMapMemoize(({name, externalId}) =>
  getSearchKey(`${name} ${externalId ?? ''}`),
);

function createSections({rows, positions, progress, query}) {
  const queryKey = getSearchKey(query);
  const matchingRows = rows
    .filter(row => progress === null || row.progress === progress)
    .filter(row => queryKey === '' || getPersonSearchKey(row.person).includes(queryKey));
  const rowsByPositionId = groupBy(matchingRows, row => row.person.positionId);
  return positions
    .filter(position => rowsByPositionId.has(position.id))
    .map(position => ({key: position.id, position, data: rowsByPositionId.get(position.id)}));
}

/** Holds the filters of the People list. `rows` match the team and `kind`; `sections` match every filter. */
export function usePeopleFilters(kind) {
  const [query, setQuery] = useState('');
  const [progress, setProgress] = useState(null);
  const [chosenPeriodLabel, setPeriodLabel] = useState(null);
  const periodLabels = useFocusedSelector(selectPeriodLabels);
  const periodLabel = periodLabels.includes(chosenPeriodLabel) ? chosenPeriodLabel : periodLabels[0];
  const positions = useFocusedSelector(selectPositions);
  const teamRows = useFocusedSelector(state => selectPersonRows(state, periodLabel));

  const rows = useMemo(
    () => teamRows.filter(row => kind === null || row.person.kind === kind),
    [teamRows, kind],
  );
  const sections = useMemo(
    () => createSections({rows, positions, progress, query}),
    [rows, positions, progress, query],
  );

  return {rows, sections, query, setQuery, progress, setProgress, periodLabel, periodLabels, setPeriodLabel};
}
