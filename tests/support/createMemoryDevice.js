import { randomUUID } from 'node:crypto';

import { createBlobFiles } from '../../dev/createBlobFiles.js';

function createStorage(items) {
  const readItem = (key) => items.get(key) ?? null;
  return {
    getItem: async (key) => readItem(key),
    setItem: async (key, value) => void items.set(key, value),
    removeItem: async (key) => void items.delete(key),
    multiGet: async (keys) => keys.map((key) => [key, readItem(key)]),
    multiSet: async (entries) => entries.forEach(([key, value]) => items.set(key, value)),
    multiRemove: async (keys) => keys.forEach((key) => items.delete(key)),
    getAllKeys: async () => [...items.keys()],
  };
}

function createSecrets(secrets) {
  const { getItem, setItem, removeItem } = createStorage(secrets);
  return { getSecret: getItem, setSecret: setItem, deleteSecret: removeItem };
}

function createObservable(initialValue) {
  const listeners = new Set();
  let value = initialValue;
  return {
    getValue: () => value,
    setValue(nextValue) {
      value = nextValue;
      listeners.forEach((listener) => listener(value));
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}

/** The state that survives a restart of the app. Pass it to a second device to simulate one. */
export function createDisk() {
  return { items: new Map(), secrets: new Map(), blobsByPath: new Map(), filesByUri: new Map() };
}

/**
 * An in-memory implementation of the device adapters that need no React.
 * Its `controls` property is the test's side of the device.
 */
export function createMemoryDevice({
  disk = createDisk(),
  httpAdapter,
  fetchStream = (url, options) => fetch(url, options),
} = {}) {
  const connection = createObservable(true);
  const foreground = createObservable(true);
  const link = createObservable(null);
  const sharedFiles = [];

  function createUri(file) {
    const uri = `file:///memory/${disk.filesByUri.size}/${file.name}`;
    disk.filesByUri.set(uri, file);
    return uri;
  }

  async function readUri(uri) {
    if (!disk.filesByUri.has(uri)) throw new Error(`No file exists at ${uri}`);
    return disk.filesByUri.get(uri);
  }

  const files = createBlobFiles({
    blobStore: disk.blobsByPath,
    createUri,
    readUri,
    fetchUrl: fetchStream,
  });

  return {
    controls: {
      disk,
      sharedFiles,
      setConnected: connection.setValue,
      /** Delivers a deep link to the running app, or else to its next launch. */
      openLink: link.setValue,
      setForeground: foreground.setValue,
      /** Creates a file outside the documents directory, as a picker does, and returns its URI. */
      addFile: (name, contents) => createUri(new File([contents], name)),
    },
    createId: () => randomUUID(),
    files,
    getCurrency: () => 'USD',
    lifecycle: { subscribe: foreground.subscribe },
    links: { getInitialUrl: async () => link.getValue(), subscribe: link.subscribe },
    network: {
      fetchStream,
      httpAdapter,
      subscribe(listener) {
        Promise.resolve().then(() => listener(connection.getValue()));
        return connection.subscribe(listener);
      },
    },
    secrets: createSecrets(disk.secrets),
    sharing: {
      async shareFile(uri, options) {
        const { name } = await readUri(uri);
        sharedFiles.push({ name, bytes: await files.readBytes(uri), ...options });
      },
    },
    storage: createStorage(disk.items),
  };
}
