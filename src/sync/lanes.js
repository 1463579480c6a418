export const isUpload = ({ mutation }) => mutation.type === 'photo/upload';
export const isDelete = ({ mutation }) => mutation.type.endsWith('/delete');
const isPending = ({ status }) => status === 'pending';

/** An upload waits for every earlier mutation, one of which may create its vehicle or entry. */
export function findNextUpload(entries) {
  const entry = entries.find(isPending);
  return entry && isUpload(entry) ? entry : undefined;
}

/**
 * Other mutations go in order and overtake uploads. One is held back when it names a photo that
 * is not uploaded yet, deletes that photo's vehicle or entry, or targets the same record as a
 * mutation that is held back.
 */
export function findNextWrite(entries) {
  const blockedIds = new Set();
  const photoOwnerIds = new Set();

  for (const entry of entries.filter(isPending)) {
    const { id, changes, vehicleId, serviceEntryId } = entry.mutation.payload;
    if (isUpload(entry)) {
      photoOwnerIds.add(vehicleId).add(serviceEntryId);
    } else {
      const isBlocked =
        blockedIds.has(id) ||
        blockedIds.has(changes?.coverPhotoId) ||
        (isDelete(entry) && photoOwnerIds.has(id));
      if (!isBlocked) return entry;
    }
    blockedIds.add(id);
  }
  return undefined;
}
