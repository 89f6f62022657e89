import {filterByQuery} from '@facetwise/domain/names.js';
import {compareByTeamAndName, getLatestScoreKey, rankPersonResults} from '@facetwise/domain/personResults.js';
import {pickLatestEvaluations} from '@facetwise/domain/ranking.js';
import {createMapById} from './recordMaps.js';

/** Returns one page of `items`. The cursor is the index of the page's first item. */
function getPage(items, {cursor = '0', limit}) {
  const startIndex = Number(cursor);
  const endIndex = startIndex + limit;
  return {
    pageItems: items.slice(startIndex, endIndex),
    totalCount: items.length,
    nextCursor: endIndex < items.length ? String(endIndex) : null,
  };
}

export function createPersonResultService({repositories}) {
  return {
    async listResults({workspaceId}, {search = '', cursor, limit, ...filters}) {
      // No snapshot is needed, because the standards only supply names.
      const [latestScores, publishedPeopleById, publishedPositionsById] = await Promise.all([
        repositories.reports.listLatestScores(workspaceId, filters),
        repositories.reports.listLivePeople(workspaceId).then(createMapById),
        repositories.standards.listPositions(workspaceId).then(createMapById),
      ]);
      const rankedResults = rankPersonResults({latestScores, publishedPeopleById, publishedPositionsById});
      const results = filterByQuery(rankedResults, search, ({personName}) => personName);
      const {pageItems, ...page} = getPage(results, {cursor, limit});
      return {results: pageItems, ...page};
    },

    async listUnevaluatedPeople({workspaceId}, {search = '', cursor, limit, ...filters}) {
      const people = await repositories.reports.listUnevaluatedPeople(workspaceId, filters);
      const matchingPeople = filterByQuery(people, search, ({name}) => name).sort(compareByTeamAndName);
      const {pageItems, ...page} = getPage(matchingPeople, {cursor, limit});
      return {people: pageItems, ...page};
    },

    async listPersonEvaluations({workspaceId}, personId, filters) {
      const evaluations = await repositories.evaluations.listEvaluationHistory(workspaceId, {
        ...filters,
        personId,
      });
      const validEvaluations = evaluations.filter(({voiding}) => voiding === null);
      const latestEvaluations = new Set(pickLatestEvaluations(validEvaluations, getLatestScoreKey));
      return evaluations.map(evaluation => ({...evaluation, isLatest: latestEvaluations.has(evaluation)}));
    },
  };
}
