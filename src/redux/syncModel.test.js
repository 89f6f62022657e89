// Two phones and the real routes, under generated sequences of edits, sync operations and faults.
// SYNC_MODEL_RUN_COUNT sets the number of sequences, and SYNC_MODEL_SEED the seed.
import {indexById} from '@facetwise/domain/collections.js';
import {getNameKey} from '@facetwise/domain/names.js';
import {getLiveRecords, isLive} from '@facetwise/domain/records.js';
import {createItem, isStandard, mapCollections} from '@facetwise/domain/standards/standardItems.js';
import {setImmediate as waitForNextTick} from 'node:timers/promises';
import {buildStandardFacet, buildStandardPerson, buildStandardPosition} from '../../server/testing/builders';
import {EDIT_COMMANDS} from '../testing/syncModel/editCommands';
import {startModelPhone} from '../testing/syncModel/startModelPhone';
import {
  FAULT_COMMANDS,
  recoverPhone,
  SYNC_COMMANDS,
  WORKSPACE_COMMANDS,
} from '../testing/syncModel/syncCommands';
import {setUpTestApi} from '../testing/workspace/setUpTestApi';
import {selectFacets} from './selectors/facetSelectors';
import {selectPositions} from './selectors/positionSelectors';
import {selectUnpublishedChangeCount} from './selectors/standardsSelectors';
import {enqueuePull} from './slices/syncQueueSlice';
import {publishStandards} from './thunks/standardsThunks';

import fc from 'fast-check';

const RUN_COUNT = Number(process.env.SYNC_MODEL_RUN_COUNT ?? 100);
const SEED = Number(process.env.SYNC_MODEL_SEED ?? 1);
const TIMEOUT_MS = 60_000 + RUN_COUNT * 2000;

const COMMANDS = {...EDIT_COMMANDS, ...SYNC_COMMANDS, ...WORKSPACE_COMMANDS, ...FAULT_COMMANDS};

// Both phones start with these, so that their edits often concern the same items.
const INITIAL_STANDARDS = {
  facets: [buildStandardFacet(), buildStandardFacet({id: 'facet-2', name: 'Accuracy'})],
  positions: [
    buildStandardPosition({title: 'Cook'}),
    buildStandardPosition({id: 'position-2', title: 'Driver'}),
  ],
  people: [buildStandardPerson()],
};

function weighCommands(commands, weight) {
  return {arbitrary: fc.constantFrom(...Object.keys(commands)), weight};
}

const stepArbitrary = fc.record({
  commandName: fc.oneof(
    weighCommands(EDIT_COMMANDS, 8),
    weighCommands(SYNC_COMMANDS, 6),
    weighCommands(WORKSPACE_COMMANDS, 1),
    weighCommands(FAULT_COMMANDS, 4),
  ),
  phoneIndex: fc.nat(1),
  first: fc.nat(11),
  second: fc.nat(11),
  // An overlapping step leaves its requests in flight while the next one runs.
  isOverlapping: fc.boolean(),
});

const scenarioArbitrary = fc.record({
  secondPhoneRole: fc.constantFrom('evaluator', 'compiler'),
  steps: fc.array(stepArbitrary, {maxLength: 60, size: 'max'}),
});

const api = setUpTestApi();

async function runStep(phones, {commandName, phoneIndex, isOverlapping, ...choices}) {
  const phone = phones[phoneIndex];
  if (phone.keyCountUntilCrash === 0) {
    await phone.restartAndCheckScores();
  }
  await COMMANDS[commandName]({api, phone, ...choices});
  await (isOverlapping ? waitForNextTick() : phone.waitUntilIdle());
}

/** After a pull, the server must accept whatever is still unpublished: no state leaves a compiler stuck. */
async function synchronizePhones(phones) {
  for (const phone of phones) {
    await recoverPhone(phone);
  }
  for (const phone of phones) {
    await phone.dispatchAndWait(enqueuePull());
    if (selectUnpublishedChangeCount(phone.getState()) > 0) {
      await phone.dispatchAndWait(publishStandards({}));
    }
  }
  for (const phone of phones) {
    await phone.dispatchAndWait(enqueuePull());
    await phone.restartAndCheckScores();
  }
}

function expectSubmissionsOnServer(phone, submissions) {
  const {evaluations, syncQueue, syncNotices} = phone.getState();
  expect(syncQueue).toEqual({});
  for (const id of phone.model.queuedIds) {
    // The evaluation is absent from the phone if its person was deleted after the submit.
    const {score = expect.any(Number), status = 'submitted'} = evaluations[id] ?? {};
    const storedScores = submissions
      .filter(submission => submission.id === id)
      .map(submission => submission.score);
    expect({id, status, storedScores, notice: syncNotices[id]}).toEqual({
      id,
      status: 'submitted',
      storedScores: [score],
    });
  }
}

function expectStandards(phone, standards) {
  const state = phone.getState();
  const indexItems = (name, records) => indexById(records.map(record => createItem(name, record)));
  expect(mapCollections(name => indexItems(name, getLiveRecords(state[name]).filter(isStandard)))).toEqual(
    mapCollections(name => indexItems(name, standards[name].filter(isLive))),
  );
  expect(state.connection.workspace.currentPeriodLabel).toBe(standards.currentPeriodLabel);
}

function expectUsableRecords(phone) {
  const state = phone.getState();
  const positions = selectPositions(state);
  for (const names of [positions.map(({title}) => title), selectFacets(state).map(({name}) => name)]) {
    expect(names.map(getNameKey)).toEqual([...new Set(names.map(getNameKey))]);
  }
  expect(getLiveRecords(state.people).filter(({positionId}) => !isLive(state.positions[positionId]))).toEqual(
    [],
  );
  expect(
    positions.flatMap(({profile}) => profile).filter(({facetId}) => !isLive(state.facets[facetId])),
  ).toEqual([]);
}

async function runScenario({secondPhoneRole, steps}) {
  await api.reset();
  await api.setRole('evaluator', secondPhoneRole);
  await api.publishStandards(INITIAL_STANDARDS);
  const phones = [await startModelPhone(api, 'compiler'), await startModelPhone(api, 'evaluator')];
  try {
    for (const step of steps) {
      await runStep(phones, step);
    }
    await synchronizePhones(phones);

    const submissions = await api.listEvaluations();
    const standards = await api.fetchAsCompiler('GET', '/standards');
    expect(submissions).toHaveLength(phones.flatMap(phone => [...phone.model.queuedIds]).length);
    for (const phone of phones) {
      expect(phone.model.violations).toEqual([]);
      expectSubmissionsOnServer(phone, submissions);
      expectStandards(phone, standards);
      expectUsableRecords(phone);
    }
  } finally {
    phones.forEach(phone => phone.close());
    await Promise.all(phones.map(phone => phone.waitUntilIdle()));
    // The AppState mock records its listeners, which would keep every store in memory.
    jest.clearAllMocks();
  }
}

it(
  'no sequence of edits and faults loses a submission, changes a score or leaves the standards apart',
  () =>
    fc.assert(fc.asyncProperty(scenarioArbitrary, runScenario), {
      numRuns: RUN_COUNT,
      seed: SEED,
      includeErrorInReport: true,
    }),
  TIMEOUT_MS,
);
