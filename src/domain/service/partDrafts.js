import { sortServiceParts } from './history.js';
import { getReplacementKey } from './installedParts.js';

/**
 * A service part in a form. It has the API's fields and values, except that `date` and `mileage`
 * are null while they follow the entry.
 *
 * @typedef {ReturnType<typeof convertToPartDraft>} PartDraft
 */

/** Returns the draft of a stored service part. */
export function convertToPartDraft(servicePart) {
  const { id, partId, name, quantity, cost, position, notes, isFromStock, isRemoved } = servicePart;
  const date = servicePart.hasOwnDate ? servicePart.date : null;
  const mileage = servicePart.hasOwnMileage ? servicePart.mileage : null;
  return {
    id,
    partId,
    name,
    quantity,
    cost,
    position,
    notes,
    isFromStock,
    isRemoved,
    date,
    mileage,
  };
}

/** Returns a new draft, linked to the inventory `part` when there is one. */
export function createPartDraft({ id, part = null, ...values }) {
  return {
    id,
    partId: part?.id ?? null,
    name: part?.name ?? '',
    quantity: '1',
    cost: part?.unitCost ?? null,
    position: null,
    notes: null,
    isFromStock: true,
    isRemoved: false,
    date: null,
    mileage: null,
    ...values,
  };
}

/**
 * Returns new drafts for "Same as last time". A linked part takes the inventory's current name and
 * price. Notes, dates and the stock switch described the earlier job and are not copied.
 */
export function copyPartDrafts(serviceParts, parts, createId) {
  return sortServiceParts(serviceParts).map(({ partId, name, quantity, cost, position }) => {
    const part = parts.find(({ id }) => id === partId);
    return createPartDraft({
      id: createId(),
      part,
      name: part?.name ?? name,
      cost: part?.unitCost ?? cost,
      quantity,
      position,
    });
  });
}

/**
 * Merges the part editor's validated `values` into `draft`. The editor shows the entry's date and
 * mileage for a part that follows them; a value that is changed to the entry's follows it again.
 */
export function mergePartValues(draft, values, entry) {
  const resolveField = (field) => {
    if (values[field] === (draft[field] ?? entry[field])) return draft[field];
    return values[field] === entry[field] ? null : values[field];
  };
  return { ...draft, ...values, date: resolveField('date'), mileage: resolveField('mileage') };
}

/** Replaces the draft that has the id of `draft`, or appends `draft`. */
export function putPartDraft(drafts, draft) {
  if (!drafts.some(({ id }) => id === draft.id)) return [...drafts, draft];
  return drafts.map((existingDraft) => (existingDraft.id === draft.id ? draft : existingDraft));
}

/** Appends each of `copies` whose part and position `drafts` does not have yet. */
export function appendMissingDrafts(drafts, copies) {
  const keys = new Set(drafts.map(getReplacementKey));
  return [...drafts, ...copies.filter((copy) => !keys.has(getReplacementKey(copy)))];
}
