import {parseRosterTable} from '@facetwise/domain/roster/parseRoster.js';
import {planRosterImport} from '@facetwise/domain/roster/planRosterImport.js';
import {useCallback, useState} from 'react';
import {useSelector} from 'react-redux';
import {selectImportTarget} from '../../../redux/selectors/fileSelectors';
import {createId} from '../../../services/createId';
import {useDeferredPlan} from '../import/useDeferredPlan';

/**
 * Returns the import `plan` of `table`, with the parsed `plan.roster`, under the user's `choices`, which
 * `updateChoices(changes)` merges into.
 */
export function useRosterPlan(table) {
  const phone = useSelector(selectImportTarget);
  const [importId] = useState(createId);
  const [choices, setChoices] = useState({
    hasHeader: table.hasHeader,
    columnMapping: {},
    defaultKind: 'employee',
    defaultPositionId: null,
    skipsUnassigned: false,
    includesInactive: false,
    samePersonChoices: {},
  });
  const createPlan = useCallback(() => {
    const roster = parseRosterTable(table, choices);
    return {
      ...planRosterImport(roster, phone, {...choices, importId, timestamp: new Date().toISOString()}),
      roster,
    };
  }, [table, phone, choices, importId]);
  return {
    ...useDeferredPlan(createPlan),
    choices,
    updateChoices: changes => setChoices({...choices, ...changes}),
  };
}
