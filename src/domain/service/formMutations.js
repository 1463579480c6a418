import { buildUpdatePayload } from '../mutations/index.js';
import { convertToPartDraft } from './partDrafts.js';

/** Returns the mutations that log a new `entry` and then complete `taskIds` with it. */
export function buildCreateMutations({ entry, parts, taskIds }) {
  const completion = { date: entry.date, mileage: entry.mileage, serviceEntryId: entry.id };
  return [
    { type: 'serviceEntry/create', payload: { ...entry, parts } },
    ...taskIds.map((id) => ({ type: 'task/complete', payload: { id, ...completion } })),
  ];
}

/** Returns the mutations (none or one) that turn the stored service part `original` into `draft`. */
export function buildPartUpdateMutations(original, draft) {
  const payload = buildUpdatePayload(convertToPartDraft(original), draft);
  if (!payload) return [];
  // The server detects conflicts against the stored date and mileage, which a draft has as null.
  const previousValues = Object.fromEntries(
    Object.keys(payload.changes).map((field) => [field, original[field]]),
  );
  return [{ type: 'servicePart/update', payload: { ...payload, previousValues } }];
}

/**
 * Returns the mutations that turn `original` into `edited`; both are `{ entry, parts }`. `original`
 * holds the records as they were when the form opened, so a teammate's later changes are kept.
 *
 * Stored parts are updated before the entry, whose date and mileage they may follow, so that their
 * `previousValues` still hold. New parts are created after it, so that they follow its new values.
 */
export function buildEditMutations(original, edited) {
  const draftsById = new Map(edited.parts.map((draft) => [draft.id, draft]));
  const originalIds = new Set(original.parts.map((part) => part.id));
  const entryPayload = buildUpdatePayload(original.entry, edited.entry);

  return [
    ...original.parts.flatMap((part) =>
      draftsById.has(part.id)
        ? buildPartUpdateMutations(part, draftsById.get(part.id))
        : [{ type: 'servicePart/delete', payload: { id: part.id } }],
    ),
    ...(entryPayload ? [{ type: 'serviceEntry/update', payload: entryPayload }] : []),
    ...edited.parts
      .filter((draft) => !originalIds.has(draft.id))
      .map((draft) => ({
        type: 'servicePart/create',
        payload: { ...draft, serviceEntryId: original.entry.id },
      })),
  ];
}
