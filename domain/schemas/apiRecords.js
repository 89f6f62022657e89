// JSON Schemas of the records that the HTTP API accepts and returns.
import * as limits from '../limits.js';
import * as fields from './fields.js';

const {allowNull, booleanSchema, createNameSchema, createObjectSchema, recordIdSchema} = fields;

const EMAIL_ATOM = "[A-Za-z0-9!#$%&'*+/=?^_`{|}~-]+";
const DOMAIN_LABEL = '[A-Za-z0-9-]+';

/** Matches exactly one ASCII address, with no display name, and tolerates surrounding whitespace. */
export const EMAIL_PATTERN = `^\\s*${EMAIL_ATOM}(\\.${EMAIL_ATOM})*@${DOMAIN_LABEL}(\\.${DOMAIN_LABEL})+\\s*$`;
export const UUID_PATTERN = '^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$';

export function createArraySchema(itemSchema) {
  return {type: 'array', items: itemSchema};
}

export const stringSchema = {type: 'string'};
export const countSchema = {type: 'integer', minimum: 0};
export const uuidSchema = {type: 'string', pattern: UUID_PATTERN};
export const emailSchema = {type: 'string', maxLength: limits.MAX_EMAIL_LENGTH, pattern: EMAIL_PATTERN};
export const roleSchema = {type: 'string', enum: ['compiler', 'evaluator']};
export const workspaceNameSchema = createNameSchema(limits.MAX_WORKSPACE_NAME_LENGTH);

const userProperties = {userId: uuidSchema, email: stringSchema, displayName: stringSchema};

export const accountSchema = createObjectSchema({
  ...userProperties,
  provider: {type: 'string', enum: ['email']},
});
export const memberSchema = createObjectSchema({...userProperties, role: roleSchema});

export const workspaceSchema = createObjectSchema({
  id: uuidSchema,
  code: stringSchema,
  name: workspaceNameSchema,
  role: roleSchema,
});

export const standardPositionSchema = createObjectSchema({
  id: recordIdSchema,
  title: fields.positionTitleSchema,
  profile: fields.profileSchema,
  deleted: booleanSchema,
});

export const standardFacetSchema = createObjectSchema(
  {
    id: recordIdSchema,
    name: fields.facetNameSchema,
    description: fields.facetTextSchema,
    deleted: booleanSchema,
  },
  {levelDescriptions: fields.levelDescriptionsSchema, interviewQuestion: allowNull(fields.facetTextSchema)},
);

/** A live person, or the tombstone `{id, deleted: true}`. */
export const standardPersonSchema = {
  ...createObjectSchema(
    {id: recordIdSchema, deleted: booleanSchema},
    {
      name: fields.personNameSchema,
      kind: fields.kindSchema,
      positionId: recordIdSchema,
      externalId: fields.externalIdSchema,
      team: fields.teamSchema,
    },
  ),
  if: {properties: {deleted: {const: false}}},
  then: {required: ['name', 'kind', 'positionId']},
};

export const submittedEvaluationSchema = createObjectSchema(
  {
    id: recordIdSchema,
    personId: recordIdSchema,
    personName: fields.personNameSchema,
    personKind: fields.kindSchema,
    positionId: recordIdSchema,
    positionTitle: fields.positionTitleSchema,
    periodLabel: fields.periodLabelSchema,
    date: fields.calendarDateSchema,
    createdAt: fields.timestampSchema,
    score: fields.scoreSchema,
    profileSnapshot: {...fields.profileSnapshotSchema, minItems: 1},
    ratings: {
      ...createArraySchema(
        createObjectSchema({
          facetId: recordIdSchema,
          value: fields.ratingValueSchema,
          note: fields.noteSchema,
        }),
      ),
      maxItems: limits.MAX_PROFILE_FACET_COUNT,
    },
  },
  {comment: allowNull(fields.commentSchema)},
);

const MAX_PROGRESS_ENTRY_COUNT = 2000;
const progressCountSchema = {...countSchema, maximum: 1000000};

export const progressCountsSchema = {
  ...createArraySchema(
    createObjectSchema({
      periodLabel: fields.periodLabelSchema,
      kind: fields.kindSchema,
      draftCount: progressCountSchema,
      completeCount: progressCountSchema,
    }),
  ),
  maxItems: MAX_PROGRESS_ENTRY_COUNT,
};
