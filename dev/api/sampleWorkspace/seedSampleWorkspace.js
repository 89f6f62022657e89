import {getCalendarDate, getQuarterLabel} from '@facetwise/domain/dates.js';
import {createSampleSubmissions} from './sampleEvaluations.js';
import {MANAGERS, SAMPLE_PEOPLE} from './samplePeople.js';
import {SAMPLE_FACETS, SAMPLE_POSITIONS} from './sampleStandards.js';

export const SAMPLE_WORKSPACE = {name: 'Northside Stores', code: 'K7QM4XPD'};

function convertToStandard({id, name, kind, position, externalId, team}) {
  return {id, name, kind, positionId: position.id, externalId, team, deleted: false};
}

/** Creates the sample workspace through the API, so that it passes the same validation as real data. */
export async function seedSampleWorkspace({client, compiler, repositories}) {
  // A PostgreSQL database still has the workspace from an earlier run.
  if (await repositories.workspaces.lockWorkspaceByCode(SAMPLE_WORKSPACE.code)) {
    return;
  }
  const today = new Date();
  const periodLabel = getQuarterLabel(getCalendarDate(today));
  const {workspace} = await compiler.fetchBody('POST', '/workspaces', {name: SAMPLE_WORKSPACE.name});
  const workspaceUrl = `/workspaces/${workspace.id}`;
  await repositories.workspaces.updateJoinCode(workspace.id, SAMPLE_WORKSPACE.code);

  await compiler.fetchBody('PUT', `${workspaceUrl}/standards`, {
    positions: SAMPLE_POSITIONS,
    facets: SAMPLE_FACETS,
    people: SAMPLE_PEOPLE.filter(({isPublished}) => isPublished).map(convertToStandard),
    currentPeriodLabel: periodLabel,
  });

  const membersByEmail = new Map([[compiler.email, compiler]]);
  for (const [index, manager] of MANAGERS.entries()) {
    const member = await client.signIn(manager);
    await member.fetchBody('POST', '/workspaces/join', {code: SAMPLE_WORKSPACE.code});
    await member.fetchBody('PUT', `${workspaceUrl}/progress`, {
      counts: [{periodLabel, kind: 'employee', draftCount: 1, completeCount: index % 2}],
    });
    membersByEmail.set(member.email, member);
  }

  for (const {evaluatorEmail, evaluation} of createSampleSubmissions(today)) {
    await membersByEmail.get(evaluatorEmail).fetchBody('POST', `${workspaceUrl}/evaluations`, evaluation);
  }
}
