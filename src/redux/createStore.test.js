import {buildDraft, buildEvaluation} from '@facetwise/domain/testing/builders.js';
import {WRITE_RETRY_DELAY_MS} from '../services/storage/createStateWriter';
import {buildStateWithPerson} from '../testing/reducerTesting';
import {createStorageWithState, dispatchAndStore, launchStore} from '../testing/storageTesting';
import {setOnlineStatus} from './slices/deviceSlice';
import {saveDraft} from './slices/evaluationsSlice';
import {importEvaluations} from './slices/importSlice';
import {deletePerson} from './slices/peopleSlice';
import {retryStorageWrite} from './thunks/retryStorageWrite';

let storage;
let store;

function saveComment(comment, id = 'draft') {
  return saveDraft(buildDraft({id, comment}));
}

async function readStoredEvaluations() {
  return (await launchStore(storage)).getState().evaluations;
}

beforeEach(async () => {
  jest.useFakeTimers();
  storage = await createStorageWithState(buildStateWithPerson({evaluations: [buildEvaluation()]}));
  store = await launchStore(storage);
});

afterEach(() => jest.useRealTimers());

it('saving a draft writes that record only', async () => {
  await dispatchAndStore(store, saveComment('First'));
  expect(storage.writes.map(Object.keys)).toEqual([['evaluations/draft']]);
});

it('a change to state that is not persisted writes nothing', async () => {
  await dispatchAndStore(store, setOnlineStatus(false));
  expect(storage.writes).toEqual([]);
});

it('deleting a person and their evaluations is one transaction of tombstones', async () => {
  await dispatchAndStore(store, deletePerson({id: 'person-1'}));
  expect(storage.writes).toEqual([
    {'evaluations/evaluation-1': 'null', 'people/person-1': '{"id":"person-1","deleted":true}'},
  ]);
});

it('a large change is written in chunks of 500 keys', async () => {
  const evaluations = Array.from({length: 1200}, (_, index) => buildEvaluation({id: `imported-${index}`}));
  await dispatchAndStore(store, importEvaluations(evaluations));
  expect(storage.writes.map(entries => Object.keys(entries).length)).toEqual([500, 500, 200]);
});

it('a slow write cannot overwrite a later one', async () => {
  const {setMany} = storage;
  jest.spyOn(storage, 'setMany').mockImplementationOnce(async entries => {
    await new Promise(resolve => setTimeout(resolve, 1000));
    await setMany(entries);
  });
  store.dispatch(saveComment('First'));
  await jest.advanceTimersByTimeAsync(1);
  store.dispatch(saveComment('Second'));
  await jest.advanceTimersByTimeAsync(1000);
  expect((await readStoredEvaluations()).draft.comment).toBe('Second');
});

describe('a failed write', () => {
  async function repairStorage() {
    storage.setWritesFailing(false);
    await jest.advanceTimersByTimeAsync(WRITE_RETRY_DELAY_MS);
  }

  beforeEach(async () => {
    storage.setWritesFailing(true);
    store.dispatch(saveComment('First'));
    await jest.advanceTimersByTimeAsync(10 * WRITE_RETRY_DELAY_MS);
  });

  it('is reported until a retry succeeds', async () => {
    expect(store.getState().storageStatus.hasWriteFailed).toBe(true);
    await repairStorage();
    expect(store.getState().storageStatus.hasWriteFailed).toBe(false);
  });

  it('is stored, with the changes made since, once storage works again', async () => {
    store.dispatch(saveComment('Second', 'otherDraft'));
    await repairStorage();
    expect(await readStoredEvaluations()).toMatchObject({
      draft: {comment: 'First'},
      otherDraft: {comment: 'Second'},
    });
  });

  it('is retried at once by retryStorageWrite', async () => {
    storage.setWritesFailing(false);
    await dispatchAndStore(store, retryStorageWrite());
    expect(await readStoredEvaluations()).toHaveProperty('draft');
  });

  it('keeps waitForStorage pending', async () => {
    const handleStored = jest.fn();
    dispatchAndStore(store).then(handleStored);
    await jest.advanceTimersByTimeAsync(WRITE_RETRY_DELAY_MS);
    expect(handleStored).not.toHaveBeenCalled();
  });
});
