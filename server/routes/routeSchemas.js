// Fragments that the schemas of several routes share.
import {stringSchema, uuidSchema} from '@facetwise/domain/schemas/apiRecords.js';
import {
  allowNull,
  createObjectSchema,
  kindSchema,
  periodLabelSchema,
} from '@facetwise/domain/schemas/fields.js';

const DEFAULT_PAGE_SIZE = 100;
const MAX_PAGE_SIZE = 500;

const cursorSchema = {type: 'string', pattern: '^[0-9]{1,15}$'};

export const NO_CONTENT_RESPONSE = {204: {type: 'null'}};

export const errorSchema = createObjectSchema({code: stringSchema, message: stringSchema});
export const nextCursorSchema = allowNull(cursorSchema);
export const filterProperties = {periodLabel: periodLabelSchema, kind: kindSchema};

export const pageProperties = {
  cursor: cursorSchema,
  limit: {type: 'integer', minimum: 1, maximum: MAX_PAGE_SIZE, default: DEFAULT_PAGE_SIZE},
};

export function createQuerySchema(properties) {
  return createObjectSchema({}, properties);
}

export function createWorkspaceParamsSchema(otherProperties) {
  return createObjectSchema({workspaceId: uuidSchema, ...otherProperties});
}
