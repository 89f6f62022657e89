import assert from 'node:assert/strict';
import {it} from 'node:test';
import {assertRecordsMatch} from '../testing/assertions.js';
import {
  buildScoredSubmission,
  buildStandardPerson,
  buildStandardPosition,
  buildSubmission,
} from '../testing/builders.js';
import {describeContract} from '../testing/testApi.js';
import {createTeam} from '../testing/testTeam.js';

// In each case the first submission is scored 90 and the second 10.
const LATEST_EVALUATION_CASES = [
  ['the later date', {date: '2026-12-01', createdAt: '2026-12-31T00:00:00.000Z'}, 90],
  ['the later createdAt on one date', {createdAt: '2026-12-14T13:00:00+02:00'}, 90],
  ['the later submission when both are equal', {}, 10],
];

async function submitScores(member, scoresByName) {
  for (const [index, [personName, score]] of Object.entries(scoresByName).entries()) {
    await member.submitEvaluation(
      buildScoredSubmission(score, {id: `evaluation-${index}`, personId: `person-${index}`, personName}),
    );
  }
}

function publishPeople(compiler, people) {
  return compiler.publishStandards({
    positions: [buildStandardPosition()],
    people: people.map((fields, index) => buildStandardPerson({id: `person-${index + 1}`, ...fields})),
  });
}

describeContract('person results', api => {
  /** Three evaluators score one candidate 70, 80 and 90. */
  async function createPanel() {
    const {compiler, evaluator, addEvaluator} = await createTeam(api.client);
    const panel = [evaluator, await addEvaluator('Sofia'), await addEvaluator('Viktor')];
    const submissions = [70, 80, 90].map(score =>
      buildScoredSubmission(score, {id: `scored-${score}`, personKind: 'candidate'}),
    );
    await publishPeople(compiler, [{kind: 'candidate', externalId: '0042', team: 'Downtown'}]);
    for (const [index, member] of panel.entries()) {
      await member.submitEvaluation(submissions[index]);
    }
    return {compiler, panel, submissions};
  }

  it('gives one row, 80.0 and three evaluators for 70, 80, 90 and a retry', async () => {
    const {compiler, panel, submissions} = await createPanel();
    await panel[0].sendRequest('POST', '/evaluations', submissions[0]);
    assert.deepEqual(await compiler.getBody('/person-results'), {
      results: [
        {
          personId: 'person-1',
          personName: 'Ana Ribeiro',
          personKind: 'candidate',
          origin: 'standard',
          externalId: '0042',
          team: 'Downtown',
          positionId: 'position-1',
          positionTitle: 'Barista',
          positionOrigin: 'standard',
          rank: 1,
          averageScore: 80,
          adjustedScore: null,
          lowestScore: 70,
          highestScore: 90,
          evaluatorCount: 3,
        },
      ],
      totalCount: 1,
      nextCursor: null,
    });
  });

  it('counts deleted accounts as distinct evaluators', async () => {
    const {compiler, panel} = await createPanel();
    await Promise.all(panel.map(({user}) => user.fetchBody('DELETE', '/me')));
    const {results} = await compiler.getBody('/person-results');
    const {evaluations} = await compiler.getBody('/person-results/person-1');
    assertRecordsMatch(results, [{averageScore: 80, evaluatorCount: 3}]);
    assertRecordsMatch(
      evaluations,
      Array(3).fill({isLatest: true, evaluator: {userId: null, displayName: null}}),
    );
  });

  for (const [description, secondFields, expectedScore] of LATEST_EVALUATION_CASES) {
    it(`counts only an evaluator's evaluation with ${description}`, async () => {
      const {compiler, evaluator} = await createTeam(api.client);
      await evaluator.submitEvaluation(buildScoredSubmission(90));
      await evaluator.submitEvaluation(buildScoredSubmission(10, {id: 'second', ...secondFields}));
      const {results} = await compiler.getBody('/person-results');
      const {evaluations} = await compiler.getBody('/person-results/person-1');
      assertRecordsMatch(results, [{averageScore: expectedScore, evaluatorCount: 1}]);
      assertRecordsMatch(evaluations, [{score: expectedScore, isLatest: true}, {isLatest: false}]);
    });
  }

  it("uses a published person's current name", async () => {
    const {compiler, evaluator} = await createTeam(api.client);
    await evaluator.submitEvaluation(buildSubmission());
    await publishPeople(compiler, [{name: 'Ana Costa'}]);
    assertRecordsMatch((await compiler.getBody('/person-results')).results, [{personName: 'Ana Costa'}]);
  });

  it('marks an unpublished person local, with the name and kind of their newest evaluation', async () => {
    const {compiler, evaluator} = await createTeam(api.client);
    await evaluator.submitEvaluation(buildSubmission({personName: 'Ana Costa'}));
    await compiler.submitEvaluation(
      buildSubmission({id: 'older', date: '2026-10-01', personKind: 'candidate'}),
    );
    const {results} = await compiler.getBody('/person-results');
    assertRecordsMatch(results, [
      {origin: 'local', personName: 'Ana Costa', personKind: 'employee', team: null},
    ]);
  });

  it('ranks after the period and kind filters', async () => {
    const {compiler, evaluator} = await createTeam(api.client);
    await submitScores(evaluator, {Ben: 50});
    await evaluator.submitEvaluation(buildScoredSubmission(90, {id: 'a', periodLabel: 'Q3 2026'}));
    await evaluator.submitEvaluation(buildScoredSubmission(90, {id: 'b', personKind: 'candidate'}));
    const {results} = await compiler.getBody('/person-results?periodLabel=Q4+2026&kind=employee');
    assertRecordsMatch(results, [{personName: 'Ben', rank: 1}]);
  });

  it('ranks before a search, which ignores accents and case', async () => {
    const {compiler, evaluator} = await createTeam(api.client);
    await submitScores(evaluator, {Ben: 90, João: 70});
    const {results, totalCount} = await compiler.getBody('/person-results?search=JOAO');
    assertRecordsMatch(results, [{personName: 'João', rank: 2}]);
    assert.equal(totalCount, 1);
  });

  it('continues ranks across pages', async () => {
    const {compiler, evaluator} = await createTeam(api.client);
    await submitScores(evaluator, {Dora: 60, Caio: 80, Ben: 80, Ana: 90});
    const {nextCursor, totalCount} = await compiler.getBody('/person-results?limit=2');
    const lastPage = await compiler.getBody(`/person-results?limit=2&cursor=${nextCursor}`);
    assertRecordsMatch(lastPage.results, [
      {personName: 'Caio', rank: 2},
      {personName: 'Dora', rank: 4},
    ]);
    assert.deepEqual([totalCount, lastPage.nextCursor], [4, null]);
  });

  it("filters a person's evaluations by position", async () => {
    const {compiler, evaluator} = await createTeam(api.client);
    await evaluator.submitEvaluation(buildSubmission());
    await evaluator.submitEvaluation(buildSubmission({id: 'match', positionId: 'position-2'}));
    const {evaluations} = await compiler.getBody('/person-results/person-1?positionId=position-2');
    assertRecordsMatch(evaluations, [{id: 'match'}]);
  });

  it('lists unevaluated people by team and then name, with no team last', async () => {
    const {compiler} = await createTeam(api.client);
    await publishPeople(compiler, [
      {name: 'Ana'},
      {name: 'Ben', team: 'Riverside'},
      {name: 'Zoe', team: 'Airport'},
      {name: 'Émile', team: 'Airport'},
      {deleted: true},
    ]);
    const {people} = await compiler.getBody('/unevaluated-people');
    assertRecordsMatch(people, [{name: 'Émile'}, {name: 'Zoe'}, {name: 'Ben'}, {name: 'Ana'}]);
  });

  it('lists a person as unevaluated only in periods without their evaluation', async () => {
    const {compiler, evaluator} = await createTeam(api.client);
    await publishPeople(compiler, [{externalId: '0042'}]);
    await evaluator.submitEvaluation(buildSubmission());
    assert.equal((await compiler.getBody('/unevaluated-people?periodLabel=Q4+2026')).totalCount, 0);
    assert.deepEqual((await compiler.getBody('/unevaluated-people?periodLabel=Q1+2027')).people, [
      {
        id: 'person-1',
        name: 'Ana Ribeiro',
        kind: 'employee',
        positionTitle: 'Barista',
        externalId: '0042',
        team: null,
      },
    ]);
  });

  it('filters unevaluated people by kind and search', async () => {
    const {compiler} = await createTeam(api.client);
    await publishPeople(compiler, [
      {name: 'Inês', kind: 'candidate'},
      {name: 'Inês'},
      {name: 'Ben', kind: 'candidate'},
    ]);
    const {people} = await compiler.getBody('/unevaluated-people?kind=candidate&search=ines');
    assertRecordsMatch(people, [{id: 'person-1'}]);
  });
});
