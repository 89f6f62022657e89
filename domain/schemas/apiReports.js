// JSON Schemas of the records that the HTTP API returns to compilers only.
import {
  countSchema,
  createArraySchema,
  memberSchema,
  stringSchema,
  submittedEvaluationSchema,
  uuidSchema,
} from './apiRecords.js';
import * as fields from './fields.js';

const {allowNull, createObjectSchema, idSchema, kindSchema, originSchema, scoreSchema, teamSchema} = fields;

/** Both fields are null after the account was deleted. */
const authorSchema = createObjectSchema({
  userId: allowNull(uuidSchema),
  displayName: allowNull(stringSchema),
});

function extendEvaluationSchema(properties) {
  return createObjectSchema({
    ...submittedEvaluationSchema.properties,
    evaluator: authorSchema,
    ...properties,
  });
}

export const listedEvaluationSchema = extendEvaluationSchema({
  externalId: fields.externalIdSchema,
  team: teamSchema,
});

export const personEvaluationSchema = extendEvaluationSchema({
  isLatest: fields.booleanSchema,
  voiding: allowNull(
    createObjectSchema({reason: stringSchema, voidedAt: fields.timestampSchema, voidedBy: authorSchema}),
  ),
});

export const summarySchema = createObjectSchema({
  statusCounts: createObjectSchema({draft: countSchema, complete: countSchema, submitted: countSchema}),
  periodLabels: createArraySchema(stringSchema),
  positions: createArraySchema(
    createObjectSchema({
      title: stringSchema,
      origin: originSchema,
      evaluationCount: countSchema,
      averageScore: scoreSchema,
      facets: createArraySchema(
        createObjectSchema({
          facetId: idSchema,
          name: stringSchema,
          ratingCount: countSchema,
          averageRating: scoreSchema,
        }),
      ),
    }),
  ),
});

export const personResultSchema = createObjectSchema({
  personId: idSchema,
  personName: stringSchema,
  personKind: kindSchema,
  origin: originSchema,
  externalId: fields.externalIdSchema,
  team: teamSchema,
  positionId: idSchema,
  positionTitle: stringSchema,
  positionOrigin: originSchema,
  rank: countSchema,
  averageScore: scoreSchema,
  adjustedScore: allowNull(scoreSchema),
  lowestScore: scoreSchema,
  highestScore: scoreSchema,
  evaluatorCount: countSchema,
});

export const unevaluatedPersonSchema = createObjectSchema({
  id: idSchema,
  name: stringSchema,
  kind: kindSchema,
  positionTitle: stringSchema,
  externalId: fields.externalIdSchema,
  team: teamSchema,
});

export const evaluatorResultSchema = createObjectSchema({
  ...memberSchema.properties,
  draftCount: countSchema,
  completeCount: countSchema,
  submittedCount: countSchema,
  averageScore: allowNull(scoreSchema),
  scoreOffset: allowNull({type: 'number'}),
  sharedPersonCount: countSchema,
});
