import {selectEvaluations, selectValidEvaluations, sortNewestFirst} from './evaluationQueries.js';
import {deleteRows, updateRow} from './memoryStore.js';

export function createEvaluationRepository({accounts, getWorkspaceTables}) {
  let sequenceNumber = 0;

  function getAuthor(userId) {
    const account = accounts.get(userId);
    return {userId: account?.userId ?? null, displayName: account?.displayName ?? null};
  }

  function joinDetails(tables, {voiding, ...evaluation}) {
    const person = tables.people.get(evaluation.personId)?.item;
    return {
      ...evaluation,
      evaluator: getAuthor(evaluation.evaluatorId),
      externalId: person?.externalId ?? null,
      team: person?.team ?? null,
      voiding: voiding && {
        reason: voiding.reason,
        voidedAt: voiding.voidedAt.toISOString(),
        voidedBy: getAuthor(voiding.userId),
      },
    };
  }

  return {
    async insertEvaluation(workspaceId, evaluatorId, evaluation) {
      const {evaluations, erasedPersonIds} = getWorkspaceTables(workspaceId);
      if (evaluations.has(evaluation.id) || erasedPersonIds.has(evaluation.personId)) {
        return false;
      }
      sequenceNumber += 1;
      evaluations.set(evaluation.id, {...evaluation, evaluatorId, sequenceNumber, voiding: null});
      return true;
    },

    async findEvaluation(workspaceId, evaluationId) {
      const tables = getWorkspaceTables(workspaceId);
      const evaluation = tables.evaluations.get(evaluationId);
      return evaluation ? joinDetails(tables, evaluation) : null;
    },

    async listEvaluationPage(workspaceId, filters, {afterSequenceNumber, limit}) {
      const tables = getWorkspaceTables(workspaceId);
      return selectValidEvaluations(tables, filters)
        .filter(evaluation => evaluation.sequenceNumber > afterSequenceNumber)
        .slice(0, limit)
        .map(evaluation => joinDetails(tables, evaluation));
    },

    async listEvaluationHistory(workspaceId, filters) {
      const tables = getWorkspaceTables(workspaceId);
      return sortNewestFirst(selectEvaluations(tables, filters)).map(evaluation =>
        joinDetails(tables, evaluation),
      );
    },

    async saveVoiding(workspaceId, evaluationId, voiding) {
      updateRow(getWorkspaceTables(workspaceId).evaluations, evaluationId, {voiding});
    },
  };
}

export function createErasureRepository({getWorkspaceTables}) {
  return {
    async getPersonState(workspaceId, personId) {
      const tables = getWorkspaceTables(workspaceId);
      return {
        isPublished: tables.people.has(personId),
        isEvaluated: selectEvaluations(tables, {personId}).length > 0,
        isErased: tables.erasedPersonIds.has(personId),
      };
    },

    async listErasedPersonIds(workspaceId) {
      return [...getWorkspaceTables(workspaceId).erasedPersonIds];
    },

    async eraseEvaluations(workspaceId, personId) {
      const {evaluations, erasedPersonIds} = getWorkspaceTables(workspaceId);
      erasedPersonIds.add(personId);
      deleteRows(evaluations, evaluation => evaluation.personId === personId);
    },
  };
}
