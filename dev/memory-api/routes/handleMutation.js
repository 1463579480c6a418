import { getRecord } from '../../../src/domain/replica/index.js';
import { commitMutation } from '../commitMutation.js';
import { requireFound } from '../HttpError.js';

/** Returns the garage that holds the record `id` of `collection`. */
export function findGarageOf(state, collection, id) {
  return requireFound(
    [...state.garages.values()].find(({ replica }) => getRecord(replica, collection, id)),
  );
}

function getEditedAt(headers) {
  const now = Date.now();
  return new Date(Math.min(Date.parse(headers['x-edited-at']) || now, now)).toISOString();
}

/**
 * Returns a route handler that commits a mutation of `type` once for each Idempotency-Key.
 *
 * @param options.scope The collection of the record that the path's `:id` names.
 * @param options.buildPayload Maps the request to the mutation's payload.
 * @param options.checkMutation Throws an HttpError to refuse the mutation.
 * @param options.buildResponse Takes `{ payload, previousReplica, replica }`.
 */
export function handleMutation(
  type,
  { scope, role = 'editor', buildPayload, checkMutation, buildResponse },
) {
  return (request) => {
    const { state, user, headers, params, body } = request;
    const idempotencyKey = headers['idempotency-key'];
    const logKey = `${user.id}:${idempotencyKey}`;
    if (state.mutationLog.has(logKey)) return state.mutationLog.get(logKey);

    const garage = findGarageOf(state, scope, params.id ?? body.garageId);
    garage.requireRole(user, role);
    const payload = buildPayload(request);
    const mutation = { type, payload, editedAt: getEditedAt(headers) };
    const previousReplica = garage.replica;
    checkMutation?.(previousReplica, mutation);
    commitMutation(garage, user, mutation);

    const response = buildResponse({ payload, previousReplica, replica: garage.replica });
    if (idempotencyKey) {
      state.mutationLog.set(logKey, { ...response, body: response.body && { isReplay: true } });
      garage.appliedMutations.push({
        id: idempotencyKey,
        userId: user.id,
        revision: garage.revision,
      });
    }
    return response;
  };
}
