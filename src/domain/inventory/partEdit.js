import { buildUpdatePayload } from '../mutations/index.js';

/**
 * The mutations that save the Part Form's `values`. `original` is the part when the form opened,
 * or null for a new part. An edited quantity is a recount; an untouched one sends nothing, so
 * what teammates have used meanwhile still counts.
 */
export function buildPartMutations(original, values, createId) {
  const { qtyOnHand, ...fields } = {
    ...values,
    lifeUnit: values.lifeMileage === null ? null : values.lifeUnit,
  };
  if (!original) return [{ type: 'part/create', payload: { ...fields, qtyOnHand } }];

  const update = buildUpdatePayload(original, fields);
  const mutations = update ? [{ type: 'part/update', payload: update }] : [];
  if (qtyOnHand !== original.qtyOnHand) {
    const payload = { id: createId(), partId: original.id, count: qtyOnHand };
    mutations.push({ type: 'part/moveStock', payload });
  }
  return mutations;
}
