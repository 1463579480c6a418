import { createMemoryDevice } from '../../tests/support/createMemoryDevice.js';
import {
  dropRequest,
  respondWithError,
  respondWithPortalPage,
  respondWithText,
  stallRequest,
} from '../../tests/support/interceptors.js';
import { createApi } from './createApi.js';
import { createCredentialStore } from './createCredentialStore.js';
import { createHttpClient } from './createHttpClient.js';

const apiUrl = 'https://api.pitcart.test';
const GET_ME = { method: 'GET', path: '/me' };

const respondWithUser = respondWithText(200, '{"id":"dana"}');
const issueTokens = respondWithText(200, '{"accessToken":"access-2","refreshToken":"refresh-2"}');
const rejectAccessToken = respondWithError(401, 'unauthorized');

function acceptOnlyNewToken(config) {
  const isNewToken = config.headers.get('Authorization') === 'Bearer access-2';
  return isNewToken ? respondWithUser(config) : rejectAccessToken(config);
}

async function createSignedInApi({
  handleRequest = acceptOnlyNewToken,
  handleRefresh = issueTokens,
}) {
  const { secrets } = createMemoryDevice();
  const credentialStore = createCredentialStore(secrets);
  const user = { id: 'dana' };
  await credentialStore.save({ user, accessToken: 'access-1', refreshToken: 'refresh-1' });
  const adapter = (config) =>
    (config.url === '/auth/refresh' ? handleRefresh : handleRequest)(config);
  const httpClient = createHttpClient({ apiUrl, adapter, onReachabilityChange: jest.fn() });
  const onSessionExpired = jest.fn();
  const api = createApi({ apiUrl, httpClient, credentialStore, onSessionExpired });
  return { api, secrets, credentialStore, onSessionExpired };
}

test('an error carries the code, status and fields of the response', async () => {
  const error = { code: 'validation_failed', message: 'Invalid', fields: { year: 'Too early' } };
  const handleRequest = respondWithText(422, JSON.stringify({ error }));
  const { api } = await createSignedInApi({ handleRequest });

  await expect(api.request(GET_ME)).rejects.toMatchObject({ ...error, status: 422 });
});

describe('an expired access token', () => {
  test('is refreshed once for all concurrent requests', async () => {
    const handleRefresh = jest.fn(issueTokens);
    const { api } = await createSignedInApi({ handleRefresh });

    const users = await Promise.all([api.request(GET_ME), api.request(GET_ME)]);

    expect(users).toEqual([{ id: 'dana' }, { id: 'dana' }]);
    expect(handleRefresh).toHaveBeenCalledTimes(1);
  });

  test('leaves the rotated refresh token in the secure store', async () => {
    const { api, secrets } = await createSignedInApi({});

    await api.request(GET_ME);

    const storedCredentials = await createCredentialStore(secrets).load();
    expect(storedCredentials.refreshToken).toBe('refresh-2');
  });

  test.each([
    ['the refresh token', { handleRefresh: respondWithError(401, 'invalid_token') }],
    ['the new access token', { handleRequest: rejectAccessToken }],
  ])('ends the session when the server refuses %s', async (name, handlers) => {
    const { api, onSessionExpired } = await createSignedInApi(handlers);

    await expect(api.request(GET_ME)).rejects.toMatchObject({ code: 'unauthorized' });

    expect(onSessionExpired).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['no response', dropRequest],
    ['a 503', respondWithError(503, 'unavailable')],
    ['a 400', respondWithError(400, 'bad_request')],
    ["a captive portal's 401", respondWithPortalPage(401)],
  ])('signs nobody out when the refresh gets %s', async (name, handleRefresh) => {
    const { api, onSessionExpired } = await createSignedInApi({ handleRefresh });

    await expect(api.request(GET_ME)).rejects.toHaveProperty('isRetryable', true);

    expect(onSessionExpired).not.toHaveBeenCalled();
  });

  test('never resends the request as a user who signed in meanwhile', async () => {
    const handleRequest = jest.fn(rejectAccessToken);
    const { api, credentialStore } = await createSignedInApi({ handleRequest });

    const request = api.request(GET_ME);
    await credentialStore.save({ user: { id: 'marcus' }, accessToken: 'a', refreshToken: 'r' });

    await expect(request).rejects.toMatchObject({ code: 'unauthorized' });
    expect(handleRequest).toHaveBeenCalledTimes(1);
  });
});

test('a wrong password does not end the session', async () => {
  const handleRequest = respondWithError(401, 'invalid_credentials');
  const { api, onSessionExpired } = await createSignedInApi({ handleRequest });

  await expect(api.request(GET_ME)).rejects.toMatchObject({ code: 'invalid_credentials' });

  expect(onSessionExpired).not.toHaveBeenCalled();
});

describe('the timeout', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  test('is 15 s after the last progress', async () => {
    const handleRequest = jest.fn(stallRequest);
    const { api } = await createSignedInApi({ handleRequest });
    const onError = jest.fn();
    api.request(GET_ME).catch(onError);
    await jest.advanceTimersByTimeAsync(14_000);

    handleRequest.mock.calls[0][0].onUploadProgress({ progress: 0.5 });
    await jest.advanceTimersByTimeAsync(14_999);
    expect(onError).not.toHaveBeenCalled();

    await jest.advanceTimersByTimeAsync(1);
    expect(onError).toHaveBeenCalledWith(expect.objectContaining({ code: 'network' }));
  });
});
