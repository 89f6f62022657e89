export const DATE_PREFIX_PATTERN = /^\d{4}-\d{2}-\d{2}/;

function createObjectCheck({required = [], properties}) {
  const fields = Object.entries(properties).map(([name, schema]) => ({
    name,
    hasShape: createShapeCheck(schema),
  }));
  return value => {
    if (typeof value !== 'object' || value === null || Array.isArray(value)) {
      return false;
    }
    // An indexed loop avoids an iterator and a callback for each field of each stored record.
    for (let index = 0; index < fields.length; index += 1) {
      const {name, hasShape} = fields[index];
      if (!hasShape(value[name]) && (name in value || required.includes(name))) {
        return false;
      }
    }
    return true;
  };
}

function createArrayCheck({items}) {
  const hasItemShape = items && createShapeCheck(items);
  return value => Array.isArray(value) && (!hasItemShape || value.every(hasItemShape));
}

function createStringCheck({format}) {
  return format
    ? value => typeof value === 'string' && DATE_PREFIX_PATTERN.test(value)
    : value => typeof value === 'string';
}

function createNumberCheck({type, minimum = -Infinity, maximum = Infinity}) {
  const hasType = type === 'integer' ? Number.isInteger : Number.isFinite;
  return value => hasType(value) && value >= minimum && value <= maximum;
}

const CHECK_FACTORIES = {
  object: createObjectCheck,
  array: createArrayCheck,
  string: createStringCheck,
  number: createNumberCheck,
  integer: createNumberCheck,
  boolean: () => value => typeof value === 'boolean',
};

/**
 * Returns a predicate for the keywords of `schema` that code depends on: types, enums and numeric ranges, at every
 * depth. It runs on each record at launch, where loading Ajv and checking text patterns would cost several times as
 * much as parsing the records.
 */
export function createShapeCheck(schema) {
  if ('const' in schema) {
    return value => value === schema.const;
  }
  if (schema.enum) {
    return value => schema.enum.includes(value);
  }
  const [type, alternativeType] = [schema.type].flat();
  const hasShape = CHECK_FACTORIES[type]({...schema, type});
  return alternativeType === 'null' ? value => value === null || hasShape(value) : hasShape;
}
