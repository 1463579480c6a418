import { Asset } from 'expo-asset';
import { createStore, del, get, keys, set } from 'idb-keyval';

import { createBlobFiles } from '../createBlobFiles.js';

const store = createStore('preview-files', 'blobs');
const fileNamesByUri = new Map();

const blobFiles = createBlobFiles({
  blobStore: {
    get: (path) => get(path, store),
    set: (path, blob) => set(path, blob, store),
    delete: (path) => del(path, store),
    keys: () => keys(store),
  },
  createUri(file) {
    const uri = URL.createObjectURL(file);
    fileNamesByUri.set(uri, file.name);
    return uri;
  },
  readUri: async (uri) => (await fetch(uri)).blob(),
  fetchUrl: (url, options) => fetch(url, options),
});

export const files = {
  ...blobFiles,
  readAssetBytes: (assetModule) => blobFiles.readBytes(Asset.fromModule(assetModule).uri),
};

/** A download stands in for the share sheet. */
export const sharing = {
  async shareFile(uri) {
    const link = document.createElement('a');
    link.href = uri;
    link.download = fileNamesByUri.get(uri);
    link.click();
  },
};
