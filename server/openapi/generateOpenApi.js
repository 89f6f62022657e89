import {groupBy} from '@facetwise/domain/collections.js';
import {createObjectSchema} from '@facetwise/domain/schemas/fields.js';
import swagger from '@fastify/swagger';
import {createApp} from '../createApp.js';
import {STATUS_BY_ERROR_CODE} from '../errors.js';
import {errorSchema} from '../routes/routeSchemas.js';

export const OPENAPI_FILE_URL = new URL('../../docs/openapi.json', import.meta.url);

const ACCESS_DESCRIPTIONS = {
  public: 'Needs no token.',
  account: 'For any signed-in account.',
  member: 'For members of the workspace.',
  compiler: 'For compilers of the workspace.',
};

function describeErrorCodes() {
  const codesByStatus = groupBy(Object.keys(STATUS_BY_ERROR_CODE), code => STATUS_BY_ERROR_CODE[code]);
  return Array.from(codesByStatus, ([status, codes]) => `${status}: ${codes.join(', ')}.`).join(' ');
}

function describeRoute({schema, url, route}) {
  const {access} = route.config;
  return {
    url,
    schema: {
      ...schema,
      description: ACCESS_DESCRIPTIONS[access],
      security: access === 'public' ? [] : [{sessionToken: []}],
      response: {...schema.response, default: {$ref: 'ErrorResponse#', description: 'Error'}},
    },
  };
}

function registerSwagger(app) {
  app.addSchema({
    $id: 'ErrorResponse',
    description: describeErrorCodes(),
    ...createObjectSchema({error: errorSchema}),
  });
  app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: {title: 'Facetwise API', version: '1', description: 'api.md has the conventions and rules.'},
      components: {securitySchemes: {sessionToken: {type: 'http', scheme: 'bearer'}}},
    },
    refResolver: {buildLocalReference: schema => schema.$id},
    transform: describeRoute,
  });
}

/** Returns the OpenAPI document of the route schemas. No handler runs, so the app needs no dependencies. */
export async function generateOpenApi() {
  const app = createApp({extendApp: registerSwagger});
  await app.ready();
  const document = app.swagger();
  await app.close();
  return document;
}
