/** Part of every key and path. A new format gets a new number and migrates the old queue. */
const FORMAT_VERSION = 1;

export const getUserPrefix = (userId) => `pitcart/v${FORMAT_VERSION}/${userId}/`;
export const getUserDirectory = (userId) => `pitcart/v${FORMAT_VERSION}/${userId}`;

// The keys below are relative to the user's prefix.

export const ACCOUNT_KEY = 'account';
export const QUEUE_PREFIX = 'queue/';

/** Everything under this prefix can be fetched again. */
export const CACHE_PREFIX = 'cache/';
export const getGarageCachePrefix = (garageId) => `${CACHE_PREFIX}${garageId}/`;
export const getSnapshotKey = (garageId) => `${getGarageCachePrefix(garageId)}snapshot`;
export const getJournalPrefix = (garageId) => `${getGarageCachePrefix(garageId)}journal/`;
export const getFeedKey = (garageId) => `${getGarageCachePrefix(garageId)}feed`;
export const isSnapshotKey = (key) => key.endsWith('/snapshot');
