import {
  createArraySchema,
  memberSchema,
  roleSchema,
  uuidSchema,
} from '@facetwise/domain/schemas/apiRecords.js';
import {createObjectSchema} from '@facetwise/domain/schemas/fields.js';
import {createWorkspaceParamsSchema, NO_CONTENT_RESPONSE} from './routeSchemas.js';

const memberParamsSchema = createWorkspaceParamsSchema({userId: uuidSchema});

export async function registerMemberRoutes(app, {services}) {
  app.get('/workspaces/:workspaceId/members', {
    config: {access: 'compiler'},
    schema: {
      summary: 'List the members, in the order in which they joined',
      params: createWorkspaceParamsSchema(),
      response: {200: createObjectSchema({members: createArraySchema(memberSchema)})},
    },
    async handler({caller}) {
      return {members: await services.members.listMembers(caller)};
    },
  });

  app.patch('/workspaces/:workspaceId/members/:userId', {
    config: {access: 'compiler'},
    schema: {
      summary: "Change a member's role",
      params: memberParamsSchema,
      body: createObjectSchema({role: roleSchema}),
      response: NO_CONTENT_RESPONSE,
    },
    async handler({caller, params, body}, reply) {
      await services.members.changeRole(caller, params.userId, body.role);
      reply.code(204);
    },
  });

  app.delete('/workspaces/:workspaceId/members/:userId', {
    config: {access: 'member'},
    schema: {
      summary: 'Leave the workspace or, as compiler, remove another member',
      params: memberParamsSchema,
      response: NO_CONTENT_RESPONSE,
    },
    async handler({caller, params}, reply) {
      await services.members.removeMember(caller, params.userId);
      reply.code(204);
    },
  });
}
