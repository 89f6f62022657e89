import {buildStandardFacet, buildStandardPerson, buildStandardPosition, buildSubmission} from './builders.js';

const FILTERS = {periodLabel: 'Q4 2026', kind: 'employee'};
const PAGE = {cursor: '0', limit: '10'};

const STANDARDS = {
  positions: [buildStandardPosition()],
  facets: [buildStandardFacet({levelDescriptions: ['a', 'b', 'c', 'd', 'e']})],
  people: [buildStandardPerson(), {id: 'person-2', deleted: true}],
  currentPeriodLabel: 'Q4 2026',
};

/** One valid request for each route outside a workspace. */
export const ACCOUNT_ROUTE_EXAMPLES = [
  {route: 'GET /health', isPublic: true},
  {route: 'POST /auth/request-code', isPublic: true, body: {email: 'ana@team.example', language: 'en'}},
  {route: 'POST /auth/verify', isPublic: true, body: {email: 'ana@team.example', code: '123456'}},
  {route: 'POST /auth/sign-out'},
  {route: 'GET /me'},
  {route: 'PATCH /me', body: {displayName: 'Ana'}},
  {route: 'DELETE /me'},
  {route: 'POST /workspaces', body: {name: 'Corner Café'}},
  {route: 'POST /workspaces/join', body: {code: 'ABCD2345'}},
];

/**
 * One valid request for each workspace route, with the `status` of its success. Paths are relative to the
 * workspace, and assume that its evaluator has submitted `buildSubmission()`.
 */
export const WORKSPACE_ROUTE_EXAMPLES = [
  {route: 'GET /standards', status: 200, allowsEvaluator: true, query: {since: '2026-01-01T00:00:00.000Z'}},
  {route: 'POST /evaluations', status: 201, allowsEvaluator: true, body: buildSubmission({id: 'other'})},
  {
    route: 'PUT /progress',
    status: 204,
    allowsEvaluator: true,
    body: {counts: [{...FILTERS, draftCount: 1, completeCount: 2}]},
  },
  {route: 'PUT /standards', status: 204, body: STANDARDS},
  {route: 'GET /summary', status: 200, query: FILTERS},
  {route: 'GET /evaluations', status: 200, query: {...FILTERS, ...PAGE, personId: 'person-1'}},
  {route: 'GET /evaluators', status: 200, query: FILTERS},
  {route: 'GET /person-results', status: 200, query: {...FILTERS, ...PAGE, search: 'ana'}},
  {route: 'GET /person-results/{personId}', status: 200, query: {...FILTERS, positionId: 'position-1'}},
  {route: 'GET /unevaluated-people', status: 200, query: {...FILTERS, ...PAGE, search: 'ana'}},
  {route: 'POST /evaluations/{evaluationId}/void', status: 204, body: {reason: 'Wrong person'}},
  {route: 'DELETE /people/{personId}', status: 204},
  {route: 'GET /members', status: 200},
  {route: 'PATCH /members/{userId}', status: 204, body: {role: 'compiler'}},
  {route: 'DELETE /members/{userId}', status: 204},
  {route: 'POST /code', status: 200},
  {route: 'DELETE ', status: 204},
];

export function createExampleParams(userId) {
  return {userId, personId: 'person-1', evaluationId: 'evaluation-1'};
}

export function sendExample(client, {route, params, query, body}) {
  const [method, pathTemplate] = route.split(' ');
  const path = pathTemplate.replace(/{(\w+)}/g, (_, name) =>
    encodeURIComponent(String(params[name]).toWellFormed()),
  );
  return client.sendRequest(method, `${path}?${new URLSearchParams(query)}`, body);
}
