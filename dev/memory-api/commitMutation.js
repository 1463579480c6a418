import { randomUUID } from 'node:crypto';

import { applyMutation, describeMutation } from '../../src/domain/mutations/index.js';

const FEED_ACTIONS = { create: 'created', upload: 'created', import: 'created', delete: 'deleted' };

/** Applies `{ type, payload, editedAt }` to `garage` with the app's own apply function. */
export function commitMutation(garage, user, mutation) {
  const [entity, verb] = mutation.type.split('/');
  const { title } = describeMutation(mutation, garage.replica);
  // A new mutation id gives side-effect movements other ids than the client predicted.
  const replica = applyMutation(
    garage.replica,
    { ...mutation, id: randomUUID() },
    { userId: user.id, garageId: garage.id },
  );
  garage.commitReplica(replica, {
    user,
    entity,
    entityId: mutation.payload.id ?? garage.id,
    action: FEED_ACTIONS[verb] ?? 'updated',
    summary: `saved ${title}`,
    subject: title,
  });
}
