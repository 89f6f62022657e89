import {createPersonTombstone} from '@facetwise/domain/standards/standardItems.js';
import {ApiError} from '../errors.js';
import {changeWorkspace} from './permissions.js';
import {writeStandards} from './standardsService.js';

export function createCorrectionService({repositories}) {
  return {
    /** Voiding again changes nothing: the first reason, author and time are kept. */
    voidEvaluation(caller, evaluationId, reason) {
      return changeWorkspace({repositories, caller}, async ({evaluations}) => {
        const evaluation = await evaluations.findEvaluation(caller.workspaceId, evaluationId);
        if (!evaluation) {
          throw new ApiError('not_found', `evaluationId "${evaluationId}" is not in the workspace`);
        }
        if (!evaluation.voiding) {
          const voiding = {reason: reason.trim(), voidedAt: new Date(), userId: caller.userId};
          await evaluations.saveVoiding(caller.workspaceId, evaluationId, voiding);
        }
      });
    },

    erasePerson(caller, personId) {
      return changeWorkspace({repositories, caller}, async (transaction, {workspace}) => {
        const {isPublished, isEvaluated, isErased} = await transaction.erasures.getPersonState(
          workspace.id,
          personId,
        );
        if (!isPublished && !isEvaluated && !isErased) {
          throw new ApiError('not_found', `personId "${personId}" is not in the workspace`);
        }
        await transaction.erasures.eraseEvaluations(workspace.id, personId);
        if (isPublished) {
          await writeStandards(transaction, workspace, {people: [createPersonTombstone({id: personId})]});
        }
      });
    },
  };
}
