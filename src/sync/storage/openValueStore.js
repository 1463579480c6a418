import { suppressError } from '../concurrency.js';

// Android fails to read a value of about 2 MB. A UTF-16 code unit takes up to 3 bytes in UTF-8.
const MAX_CHUNK_LENGTH = 300_000;
const CHUNK_SEPARATOR = '#';
const MANIFEST_PATTERN = /^chunks:([\w-]+):(\d{1,4})$/;

function splitText(text) {
  const chunks = [];
  for (let start = 0; start < text.length; start += chunks.at(-1).length) {
    const end = start + MAX_CHUNK_LENGTH;
    // Half of a surrogate pair would not survive the conversion to UTF-8.
    const isInsidePair = text.codePointAt(end - 1) > 0xffff;
    chunks.push(text.slice(start, isInsidePair ? end - 1 : end));
  }
  return chunks;
}

/** The chunk keys that `storedText` refers to; none when it is the value itself. */
function parseChunkKeys(storageKey, storedText) {
  const [, writeId, chunkCount = 0] = MANIFEST_PATTERN.exec(storedText) ?? [];
  return Array.from(
    { length: Number(chunkCount) },
    (_, index) => `${storageKey}${CHUNK_SEPARATOR}${writeId}.${index}`,
  );
}

function parseJsonOrNull(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/**
 * JSON values of any size under `prefix`, each written atomically. A large value goes into fresh
 * chunk keys first, and one write of its manifest then commits it.
 *
 * Callers must not write one key concurrently. Writes fail once `signal` is aborted.
 */
export async function openValueStore({ storage, prefix, createId, signal }) {
  /** Every stored key, with the storage keys of its chunks. */
  const chunkKeysByKey = new Map();

  async function indexKeys() {
    const storageKeys = (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
    const chunkKeys = storageKeys.filter((key) => key.includes(CHUNK_SEPARATOR));
    const manifestKeys = new Set(chunkKeys.map((key) => key.split(CHUNK_SEPARATOR)[0]));
    for (const storageKey of storageKeys.filter((key) => !key.includes(CHUNK_SEPARATOR))) {
      const manifest = manifestKeys.has(storageKey) ? await storage.getItem(storageKey) : '';
      chunkKeysByKey.set(storageKey.slice(prefix.length), parseChunkKeys(storageKey, manifest));
    }
    const referencedKeys = new Set([...chunkKeysByKey.values()].flat());
    await removeChunks(chunkKeys.filter((key) => !referencedKeys.has(key)));
  }

  /** Chunks that stay behind are unreferenced, and `indexKeys` removes them at the next launch. */
  async function removeChunks(chunkKeys = []) {
    if (chunkKeys.length > 0) await suppressError(storage.multiRemove(chunkKeys));
  }

  async function setItem(storageKey, text) {
    if (signal.aborted) throw new Error(`Cannot write ${storageKey}: the value store is closed`);
    await storage.setItem(storageKey, text);
  }

  /** Resolves to the chunk keys that it wrote. */
  async function writeText(storageKey, text) {
    if (text.length <= MAX_CHUNK_LENGTH) {
      await setItem(storageKey, text);
      return [];
    }
    const chunks = splitText(text);
    const manifest = `chunks:${createId()}:${chunks.length}`;
    const chunkKeys = parseChunkKeys(storageKey, manifest);
    try {
      for (const [index, chunk] of chunks.entries()) await setItem(chunkKeys[index], chunk);
      await setItem(storageKey, manifest);
    } catch (error) {
      await removeChunks(chunkKeys);
      throw error;
    }
    return chunkKeys;
  }

  await indexKeys();

  return {
    isClosed: () => signal.aborted,

    listKeys: (keyPrefix) => [...chunkKeysByKey.keys()].filter((key) => key.startsWith(keyPrefix)),

    /** Resolves to null when the value is missing or corrupt. */
    async readValue(key) {
      const storedText = await storage.getItem(prefix + key);
      const chunkKeys = parseChunkKeys(prefix + key, storedText);
      if (chunkKeys.length === 0) return parseJsonOrNull(storedText);
      const chunks = await Promise.all(chunkKeys.map((chunkKey) => storage.getItem(chunkKey)));
      return chunks.includes(null) ? null : parseJsonOrNull(chunks.join(''));
    },

    async writeValue(key, value) {
      const staleChunkKeys = chunkKeysByKey.get(key);
      chunkKeysByKey.set(key, await writeText(prefix + key, JSON.stringify(value)));
      await removeChunks(staleChunkKeys);
    },

    async removeValues(keys) {
      if (keys.length === 0) return;
      await storage.multiRemove(keys.map((key) => prefix + key));
      const staleChunkKeys = keys.flatMap((key) => chunkKeysByKey.get(key) ?? []);
      for (const key of keys) chunkKeysByKey.delete(key);
      await removeChunks(staleChunkKeys);
    },
  };
}
