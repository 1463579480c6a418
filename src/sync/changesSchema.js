import * as v from 'valibot';

/** The envelope of a pull. Checking each record would double the time to open a large garage. */
export const changesSchema = v.object({
  cursor: v.string(),
  isReset: v.boolean(),
  records: v.record(v.string(), v.custom(Array.isArray)),
  deletions: v.custom(Array.isArray),
});
