import {
  createErrorFault,
  dropRequest,
  dropResponse,
  respondWithLoginPage,
} from '../workspace/createTestNetwork';
import {selectIsCompiler, selectIsSignedIn} from '../../redux/selectors/connectionSelectors';
import {selectPendingEvaluations} from '../../redux/selectors/syncSelectors';
import {enqueuePull, enqueueSubmits} from '../../redux/slices/syncQueueSlice';
import * as standardsThunks from '../../redux/thunks/standardsThunks';
import {disconnectPhone, joinWorkspace} from '../../redux/thunks/workspaceThunks';
import {pickRecord} from './editCommands';

const QUEUE_ROUTES = /evaluations|standards/;

/** Removes every fault of `phone`, and signs it in if its session has ended. */
export async function recoverPhone(phone) {
  phone.network.clearFaults();
  await phone.repairStorage();
  if (phone.keyCountUntilCrash === 0) {
    await phone.restartAndCheckScores();
  }
  phone.keyCountUntilCrash = Infinity;
  await phone.setOnline(true);
  if (!selectIsSignedIn(phone.getState())) {
    await phone.signIn(phone.login);
  }
}

/** Returns a command that dispatches the result of `createThunk`, if there is one, on a compiler's phone. */
function createCompilerCommand(createThunk) {
  return context => {
    const thunk = selectIsCompiler(context.phone.getState()) && createThunk(context);
    if (thunk) {
      context.phone.runInBackground(context.phone.dispatch(thunk));
    }
  };
}

export const SYNC_COMMANDS = {
  submitOne: ({phone, first}) =>
    phone.dispatch(enqueueSubmits([pickRecord(phone, 'evaluations', first)?.id])),
  submitAll: ({phone}) => phone.dispatch(enqueueSubmits(Object.keys(phone.getState().evaluations))),
  pullStandards: ({phone}) => phone.dispatch(enqueuePull()),
  publishPosition: createCompilerCommand(({phone, first}) =>
    standardsThunks.publishStandards({positionIds: [pickRecord(phone, 'positions', first)?.id]}),
  ),
  publishAll: createCompilerCommand(({phone, first}) => {
    const {positions, people} = phone.getState();
    return standardsThunks.publishStandards({
      positionIds: Object.keys(positions),
      personIds: Object.keys(people),
      currentPeriodLabel: `Period ${first}`,
    });
  }),
};

export const WORKSPACE_COMMANDS = {
  withdrawStandard: createCompilerCommand(({phone, first, second}) => {
    const collectionName = first % 2 === 0 ? 'positions' : 'people';
    const record = pickRecord(phone, collectionName, second);
    return record?.origin === 'standard' && standardsThunks.withdrawStandard({collectionName, id: record.id});
  }),
  discardChanges: createCompilerCommand(standardsThunks.discardChanges),
  changeRole({api, first}) {
    const url = `/workspaces/${api.workspace.id}/members/${api.accounts.evaluator.userId}`;
    return api.compiler.sendRequest('PATCH', url, {role: first % 2 === 0 ? 'compiler' : 'evaluator'});
  },
  /** Disconnects during a submit and joins again, then queues the evaluations that returned to complete. */
  async reconnectPhone({api, phone}) {
    await recoverPhone(phone);
    phone.dispatch(enqueueSubmits(Object.keys(phone.getState().evaluations)));
    const pendingIds = selectPendingEvaluations(phone.getState()).map(({id}) => id);
    await phone.dispatch(disconnectPhone());
    await phone.dispatch(joinWorkspace(api.workspace.code));
    await phone.dispatchAndWait(enqueueSubmits(pendingIds));
  },
};

export const FAULT_COMMANDS = {
  restartApp: ({phone}) => phone.restartAndCheckScores(),
  toggleOnline: ({phone}) => phone.platform.connectivity.setOnline(!phone.platform.connectivity.isOnline()),
  dropRequest: ({phone}) => phone.network.addFault(QUEUE_ROUTES, dropRequest),
  dropResponse: ({phone}) => phone.network.addFault(QUEUE_ROUTES, dropResponse),
  showLoginPage: ({phone}) => phone.network.addFault(QUEUE_ROUTES, respondWithLoginPage),
  failServer: ({phone}) => phone.network.addFault(/./, createErrorFault(503, 'unavailable')),
  expireSession: ({api, phone}) => api.expireSession(phone.loginName),
  failWrites: ({phone}) => phone.platform.storage.setWritesFailing(true),
  repairStorage: ({phone}) => phone.repairStorage(),
  scheduleCrash({phone, first}) {
    phone.keyCountUntilCrash = Math.min(phone.keyCountUntilCrash, first + 1);
  },
  recoverPhone: ({phone}) => recoverPhone(phone),
};
