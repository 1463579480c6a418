/** What the simulation observed, kept apart from the state of the engine that it checks. */
export function createLedger() {
  /** By mutation id: the type of each change whose submit resolved. */
  const savedTypes = new Map();
  /** Mutations that the server answered with a 2xx, whether or not the client received it. */
  const acceptedIds = new Set();
  /** Deletes of a record that was already gone. */
  const redundantIds = new Set();
  /** Rejected mutations that Retry replaced with a new one. */
  const retriedIds = new Set();
  const eventCounts = {};

  return {
    savedTypes,
    acceptedIds,
    redundantIds,
    retriedIds,
    eventCounts,

    countEvent(name) {
      eventCounts[name] = (eventCounts[name] ?? 0) + 1;
    },

    recordResponse({ method, headers }, { status }) {
      const mutationId = headers.get('Idempotency-Key');
      if (status < 300) acceptedIds.add(mutationId);
      if (status === 404 && method === 'delete') redundantIds.add(mutationId);
    },
  };
}
