import { createMemoryDevice } from './createMemoryDevice.js';

/** The faults of a device. A test may change them at any time. */
export function createFaults() {
  return {
    /** `(config, sendRequest)` resolves to the axios response. */
    interceptRequest: null,
    /** `(url, sendRequest)` resolves to the response of an event stream or a download. */
    interceptFetch: null,
    /** In characters, over all stored values. */
    storageQuota: Infinity,
    /** The number of writes that succeed before the process is killed. */
    writesUntilKill: Infinity,
  };
}

export function measureStorage({ items }) {
  return [...items.values()].reduce((total, value) => total + value.length, 0);
}

/**
 * One process's view of a memory device with `faults`. Once `controls.kill` has been called,
 * nothing that the process does reaches the disk or the network.
 */
export function createFaultyDevice({ disk, faults, httpAdapter, fetchStream }) {
  const createdIds = [];
  let isKilled = false;

  function assertAlive() {
    if (isKilled) throw new Error('The process was killed');
  }

  async function runInterceptor(interceptor, request, sendRequest) {
    assertAlive();
    return interceptor ? interceptor(request, sendRequest) : sendRequest();
  }

  const guardWrite =
    (write) =>
    async (...parameters) => {
      assertAlive();
      isKilled = faults.writesUntilKill === 0;
      faults.writesUntilKill = isKilled ? Infinity : faults.writesUntilKill - 1;
      assertAlive();
      return write(...parameters);
    };

  const device = createMemoryDevice({
    disk,
    httpAdapter: (config) =>
      runInterceptor(faults.interceptRequest, config, () => httpAdapter(config)),
    fetchStream: (url, options) =>
      runInterceptor(faults.interceptFetch, url, () => fetchStream(url, options)),
  });
  const { storage, secrets, files, controls } = device;

  const removeItem = guardWrite(storage.removeItem);
  const setItem = guardWrite((key, value) => {
    const growth = value.length - (disk.items.get(key)?.length ?? 0);
    if (growth > 0 && measureStorage(disk) + growth > faults.storageQuota) {
      throw new Error('database or disk is full');
    }
    // Native storage holds UTF-8, which replaces an unpaired surrogate.
    return storage.setItem(key, Buffer.from(value).toString());
  });

  return {
    ...device,
    createId() {
      createdIds.push(device.createId());
      return createdIds.at(-1);
    },
    controls: {
      ...controls,
      createdIds,
      isKilled: () => isKilled,
      kill() {
        isKilled = true;
      },
    },
    storage: {
      getItem: storage.getItem,
      getAllKeys: storage.getAllKeys,
      setItem,
      // As on iOS, the keys are not removed in one transaction.
      async multiRemove(keys) {
        for (const key of [...keys].reverse()) await removeItem(key);
      },
    },
    secrets: {
      ...secrets,
      setSecret: guardWrite(secrets.setSecret),
      deleteSecret: guardWrite(secrets.deleteSecret),
    },
    files: {
      ...files,
      copyFile: guardWrite(files.copyFile),
      deletePath: guardWrite(files.deletePath),
    },
  };
}
