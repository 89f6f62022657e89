import {refetchQueries} from '../workspaceApi';
import {enqueuePull} from '../slices/syncQueueSlice';
import {sendWorkspaceRequest} from './apiRequests';

export function voidEvaluation({evaluationId, reason}) {
  return async dispatch => {
    await dispatch(
      sendWorkspaceRequest({method: 'POST', path: `/evaluations/${evaluationId}/void`, body: {reason}}),
    );
    dispatch(refetchQueries());
  };
}

export function erasePerson(personId) {
  return async dispatch => {
    await dispatch(sendWorkspaceRequest({method: 'DELETE', path: `/people/${personId}`}));
    dispatch(refetchQueries());
    // The pull delivers the person's tombstone to this phone too.
    dispatch(enqueuePull());
  };
}
