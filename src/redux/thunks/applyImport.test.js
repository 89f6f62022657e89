import {parseJsonFile} from '@facetwise/domain/files/parseJsonFile.js';
import {planJsonImport} from '@facetwise/domain/files/planJsonImport.js';
import {
  buildBackupFile,
  buildExportFile,
  encodeText,
  TIMESTAMP,
} from '@facetwise/domain/files/testing/builders.js';
import {parseRoster} from '@facetwise/domain/roster/parseRoster.js';
import {planRosterImport} from '@facetwise/domain/roster/planRosterImport.js';
import {buildEvaluation, buildPerson, buildPosition} from '@facetwise/domain/testing/builders.js';
import fc from 'fast-check';
import {initializeStorage} from '../../services/storage/initializeStorage';
import {readStoredState} from '../../services/storage/readStoredState';
import {buildState} from '../../testing/buildState';
import {createFakePlatform} from '../../testing/createFakePlatform';
import {createFakeStorage} from '../../testing/createFakeStorage';
import {generateRecords, generateRosterText} from '../../testing/files/arbitraries';
import {loadStore} from '../loadStore';
import {selectImportTarget} from '../selectors/fileSelectors';
import {applyImport} from './applyImport';
import {shareBackup} from './shareDataFiles';

const PROPERTY_OPTIONS = {seed: 1, numRuns: 100};

async function launchPhone(storage) {
  const platform = createFakePlatform({storage});
  return {...platform, store: await loadStore(platform)};
}

async function createPhone(stateOptions) {
  const storage = createFakeStorage();
  await initializeStorage(storage, buildState(stateOptions));
  return launchPhone(createFakeStorage(storage.getEntries()));
}

async function readUserData({storage}) {
  const {facets, positions, people, evaluations, settings} = (await readStoredState(storage)).storedState;
  return {facets, positions, people, evaluations, settings};
}

/** `source` is the text of a roster or a parsed JSON file. */
function planImport({store}, source, importId = 'import') {
  const phone = selectImportTarget(store.getState());
  const options = {importId, timestamp: TIMESTAMP, defaultPositionId: 'cook'};
  return typeof source === 'string'
    ? planRosterImport(parseRoster(encodeText(source)), phone, options)
    : planJsonImport(source, phone, options);
}

function runImport(phone, source, importId) {
  return phone.store.dispatch(applyImport(planImport(phone, source, importId).changes));
}

/** Returns the state after an uninterrupted import, and the state after a stop at each write and a second run. */
async function resumeAfterEachWrite(records, source) {
  const phone = await createPhone(records);
  const storedEntries = phone.storage.getEntries();
  await runImport(phone, source);
  const resumedStates = [];
  for (const write of phone.storage.writes) {
    const restartedPhone = await launchPhone(createFakeStorage(Object.assign(storedEntries, write)));
    await runImport(restartedPhone, source);
    resumedStates.push(restartedPhone.store.getState());
  }
  return {expectedState: phone.store.getState(), resumedStates};
}

const sourceArbitrary = fc.oneof(
  generateRosterText(),
  generateRecords('theirs').map(buildExportFile),
  generateRecords('theirs').map(buildBackupFile),
);

it('restores a backup on a fresh install to the same data', async () => {
  const property = fc.asyncProperty(generateRecords('mine'), async records => {
    const settings = {userName: 'Grace Kim', language: 'pt', hasCompletedOnboarding: false};
    const oldPhone = await createPhone({...records, settings});
    await oldPhone.store.dispatch(shareBackup({fileLabel: 'backup', subject: 'Backup'}));
    const newPhone = await launchPhone(createFakeStorage());
    await runImport(newPhone, await parseJsonFile(encodeText(oldPhone.sharing.sharedFiles[0].text)));
    expect(await readUserData(newPhone)).toEqual(await readUserData(oldPhone));
  });
  await fc.assert(property, PROPERTY_OPTIONS);
});

it('changes nothing when an import is repeated', async () => {
  const property = fc.asyncProperty(generateRecords('mine'), sourceArbitrary, async (records, source) => {
    const phone = await createPhone(records);
    await runImport(phone, source, 'first');
    const expectedEntries = phone.storage.getEntries();
    await runImport(phone, source, 'second');
    expect(phone.storage.getEntries()).toEqual(expectedEntries);
  });
  await fc.assert(property, PROPERTY_OPTIONS);
});

it('completes an import that stopped between storage writes when it is run again', async () => {
  const recordsArbitrary = fc.option(generateRecords('mine'), {nil: {}});
  const property = fc.asyncProperty(recordsArbitrary, sourceArbitrary, async (records, source) => {
    const {expectedState, resumedStates} = await resumeAfterEachWrite(records, source);
    resumedStates.forEach(state => expect(state).toEqual(expectedState));
  });
  await fc.assert(property, PROPERTY_OPTIONS);
});

it('adds nobody twice when a roster of several batches is run again after any of them', async () => {
  const rosterText = Array.from({length: 1200}, (_, index) => `Ana ${index}`).join('\n');
  const {resumedStates} = await resumeAfterEachWrite({}, rosterText);
  expect(resumedStates.map(state => Object.keys(state.people).length)).toEqual([1200, 1200, 1200]);
});

describe('a plan made before the state changed', () => {
  const records = {positions: [buildPosition()], people: [buildPerson()], evaluations: [buildEvaluation()]};

  async function applyOutdatedPlan(currentRecords) {
    const plan = planImport(await createPhone(), buildExportFile(records));
    const {store} = await createPhone(currentRecords);
    await store.dispatch(applyImport(plan.changes));
    return store.getState();
  }

  it('does not overwrite an evaluation', async () => {
    expect((await applyOutdatedPlan(records)).evaluations['evaluation-1']).toEqual(buildEvaluation());
  });

  it("does not overwrite an evaluator's standard", async () => {
    const standard = buildPosition({origin: 'standard', title: 'Head Barista'});
    expect((await applyOutdatedPlan({positions: [standard]})).positions[standard.id]).toEqual(standard);
  });
});
