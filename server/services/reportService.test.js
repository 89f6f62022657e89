import assert from 'node:assert/strict';
import {it} from 'node:test';
import {assertError, assertRecordsMatch} from '../testing/assertions.js';
import {
  buildScoredSubmission,
  buildStandardFacet,
  buildStandardPosition,
  buildSubmission,
} from '../testing/builders.js';
import {describeContract} from '../testing/testApi.js';
import {createTeam} from '../testing/testTeam.js';

const PROGRESS = {periodLabel: 'Q4 2026', kind: 'employee', draftCount: 2, completeCount: 3};

function sendProgress(member, counts) {
  return member.sendRequest('PUT', '/progress', {counts});
}

function buildSafetySubmission(value, overrides) {
  return buildSubmission({
    profileSnapshot: [{facetId: 'facet-1', facetName: 'Safety', weight: 1}],
    ratings: [{facetId: 'facet-1', value, note: ''}],
    score: value,
    ...overrides,
  });
}

describeContract('summary and evaluator reports', api => {
  it('averages by position and by facet', async () => {
    const {compiler, evaluator} = await createTeam(api.client);
    await evaluator.submitEvaluation(buildSubmission());
    await evaluator.submitEvaluation(buildScoredSubmission(55, {id: 'second'}));
    assert.deepEqual(await compiler.getBody('/summary'), {
      statusCounts: {draft: 0, complete: 0, submitted: 2},
      periodLabels: ['Q4 2026'],
      positions: [
        {
          title: 'Barista',
          origin: 'local',
          evaluationCount: 2,
          averageScore: 65.5,
          facets: [
            {facetId: 'teamwork', name: 'Teamwork', ratingCount: 2, averageRating: 72.5},
            {facetId: 'creativity', name: 'Creativity', ratingCount: 2, averageRating: 37.5},
          ],
        },
      ],
    });
  });

  it('averages each facet over its own ratings after a profile change', async () => {
    const {compiler, evaluator} = await createTeam(api.client);
    await evaluator.submitEvaluation(buildSubmission());
    await evaluator.submitEvaluation(buildSafetySubmission(0, {id: 'second'}));
    assertRecordsMatch((await compiler.getBody('/summary')).positions[0].facets, [
      {name: 'Safety', ratingCount: 1, averageRating: 0},
      {name: 'Teamwork', ratingCount: 1, averageRating: 90},
      {name: 'Creativity', ratingCount: 1, averageRating: 20},
    ]);
  });

  it('uses the current names of standards', async () => {
    const {compiler, evaluator} = await createTeam(api.client);
    await evaluator.submitEvaluation(buildSafetySubmission(50));
    await compiler.publishStandards({
      positions: [buildStandardPosition({title: 'Head Barista'})],
      facets: [buildStandardFacet({name: 'Hygiene'})],
    });
    const [position] = (await compiler.getBody('/summary')).positions;
    assert.deepEqual([position.title, position.facets[0].name], ['Head Barista', 'Hygiene']);
  });

  it('groups local positions by title, apart from the standard with that title', async () => {
    const {compiler, evaluator} = await createTeam(api.client);
    await compiler.publishStandards({positions: [buildStandardPosition()]});
    await evaluator.submitEvaluation(buildScoredSubmission(90));
    await evaluator.submitEvaluation(buildScoredSubmission(10, {id: 'a', positionId: 'local-1'}));
    await compiler.submitEvaluation(
      buildScoredSubmission(20, {id: 'b', positionId: 'local-2', positionTitle: 'BARISTA'}),
    );
    assertRecordsMatch((await compiler.getBody('/summary')).positions, [
      {origin: 'standard', averageScore: 90},
      {origin: 'local', averageScore: 15},
    ]);
  });

  it("sums each member's latest progress counts", async () => {
    const {compiler, evaluator} = await createTeam(api.client);
    await sendProgress(evaluator, [{...PROGRESS, periodLabel: 'Q3 2026', draftCount: 50}]);
    await sendProgress(evaluator, [PROGRESS]);
    await sendProgress(compiler, [PROGRESS]);
    assert.deepEqual((await compiler.getBody('/summary')).statusCounts, {
      draft: 4,
      complete: 6,
      submitted: 0,
    });
  });

  it('drops the progress counts of a member who left', async () => {
    const {compiler, evaluator} = await createTeam(api.client);
    await sendProgress(evaluator, [PROGRESS]);
    await evaluator.fetchBody('DELETE', `/members/${evaluator.userId}`);
    assert.equal((await compiler.getBody('/summary')).statusCounts.draft, 0);
  });

  it('refuses two progress entries for one period and kind', async () => {
    const {evaluator} = await createTeam(api.client);
    assertError(
      await sendProgress(evaluator, [PROGRESS, PROGRESS]),
      400,
      'invalid_input',
      /periodLabel and kind/,
    );
  });

  it('applies the period and kind filters to every status count', async () => {
    const {compiler, evaluator} = await createTeam(api.client);
    await sendProgress(evaluator, [
      PROGRESS,
      {...PROGRESS, kind: 'candidate'},
      {...PROGRESS, periodLabel: 'Q1 2027'},
    ]);
    await evaluator.submitEvaluation(buildSubmission());
    await evaluator.submitEvaluation(buildSubmission({id: 'a', personKind: 'candidate'}));
    await evaluator.submitEvaluation(buildSubmission({id: 'b', periodLabel: 'Q1 2027'}));
    const {statusCounts} = await compiler.getBody('/summary?periodLabel=Q4+2026&kind=employee');
    assert.deepEqual(statusCounts, {draft: 2, complete: 3, submitted: 1});
  });

  it('lists every period, newest first, whatever the filters', async () => {
    const {compiler, evaluator} = await createTeam(api.client);
    await evaluator.submitEvaluation(buildSubmission({id: 'a', periodLabel: 'Q1 2027', date: '2027-01-10'}));
    await evaluator.submitEvaluation(buildSubmission());
    await sendProgress(evaluator, [PROGRESS, {...PROGRESS, periodLabel: 'Q2 2027'}]);
    const {periodLabels} = await compiler.getBody('/summary?periodLabel=Other&kind=candidate');
    assert.deepEqual(periodLabels, ['Q2 2027', 'Q1 2027', 'Q4 2026']);
  });

  it("includes nothing of another workspace's", async () => {
    const {evaluator, createOtherWorkspace} = await createTeam(api.client);
    await evaluator.submitEvaluation(buildSubmission());
    await sendProgress(evaluator, [PROGRESS]);
    assert.deepEqual(await (await createOtherWorkspace()).getBody('/summary'), {
      statusCounts: {draft: 0, complete: 0, submitted: 0},
      periodLabels: [],
      positions: [],
    });
  });

  it("lists each member's counts and average score in the period", async () => {
    const {compiler, evaluator} = await createTeam(api.client);
    await sendProgress(evaluator, [PROGRESS]);
    await evaluator.submitEvaluation(buildScoredSubmission(70));
    await evaluator.submitEvaluation(buildScoredSubmission(75, {id: 'a'}));
    await evaluator.submitEvaluation(buildScoredSubmission(0, {id: 'b', periodLabel: 'Q1 2027'}));
    assertRecordsMatch((await compiler.getBody('/evaluators?periodLabel=Q4+2026')).evaluators, [
      {displayName: 'Helen', draftCount: 0, completeCount: 0, submittedCount: 0, averageScore: null},
      {displayName: 'Marcus', draftCount: 2, completeCount: 3, submittedCount: 2, averageScore: 72.5},
    ]);
  });

  // With n shared people and a gap of 10 points, each offset is 5n / (n + 0.25).
  for (const [sharedPersonCount, expectedOffsets] of [
    [2, [null, null]],
    [3, [-4.6, 4.6]],
  ]) {
    it(`gives offsets ${JSON.stringify(expectedOffsets)} for ${sharedPersonCount} shared people`, async () => {
      const {compiler, evaluator} = await createTeam(api.client);
      for (let index = 0; index < sharedPersonCount; index += 1) {
        const personId = `person-${index}`;
        await compiler.submitEvaluation(buildScoredSubmission(60, {id: `low-${index}`, personId}));
        await evaluator.submitEvaluation(buildScoredSubmission(70, {id: `high-${index}`, personId}));
      }
      const {evaluators} = await compiler.getBody('/evaluators');
      assertRecordsMatch(
        evaluators,
        expectedOffsets.map(scoreOffset => ({scoreOffset, sharedPersonCount})),
      );
    });
  }
});
