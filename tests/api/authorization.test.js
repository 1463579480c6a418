import { signUp } from '../support/accounts.js';
import { buildRequest } from './support/buildRequest.js';
import { startFixtureServer } from './support/GarageFixture.js';
import { getOperation, operations } from './support/openapi.js';
import { sendRequest } from './support/sendRequest.js';

// A route in none of these lists is a garage route that Viewers may GET and Editors may write.
const PUBLIC_ROUTES = [
  'GET /health',
  'POST /auth/login',
  'POST /auth/logout',
  'POST /auth/magic',
  'POST /auth/magic/redeem',
  'POST /auth/refresh',
  'POST /auth/signup',
];
const ACCOUNT_ROUTES = [
  'DELETE /me',
  'GET /garages',
  'GET /me',
  'GET /me/invites',
  'PATCH /me',
  'POST /garages',
  'POST /invites/redeem',
  'POST /me/email-verification',
  'POST /me/email-verification/confirm',
  'PUT /me/password',
];
const INVITEE_ROUTES = ['POST /invites/{id}/accept', 'POST /invites/{id}/decline'];
const ADMIN_ROUTES = [
  'DELETE /checklist-templates/{id}',
  'DELETE /garages/{id}',
  'DELETE /garages/{id}/members/{userId}',
  'DELETE /invites/{id}',
  'GET /garages/{id}/invites',
  'PATCH /checklist-templates/{id}',
  'PATCH /garages/{id}',
  'PATCH /garages/{id}/members/{userId}',
  'POST /garages/{id}/checklist-templates',
  'POST /garages/{id}/invites',
];

const garageOperations = operations.filter(
  ({ name }) => !PUBLIC_ROUTES.includes(name) && !ACCOUNT_ROUTES.includes(name),
);

let server;
const callers = { anonymous: null };

beforeAll(async () => {
  server = await startFixtureServer();
  for (const name of ['nonMember', 'removedMember', 'viewer', 'editor', 'admin']) {
    callers[name] = await signUp(server);
    // A role in one garage must count for nothing in another.
    await callers[name].api.post('/garages', { name: 'Own garage' });
  }
});

afterAll(() => server.stop());

async function createTeamFixture() {
  const fixture = server.createFixture();
  const garageId = await fixture.getRecordId('garages');
  for (const role of ['viewer', 'editor', 'admin']) await fixture.addMember(callers[role], role);
  await fixture.addMember(callers.removedMember, 'admin');
  await fixture.admin.api.delete(`/garages/${garageId}/members/${callers.removedMember.user.id}`);
  return fixture;
}

function getMemberOutcomes({ name, method }) {
  if (INVITEE_ROUTES.includes(name)) return { viewer: 404, editor: 404, admin: 404 };
  if (ADMIN_ROUTES.includes(name)) return { viewer: 403, editor: 403, admin: 'allowed' };
  return { viewer: method === 'GET' ? 'allowed' : 403, editor: 'allowed', admin: 'allowed' };
}

async function fetchOutcome(request, callerName) {
  const { status } = await sendRequest(request, callers[callerName]);
  return status < 300 ? 'allowed' : status;
}

test.each(garageOperations)('$name admits exactly the permitted callers', async (operation) => {
  const expected = { anonymous: 401, nonMember: 404, removedMember: 404 };
  Object.assign(expected, getMemberOutcomes(operation));
  const isAllowed = (callerName) => expected[callerName] === 'allowed';
  const fixture = await createTeamFixture();
  const request = await buildRequest(operation, fixture);
  const contentsBefore = await fixture.readContents();

  const outcomes = {};
  for (const callerName of Object.keys(callers)) {
    // A permitted write gets a garage of its own, so that this one sees only reads and refusals.
    const isWrite = isAllowed(callerName) && operation.method !== 'GET';
    outcomes[callerName] = await fetchOutcome(
      isWrite ? await buildRequest(operation, await createTeamFixture()) : request,
      callerName,
    );
  }

  expect(outcomes).toEqual(expected);
  expect(await fixture.readContents()).toEqual(contentsBefore);
});

test.each(ACCOUNT_ROUTES)('%s requires a session and no garage', async (name) => {
  const request = await buildRequest(getOperation(name), server.createFixture());

  const anonymousResponse = await sendRequest(request);
  const signedInResponse = await sendRequest(request, await signUp(server));

  expect(anonymousResponse.status).toBe(401);
  // The generated code or token is not one that the server has mailed.
  expect([undefined, 'invalid_token']).toContain(signedInResponse.body?.error?.code);
});

test.each(PUBLIC_ROUTES)('%s requires no session', async (name) => {
  const request = await buildRequest(getOperation(name), server.createFixture());

  const { body } = await sendRequest(request);

  expect(body?.error?.code).not.toBe('unauthorized');
});
