import { ApiError } from './ApiError.js';

const createAuthorizationHeaders = (credentials) =>
  credentials ? { Authorization: `Bearer ${credentials.accessToken}` } : {};

/** Adds the bearer token to requests, and refreshes it once for all that find it expired. */
export function createApi({ apiUrl, httpClient, credentialStore, onSessionExpired }) {
  let sharedRefresh = null;

  function sendAs(credentials, request) {
    const headers = { ...request.headers, ...createAuthorizationHeaders(credentials) };
    return httpClient.send({ ...request, headers });
  }

  const isCurrent = ({ refreshToken }) => credentialStore.get()?.refreshToken === refreshToken;

  async function refreshTokens(credentials) {
    try {
      const body = { refreshToken: credentials.refreshToken };
      const tokens = await httpClient.send({ method: 'POST', path: '/auth/refresh', body });
      if (isCurrent(credentials)) await credentialStore.save({ ...credentials, ...tokens });
    } catch (error) {
      const message = `Token refresh failed: ${error.message}`;
      if (error.status === 401 || error.code === 'invalid_token') {
        if (isCurrent(credentials)) onSessionExpired();
        throw new ApiError({ code: 'unauthorized', status: 401, message });
      }
      // Any other failure says nothing about the request that waits, so that one stays retryable.
      throw error.isRetryable ? error : new ApiError({ code: 'network', message });
    }
  }

  async function renewCredentials(expiredCredentials) {
    if (isCurrent(expiredCredentials)) {
      sharedRefresh ??= refreshTokens(expiredCredentials).finally(() => {
        sharedRefresh = null;
      });
    }
    await sharedRefresh;
    const credentials = credentialStore.get();
    if (credentials?.user.id !== expiredCredentials.user.id) {
      const message = 'The user who made the request is no longer signed in';
      throw new ApiError({ code: 'unauthorized', status: 401, message });
    }
    return credentials;
  }

  async function resendAfterRefresh(expiredCredentials, request) {
    const credentials = await renewCredentials(expiredCredentials);
    try {
      return await sendAs(credentials, request);
    } catch (error) {
      if (error.code === 'unauthorized' && isCurrent(credentials)) onSessionExpired();
      throw error;
    }
  }

  return {
    /** Takes `{ method, path, body, params, headers, signal }`; resolves to the response body. */
    async request(request) {
      const credentials = credentialStore.get();
      try {
        return await sendAs(credentials, request);
      } catch (error) {
        if (error.code !== 'unauthorized' || !credentials) throw error;
        return resendAfterRefresh(credentials, request);
      }
    },

    /** For the transports that bypass axios: the event stream and file downloads. */
    getRequestTarget: (path) => ({
      url: apiUrl.replace(/\/$/, '') + path,
      headers: createAuthorizationHeaders(credentialStore.get()),
    }),
  };
}
