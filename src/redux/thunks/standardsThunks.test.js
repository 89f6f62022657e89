import {buildEvaluation, buildPerson, buildPosition} from '@facetwise/domain/testing/builders.js';
import {buildStandardPerson, buildStandardPosition} from '../../../server/testing/builders';
import {dropResponse} from '../../testing/workspace/createTestNetwork';
import {setUpTestApi} from '../../testing/workspace/setUpTestApi';
import {startPhone} from '../../testing/workspace/startPhone';
import {selectPersonCount} from '../selectors/personSelectors';
import {selectLastPullResult, selectUnpublishedChangeCount} from '../selectors/standardsSelectors';
import {selectConnectionNotices} from '../selectors/syncSelectors';
import {deletePerson, updatePerson} from '../slices/peopleSlice';
import {renamePosition} from '../slices/positionsSlice';
import {moveEvaluations} from '../slices/standardsSlice';
import {enqueuePull} from '../slices/syncQueueSlice';
import {discardChanges, publishStandards, withdrawStandard} from './standardsThunks';
import {disconnectPhone, joinWorkspace} from './workspaceThunks';

const PULL_ROUTE = /^GET .*standards$/;
const RENAME_TO_BAKER = renamePosition({id: 'position-1', title: 'Baker'});

const api = setUpTestApi();

function startCompilerPhone(evaluations = []) {
  return startPhone(api, {
    role: 'compiler',
    positions: [buildPosition()],
    people: [buildPerson()],
    evaluations,
  });
}

async function startPhoneWithPublishedPerson() {
  const phone = await startCompilerPhone();
  await phone.dispatchAndWait(publishStandards({personIds: ['person-1']}));
  return phone;
}

it("a pull sends the previous pull's cursor", async () => {
  const phone = await startPhoneWithPublishedPerson();
  const {pulledAt} = await api.fetchAsCompiler('GET', '/standards');

  await phone.dispatchAndWait(enqueuePull());

  expect(phone.network.listRequests(PULL_ROUTE).at(-1).url).toContain(`since=${pulledAt}`);
});

it('a pull restores an unreadable standard', async () => {
  const phone = await startPhoneWithPublishedPerson();
  await phone.platform.storage.setMany({'people/person-1': '{"id":'});
  await phone.restartApp();

  await phone.dispatchAndWait(enqueuePull());

  expect(phone.getState().people['person-1'].name).toBe('Ana Ribeiro');
});

it('a pull of 20,000 people is stored whole', async () => {
  const people = Array.from({length: 20000}, (_, index) => buildStandardPerson({id: `person-${index}`}));
  await api.publishStandards({positions: [buildStandardPosition()], people});
  const phone = await startPhone(api, {role: 'evaluator'});

  await phone.dispatchAndWait(enqueuePull());
  await phone.restartApp();

  expect(selectPersonCount(phone.getState())).toBe(20000);
});

it("a compiler's own publish is not reported as another compiler's change", async () => {
  const phone = await startPhoneWithPublishedPerson();
  phone.dispatch(RENAME_TO_BAKER);

  await phone.dispatchAndWait(enqueuePull());

  expect(selectLastPullResult(phone.getState())).toBeNull();
});

it('a pull completes a publish whose response was lost', async () => {
  const phone = await startCompilerPhone();
  phone.network.addFault(/^PUT .*standards$/, dropResponse);
  await expect(phone.dispatch(publishStandards({positionIds: ['position-1']}))).rejects.toThrow(
    'no response',
  );

  await phone.dispatchAndWait(enqueuePull());

  expect(Object.values(phone.getState().positions)).toMatchObject([{title: 'Barista', origin: 'standard'}]);
});

it('a publish response that arrives after reconnecting does not withdraw the erased people', async () => {
  const phone = await startPhoneWithPublishedPerson();
  await phone.setOnline(false);
  phone.dispatch(updatePerson(buildPerson({team: 'Harbour'})));
  const heldResponse = phone.network.holdResponse(/^PUT .*standards$/);
  const publish = phone.dispatch(publishStandards({}));
  const deliverResponse = await heldResponse;

  await phone.dispatch(disconnectPhone());
  await phone.dispatch(joinWorkspace(api.workspace.code));
  deliverResponse();
  await publish;

  expect(selectUnpublishedChangeCount(phone.getState())).toBe(0);
});

it('discarding changes restores an edited position and a deleted person', async () => {
  const phone = await startPhoneWithPublishedPerson();
  phone.dispatch(RENAME_TO_BAKER);
  phone.dispatch(deletePerson({id: 'person-1'}));

  await phone.dispatchAndWait(discardChanges());

  expect(phone.getState().positions['position-1'].title).toBe('Barista');
  expect(phone.getState().people['person-1'].name).toBe('Ana Ribeiro');
  expect(selectUnpublishedChangeCount(phone.getState())).toBe(0);
});

it('an incremental pull in flight does not cancel the full pull of a discard', async () => {
  const phone = await startPhoneWithPublishedPerson();
  phone.dispatch(RENAME_TO_BAKER);
  const heldResponse = phone.network.holdResponse(PULL_ROUTE);
  phone.dispatch(enqueuePull());
  const deliverResponse = await heldResponse;

  await phone.dispatch(discardChanges());
  deliverResponse();
  await phone.waitUntilIdle();

  expect(phone.getState().positions['position-1'].title).toBe('Barista');
});

it('a withdrawn position and its people stay on the phone as local records', async () => {
  const phone = await startPhoneWithPublishedPerson();

  await phone.dispatchAndWait(withdrawStandard({collectionName: 'positions', id: 'position-1'}));

  expect(phone.getState().positions['position-1']).toEqual(buildPosition());
  expect(phone.getState().people['person-1']).toEqual(buildPerson());
});

it("a demoted compiler's unpublished changes are reverted, with a notice", async () => {
  const phone = await startPhoneWithPublishedPerson();
  phone.dispatch(RENAME_TO_BAKER);
  await api.setRole('evaluator', 'compiler');
  await api.setRole('compiler', 'evaluator');

  await expect(phone.dispatch(publishStandards({}))).rejects.toMatchObject({code: 'not_compiler'});
  await phone.waitUntilIdle();

  expect(phone.getState().positions['position-1'].title).toBe('Barista');
  expect(selectConnectionNotices(phone.getState())).toMatchObject([{type: 'demoted', count: 1}]);
});

it('moving evaluations leaves a submitted one with its local person', async () => {
  await api.publishStandards({
    positions: [buildStandardPosition()],
    people: [buildStandardPerson({id: 'person-2'})],
  });
  const phone = await startCompilerPhone([
    buildEvaluation(),
    buildEvaluation({id: 'evaluation-2', status: 'submitted'}),
  ]);
  await phone.dispatchAndWait(enqueuePull());

  phone.dispatch(moveEvaluations({localPersonId: 'person-1', standardPersonId: 'person-2'}));

  expect(Object.values(phone.getState().evaluations).map(({personId}) => personId)).toEqual([
    'person-2',
    'person-1',
  ]);
  expect(phone.getState().people['person-1']).toEqual(buildPerson());
});
