import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** Keeps photo files in a temporary directory, which the first write creates. */
export function createMediaStore() {
  const pathsByPhotoId = new Map();
  let directory = null;

  return {
    writePhoto(photoId, bytes) {
      directory ??= mkdtempSync(join(tmpdir(), 'pitcart-media-'));
      const path = pathsByPhotoId.get(photoId) ?? join(directory, `${pathsByPhotoId.size}.jpg`);
      writeFileSync(path, bytes);
      pathsByPhotoId.set(photoId, path);
    },
    readPhoto(photoId) {
      return pathsByPhotoId.has(photoId) ? readFileSync(pathsByPhotoId.get(photoId)) : null;
    },
    deleteDirectory() {
      if (directory) rmSync(directory, { recursive: true, force: true });
    },
  };
}
