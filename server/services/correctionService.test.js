import assert from 'node:assert/strict';
import {it} from 'node:test';
import {isTimestamp} from '@facetwise/domain/dates.js';
import {assertError, assertRecordsMatch} from '../testing/assertions.js';
import {
  buildScoredSubmission,
  buildStandardPerson,
  buildStandardPosition,
  buildSubmission,
} from '../testing/builders.js';
import {describeContract} from '../testing/testApi.js';
import {createTeam} from '../testing/testTeam.js';

const REPORT_PATHS = ['/summary', '/evaluations', '/evaluators', '/person-results', '/unevaluated-people'];
const STANDARDS = {positions: [buildStandardPosition()], people: [buildStandardPerson()]};

function readReports(compiler) {
  return Promise.all(REPORT_PATHS.map(path => compiler.getBody(path)));
}

function voidEvaluation(compiler, reason = 'Wrong person') {
  return compiler.fetchBody('POST', '/evaluations/evaluation-1/void', {reason});
}

describeContract('corrections', api => {
  async function createEvaluatedTeam() {
    const team = await createTeam(api.client);
    await team.evaluator.submitEvaluation(buildSubmission());
    return team;
  }

  it('removes a voided evaluation from every figure', async () => {
    const {compiler, evaluator} = await createTeam(api.client);
    await compiler.publishStandards(STANDARDS);
    const expectedReports = await readReports(compiler);
    await evaluator.submitEvaluation(buildSubmission());
    await voidEvaluation(compiler);
    assert.deepEqual(await readReports(compiler), expectedReports);
  });

  it('keeps the reason, author and time of the first voiding', async () => {
    const {compiler} = await createEvaluatedTeam();
    await voidEvaluation(compiler, 'Wrong person');
    await voidEvaluation(compiler, 'Another reason');
    const {evaluations} = await compiler.getBody('/person-results/person-1');
    const {voidedAt, ...voiding} = evaluations[0].voiding;
    assert.deepEqual(voiding, {
      reason: 'Wrong person',
      voidedBy: {userId: compiler.userId, displayName: 'Helen'},
    });
    assert.ok(isTimestamp(voidedAt));
  });

  it('does not restore a voided evaluation on a retry', async () => {
    const {compiler, evaluator} = await createEvaluatedTeam();
    await voidEvaluation(compiler);
    assertError(
      await evaluator.sendRequest('POST', '/evaluations', buildSubmission()),
      409,
      'already_submitted',
    );
    assert.equal((await compiler.getBody('/summary')).statusCounts.submitted, 0);
  });

  it("counts the evaluator's previous evaluation once the latest is voided", async () => {
    const {compiler, evaluator} = await createEvaluatedTeam();
    await evaluator.submitEvaluation(buildScoredSubmission(50, {id: 'previous', date: '2026-10-01'}));
    await voidEvaluation(compiler);
    assertRecordsMatch((await compiler.getBody('/person-results')).results, [{averageScore: 50}]);
  });

  it("refuses to void another workspace's evaluation", async () => {
    const otherCompiler = await (await createEvaluatedTeam()).createOtherWorkspace();
    const response = await otherCompiler.sendRequest('POST', '/evaluations/evaluation-1/void', {
      reason: 'Typo',
    });
    assertError(response, 404, 'not_found');
  });

  it('requires a reason for voiding', async () => {
    const {compiler} = await createEvaluatedTeam();
    const response = await compiler.sendRequest('POST', '/evaluations/evaluation-1/void', {reason: ' '});
    assertError(response, 400, 'invalid_input', /reason/);
  });

  it("erases one person's evaluations and no others", async () => {
    const {compiler, evaluator, createOtherWorkspace} = await createEvaluatedTeam();
    const otherCompiler = await createOtherWorkspace();
    await otherCompiler.submitEvaluation(buildSubmission());
    await evaluator.submitEvaluation(buildSubmission({id: 'kept', personId: 'person-2'}));
    await compiler.fetchBody('DELETE', '/people/person-1');
    assertRecordsMatch((await compiler.getBody('/evaluations')).evaluations, [{id: 'kept'}]);
    assertRecordsMatch((await otherCompiler.getBody('/evaluations')).evaluations, [{personId: 'person-1'}]);
  });

  it('delivers the tombstone of an erased person to the next pull', async () => {
    const {compiler, evaluator} = await createTeam(api.client);
    await compiler.publishStandards(STANDARDS);
    const {pulledAt} = await evaluator.getBody('/standards');
    await compiler.fetchBody('DELETE', '/people/person-1');
    const {people} = await evaluator.getBody(`/standards?since=${pulledAt}`);
    assert.deepEqual(people, [{id: 'person-1', deleted: true}]);
  });

  it('answers 410 to a submit for an erased person', async () => {
    const {compiler, evaluator} = await createEvaluatedTeam();
    await compiler.fetchBody('DELETE', '/people/person-1');
    assertError(await evaluator.sendRequest('POST', '/evaluations', buildSubmission()), 410, 'person_erased');
  });

  it('publishes everything but an erased person', async () => {
    const {compiler} = await createEvaluatedTeam();
    await compiler.fetchBody('DELETE', '/people/person-1');
    const colleague = buildStandardPerson({id: 'person-2', name: 'Ben Carter'});
    await compiler.publishStandards({...STANDARDS, people: [buildStandardPerson(), colleague]});
    const {people} = await compiler.getBody('/standards');
    assert.deepEqual(new Set(people), new Set([{id: 'person-1', deleted: true}, colleague]));
  });

  it('accepts a repeated erasure', async () => {
    const {compiler} = await createEvaluatedTeam();
    await compiler.fetchBody('DELETE', '/people/person-1');
    assert.equal((await compiler.sendRequest('DELETE', '/people/person-1')).status, 204);
  });

  it('refuses to erase an unknown person', async () => {
    const {compiler} = await createTeam(api.client);
    assertError(await compiler.sendRequest('DELETE', '/people/person-1'), 404, 'not_found');
  });
});
