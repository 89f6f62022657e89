import assert from 'node:assert/strict';
import {it} from 'node:test';
import {assertError, assertRecordsMatch, countStatuses} from '../testing/assertions.js';
import {
  buildScoredSubmission,
  buildStandardPerson,
  buildStandardPosition,
  buildSubmission,
} from '../testing/builders.js';
import {runConcurrently} from '../testing/concurrency.js';
import {describeContract} from '../testing/testApi.js';
import {createTeam} from '../testing/testTeam.js';

const [TEAMWORK_RATING, CREATIVITY_RATING] = buildSubmission().ratings;
const [TEAMWORK_FACET] = buildSubmission().profileSnapshot;

const INVALID_FIELDS = [
  ['a wrong score', {score: 76.1}, /score must be 76 for these ratings, received 76.1/],
  ['a createdAt after 9999 in UTC', {createdAt: '9999-12-31T23:00:00-05:00'}, /createdAt/],
  ['30 February', {date: '2026-02-30'}, /body\/date/],
  ['a createdAt with no UTC offset', {createdAt: '2026-12-14T12:00:00'}, /body\/createdAt/],
  ['a NUL character', {personName: 'Ana\0'}, /personName must not contain NUL/],
  ['an unpaired surrogate', {comment: '\ud83d'}, /comment must not contain .* unpaired surrogate/],
  ['a blank name', {personName: '  '}, /personName must not be blank/],
  ['a malformed id', {id: 'a/b'}, /body\/id/],
  ['a reserved id', {personId: 'constructor'}, /personId must not be a reserved id/],
  ['a null rating', {ratings: [TEAMWORK_RATING, {...CREATIVITY_RATING, value: null}]}, /ratings\/1\/value/],
  ['a numeric string', {score: '76'}, /score must be number/],
  ['a missing rating', {ratings: [TEAMWORK_RATING], score: 90}, /exactly one entry/],
  ['a repeated rating', {ratings: [TEAMWORK_RATING, TEAMWORK_RATING], score: 90}, /exactly one entry/],
  ['a rating outside the snapshot', {profileSnapshot: [TEAMWORK_FACET], score: 90}, /exactly one entry/],
  ['a repeated facet', {profileSnapshot: [TEAMWORK_FACET, TEAMWORK_FACET]}, /facetId in profileSnapshot/],
  ['an empty snapshot', {profileSnapshot: [], ratings: []}, /profileSnapshot/],
];

describeContract('evaluation routes', api => {
  it('stores an evaluation with the caller as its evaluator', async () => {
    const {compiler, evaluator} = await createTeam(api.client);
    await evaluator.submitEvaluation(buildSubmission({evaluatorId: compiler.userId}));
    assert.deepEqual(await compiler.getBody('/evaluations'), {
      evaluations: [
        buildSubmission({
          evaluator: {userId: evaluator.userId, displayName: 'Marcus'},
          externalId: null,
          team: null,
        }),
      ],
      nextCursor: null,
    });
  });

  it('returns text exactly as it was submitted', async () => {
    const {compiler, evaluator} = await createTeam(api.client);
    const fields = {
      personName: "Zoë O'Neil; -- 😀",
      comment: '<b>=1+1</b>\r\n$1',
      ratings: [
        {...TEAMWORK_RATING, note: 'NULL'},
        {...CREATIVITY_RATING, note: ' {"a",\\} \n'},
      ],
    };
    await evaluator.submitEvaluation(buildSubmission(fields));
    assertRecordsMatch((await compiler.getBody('/evaluations')).evaluations, [fields]);
  });

  it('matches ratings to facets by id, whatever their order', async () => {
    const {compiler, evaluator} = await createTeam(api.client);
    await evaluator.submitEvaluation(buildSubmission({ratings: [CREATIVITY_RATING, TEAMWORK_RATING]}));
    const {evaluations} = await compiler.getBody('/evaluations');
    assertRecordsMatch(evaluations, [{ratings: [TEAMWORK_RATING, CREATIVITY_RATING]}]);
  });

  it('stores one of several concurrent submits of an id', async () => {
    const {evaluator} = await createTeam(api.client);
    const responses = await runConcurrently(8, () =>
      evaluator.sendRequest('POST', '/evaluations', buildSubmission()),
    );
    assert.deepEqual(countStatuses(responses), {201: 1, 409: 7});
  });

  it('returns the stored evaluation to an author who submits its id again', async () => {
    const {evaluator} = await createTeam(api.client);
    await evaluator.submitEvaluation(buildSubmission());
    const response = await evaluator.sendRequest('POST', '/evaluations', buildScoredSubmission(10));
    assertError(response, 409, 'already_submitted');
    assert.deepEqual(response.body.evaluation, buildSubmission());
  });

  it('withholds the stored evaluation from anyone else who submits its id', async () => {
    const {compiler, evaluator} = await createTeam(api.client);
    await compiler.submitEvaluation(buildSubmission());
    const response = await evaluator.sendRequest('POST', '/evaluations', buildScoredSubmission(10));
    assertError(response, 409, 'already_submitted');
    assert.deepEqual(Object.keys(response.body), ['error']);
  });

  it('keeps equal ids in two workspaces apart', async () => {
    const {evaluator, createOtherWorkspace} = await createTeam(api.client);
    const otherCompiler = await createOtherWorkspace();
    await evaluator.submitEvaluation(buildScoredSubmission(90));
    await otherCompiler.submitEvaluation(buildScoredSubmission(10));
    assertRecordsMatch((await otherCompiler.getBody('/evaluations')).evaluations, [{score: 10}]);
  });

  for (const [description, fields, messagePattern] of INVALID_FIELDS) {
    it(`refuses ${description} and stores nothing`, async () => {
      const {compiler, evaluator} = await createTeam(api.client);
      const response = await evaluator.sendRequest('POST', '/evaluations', buildSubmission(fields));
      assertError(response, 400, 'invalid_input', messagePattern);
      assert.deepEqual((await compiler.getBody('/evaluations')).evaluations, []);
    });
  }

  it('refuses a body over 1 MB and stores nothing', async () => {
    const {compiler, evaluator} = await createTeam(api.client);
    const submission = buildSubmission({padding: 'x'.repeat(1024 * 1024)});
    assertError(
      await evaluator.sendRequest('POST', '/evaluations', submission),
      413,
      'body_too_large',
      /1048576 bytes/,
    );
    assert.deepEqual((await compiler.getBody('/evaluations')).evaluations, []);
  });

  it('pages in submission order, with a null nextCursor on a full last page', async () => {
    const {compiler, evaluator} = await createTeam(api.client);
    for (const id of ['d', 'a', 'c', 'b']) {
      await evaluator.submitEvaluation(buildSubmission({id}));
    }
    const firstPage = await compiler.getBody('/evaluations?limit=2');
    const lastPage = await compiler.getBody(`/evaluations?limit=2&cursor=${firstPage.nextCursor}`);
    assertRecordsMatch(firstPage.evaluations, [{id: 'd'}, {id: 'a'}]);
    assertRecordsMatch(lastPage.evaluations, [{id: 'c'}, {id: 'b'}]);
    assert.equal(lastPage.nextCursor, null);
  });

  for (const [query, fields] of [
    ['periodLabel=Q1+2027', {periodLabel: 'Q1 2027'}],
    ['kind=candidate', {personKind: 'candidate'}],
    ['personId=person-2&kind=&cursor=', {personId: 'person-2'}],
  ]) {
    it(`filters the list by ${query}`, async () => {
      const {compiler, evaluator} = await createTeam(api.client);
      await evaluator.submitEvaluation(buildSubmission());
      await evaluator.submitEvaluation(buildSubmission({id: 'match', ...fields}));
      assertRecordsMatch((await compiler.getBody(`/evaluations?${query}`)).evaluations, [{id: 'match'}]);
    });
  }

  it('refuses a limit over 500', async () => {
    const {compiler} = await createTeam(api.client);
    assertError(await compiler.sendRequest('GET', '/evaluations?limit=501'), 400, 'invalid_input', /limit/);
  });

  it("adds a published person's externalId and team", async () => {
    const {compiler, evaluator} = await createTeam(api.client);
    const fields = {externalId: '0042', team: 'Downtown'};
    await compiler.publishStandards({
      positions: [buildStandardPosition()],
      people: [buildStandardPerson(fields)],
    });
    await evaluator.submitEvaluation(buildSubmission());
    assertRecordsMatch((await compiler.getBody('/evaluations')).evaluations, [fields]);
  });
});
