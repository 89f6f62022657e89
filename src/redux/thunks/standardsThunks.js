import {createPublishItems, createWithdrawalItems} from '@facetwise/domain/standards/publishing.js';
import {selectIsCompiler, selectWorkspace} from '../selectors/connectionSelectors';
import {selectPublishableRecords} from '../selectors/standardsSelectors';
import {updateWorkspace} from '../slices/connectionSlice';
import {applyPublish, applyWithdrawal, revertStandards} from '../slices/standardsSlice';
import {sendWorkspaceRequest} from './apiRequests';

function sendStandards(body, createSuccessAction) {
  return async (dispatch, getState) => {
    const connectionId = selectWorkspace(getState())?.connectionId;
    await dispatch(sendWorkspaceRequest({method: 'PUT', path: '/standards', body}));

    // After a disconnect or a demotion, a record that differs from `body` is not a change to publish.
    if (selectIsCompiler(getState()) && selectWorkspace(getState()).connectionId === connectionId) {
      dispatch(createSuccessAction(body));
    }
  };
}

/** Publishes every unpublished change and the chosen local items. `currentPeriodLabel` is optional. */
export function publishStandards({positionIds = [], personIds = [], currentPeriodLabel}) {
  return (dispatch, getState) => {
    const items = createPublishItems(selectPublishableRecords(getState()), {positionIds, personIds});
    return dispatch(sendStandards({...items, currentPeriodLabel}, applyPublish));
  };
}

export function withdrawStandard({collectionName, id}) {
  return (dispatch, getState) => {
    const items = createWithdrawalItems(selectPublishableRecords(getState()), collectionName, id);
    return dispatch(sendStandards(items, applyWithdrawal));
  };
}

/**
 * Stores a null `lastPullAt` ahead of a change to many standards. That change is written in chunks, and if it is
 * interrupted, only a full pull restores the standards.
 */
export function resetPullCursor() {
  return async (dispatch, getState, {waitForStorage}) => {
    const workspace = selectWorkspace(getState());
    if (workspace) {
      dispatch(updateWorkspace({id: workspace.id, lastPullAt: null}));
      await waitForStorage();
    }
  };
}

export function discardChanges() {
  return async (dispatch, getState) => {
    await dispatch(resetPullCursor());
    if (selectWorkspace(getState())) {
      dispatch(revertStandards());
    }
  };
}
