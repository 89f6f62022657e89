import {buildDraft, buildEvaluation, buildScoredFields} from '@facetwise/domain/testing/builders.js';
import {AppState} from 'react-native';
import {TEST_LOGINS} from '../../../dev/api/testLogins';
import {buildScoredSubmission, buildSubmission} from '../../../server/testing/builders';
import {buildEvaluatedRecords} from '../../testing/workspace/createPhonePlatform';
import {
  createErrorFault,
  dropRequest,
  dropResponse,
  respondWithLoginPage,
} from '../../testing/workspace/createTestNetwork';
import {setUpTestApi} from '../../testing/workspace/setUpTestApi';
import {startPhone} from '../../testing/workspace/startPhone';
import {selectEvaluations, selectEvaluationStatus} from '../selectors/evaluationSelectors';
import {
  selectConnectionNotices,
  selectEvaluationsWithNotice,
  selectReadyEvaluations,
} from '../selectors/syncSelectors';
import {correctEvaluation, deleteEvaluation} from '../slices/evaluationsSlice';
import {deletePerson} from '../slices/peopleSlice';
import {dismissNotice, enqueuePull, enqueueSubmits} from '../slices/syncQueueSlice';
import {retrySyncQueue} from './processSyncQueue';
import {retryStorageWrite} from './retryStorageWrite';
import {disconnectPhone} from './workspaceThunks';

const SUBMIT_ROUTE = /^POST .*evaluations$/;

const api = setUpTestApi();

function startEvaluatorPhone(evaluationCount = 1, options = {}) {
  return startPhone(api, {role: 'evaluator', ...buildEvaluatedRecords(evaluationCount), ...options});
}

function submitAll(phone) {
  return phone.dispatchAndWait(enqueueSubmits(Object.keys(phone.getState().evaluations)));
}

async function submitWithFault(fault) {
  const phone = await startEvaluatorPhone();
  phone.network.addFault(SUBMIT_ROUTE, fault);
  await submitAll(phone);
  return phone;
}

async function submitWithExpiredSession() {
  const phone = await startEvaluatorPhone();
  await api.expireSession('evaluator');
  await submitAll(phone);
  return phone;
}

async function submitKnownId(client, storedSubmission) {
  await client.fetchBody('POST', `/workspaces/${api.workspace.id}/evaluations`, storedSubmission);
  const phone = await startEvaluatorPhone();
  await submitAll(phone);
  return phone;
}

function getStatuses(phone) {
  const state = phone.getState();
  return selectEvaluations(state).map(evaluation => selectEvaluationStatus(state, evaluation));
}

describe('sending', () => {
  it('a submitted evaluation reaches the server with its names and score', async () => {
    await submitAll(await startEvaluatorPhone());

    expect(await api.listEvaluations()).toMatchObject([
      {id: 'evaluation-1', personName: 'Ana Ribeiro', positionTitle: 'Barista', score: 76},
    ]);
  });

  it('entries are sent in the order in which they were queued, also after a restart', async () => {
    const phone = await startEvaluatorPhone(2, {isOnline: false});
    phone.dispatch(enqueueSubmits(['evaluation-2']));
    phone.dispatch(enqueuePull());
    await phone.dispatchAndWait(enqueueSubmits(['evaluation-1']));

    await phone.restartApp();
    await phone.setOnline(true);

    const requests = phone.network.listRequests(/evaluations|standards/);
    expect(requests.map(({body}) => body?.id ?? 'pull')).toEqual(['evaluation-2', 'pull', 'evaluation-1']);
  });

  it('an entry is not sent until it is stored', async () => {
    const phone = await startEvaluatorPhone();
    phone.platform.storage.setWritesFailing(true);
    await submitAll(phone);
    expect(await api.listEvaluations()).toEqual([]);

    phone.platform.storage.setWritesFailing(false);
    await phone.dispatchAndWait(retryStorageWrite());

    expect(await api.listEvaluations()).toHaveLength(1);
  });

  it("drafts and a colleague's evaluations are not queued", async () => {
    const evaluations = [buildDraft(), buildEvaluation({id: 'evaluation-2', evaluatorName: 'Grace Kim'})];
    const phone = await startEvaluatorPhone(0, {evaluations, isOnline: false});

    await submitAll(phone);

    expect(phone.getState().syncQueue).toEqual({});
  });

  it('the progress counts that follow an emptied queue hold no names or ratings', async () => {
    const evaluations = [...buildEvaluatedRecords(2).evaluations, buildDraft({id: 'draft-1'})];
    const phone = await startEvaluatorPhone(0, {evaluations});

    await phone.dispatchAndWait(enqueueSubmits(['evaluation-1']));

    expect(phone.network.requests.at(-1).body).toEqual({
      counts: [{periodLabel: 'Q4 2026', kind: 'employee', draftCount: 1, completeCount: 1}],
    });
  });

  it('a queue of 200 changes state.evaluations ten times', async () => {
    const phone = await startEvaluatorPhone(200);
    const versions = new Set();
    phone.subscribe(() => versions.add(phone.getState().evaluations));

    await submitAll(phone);

    expect(versions.size - 1).toBe(10);
    expect(await api.listEvaluations()).toHaveLength(200);
  });
});

describe('failures', () => {
  it('a pending evaluation survives a restart and is sent on reconnecting', async () => {
    const phone = await startEvaluatorPhone(1, {isOnline: false});
    await submitAll(phone);

    await phone.restartApp();
    expect(getStatuses(phone)).toEqual(['pending']);
    await phone.setOnline(true);

    expect(getStatuses(phone)).toEqual(['submitted']);
  });

  it('a response lost after the server committed leaves one copy and no notice', async () => {
    const phone = await submitWithFault(dropResponse);

    await phone.dispatchAndWait(retrySyncQueue());

    expect(getStatuses(phone)).toEqual(['submitted']);
    expect(phone.getState().syncNotices).toEqual({});
    expect(await api.listEvaluations()).toHaveLength(1);
  });

  it.each([
    ['a Wi-Fi login page answering 200', respondWithLoginPage, 'network_error'],
    ['a connection failure', dropRequest, 'network_error'],
    ['a timeout', dropResponse, 'timeout'],
    ['a 429', createErrorFault(429, 'rate_limited'), 'rate_limited'],
    ['a 500', createErrorFault(500, 'internal_error'), 'unavailable'],
  ])('%s keeps the evaluation pending', async (_title, fault, expectedErrorCode) => {
    const phone = await submitWithFault(fault);

    expect(getStatuses(phone)).toEqual(['pending']);
    expect(phone.getState().syncStatus.errorCode).toBe(expectedErrorCode);
  });

  it('returning to the foreground retries at once', async () => {
    const phone = await submitWithFault(dropRequest);
    const [, handleAppStateChange] = AppState.addEventListener.mock.lastCall;

    handleAppStateChange('active');
    await phone.waitUntilIdle();

    expect(getStatuses(phone)).toEqual(['submitted']);
  });

  it('a rejected entry in the middle gets a notice, and the rest continue', async () => {
    const {evaluations} = buildEvaluatedRecords(3);
    evaluations[1].periodLabel = '';
    const phone = await startEvaluatorPhone(0, {evaluations});

    await submitAll(phone);

    expect(getStatuses(phone)).toEqual(['submitted', 'complete', 'submitted']);
    expect(Object.values(phone.getState().syncNotices)).toEqual([
      {id: 'evaluation-2', type: 'rejected', errorCode: 'invalid_input'},
    ]);
  });

  it.each([
    ['evaluation', deleteEvaluation({id: 'evaluation-1'})],
    ['person', deletePerson({id: 'person-1'})],
  ])('deleting the %s removes the notice of a rejected entry', async (_title, action) => {
    const phone = await submitWithFault(createErrorFault(410, 'person_erased'));

    phone.dispatch(action);

    expect(phone.getState().syncNotices).toEqual({});
  });

  it('the evaluation of an erased person is not offered again after its notice is dismissed', async () => {
    const phone = await submitWithFault(createErrorFault(410, 'person_erased'));

    phone.dispatch(dismissNotice('evaluation-1'));

    expect(selectEvaluationsWithNotice(phone.getState())).toEqual([]);
    expect(selectReadyEvaluations(phone.getState())).toEqual([]);
  });

  it('the entry of an unreadable evaluation is removed at launch', async () => {
    const phone = await startEvaluatorPhone(2, {isOnline: false});
    await submitAll(phone);
    await phone.platform.storage.setMany({'evaluations/evaluation-1': '{"id":'});

    await phone.restartApp();

    expect(Object.keys(phone.getState().syncQueue)).toEqual(['evaluation-2']);
  });

  it('a response that arrives after a disconnect does not overwrite a later correction', async () => {
    const phone = await startEvaluatorPhone();
    const heldResponse = phone.network.holdResponse(SUBMIT_ROUTE);
    phone.dispatch(enqueueSubmits(['evaluation-1']));
    const deliverResponse = await heldResponse;
    await phone.dispatch(disconnectPhone());
    phone.dispatch(correctEvaluation(buildEvaluation(buildScoredFields([50, 50]))));

    deliverResponse();
    await phone.waitUntilIdle();

    expect(phone.getState().evaluations['evaluation-1']).toMatchObject({status: 'complete', score: 50});
  });
});

describe('401', () => {
  it('the queue pauses and the session ends', async () => {
    const phone = await submitWithExpiredSession();

    expect(getStatuses(phone)).toEqual(['pending']);
    expect(phone.getState().session.status).toBe('expired');
    expect(await phone.platform.tokenStorage.readToken()).toBeNull();
  });

  it('the queue resumes when the same account signs in', async () => {
    const phone = await submitWithExpiredSession();

    await phone.signIn(TEST_LOGINS.evaluator);

    expect(await api.listEvaluations()).toMatchObject([{evaluator: {displayName: 'Marcus Reed'}}]);
  });

  it('the evaluations return to complete, with a notice, when another account signs in', async () => {
    const phone = await submitWithExpiredSession();

    await phone.signIn(TEST_LOGINS.compiler);

    expect(await api.listEvaluations()).toEqual([]);
    expect(getStatuses(phone)).toEqual(['complete']);
    expect(selectConnectionNotices(phone.getState())).toMatchObject([{type: 'accountChanged', count: 1}]);
  });
});

describe('409', () => {
  it('the phone adopts a different stored version and reports its previous score', async () => {
    const phone = await submitKnownId(api.evaluator, buildScoredSubmission(60));

    expect(phone.getState().evaluations['evaluation-1']).toMatchObject({status: 'submitted', score: 60});
    expect(phone.getState().syncNotices['evaluation-1']).toMatchObject({type: 'replaced', previousScore: 76});
  });

  it("another account's submission counts as success and is reported", async () => {
    const phone = await submitKnownId(api.compiler, buildSubmission());

    expect(getStatuses(phone)).toEqual(['submitted']);
    expect(phone.getState().syncNotices['evaluation-1'].type).toBe('submittedByOther');
  });
});
