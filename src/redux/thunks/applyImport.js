import {splitIntoChunks} from '@facetwise/domain/collections.js';
import {importCatalog, importEvaluations, importPeople} from '../slices/importSlice';

const MIN_BATCH_SIZE = 500;
// Each batch copies its whole collection, so a bounded number of batches keeps the work linear.
const MAX_BATCH_COUNT = 10;

function splitIntoBatches(records) {
  return splitIntoChunks(records, Math.max(MIN_BATCH_SIZE, Math.ceil(records.length / MAX_BATCH_COUNT)));
}

/**
 * Stores the `changes` of an import plan, referenced records first. An interrupted import therefore leaves
 * consistent data, and running it again adds the rest.
 */
export function applyImport(changes, reportProgress) {
  return async (dispatch, _getState, {waitForStorage}) => {
    const {people, evaluations, ...catalogChanges} = changes;
    const actions = [
      importCatalog(catalogChanges),
      ...splitIntoBatches(people).map(batch => importPeople(batch)),
      ...splitIntoBatches(evaluations).map(batch => importEvaluations(batch)),
    ];
    for (const [index, action] of actions.entries()) {
      dispatch(action);
      await waitForStorage();
      await reportProgress?.((index + 1) / actions.length);
    }
  };
}
