/** A change could not be written to the device, so it was not made. */
export class StorageError extends Error {
  constructor(cause) {
    super(`Writing to device storage failed: ${cause.message}`, { cause });
    this.name = 'StorageError';
    this.code = 'storage_failed';
  }
}
