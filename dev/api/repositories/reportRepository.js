import {compareStrings, groupBy, sumBy} from '@facetwise/domain/collections.js';
import {getLatestScoreKey} from '@facetwise/domain/personResults.js';
import {pickLatestEvaluations} from '@facetwise/domain/ranking.js';
import {convertToTenths} from '@facetwise/domain/score.js';
import {createSubtotal} from '@facetwise/domain/summary.js';
import {selectValidEvaluations, sortNewestFirst} from './evaluationQueries.js';

export function createReportRepository({getWorkspaceTables}) {
  function listEvaluations(workspaceId, filters) {
    return selectValidEvaluations(getWorkspaceTables(workspaceId), filters);
  }

  async function listLivePeople(workspaceId) {
    return [...getWorkspaceTables(workspaceId).people.values()]
      .map(({item}) => item)
      .filter(({deleted}) => !deleted);
  }

  return {
    listLivePeople,

    async listSubtotals(workspaceId, filters) {
      return listEvaluations(workspaceId, filters).reverse().map(createSubtotal);
    },

    async listPeriodLabels(workspaceId) {
      const evaluations = listEvaluations(workspaceId, {}).sort(
        (first, second) =>
          compareStrings(second.date, first.date) || compareStrings(first.periodLabel, second.periodLabel),
      );
      return [...new Set(evaluations.map(({periodLabel}) => periodLabel))];
    },

    async listLatestScores(workspaceId, filters) {
      return pickLatestEvaluations(sortNewestFirst(listEvaluations(workspaceId, filters)), getLatestScoreKey);
    },

    async listEvaluatorTotals(workspaceId, filters) {
      const groups = groupBy(listEvaluations(workspaceId, filters), ({evaluatorId}) => evaluatorId);
      return Array.from(groups, ([id, evaluations]) => ({
        id,
        evaluationCount: evaluations.length,
        scoreTenthsSum: sumBy(evaluations, ({score}) => convertToTenths(score)),
      }));
    },

    async listUnevaluatedPeople(workspaceId, filters) {
      const {positions} = getWorkspaceTables(workspaceId);
      const evaluatedIds = new Set(listEvaluations(workspaceId, filters).map(({personId}) => personId));
      const people = await listLivePeople(workspaceId);
      return people
        .filter(({id, kind}) => !evaluatedIds.has(id) && (!filters.kind || kind === filters.kind))
        .map(person => ({...person, positionTitle: positions.get(person.positionId).item.title}));
    },
  };
}
