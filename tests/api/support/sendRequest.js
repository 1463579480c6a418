import { findSchemaViolation } from './openapi.js';

/** JSON text that is sent as it is, for values that JavaScript cannot represent. */
export class RawJson {
  constructor(text) {
    this.text = text;
  }

  toString() {
    return this.text;
  }
}

function encodeJson(value) {
  if (value instanceof RawJson) return value.text;
  if (Array.isArray(value)) return `[${value.map(encodeJson)}]`;
  if (value === null || typeof value !== 'object') return JSON.stringify(value);
  const entries = Object.entries(value).filter(([, item]) => item !== undefined);
  return `{${entries.map(([name, item]) => `${JSON.stringify(name)}:${encodeJson(item)}`)}}`;
}

export function encodeForm(fields) {
  const form = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    if (value !== undefined) form.append(name, value ?? '');
  }
  return form;
}

async function readResponse(response) {
  const contentType = response.headers.get('Content-Type');
  // An event stream never ends, so only JSON bodies are read.
  const body = await (contentType === 'application/json'
    ? response.json()
    : response.body?.cancel());
  return { status: response.status, contentType, body };
}

/**
 * Sends `request` as `account`, or anonymously without one, and resolves to `{ status, body }`.
 * Rejects for a 5xx and for a response that does not match the OpenAPI document.
 */
export async function sendRequest({ operation, url, body, headers }, account) {
  const isForm = operation.isMultipart && !(body instanceof RawJson);
  const response = await fetch(url, {
    method: operation.method,
    headers: {
      ...(account && { Authorization: `Bearer ${account.accessToken}` }),
      ...(body && !isForm && { 'Content-Type': 'application/json' }),
      ...headers,
    },
    body: isForm ? encodeForm(body) : encodeJson(body),
  }).then(readResponse);

  const violation =
    response.status >= 500 ? 'server error' : findSchemaViolation(operation, response);
  if (violation) {
    const requestText = `${operation.method} ${url} ${encodeJson(body)?.slice(0, 1000)}`;
    throw new Error(`${violation}: ${requestText} returned ${JSON.stringify(response)}`);
  }
  return response;
}

/** An import reports an invalid row in a 200. Every other route refuses with a 4xx. */
export function isRefusal({ status, body }) {
  return status >= 400 || Boolean(body?.skipped?.some(({ code }) => code === 'invalid'));
}
