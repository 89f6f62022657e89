import assert from 'node:assert/strict';
import {it} from 'node:test';
import {assertError} from '../testing/assertions.js';
import {buildSubmission} from '../testing/builders.js';
import {
  ACCOUNT_ROUTE_EXAMPLES,
  createExampleParams,
  sendExample,
  WORKSPACE_ROUTE_EXAMPLES,
} from '../testing/routeExamples.js';
import {describeContract} from '../testing/testApi.js';
import {createTeam, createWorkspaceClient} from '../testing/testTeam.js';

function describeOutcome({status, body}) {
  return body?.error ? `${status} ${body.error.code}` : status;
}

describeContract('access control', api => {
  for (const example of WORKSPACE_ROUTE_EXAMPLES) {
    it(`answers workspace route ${example.route} according to the caller's role`, async () => {
      const {workspace, compiler, evaluator, addEvaluator, createOtherWorkspace} = await createTeam(
        api.client,
      );
      await evaluator.submitEvaluation(buildSubmission());
      const nonMember = await createOtherWorkspace();
      const request = {...example, params: createExampleParams((await addEvaluator('Sofia')).userId)};
      // The compiler's submit needs an id that the evaluator has not used.
      const compilerRequest = {...request, body: example.body && {...example.body, id: 'unused'}};

      const outcomes = {
        noToken: describeOutcome(await sendExample(createWorkspaceClient(api.client, workspace.id), request)),
        nonMember: describeOutcome(
          await sendExample(createWorkspaceClient(nonMember.user, workspace.id), request),
        ),
        evaluator: describeOutcome(await sendExample(evaluator, request)),
        compiler: describeOutcome(await sendExample(compiler, compilerRequest)),
      };

      assert.deepEqual(outcomes, {
        noToken: '401 invalid_token',
        nonMember: '404 workspace_not_found',
        evaluator: example.allowsEvaluator ? example.status : '403 not_compiler',
        compiler: example.status,
      });
    });
  }

  for (const example of ACCOUNT_ROUTE_EXAMPLES.filter(({isPublic}) => !isPublic)) {
    it(`requires a token for ${example.route}`, async () => {
      assertError(await sendExample(api.client, example), 401, 'invalid_token');
    });
  }

  it('refuses a token that was never issued', async () => {
    assertError(await api.client.withToken('unknown').sendRequest('GET', '/me'), 401, 'invalid_token');
  });

  it('treats a malformed workspaceId as an unknown workspace', async () => {
    const {compiler} = await createTeam(api.client);
    assertError(
      await compiler.user.sendRequest('GET', '/workspaces/123/standards'),
      404,
      'workspace_not_found',
    );
  });

  it('checks the role before the body', async () => {
    const {evaluator} = await createTeam(api.client);
    assertError(await evaluator.sendRequest('PUT', '/standards', '{'), 403, 'not_compiler');
  });

  it("reveals a colleague's score and notes to an evaluator on no route", async () => {
    const {evaluator, addEvaluator} = await createTeam(api.client);
    const colleague = await addEvaluator('Sofia');
    await colleague.submitEvaluation(buildSubmission({comment: 'confidential'}));
    const params = createExampleParams(colleague.userId);

    const responses = [await evaluator.sendRequest('POST', '/evaluations', buildSubmission())];
    for (const example of WORKSPACE_ROUTE_EXAMPLES) {
      responses.push(await sendExample(evaluator, {...example, params}));
    }
    responses.push(await evaluator.user.sendRequest('GET', '/me'));

    assert.doesNotMatch(JSON.stringify(responses.map(({body}) => body)), /score|rating|confidential/i);
  });
});
