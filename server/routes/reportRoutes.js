import {MAX_PERSON_NAME_LENGTH} from '@facetwise/domain/limits.js';
import {countSchema, createArraySchema} from '@facetwise/domain/schemas/apiRecords.js';
import * as reports from '@facetwise/domain/schemas/apiReports.js';
import {createObjectSchema, createTextSchema, idSchema} from '@facetwise/domain/schemas/fields.js';
import {
  createQuerySchema,
  createWorkspaceParamsSchema,
  filterProperties,
  nextCursorSchema,
  pageProperties,
} from './routeSchemas.js';

const filterQuerySchema = createQuerySchema(filterProperties);
const searchQuerySchema = createQuerySchema({
  ...filterProperties,
  search: createTextSchema(MAX_PERSON_NAME_LENGTH),
  ...pageProperties,
});

function createPageSchema(propertyName, itemSchema) {
  return createObjectSchema({
    [propertyName]: createArraySchema(itemSchema),
    totalCount: countSchema,
    nextCursor: nextCursorSchema,
  });
}

export async function registerReportRoutes(app, {services}) {
  app.get('/workspaces/:workspaceId/summary', {
    config: {access: 'compiler'},
    schema: {
      summary: 'Get the count per status and the averages by position and facet',
      params: createWorkspaceParamsSchema(),
      querystring: filterQuerySchema,
      response: {200: reports.summarySchema},
    },
    handler: ({caller, query}) => services.reports.getSummary(caller, query),
  });

  app.get('/workspaces/:workspaceId/evaluators', {
    config: {access: 'compiler'},
    schema: {
      summary: "List each member's counts, average score and calibration offset",
      params: createWorkspaceParamsSchema(),
      querystring: filterQuerySchema,
      response: {200: createObjectSchema({evaluators: createArraySchema(reports.evaluatorResultSchema)})},
    },
    async handler({caller, query}) {
      return {evaluators: await services.reports.listEvaluators(caller, query)};
    },
  });

  app.get('/workspaces/:workspaceId/person-results', {
    config: {access: 'compiler'},
    schema: {
      summary: 'List one ranked result per person and position',
      params: createWorkspaceParamsSchema(),
      querystring: searchQuerySchema,
      response: {200: createPageSchema('results', reports.personResultSchema)},
    },
    handler: ({caller, query}) => services.personResults.listResults(caller, query),
  });

  app.get('/workspaces/:workspaceId/person-results/:personId', {
    config: {access: 'compiler'},
    schema: {
      summary: "List a person's evaluations, newest first, voided ones included",
      params: createWorkspaceParamsSchema({personId: idSchema}),
      querystring: createQuerySchema({positionId: idSchema, ...filterProperties}),
      response: {200: createObjectSchema({evaluations: createArraySchema(reports.personEvaluationSchema)})},
    },
    async handler({caller, params, query}) {
      return {
        evaluations: await services.personResults.listPersonEvaluations(caller, params.personId, query),
      };
    },
  });

  app.get('/workspaces/:workspaceId/unevaluated-people', {
    config: {access: 'compiler'},
    schema: {
      summary: 'List the published people who have no evaluation, by team and name',
      params: createWorkspaceParamsSchema(),
      querystring: searchQuerySchema,
      response: {200: createPageSchema('people', reports.unevaluatedPersonSchema)},
    },
    handler: ({caller, query}) => services.personResults.listUnevaluatedPeople(caller, query),
  });
}
