import {createPersonTombstone} from '@facetwise/domain/standards/standardItems.js';
import {assertWorkspaceFound, changeWorkspace} from './permissions.js';
import {assertPublishable} from './standardsValidation.js';

/** Reads the standards that changed after the Date `since`, or all of them. */
async function readStandards({standards}, workspaceId, since) {
  return {
    positions: await standards.listPositions(workspaceId, since),
    facets: await standards.listFacets(workspaceId, since),
    people: await standards.listPeople(workspaceId, since),
  };
}

/**
 * Stores `changes` in the locked `workspace`. Their timestamp exceeds that of the previous publish even if the
 * clock moved backwards or differs between instances, so an incremental pull cannot miss them.
 */
export async function writeStandards(transaction, workspace, changes) {
  const {positions = [], facets = [], people = [], currentPeriodLabel} = changes;
  const publishedAt = new Date(Math.max(Date.now(), workspace.publishedAt.getTime() + 1));
  await transaction.standards.saveStandards(workspace.id, {positions, facets, people}, publishedAt);
  await transaction.workspaces.updatePublication(workspace.id, {
    publishedAt,
    currentPeriodLabel: currentPeriodLabel ?? workspace.currentPeriodLabel,
  });
}

export function createStandardsService({repositories}) {
  return {
    pullStandards({workspaceId}, since) {
      return repositories.runInSnapshot(async snapshot => {
        const workspace = await snapshot.workspaces.findWorkspace(workspaceId);
        assertWorkspaceFound(workspace !== null);
        return {
          ...(await readStandards(snapshot, workspaceId, since && new Date(since))),
          currentPeriodLabel: workspace.currentPeriodLabel,
          pulledAt: workspace.publishedAt.toISOString(),
        };
      });
    },

    publishStandards(caller, {positions, facets, people, currentPeriodLabel}) {
      return changeWorkspace({repositories, caller}, async (transaction, {workspace}) => {
        const erasedPersonIds = new Set(await transaction.erasures.listErasedPersonIds(workspace.id));
        const changes = {
          positions,
          facets: facets.map(facet => ({levelDescriptions: null, interviewQuestion: null, ...facet})),
          // An erased person is stored as a new tombstone, which the publisher's next pull receives.
          people: people.map(person =>
            person.deleted || erasedPersonIds.has(person.id)
              ? createPersonTombstone(person)
              : {externalId: null, team: null, ...person},
          ),
        };
        assertPublishable(await readStandards(transaction, workspace.id), changes);
        await writeStandards(transaction, workspace, {...changes, currentPeriodLabel});
      });
    },
  };
}
