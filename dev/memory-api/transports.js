import { AxiosError, AxiosHeaders, Axios } from 'axios';

import { handleRequest } from './router.js';

function normalizeHeaders(headers) {
  const entries = Object.entries(AxiosHeaders.from(headers).toJSON());
  return Object.fromEntries(entries.map(([name, value]) => [name.toLowerCase(), value]));
}

export function createHttpAdapter(state) {
  return async (config) => {
    if (!state.isReachable) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    const { status, body } = await handleRequest(state, {
      method: config.method,
      url: new Axios({}).getUri(config),
      headers: normalizeHeaders(config.headers),
      body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
    });
    const headers = body ? { 'content-type': 'application/json' } : {};
    const response = { status, config, headers, data: JSON.stringify(body) ?? '' };
    if (!config.validateStatus || config.validateStatus(status)) return response;
    throw new AxiosError(
      `Request failed with status ${status}`,
      AxiosError.ERR_BAD_REQUEST,
      config,
      null,
      response,
    );
  };
}

function getContentType({ stream, bytes }) {
  if (stream) return 'text/event-stream';
  return bytes ? 'image/jpeg' : 'application/json';
}

/** A GET-only `fetch`, with the parts of Response that event streams and photo downloads use. */
export function createFetch(state) {
  return async (url, { headers, signal } = {}) => {
    if (!state.isReachable || signal?.aborted) throw new TypeError('Network request failed');
    const response = await handleRequest(state, {
      method: 'GET',
      url,
      headers: normalizeHeaders(headers),
      signal,
    });
    const type = getContentType(response);
    return {
      status: response.status,
      ok: response.status < 300,
      headers: new AxiosHeaders({ 'content-type': type }),
      body: response.stream,
      json: async () => response.body,
      blob: async () => new Blob([response.bytes], { type }),
    };
  };
}
