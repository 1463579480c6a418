/**
 * A failed request. `code` is the API's error code, or 'network' when no response of our API
 * arrived. `fields` maps field names to validation messages.
 */
export class ApiError extends Error {
  constructor({ code, message, status = null, fields = null }) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.status = status;
    this.fields = fields;
  }

  /** Whether the same request may succeed later. After a 401 it may, in the next session. */
  get isRetryable() {
    return this.code === 'network' || [401, 408, 429].includes(this.status) || this.status >= 500;
  }
}
