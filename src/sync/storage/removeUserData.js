import { getUserDirectory, getUserPrefix } from './keys.js';

/** Removes the user's cache, queue and photos from the device. */
export async function removeUserData({ storage, files }, userId) {
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(getUserPrefix(userId)));
  if (keys.length > 0) await storage.multiRemove(keys);
  await files.deletePath(getUserDirectory(userId));
}
