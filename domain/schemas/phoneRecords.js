// JSON Schemas of the records in phone storage and in JSON files, format 1.
import {MAX_DISPLAY_NAME_LENGTH} from '../limits.js';
import * as fields from './fields.js';

const {allowNull, booleanSchema, createObjectSchema, createTextSchema, recordIdSchema} = fields;

const publishableRecordProperties = {
  id: recordIdSchema,
  origin: fields.originSchema,
  hasUnpublishedChanges: booleanSchema,
  deleted: booleanSchema,
};

export const positionSchema = createObjectSchema({
  ...publishableRecordProperties,
  title: fields.positionTitleSchema,
  profile: fields.profileSchema,
  // True until the user renames the position. While it is true, the title of `seedKey` is shown translated.
  seeded: booleanSchema,
  seedKey: allowNull(recordIdSchema),
  updatedAt: fields.timestampSchema,
});

export const facetSchema = createObjectSchema({
  ...publishableRecordProperties,
  name: fields.facetNameSchema,
  description: fields.facetTextSchema,
  levelDescriptions: fields.levelDescriptionsSchema,
  interviewQuestion: allowNull(fields.facetTextSchema),
  custom: booleanSchema,
  hidden: booleanSchema,
});

export const personSchema = createObjectSchema({
  ...publishableRecordProperties,
  deleted: {const: false},
  name: fields.personNameSchema,
  kind: fields.kindSchema,
  positionId: recordIdSchema,
  externalId: fields.externalIdSchema,
  team: fields.teamSchema,
});

/** `hasUnpublishedChanges` is present only on a compiler's withdrawal that the server does not have yet. */
export const personTombstoneSchema = createObjectSchema(
  {id: recordIdSchema, deleted: {const: true}},
  {hasUnpublishedChanges: booleanSchema},
);

export const evaluationSchema = createObjectSchema({
  id: recordIdSchema,
  personId: recordIdSchema,
  personKind: fields.kindSchema,
  positionId: recordIdSchema,
  // Pending is not stored: it is a complete evaluation with an entry in the sync queue.
  status: {type: 'string', enum: ['draft', 'complete', 'submitted']},
  // A draft has an empty profileSnapshot and a null score.
  profileSnapshot: fields.profileSnapshotSchema,
  score: allowNull(fields.scoreSchema),
  ratings: {
    type: 'array',
    items: createObjectSchema({
      facetId: recordIdSchema,
      value: allowNull(fields.ratingValueSchema),
      note: fields.noteSchema,
    }),
  },
  comment: fields.commentSchema,
  periodLabel: fields.periodLabelSchema,
  date: fields.calendarDateSchema,
  createdAt: fields.timestampSchema,
  // When the user last saved, completed or corrected it. A backup made earlier lacks that change.
  updatedAt: fields.timestampSchema,
  // Null for the user's own evaluation. An imported one has the colleague's name, which may be empty.
  evaluatorName: allowNull(createTextSchema(MAX_DISPLAY_NAME_LENGTH)),
});
