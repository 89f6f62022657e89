// JSON Schemas of the stored values that never leave the phone. They list only the fields that launch depends on.
import {LANGUAGES} from '@facetwise/domain/languages.js';
import {
  allowNull,
  booleanSchema,
  createObjectSchema,
  timestampSchema,
} from '@facetwise/domain/schemas/fields.js';

const stringSchema = {type: 'string'};

export const queueEntrySchema = createObjectSchema({sequenceNumber: {type: 'integer'}});

export const noticeSchema = createObjectSchema({type: stringSchema});

/** Every field is optional: one that an earlier release did not write takes its default. */
export const settingsSchema = createObjectSchema(
  {},
  {
    language: {enum: ['system', ...LANGUAGES]},
    appearance: {enum: ['system', 'light', 'dark']},
    userName: stringSchema,
    hasCompletedOnboarding: booleanSchema,
    teamFilter: allowNull(stringSchema),
    lastBackupAt: allowNull(timestampSchema),
  },
);

export const connectionSchema = createObjectSchema(
  {},
  {
    account: allowNull(createObjectSchema({userId: stringSchema})),
    workspace: allowNull(
      createObjectSchema(
        {id: stringSchema, role: {enum: ['compiler', 'evaluator']}},
        {name: stringSchema, code: stringSchema, currentPeriodLabel: allowNull(stringSchema)},
      ),
    ),
  },
);
