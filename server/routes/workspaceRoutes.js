import {workspaceNameSchema, workspaceSchema} from '@facetwise/domain/schemas/apiRecords.js';
import {createNameSchema, createObjectSchema} from '@facetwise/domain/schemas/fields.js';
import {createWorkspaceParamsSchema, NO_CONTENT_RESPONSE} from './routeSchemas.js';

// Longer than a join code, because spaces and hyphens are ignored.
const MAX_JOIN_CODE_INPUT_LENGTH = 64;

const workspaceResponseSchema = createObjectSchema({workspace: workspaceSchema});

export async function registerWorkspaceRoutes(app, {services}) {
  app.post('/workspaces', {
    config: {access: 'account'},
    schema: {
      summary: 'Create a workspace, with the caller as compiler',
      body: createObjectSchema({name: workspaceNameSchema}),
      response: {201: workspaceResponseSchema},
    },
    async handler({caller, body}, reply) {
      const workspace = await services.workspaces.createWorkspace(caller, body.name);
      reply.code(201);
      return {workspace};
    },
  });

  app.post('/workspaces/join', {
    config: {access: 'account'},
    schema: {
      summary: 'Join a workspace as evaluator',
      body: createObjectSchema({code: createNameSchema(MAX_JOIN_CODE_INPUT_LENGTH)}),
      response: {200: workspaceResponseSchema},
    },
    async handler({caller, body}) {
      return {workspace: await services.workspaces.joinWorkspace(caller, body.code)};
    },
  });

  app.post('/workspaces/:workspaceId/code', {
    config: {access: 'compiler'},
    schema: {
      summary: 'Replace the join code',
      params: createWorkspaceParamsSchema(),
      response: {200: workspaceResponseSchema},
    },
    async handler({caller}) {
      return {workspace: await services.workspaces.replaceJoinCode(caller)};
    },
  });

  app.delete('/workspaces/:workspaceId', {
    config: {access: 'compiler'},
    schema: {
      summary: 'Delete the workspace and all of its data',
      params: createWorkspaceParamsSchema(),
      response: NO_CONTENT_RESPONSE,
    },
    async handler({caller}, reply) {
      await services.workspaces.deleteWorkspace(caller);
      reply.code(204);
    },
  });
}
