import { create as createAxios } from 'axios';

import { ApiError } from './ApiError.js';
import { createIdleTimeout } from './createIdleTimeout.js';

// Counted from the last progress event, so a large transfer on a weak signal can finish.
const IDLE_TIMEOUT_MS = 15_000;
const EMPTY_BODY_STATUSES = [202, 204];

const isSuccessStatus = (status) => status >= 200 && status < 300;

/** Captive portals and proxies answer with pages of their own, under any status. */
function isApiResponse({ status, data }) {
  if (!isSuccessStatus(status)) return typeof data?.error?.code === 'string';
  return data ? typeof data === 'object' : EMPTY_BODY_STATUSES.includes(status);
}

/** Sends one request. Every failure is an ApiError. */
export function createHttpClient({ apiUrl, adapter, onReachabilityChange }) {
  const client = createAxios({ baseURL: apiUrl, adapter, validateStatus: () => true });

  async function fetchResponse({ method, path, body, params, headers, signal, onUploadProgress }) {
    const timeout = createIdleTimeout(IDLE_TIMEOUT_MS, signal);
    try {
      const response = await client.request({
        method,
        url: path,
        data: body,
        params,
        headers,
        signal: timeout.signal,
        onDownloadProgress: timeout.restart,
        onUploadProgress({ progress }) {
          timeout.restart();
          onUploadProgress?.(progress ?? 0);
        },
      });
      if (!isApiResponse(response)) {
        throw new Error(`the body of a ${response.status} response is not in the API's format`);
      }
      return response;
    } catch (error) {
      if (!signal?.aborted) onReachabilityChange(false);
      throw new ApiError({ code: 'network', message: `${path} failed: ${error.message}` });
    } finally {
      timeout.clear();
    }
  }

  return {
    async send(request) {
      const { status, data } = await fetchResponse(request);
      onReachabilityChange(true);
      if (!isSuccessStatus(status)) throw new ApiError({ ...data.error, status });
      return data || null;
    },
  };
}
