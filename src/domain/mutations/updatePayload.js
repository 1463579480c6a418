function isObject(value) {
  return typeof value === 'object' && value !== null;
}

/** Deep equality of JSON values. Decimals compare as strings, since they are always normalized. */
export function areValuesEqual(left, right) {
  if (!isObject(left) || !isObject(right)) return left === right;
  const keys = Object.keys(left);
  return (
    keys.length === Object.keys(right).length &&
    keys.every((key) => areValuesEqual(left[key], right[key]))
  );
}

function pickFields(source, fields) {
  return Object.fromEntries(fields.map((field) => [field, source[field]]));
}

// The API takes a vehicle's specs and their order only together.
const SPEC_FIELDS = ['specs', 'specOrder'];

/**
 * Returns the payload of an update, or null when nothing differs. `original` is the record as it
 * was when the form opened. Keys of `values` that are not fields of `original` are ignored.
 */
export function buildUpdatePayload(original, values) {
  const fields = Object.keys(original).filter((field) => values[field] !== undefined);
  const isChanged = (field) =>
    fields.includes(field) && !areValuesEqual(original[field], values[field]);
  const changedFields = fields.filter((field) =>
    SPEC_FIELDS.includes(field) ? SPEC_FIELDS.some(isChanged) : isChanged(field),
  );
  if (changedFields.length === 0) return null;
  return {
    id: original.id,
    changes: pickFields(values, changedFields),
    previousValues: pickFields(original, changedFields),
  };
}
