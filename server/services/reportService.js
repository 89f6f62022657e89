import {groupBy, sumBy} from '@facetwise/domain/collections.js';
import {compareNames, getMemberName} from '@facetwise/domain/names.js';
import {calibrateEvaluators, describePosition} from '@facetwise/domain/personResults.js';
import {divideToOneDecimal} from '@facetwise/domain/score.js';
import {summarizePositions} from '@facetwise/domain/summary.js';
import {createMapById} from './recordMaps.js';

function sumProgressCounts(progressCounts, {periodLabel, kind}) {
  const matchingCounts = progressCounts.filter(
    entry => (!periodLabel || entry.periodLabel === periodLabel) && (!kind || entry.kind === kind),
  );
  return {
    draftCount: sumBy(matchingCounts, ({draftCount}) => draftCount),
    completeCount: sumBy(matchingCounts, ({completeCount}) => completeCount),
  };
}

/** Reads the subtotals that match `filters`, under the current names of published positions and facets. */
async function readSubtotals({reports, standards}, workspaceId, filters) {
  const positionsById = createMapById(await standards.listPositions(workspaceId));
  const facetsById = createMapById(await standards.listFacets(workspaceId));
  const subtotals = await reports.listSubtotals(workspaceId, filters);
  return subtotals.map(subtotal => ({
    ...subtotal,
    ...describePosition(subtotal, positionsById),
    facets: subtotal.facets.map(facet => ({
      ...facet,
      name: facetsById.get(facet.facetId)?.name ?? facet.name,
    })),
  }));
}

/** Labels with no submission yet come first, since they usually name the period that has just begun. */
function mergePeriodLabels(submittedLabels, progressCounts) {
  const unsubmittedLabels = new Set(progressCounts.map(({periodLabel}) => periodLabel));
  submittedLabels.forEach(label => unsubmittedLabels.delete(label));
  return [...[...unsubmittedLabels].sort(compareNames), ...submittedLabels];
}

function createEvaluatorResult({member, progress, total, estimate}) {
  return {
    ...member,
    ...progress,
    submittedCount: total?.evaluationCount ?? 0,
    averageScore: total ? divideToOneDecimal(total.scoreTenthsSum, 10 * total.evaluationCount) : null,
    scoreOffset: estimate?.scoreOffset ?? null,
    sharedPersonCount: estimate?.sharedPersonCount ?? 0,
  };
}

export function createReportService({repositories}) {
  return {
    getSummary({workspaceId}, filters) {
      return repositories.runInSnapshot(async snapshot => {
        const subtotals = await readSubtotals(snapshot, workspaceId, filters);
        const progressCounts = await snapshot.members.listProgressCounts(workspaceId);
        const {draftCount, completeCount} = sumProgressCounts(progressCounts, filters);
        return {
          statusCounts: {
            draft: draftCount,
            complete: completeCount,
            submitted: sumBy(subtotals, ({evaluationCount}) => evaluationCount),
          },
          periodLabels: mergePeriodLabels(
            await snapshot.reports.listPeriodLabels(workspaceId),
            progressCounts,
          ),
          positions: summarizePositions(subtotals),
        };
      });
    },

    listEvaluators({workspaceId}, filters) {
      return repositories.runInSnapshot(async ({members, reports}) => {
        const progressByUserId = groupBy(await members.listProgressCounts(workspaceId), ({userId}) => userId);
        const totalsByUserId = createMapById(await reports.listEvaluatorTotals(workspaceId, filters));
        const calibration = calibrateEvaluators(await reports.listLatestScores(workspaceId, filters));
        const currentMembers = await members.listMembers(workspaceId);
        return currentMembers
          .map(member =>
            createEvaluatorResult({
              member,
              progress: sumProgressCounts(progressByUserId.get(member.userId) ?? [], filters),
              total: totalsByUserId.get(member.userId),
              estimate: calibration.get(member.userId),
            }),
          )
          .sort((first, second) => compareNames(getMemberName(first), getMemberName(second)));
      });
    },
  };
}
