import {BYTES_PER_MEGABYTE} from '@facetwise/domain/limits.js';
import {
  createArraySchema,
  standardFacetSchema,
  standardPersonSchema,
  standardPositionSchema,
} from '@facetwise/domain/schemas/apiRecords.js';
import {
  allowNull,
  createObjectSchema,
  periodLabelSchema,
  timestampSchema,
} from '@facetwise/domain/schemas/fields.js';
import {createQuerySchema, createWorkspaceParamsSchema, NO_CONTENT_RESPONSE} from './routeSchemas.js';

const MAX_STANDARDS_BODY_BYTES = 10 * BYTES_PER_MEGABYTE;

// The serializer would run a validator for each person to evaluate `if`.
const {if: _condition, then: _livePersonRules, ...serializedPersonSchema} = standardPersonSchema;

const positions = createArraySchema(standardPositionSchema);
const facets = createArraySchema(standardFacetSchema);
const currentPeriodLabel = allowNull(periodLabelSchema);

export async function registerStandardsRoutes(app, {services}) {
  app.get('/workspaces/:workspaceId/standards', {
    config: {access: 'member'},
    schema: {
      summary: 'Pull the standards that changed after `since`',
      params: createWorkspaceParamsSchema(),
      querystring: createQuerySchema({since: timestampSchema}),
      response: {
        200: createObjectSchema({
          positions,
          facets,
          people: createArraySchema(serializedPersonSchema),
          currentPeriodLabel,
          pulledAt: timestampSchema,
        }),
      },
    },
    handler: ({caller, query}) => services.standards.pullStandards(caller, query.since),
  });

  app.put('/workspaces/:workspaceId/standards', {
    config: {access: 'compiler'},
    bodyLimit: MAX_STANDARDS_BODY_BYTES,
    schema: {
      summary: 'Publish or withdraw the listed standards',
      params: createWorkspaceParamsSchema(),
      body: createObjectSchema(
        {positions, facets, people: createArraySchema(standardPersonSchema)},
        {currentPeriodLabel},
      ),
      response: NO_CONTENT_RESPONSE,
    },
    async handler({caller, body}, reply) {
      await services.standards.publishStandards(caller, body);
      reply.code(204);
    },
  });
}
