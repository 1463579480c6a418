const BUCKET_COUNT = 256;
const EMPTY_BUCKET = new Map();

// Keys are ids, whose last characters are evenly distributed.
function getBucketIndex(key) {
  let hash = 0;
  for (let index = Math.max(0, key.length - 3); index < key.length; index += 1) {
    hash = hash * 37 + key.charCodeAt(index);
  }
  return hash % BUCKET_COUNT;
}

/**
 * An immutable map with string keys. A write copies only the buckets that it changes and shares the
 * rest. As a class instance it is neither drafted nor deep-frozen by Immer.
 */
export class BucketMap {
  #values = null;

  constructor(buckets = new Array(BUCKET_COUNT).fill(EMPTY_BUCKET)) {
    this.buckets = buckets;
  }

  get(key) {
    return this.buckets[getBucketIndex(key)].get(key);
  }

  /** Returns a map with `changes` (a Map) applied. An undefined value deletes its key. */
  applyChanges(changes) {
    const buckets = this.buckets.slice();
    changes.forEach((value, key) => {
      const index = getBucketIndex(key);
      if (buckets[index] === this.buckets[index]) buckets[index] = new Map(buckets[index]);
      if (value === undefined) buckets[index].delete(key);
      else buckets[index].set(key, value);
    });
    return new BucketMap(buckets);
  }

  /** Returns the same array on every call. */
  listValues() {
    this.#values ??= [].concat(...this.buckets.map((bucket) => Array.from(bucket.values())));
    return this.#values;
  }
}
