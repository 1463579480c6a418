import { createAccount } from '../apiClient.js';
import { seedChecklists } from './checklists.js';
import { joinGarage } from './joinGarage.js';
import { DEMO_PASSWORD, DEMO_USERS } from './logins.js';
import { seedParts } from './parts.js';
import { seedPhotos } from './photos.js';
import { seedService } from './service.js';
import { seedShopping } from './shopping.js';
import { seedTasks } from './tasks.js';
import { seedVehicles } from './vehicles.js';

async function createConfirmedAccount(server, { email, displayName }) {
  const account = await createAccount(server.apiUrl, {
    email,
    displayName,
    password: DEMO_PASSWORD,
  });
  const { code } = await server.readMail(email, /Confirm/);
  await account.api.post('/me/email-verification/confirm', { code });
  return account;
}

async function seedTeam(server) {
  const { dana, ...teammates } = DEMO_USERS;
  const admin = await createConfirmedAccount(server, dana);
  const garage = await admin.api.post('/garages', { name: 'Pit Crew', currency: 'USD' });
  const team = { dana: admin };
  for (const [key, user] of Object.entries(teammates)) {
    team[key] = await createConfirmedAccount(server, user);
    await joinGarage(server, { garageId: garage.id, admin, account: team[key], role: user.role });
  }
  return { garage, team };
}

/**
 * Creates the demo team through the public API of `server`, which is `{ apiUrl, readMail }`.
 * Resolves to the garage, with an account for each role and the Admin's `api`.
 */
export async function seedDemoGarage(server) {
  const { garage, team } = await seedTeam(server);
  const context = { garageId: garage.id, team };
  context.vehicles = await seedVehicles(context);
  context.parts = await seedParts(context);
  context.serviceEntries = await seedService(context);
  await seedChecklists(context);
  await seedPhotos(context);
  await seedTasks(context);
  await seedShopping(context);
  return { ...garage, admin: team.dana, editor: team.marcus, viewer: team.sam, api: team.dana.api };
}
