import assert from 'node:assert/strict';
import {readFile} from 'node:fs/promises';
import {describe, it} from 'node:test';
import {ACCOUNT_ROUTE_EXAMPLES, WORKSPACE_ROUTE_EXAMPLES} from '../testing/routeExamples.js';
import {generateOpenApi, OPENAPI_FILE_URL} from './generateOpenApi.js';

describe('generateOpenApi', () => {
  it('matches docs/openapi.json, which `npm run openapi` rewrites', async () => {
    const expectedDocument = JSON.parse(JSON.stringify(await generateOpenApi()));
    assert.deepEqual(JSON.parse(await readFile(OPENAPI_FILE_URL, 'utf8')), expectedDocument);
  });

  it('has exactly the routes that the access and malformed input tests cover', async () => {
    const {paths} = await generateOpenApi();
    const routes = Object.entries(paths).flatMap(([path, operations]) =>
      Object.keys(operations).map(method => `${method.toUpperCase()} ${path}`),
    );
    const expectedRoutes = [
      ...ACCOUNT_ROUTE_EXAMPLES.map(({route}) => route),
      ...WORKSPACE_ROUTE_EXAMPLES.map(({route}) => route.replace(' ', ' /workspaces/{workspaceId}')),
    ];
    assert.deepEqual(routes.sort(), expectedRoutes.sort());
  });
});
