import { getRecord, listRecordsBy, putRecords } from '../replica/index.js';
import { applyStockMovement, calculateStockDeltas } from '../stock.js';

function createMovement({ id, partId, delta, count, reason, sourceId }, context) {
  return {
    // The server assigns the id of a movement that is a side effect; this one is provisional.
    id: id ?? `${context.mutationId}:${partId}`,
    garageId: context.garageId,
    revision: null,
    partId,
    delta: delta ?? null,
    count: count ?? null,
    reason,
    sourceId: sourceId ?? null,
    actorId: context.userId,
    occurredAt: context.editedAt,
  };
}

/**
 * Stores movements and updates their parts' stock. `inputs` holds at most one
 * `{ id?, partId, delta | count, reason, sourceId? }` for each part; unknown parts are skipped.
 */
export function recordMovements(replica, inputs, context) {
  const movements = [];
  const parts = [];
  for (const input of inputs) {
    const part = getRecord(replica, 'parts', input.partId);
    if (!part) continue;
    const movement = createMovement(input, context);
    const existingMovements = listRecordsBy(replica, 'stockMovements', 'partId', part.id);
    movements.push(movement);
    parts.push({ ...part, ...applyStockMovement(part, movement, existingMovements) });
  }
  return putRecords(putRecords(replica, 'parts', parts), 'stockMovements', movements);
}

/** Moves stock for one service entry whose `previousParts` are replaced by `nextParts`. */
export function recordServiceMovements(
  replica,
  { entryId, previousParts = [], nextParts = [] },
  context,
) {
  const inputs = calculateStockDeltas(previousParts, nextParts).map((stockDelta) => ({
    ...stockDelta,
    reason: 'service',
    sourceId: entryId,
  }));
  return recordMovements(replica, inputs, context);
}
