/** Thrown by a route to respond with the API's error format. */
export class HttpError extends Error {
  constructor(status, code, fields) {
    super(`Request refused with ${status} ${code}`);
    this.response = { status, body: { error: { code, message: this.message, fields } } };
  }
}

/** Returns `value`, or throws a 404 when it is missing. */
export function requireFound(value) {
  if (!value) throw new HttpError(404, 'not_found');
  return value;
}
