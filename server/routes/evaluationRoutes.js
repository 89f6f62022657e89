import {MAX_VOID_REASON_LENGTH} from '@facetwise/domain/limits.js';
import {
  createArraySchema,
  progressCountsSchema,
  submittedEvaluationSchema,
} from '@facetwise/domain/schemas/apiRecords.js';
import {listedEvaluationSchema} from '@facetwise/domain/schemas/apiReports.js';
import {createNameSchema, createObjectSchema, idSchema} from '@facetwise/domain/schemas/fields.js';
import {
  createQuerySchema,
  createWorkspaceParamsSchema,
  errorSchema,
  filterProperties,
  nextCursorSchema,
  NO_CONTENT_RESPONSE,
  pageProperties,
} from './routeSchemas.js';

export async function registerEvaluationRoutes(app, {services}) {
  app.post('/workspaces/:workspaceId/evaluations', {
    config: {access: 'member'},
    schema: {
      summary: 'Submit an evaluation',
      params: createWorkspaceParamsSchema(),
      body: submittedEvaluationSchema,
      response: {
        201: createObjectSchema({id: idSchema}),
        409: createObjectSchema({error: errorSchema}, {evaluation: submittedEvaluationSchema}),
      },
    },
    async handler({caller, body}, reply) {
      await services.evaluations.submitEvaluation(caller, body);
      reply.code(201);
      return {id: body.id};
    },
  });

  app.put('/workspaces/:workspaceId/progress', {
    config: {access: 'member'},
    schema: {
      summary: "Replace the counts of the caller's unsubmitted evaluations",
      params: createWorkspaceParamsSchema(),
      body: createObjectSchema({counts: progressCountsSchema}),
      response: NO_CONTENT_RESPONSE,
    },
    async handler({caller, body}, reply) {
      await services.members.replaceProgress(caller, body.counts);
      reply.code(204);
    },
  });

  app.get('/workspaces/:workspaceId/evaluations', {
    config: {access: 'compiler'},
    schema: {
      summary: 'List the evaluations that are not voided, in submission order',
      params: createWorkspaceParamsSchema(),
      querystring: createQuerySchema({...filterProperties, personId: idSchema, ...pageProperties}),
      response: {
        200: createObjectSchema({
          evaluations: createArraySchema(listedEvaluationSchema),
          nextCursor: nextCursorSchema,
        }),
      },
    },
    handler: ({caller, query}) => services.evaluations.listEvaluations(caller, query),
  });

  app.post('/workspaces/:workspaceId/evaluations/:evaluationId/void', {
    config: {access: 'compiler'},
    schema: {
      summary: 'Exclude an evaluation from every figure',
      params: createWorkspaceParamsSchema({evaluationId: idSchema}),
      body: createObjectSchema({reason: createNameSchema(MAX_VOID_REASON_LENGTH)}),
      response: NO_CONTENT_RESPONSE,
    },
    async handler({caller, params, body}, reply) {
      await services.corrections.voidEvaluation(caller, params.evaluationId, body.reason);
      reply.code(204);
    },
  });

  app.delete('/workspaces/:workspaceId/people/:personId', {
    config: {access: 'compiler'},
    schema: {
      summary: "Erase a person's name, evaluations and notes",
      params: createWorkspaceParamsSchema({personId: idSchema}),
      response: NO_CONTENT_RESPONSE,
    },
    async handler({caller, params}, reply) {
      await services.corrections.erasePerson(caller, params.personId);
      reply.code(204);
    },
  });
}
