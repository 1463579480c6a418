import { Asset } from 'expo-asset';
import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

const DOWNLOAD_TIMEOUT_MS = 120_000;

function prepareDestination(path) {
  const file = new File(Paths.document, path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

/**
 * Each `path` is relative to the documents directory, whose absolute location changes when iOS
 * updates the app. Persist paths, never URIs.
 */
export const files = {
  async copyFile(uri, path) {
    const destination = prepareDestination(path);
    await new File(uri).copy(destination, { overwrite: true });
    return destination.uri;
  },

  async downloadFile(url, path, { headers }) {
    // Android streams into the target, so an interrupted download would leave a partial file at `path`.
    const temporaryFile = new File(Paths.cache, randomUUID());
    const signal = AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS);
    await File.downloadFileAsync(url, temporaryFile, { headers, signal });
    const destination = prepareDestination(path);
    await temporaryFile.move(destination, { overwrite: true });
    return destination.uri;
  },

  async getFileUri(path) {
    const file = new File(Paths.document, path);
    return file.exists ? file.uri : null;
  },

  /** Deletes a file, or a directory with its contents. A missing `path` is not an error. */
  async deletePath(path) {
    const uri = Paths.join(Paths.document, path);
    const { exists, isDirectory } = Paths.info(uri);
    if (!exists) return;
    const entry = isDirectory ? new Directory(uri) : new File(uri);
    entry.delete();
  },

  /** Resolves to the names of the directory's entries. */
  async listFiles(directoryPath) {
    const directory = new Directory(Paths.document, directoryPath);
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },

  /** Resolves to a FormData value that React Native's XMLHttpRequest streams from disk. */
  async createUploadPart(path) {
    const { uri, name } = new File(Paths.document, path);
    return { uri, name, type: 'image/jpeg' };
  },

  async readBytes(uri) {
    return new File(uri).bytes();
  },

  async readAssetBytes(assetModule) {
    const { localUri } = await Asset.fromModule(assetModule).downloadAsync();
    return new File(localUri).bytes();
  },

  async writeCacheFile(name, bytes) {
    const file = new File(Paths.cache, name);
    file.create({ overwrite: true });
    file.write(bytes);
    return file.uri;
  },
};
