import { getRecord, listRecords } from '../domain/replica/index.js';
import { selectGarageData, selectIsOffline } from '../store/selectors.js';
import { suppressError } from './concurrency.js';
import { isUpload } from './lanes.js';
import { getUserDirectory } from './storage/keys.js';

const hasJpegSignature = (bytes) => bytes[0] === 0xff && bytes[1] === 0xd8;

/**
 * Photo files on the device, in two variants: 'thumbnail' and 'file'. A photo that waits for its
 * upload is stored as its own 'file' variant, so it stays where it is once uploaded.
 */
export function createPhotoFiles({ store, api, files, userId, signal }) {
  const downloadsByPath = new Map();
  /** Photos that are copied but not queued yet. */
  const reservedIds = new Set();

  const getDirectory = (garageId) => `${getUserDirectory(userId)}/${garageId}`;
  const getFileName = (photoId, variant) => `${photoId}.${variant}.jpg`;
  const getPath = (garageId, photoId, variant) =>
    `${getDirectory(garageId)}/${getFileName(photoId, variant)}`;
  const findLocalUri = (photo, variant) =>
    files.getFileUri(getPath(photo.garageId, photo.id, variant));

  async function downloadJpeg(apiPath, path) {
    const { url, headers } = api.getRequestTarget(apiPath);
    const uri = await files.downloadFile(url, path, { headers });
    // A captive portal's page must not stay in the cache, nor a file that arrives after sign-out.
    if (hasJpegSignature(await files.readBytes(uri)) && !signal.aborted) return uri;
    await files.deletePath(path);
    return null;
  }

  /** Resolves to null when the download is impossible now. */
  async function downloadPhoto({ id, garageId }, variant) {
    if (signal.aborted || selectIsOffline(store.getState())) return null;
    const path = getPath(garageId, id, variant);
    if (!downloadsByPath.has(path)) {
      const download = downloadJpeg(`/photos/${id}/${variant}`, path)
        .catch(() => null)
        .finally(() => downloadsByPath.delete(path));
      downloadsByPath.set(path, download);
    }
    return downloadsByPath.get(path);
  }

  /** Deletes the files of all photos but the queued ones and those that `isKept` accepts. */
  async function deleteFiles(garageId, isKept = () => false) {
    const names = await files.listFiles(getDirectory(garageId));
    const { entries } = selectGarageData(store.getState(), garageId);
    const queuedIds = new Set(entries.filter(isUpload).map(({ mutation }) => mutation.payload.id));
    const unusedNames = names.filter((name) => {
      const [photoId] = name.split('.');
      return !queuedIds.has(photoId) && !reservedIds.has(photoId) && !isKept(photoId);
    });
    for (const name of unusedNames) await files.deletePath(`${getDirectory(garageId)}/${name}`);
  }

  return {
    /** Copies the photo at `uri`, then runs `enqueue`. A failure of either leaves no file. */
    async importPhoto({ garageId, photoId, uri, writeDurably, enqueue }) {
      const path = getPath(garageId, photoId, 'file');
      reservedIds.add(photoId);
      try {
        await writeDurably(() => files.copyFile(uri, path));
        await enqueue();
      } catch (error) {
        await suppressError(files.deletePath(path));
        throw error;
      } finally {
        reservedIds.delete(photoId);
      }
    },

    /** Resolves to null when the file is gone. */
    async createUploadPart(garageId, photoId) {
      const path = getPath(garageId, photoId, 'file');
      return (await files.getFileUri(path)) && files.createUploadPart(path);
    },

    deleteUpload: (garageId, photoId) => files.deletePath(getPath(garageId, photoId, 'file')),

    /** Resolves to a local URI or null. Either variant stands in for the other. */
    async getPhotoUri(photo, variant) {
      return (
        (await findLocalUri(photo, variant)) ??
        (await findLocalUri(photo, 'file')) ??
        (await downloadPhoto(photo, variant)) ??
        findLocalUri(photo, 'thumbnail')
      );
    },

    /**
     * Deletes the files of deleted photos, and downloads missing thumbnails and covers.
     * Resolves to whether all of them are now on the device.
     */
    async updateCache(garageId) {
      const getReplica = () => selectGarageData(store.getState(), garageId).replica;
      await deleteFiles(garageId, (photoId) => getRecord(getReplica(), 'photos', photoId));

      const names = new Set(await files.listFiles(getDirectory(garageId)));
      const missingFiles = [
        ...listRecords(getReplica(), 'vehicles').map((vehicle) => [vehicle.coverPhotoId, 'file']),
        ...listRecords(getReplica(), 'photos').map((photo) => [photo.id, 'thumbnail']),
      ].filter(([id, variant]) => id && !names.has(getFileName(id, variant)));

      let isComplete = true;
      for (const [id, variant] of missingFiles) {
        const photo = getRecord(getReplica(), 'photos', id);
        if (photo && !(await downloadPhoto(photo, variant))) isComplete = false;
      }
      return isComplete;
    },

    evictGarage: (garageId) => deleteFiles(garageId),

    async evictAll() {
      for (const garageId of await files.listFiles(getUserDirectory(userId))) {
        await deleteFiles(garageId);
      }
    },
  };
}
