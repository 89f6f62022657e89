import assert from 'node:assert/strict';
import {it} from 'node:test';
import {hashToken} from '../services/secrets.js';
import {buildSubmission} from '../testing/builders.js';
import {describeOnPostgres} from '../testing/testApi.js';
import {createTeam} from '../testing/testTeam.js';
import {batchCalls} from './batchCalls.js';

it('batchCalls passes concurrent calls to one runBatch, repeated arguments included', async () => {
  const batches = [];
  const doubleNumber = batchCalls(async numbers => {
    batches.push(numbers);
    return numbers.map(number => 2 * number);
  });
  assert.deepEqual(await Promise.all([1, 2, 1].map(doubleNumber)), [2, 4, 2]);
  assert.deepEqual(batches, [[1, 2, 1]]);
});

describeOnPostgres('batched statements', api => {
  function insertConcurrently({workspace, evaluator}, submissions) {
    const {evaluations} = api.storage.repositories;
    return Promise.all(
      submissions.map(fields =>
        evaluations.insertEvaluation(workspace.id, evaluator.userId, buildSubmission(fields)),
      ),
    );
  }

  it('gives each lookup its own session', async () => {
    const {workspace, compiler, evaluator} = await createTeam(api.client);
    const sessions = await Promise.all(
      [evaluator.user.token, 'unknown', compiler.user.token].map(token =>
        api.storage.repositories.sessions.findSession({
          tokenHash: hashToken(token),
          workspaceId: workspace.id,
        }),
      ),
    );
    assert.deepEqual(
      sessions.map(session => session?.role),
      ['evaluator', undefined, 'compiler'],
    );
  });

  it('stores and acknowledges the first of two submissions with one id', async () => {
    const team = await createTeam(api.client);
    assert.deepEqual(await insertConcurrently(team, [{comment: 'First'}, {comment: 'Second'}]), [
      true,
      false,
    ]);
    assert.equal((await team.compiler.getBody('/evaluations')).evaluations[0].comment, 'First');
  });

  it('refuses only the submission for an erased person', async () => {
    const team = await createTeam(api.client);
    await api.storage.repositories.runInTransaction(({erasures}) =>
      erasures.eraseEvaluations(team.workspace.id, 'erased'),
    );
    const results = await insertConcurrently(team, [{personId: 'erased'}, {personId: 'person-2'}]);
    assert.deepEqual(results, [false, true]);
  });
});
