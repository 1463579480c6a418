import { create as createAxios } from 'axios';

import { createMemoryApi } from '../../dev/memory-api/index.js';
import { createUniqueEmail, TEST_PASSWORD } from '../support/accounts.js';
import { startServer } from '../support/startServer.js';

function startMemoryBackend() {
  const api = createMemoryApi();
  return {
    axiosConfig: { adapter: api.httpAdapter },
    readInviteToken: (email) => api.sentMail.findLast(({ to }) => to === email).token,
    stop: api.close,
  };
}

async function startServerBackend() {
  const server = await startServer();
  return {
    axiosConfig: { baseURL: server.apiUrl, proxy: false },
    readInviteToken: async (email) => (await server.readMail(email, /invited you/)).token,
    stop: server.stop,
  };
}

/** Runs the tests that `defineTests(backend)` declares against both implementations of the API. */
export function describeBackends(defineTests) {
  describe.each([
    ['in-memory API', startMemoryBackend],
    ['server', startServerBackend],
  ])('%s', (_name, startBackend) => {
    const backend = {};
    beforeAll(async () => {
      Object.assign(backend, await startBackend());
      backend.adminAccount = await signUp(backend);
    });
    afterAll(() => backend.stop?.());
    defineTests(backend);
  });
}

/** Resolves to `{ user, http }`. The axios instance `http` resolves for every status. */
export async function signUp({ axiosConfig }, email = createUniqueEmail()) {
  const { data } = await createAxios(axiosConfig).post('/auth/signup', {
    email,
    password: TEST_PASSWORD,
  });
  const headers = { Authorization: `Bearer ${data.accessToken}` };
  return { user: data.user, http: createAxios({ ...axiosConfig, headers, validateStatus: null }) };
}
