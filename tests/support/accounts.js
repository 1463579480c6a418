import { randomBytes } from 'node:crypto';

import { createAccount } from '../../dev/apiClient.js';
import { joinGarage } from '../../dev/seed/joinGarage.js';

export const TEST_PASSWORD = 'correct horse battery';

export function createUniqueEmail(localPart = 'driver') {
  return `${localPart}.${randomBytes(6).toString('hex')}@example.com`;
}

/** Resolves to a new account on `server`, with an unconfirmed address and no garage. */
export function signUp(server, values) {
  return createAccount(server.apiUrl, {
    email: createUniqueEmail(),
    password: TEST_PASSWORD,
    displayName: 'Dana Whitfield',
    ...values,
  });
}

/** Resolves to a new garage with `admin`, a new account, and `api`, that account's client. */
export async function createGarage(server, values) {
  const admin = await signUp(server);
  const garage = await admin.api.post('/garages', { name: 'Pit Crew', currency: 'USD', ...values });
  return { ...garage, admin, api: admin.api };
}

/** Resolves to a new account that has joined `garage` with `role`. */
export async function addMember(server, garage, { role, displayName = 'Marcus Okafor' }) {
  const account = await signUp(server, { displayName });
  await joinGarage(server, { garageId: garage.id, admin: garage.admin, account, role });
  return account;
}
