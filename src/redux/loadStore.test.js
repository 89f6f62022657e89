import {createBackupFile} from '@facetwise/domain/files/createJsonFiles.js';
import {validateFileRecords} from '@facetwise/domain/files/validateFileRecords.js';
import {buildEvaluation, buildFacet, buildPerson, buildPosition} from '@facetwise/domain/testing/builders.js';
import {NewerFormatError} from '../services/storage/readStoredState';
import {createFakeStorage, MAX_ROW_BYTE_COUNT} from '../testing/createFakeStorage';
import {buildConnection, buildStateWithPerson} from '../testing/reducerTesting';
import {createStorageWithState, dispatchAndStore, launchStore} from '../testing/storageTesting';
import {deletePerson, updatePerson} from './slices/peopleSlice';
import {updateSettings} from './slices/settingsSlice';

const TIMESTAMP = '2026-12-14T12:00:00.000Z';
const TRUNCATED_JSON = '{"name":"Ana Ribeiro","ki';
const STATE = buildStateWithPerson({
  facets: [buildFacet()],
  positions: [buildPosition({profile: [{facetId: 'facet-1', weight: 5}]})],
  evaluations: [buildEvaluation(), buildEvaluation({id: 'evaluation-2'})],
});
const renamePerson = updatePerson(buildPerson({name: 'Ana Lima'}));

async function launchWithEntries(entries, storedState = STATE) {
  const storage = await createStorageWithState(storedState, entries);
  const store = await launchStore(storage);
  return {storage, store, state: store.getState()};
}

describe('a fresh install', () => {
  it('stores the seeds and the format version in one transaction', async () => {
    const storage = createFakeStorage();
    await launchStore(storage);
    expect(storage.writes.map(entries => Object.keys(entries).length)).toEqual([1 + 12 + 15]);
  });

  it('has the same seeds at the next launch', async () => {
    const storage = createFakeStorage();
    const {positions} = (await launchStore(storage)).getState();
    expect((await launchStore(storage)).getState().positions).toEqual(positions);
  });
});

it('an intact storage loads whole, with no write', async () => {
  const {storage, state} = await launchWithEntries({});
  expect(state).toMatchObject(STATE);
  expect(storage.writes).toEqual([]);
});

it.each(['getAllKeys', 'getMany'])(
  'a failing %s rejects, and nothing is seeded or written',
  async methodName => {
    const storage = await createStorageWithState(STATE, {'evaluations/removed': 'null'});
    jest.spyOn(storage, methodName).mockRejectedValue(new Error('disk I/O error'));
    await expect(launchStore(storage)).rejects.toThrow('disk I/O error');
    expect([...storage.writes, ...storage.removals]).toEqual([]);
  },
);

it('a storage that fails partway rejects, instead of reporting its records as unreadable', async () => {
  const storage = await createStorageWithState(STATE);
  jest
    .spyOn(storage, 'getMany')
    .mockResolvedValueOnce({formatVersion: '1'})
    .mockRejectedValue(new Error('disk I/O error'));
  await expect(launchStore(storage)).rejects.toThrow('disk I/O error');
});

it('a newer formatVersion rejects, and nothing is written', async () => {
  const storage = await createStorageWithState(STATE, {formatVersion: '2', 'evaluations/removed': 'null'});
  await expect(launchStore(storage)).rejects.toBeInstanceOf(NewerFormatError);
  expect([...storage.writes, ...storage.removals]).toEqual([]);
});

describe.each([
  ['is truncated', TRUNCATED_JSON],
  ['has a damaged rating', JSON.stringify(buildEvaluation({ratings: [null]}))],
  ['fails the getMany of its chunk', 'x'.repeat(MAX_ROW_BYTE_COUNT + 1)],
])('when one evaluation %s', (_description, json) => {
  const entries = {'evaluations/evaluation-1': json};

  it('the others load', async () => {
    const {state} = await launchWithEntries(entries);
    expect(Object.keys(state.evaluations)).toEqual(['evaluation-2']);
  });

  it('it is reported', async () => {
    const {state} = await launchWithEntries(entries);
    expect(state.storageStatus.unreadableRecordCount).toBe(1);
  });

  it('it stays in storage after other changes', async () => {
    const {storage, store} = await launchWithEntries(entries);
    await dispatchAndStore(store, renamePerson);
    expect(storage.getEntries()).toMatchObject(entries);
  });
});

describe.each(['facets/teamwork', 'facets/facet-1', 'positions/position-1', 'people/person-1'])(
  'when %s is unreadable',
  key => {
    it('the loaded records still make a backup that can be restored', async () => {
      const {state} = await launchWithEntries({[key]: TRUNCATED_JSON});
      const backup = createBackupFile(state, {settings: state.settings, createdAt: TIMESTAMP});
      await expect(validateFileRecords(backup)).resolves.toBeUndefined();
    });

    it('its placeholder is not written', async () => {
      const {storage, store} = await launchWithEntries({[key]: TRUNCATED_JSON});
      await dispatchAndStore(store, updateSettings({appearance: 'dark'}));
      expect(storage.writes.flatMap(Object.keys)).toEqual(['settings']);
    });
  },
);

it('unreadable settings fall back to the defaults', async () => {
  const {state} = await launchWithEntries({settings: '{"language":"px"}'});
  expect(state.settings.language).toBe('system');
});

describe('an unreadable person', () => {
  const entries = {'people/person-1': TRUNCATED_JSON};

  it('is listed in a live position when their evaluations are in a deleted one', async () => {
    const storedState = buildStateWithPerson({
      positions: [buildPosition({deleted: true})],
      evaluations: [buildEvaluation()],
    });
    const {state} = await launchWithEntries(entries, storedState);
    expect(state.positions[state.people['person-1'].positionId].deleted).toBe(false);
  });

  it('makes the next pull a full one', async () => {
    const connection = buildConnection('evaluator');
    connection.workspace.lastPullAt = TIMESTAMP;
    const {state} = await launchWithEntries(entries, {...STATE, connection});
    expect(state.connection.workspace.lastPullAt).toBeNull();
  });

  it('is quarantined before an edit overwrites the record', async () => {
    const {storage, store} = await launchWithEntries(entries);
    await dispatchAndStore(store, renamePerson);
    expect(storage.writes).toEqual([
      {'unreadable/people/person-1': TRUNCATED_JSON},
      {'people/person-1': expect.stringContaining('Ana Lima')},
    ]);
  });

  it('is no longer reported once edited', async () => {
    const {storage, store} = await launchWithEntries(entries);
    await dispatchAndStore(store, renamePerson);
    expect((await launchStore(storage)).getState().storageStatus.unreadableRecordCount).toBe(0);
  });

  it('can be edited when the row itself cannot be read', async () => {
    const {storage, store} = await launchWithEntries({'people/person-1': 'x'.repeat(MAX_ROW_BYTE_COUNT + 1)});
    await dispatchAndStore(store, renamePerson);
    expect(storage.writes.flatMap(Object.keys)).toEqual(['people/person-1']);
  });

  it('leaves no name in storage after being deleted', async () => {
    const {storage, store} = await launchWithEntries(entries);
    await dispatchAndStore(store, deletePerson({id: 'person-1'}));
    await launchStore(storage);
    expect(JSON.stringify(storage.getEntries())).not.toContain('Ana Ribeiro');
  });
});

describe('tombstones', () => {
  it('are all removed at launch', async () => {
    const tombstones = Array.from({length: 1200}, (_, index) => [`evaluations/removed-${index}`, 'null']);
    const {storage} = await launchWithEntries(Object.fromEntries(tombstones));
    expect(Object.values(storage.getEntries())).not.toContain('null');
  });

  it('do not stop a launch when they cannot be removed', async () => {
    const storage = await createStorageWithState(STATE, {'evaluations/evaluation-1': 'null'});
    storage.setWritesFailing(true);
    expect(Object.keys((await launchStore(storage)).getState().evaluations)).toEqual(['evaluation-2']);
  });
});
