// A mutation is plain data: { id, type, payload, editedAt }. Each type has one definition:
// { apply, buildRequest, getAffectedIds, describe }.

import { checklistMutations } from './checklists.js';
import { partImportMutations } from './partImport.js';
import { partMutations } from './parts.js';
import { photoMutations } from './photos.js';
import { serviceEntryMutations } from './serviceEntries.js';
import { servicePartMutations } from './serviceParts.js';
import { shoppingItemMutations } from './shoppingItems.js';
import { taskMutations } from './tasks.js';
import { vehicleMutations } from './vehicles.js';

export { getPartNumberKey, indexPartsByNumber } from './partImport.js';
export { buildAddNeededPayload } from './shoppingItems.js';
export { buildUpdatePayload } from './updatePayload.js';

const DEFINITIONS = {
  ...vehicleMutations,
  ...partMutations,
  ...partImportMutations,
  ...serviceEntryMutations,
  ...servicePartMutations,
  ...photoMutations,
  ...shoppingItemMutations,
  ...taskMutations,
  ...checklistMutations,
};

export const MUTATION_TYPES = Object.keys(DEFINITIONS);

function getDefinition(type) {
  const definition = DEFINITIONS[type];
  if (!definition) throw new Error(`Unknown mutation type "${type}"`);
  return definition;
}

/**
 * Predicts the garage after the server has handled the mutation. Returns `replica` itself when the
 * mutation's target is missing, or when the record that it creates already exists.
 */
export function applyMutation(replica, { id, type, payload, editedAt }, { userId, garageId }) {
  return getDefinition(type).apply(replica, payload, {
    userId,
    garageId,
    mutationId: id,
    editedAt,
  });
}

/** @returns {{ method: string, path: string, body?: object }} */
export function buildRequest({ type, payload }, garageId) {
  return getDefinition(type).buildRequest(payload, garageId);
}

/** The ids of the records that show as pending while the mutation is queued. */
export function getAffectedIds({ type, payload }) {
  return getDefinition(type).getAffectedIds(payload);
}

/** @returns {{ title: string, fields: { label: string, value: string }[] }} Text for users. */
export function describeMutation({ type, payload }, replica) {
  return getDefinition(type).describe(payload, replica);
}
