/**
 * A minimal client of the public API for seeds and tests.
 * `request` resolves to `{ status, headers, body }` for any status. The other methods resolve to
 * the body, and reject when the status is not 2xx.
 */
export function createApiClient(apiUrl, accessToken) {
  async function request(method, path, body, headers) {
    const isJsonRequest = body !== undefined && !(body instanceof FormData);
    const response = await fetch(apiUrl + path, {
      method,
      headers: {
        ...(accessToken && { Authorization: `Bearer ${accessToken}` }),
        ...(isJsonRequest && { 'Content-Type': 'application/json' }),
        ...headers,
      },
      body: isJsonRequest ? JSON.stringify(body) : body,
    });
    return { status: response.status, headers: response.headers, body: await readBody(response) };
  }

  function createMethod(method) {
    return async (path, body, headers) => {
      const response = await request(method, path, body, headers);
      if (response.status < 300) return response.body;
      throw new Error(
        `${method} ${path} returned ${response.status}: ${JSON.stringify(response.body)}`,
      );
    };
  }

  const post = createMethod('POST');

  function uploadPhoto(vehicleId, bytes, fields = {}) {
    const form = new FormData();
    Object.entries(fields).forEach(([name, value]) => form.append(name, value));
    form.append('file', new Blob([bytes]), 'photo');
    return post(`/vehicles/${vehicleId}/photos`, form);
  }

  return {
    request,
    get: createMethod('GET'),
    post,
    put: createMethod('PUT'),
    patch: createMethod('PATCH'),
    delete: createMethod('DELETE'),
    uploadPhoto,
  };
}

async function readBody(response) {
  const bytes = Buffer.from(await response.arrayBuffer());
  if (bytes.length === 0) return null;
  const isJson = response.headers.get('Content-Type')?.startsWith('application/json');
  return isJson ? JSON.parse(bytes.toString()) : bytes;
}

/** Signs up, and resolves to an account: `{ user, email, password, accessToken, refreshToken, api }`. */
export async function createAccount(apiUrl, { email, password, displayName }) {
  const session = await createApiClient(apiUrl).post('/auth/signup', {
    email,
    password,
    displayName,
  });
  return { ...session, email, password, api: createApiClient(apiUrl, session.accessToken) };
}
