import { useWatch } from 'react-hook-form';
import * as v from 'valibot';

/** Watches the field `name` and returns the output of `schema`, or null while it is invalid. */
export function useParsedValue({ control, name, schema }) {
  const result = v.safeParse(schema, useWatch({ control, name }));
  return result.success ? result.output : null;
}
