import {MAX_DISPLAY_NAME_LENGTH} from '@facetwise/domain/limits.js';
import {accountSchema, createArraySchema, workspaceSchema} from '@facetwise/domain/schemas/apiRecords.js';
import {createNameSchema, createObjectSchema} from '@facetwise/domain/schemas/fields.js';
import {NO_CONTENT_RESPONSE} from './routeSchemas.js';

export async function registerAccountRoutes(app, {services}) {
  app.get('/me', {
    config: {access: 'account'},
    schema: {
      summary: "Get the caller's account and workspaces",
      response: {
        200: createObjectSchema({account: accountSchema, workspaces: createArraySchema(workspaceSchema)}),
      },
    },
    handler: ({caller}) => services.accounts.getAccount(caller),
  });

  app.patch('/me', {
    config: {access: 'account'},
    schema: {
      summary: "Set the caller's display name",
      body: createObjectSchema({displayName: createNameSchema(MAX_DISPLAY_NAME_LENGTH)}),
      response: {200: createObjectSchema({account: accountSchema})},
    },
    async handler({caller, body}) {
      return {account: await services.accounts.renameAccount(caller, body.displayName)};
    },
  });

  app.delete('/me', {
    config: {access: 'account'},
    schema: {summary: "Delete the caller's account", response: NO_CONTENT_RESPONSE},
    async handler({caller}, reply) {
      await services.accounts.deleteAccount(caller);
      reply.code(204);
    },
  });
}
