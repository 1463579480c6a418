/**
 * Implements the `files` adapter, except `readAssetBytes`, on a flat map from path to Blob.
 *
 * @param options.blobStore `get`, `set`, `delete` and `keys` as on a Map; each may be async.
 * @param options.createUri Returns a URI for a File.
 * @param options.readUri Resolves a URI to its Blob.
 * @param options.fetchUrl The `fetch` function for downloads.
 */
export function createBlobFiles({ blobStore, createUri, readUri, fetchUrl }) {
  const urisByPath = new Map();

  async function readFile(path) {
    const blob = await blobStore.get(path);
    return blob ? new File([blob], path.split('/').at(-1), { type: blob.type }) : null;
  }

  async function getFileUri(path) {
    const file = await readFile(path);
    if (!file) return null;
    if (!urisByPath.has(path)) urisByPath.set(path, createUri(file));
    return urisByPath.get(path);
  }

  async function writeFile(path, blob) {
    await blobStore.set(path, blob);
    urisByPath.delete(path);
    return getFileUri(path);
  }

  async function listPaths(prefix) {
    return [...(await blobStore.keys())].filter((path) => path.startsWith(prefix));
  }

  return {
    getFileUri,
    createUploadPart: readFile,
    copyFile: async (uri, path) => writeFile(path, await readUri(uri)),
    readBytes: async (uri) => new Uint8Array(await (await readUri(uri)).arrayBuffer()),
    writeCacheFile: async (name, bytes) => createUri(new File([bytes], name)),

    async downloadFile(url, path, { headers }) {
      const response = await fetchUrl(url, { headers });
      if (!response.ok) throw new Error(`Download of ${url} failed with status ${response.status}`);
      return writeFile(path, await response.blob());
    },

    async deletePath(path) {
      const paths = [path, ...(await listPaths(addTrailingSlash(path)))];
      await Promise.all(paths.map((storedPath) => blobStore.delete(storedPath)));
    },

    async listFiles(directoryPath) {
      const prefix = addTrailingSlash(directoryPath);
      const paths = await listPaths(prefix);
      return [...new Set(paths.map((path) => path.slice(prefix.length).split('/')[0]))];
    },
  };
}

function addTrailingSlash(path) {
  return path.endsWith('/') ? path : `${path}/`;
}
