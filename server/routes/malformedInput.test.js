import assert from 'node:assert/strict';
import {it} from 'node:test';
import fc from 'fast-check';
import {buildSubmission} from '../testing/builders.js';
import {
  ACCOUNT_ROUTE_EXAMPLES,
  createExampleParams,
  sendExample,
  WORKSPACE_ROUTE_EXAMPLES,
} from '../testing/routeExamples.js';
import {describeOnPostgres} from '../testing/testApi.js';
import {createTeam} from '../testing/testTeam.js';

const PROPERTY_OPTIONS = {
  seed: Number(process.env.FUZZ_SEED ?? 1),
  numRuns: Number(process.env.FUZZ_RUN_COUNT ?? 60),
};

// Values that can pass a careless schema and then fail in JavaScript or in PostgreSQL.
const BOUNDARY_VALUES = [
  ...[undefined, null, true, -1, 0.5, 2 ** 31, 1e308, [], [null], {}],
  ...['', ' ', 'a\0', '\ud800', '__proto__', 'toString', "';--", '\\', '{"}', '%', 'x'.repeat(3000)],
  ...['999999999999999', '9'.repeat(20), 'Infinity', '1e2', '0x10'],
  ...['0000-01-01', '9999-12-31', '2026-02-30', '2026-12-31T23:59:60Z'],
  ...['1000-01-01T00:00:00+14:59', '9999-12-31T23:59:59.999999999-14:59'],
];

// A 2xx response from one of these ends the caller's session or membership.
const ACCESS_ENDING_ROUTES = ['POST /auth/sign-out', 'DELETE '];

/** Returns the key path of every value nested in `value`. */
function listPaths(value) {
  if (value === null || typeof value !== 'object') {
    return [];
  }
  return Object.keys(value).flatMap(key => [[key], ...listPaths(value[key]).map(path => [key, ...path])]);
}

function replaceValue(container, [key, ...remainingKeys], replacement) {
  const copy = Array.isArray(container) ? [...container] : {...container};
  copy[key] =
    remainingKeys.length === 0 ? replacement : replaceValue(container[key], remainingKeys, replacement);
  return copy;
}

function listMutablePaths({route, params, query, body}) {
  const paramNames = Object.keys(params).filter(name => route.includes(name));
  return [
    ...paramNames.map(name => ['params', name]),
    ...listPaths(query).map(path => ['query', ...path]),
    ...listPaths({body}),
  ];
}

function createRequestArbitrary(request) {
  const bodyText = JSON.stringify(request.body ?? {});
  const mutation = fc.constantFrom(...listMutablePaths(request)).chain(path => {
    const text = fc.string({unit: 'binary'});
    const value = path[0] === 'body' ? fc.oneof(text, fc.jsonValue({maxDepth: 2})) : text;
    return value.map(replacement => replaceValue(request, path, replacement));
  });
  const truncation = fc.nat(bodyText.length).map(length => ({...request, body: bodyText.slice(0, length)}));
  return fc.oneof({arbitrary: mutation, weight: 5}, {arbitrary: truncation, weight: 1});
}

describeOnPostgres('malformed input', api => {
  async function prepareCaller(example) {
    await api.resetData();
    const {compiler, evaluator} = await createTeam(api.client);
    await evaluator.submitEvaluation(buildSubmission());
    const client = WORKSPACE_ROUTE_EXAMPLES.includes(example) ? compiler : compiler.user;
    return {client, params: createExampleParams(evaluator.userId)};
  }

  for (const example of [...ACCOUNT_ROUTE_EXAMPLES, ...WORKSPACE_ROUTE_EXAMPLES]) {
    it(`causes no server error on ${example.route}`, async () => {
      let caller = await prepareCaller(example);
      const validRequest = {...example, params: caller.params};
      const boundaryExamples = listMutablePaths(validRequest).flatMap(path =>
        BOUNDARY_VALUES.map(value => [replaceValue(validRequest, path, value)]),
      );

      async function assertHandled(request) {
        const {status, body} = await sendExample(caller.client, request);
        assert.ok(
          status < 300 || (status < 500 && body.error.code),
          `received ${status} ${JSON.stringify(body)}`,
        );
        if (status === 429) {
          await api.storage.database.query('DELETE FROM rate_limits');
        } else if (status < 300 && ACCESS_ENDING_ROUTES.includes(example.route)) {
          caller = await prepareCaller(example);
        }
      }

      await fc.assert(fc.asyncProperty(createRequestArbitrary(validRequest), assertHandled), {
        ...PROPERTY_OPTIONS,
        examples: boundaryExamples,
        numRuns: boundaryExamples.length + PROPERTY_OPTIONS.numRuns,
      });
    });
  }
});
