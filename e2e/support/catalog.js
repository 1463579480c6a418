import { readdir } from 'node:fs/promises';
import path from 'node:path';

import { seedDemoGarage } from '../../dev/seed/seedDemoGarage.js';
import { addMember, createGarage, signUp } from '../../tests/support/accounts.js';
import { seedExtremesGarage } from './seedExtremesGarage.js';

const CATALOG_DIRECTORY = new URL('../screens/', import.meta.url);
const SCENARIOS_WITHOUT_ROLE = ['none', 'signedOut'];

function applyScreenDefaults(area, screen) {
  const roles = SCENARIOS_WITHOUT_ROLE.includes(screen.garage) ? ['admin'] : ['admin', 'viewer'];
  return { area, state: 'default', garage: 'demo', roles, ...screen };
}

async function listAreas() {
  const fileNames = await readdir(CATALOG_DIRECTORY);
  return fileNames.map((fileName) => path.basename(fileName, '.js'));
}

/** Resolves to the entries of e2e/screens/<area>.js for each of `areas` (default: all). */
export async function loadCatalog(areas) {
  const catalog = [];
  for (const area of areas ?? (await listAreas())) {
    const { screens } = await import(new URL(`${area}.js`, CATALOG_DIRECTORY));
    catalog.push(...screens.map((screen) => applyScreenDefaults(area, screen)));
  }
  return catalog;
}

/**
 * Returns `prepareScenario(name, role)`, which resolves to the `{ garage, account }` that a catalog
 * entry's `garage` property names. The demo and extremes garages are seeded once for each server.
 */
export function createScenarioFactory(server) {
  let demoGarage;
  let extremesGarage;
  const selectAccount = (garage, role) => ({ garage, account: garage[role] });

  const factories = {
    demo: async (role) => selectAccount(await (demoGarage ??= seedDemoGarage(server)), role),
    extremes: async (role) =>
      selectAccount(await (extremesGarage ??= seedExtremesGarage(server)), role),
    async empty(role) {
      const garage = await createGarage(server);
      return {
        garage,
        account: role === 'admin' ? garage.admin : await addMember(server, garage, { role }),
      };
    },
    none: async () => ({ account: await signUp(server) }),
    signedOut: async () => ({}),
  };

  return (name, role) => factories[name](role);
}

/** Launches a phone with `openPhone`, navigates to a catalog entry, and resolves to the phone. */
export async function openScreen(screen, { role, server, prepareScenario, openPhone }) {
  const { garage, account } = await prepareScenario(screen.garage, role);
  await screen.arrange?.({ server, garage, account, role });
  const phone = await openPhone({ account, garageId: garage?.id });
  await phone.page.getByRole('button').first().waitFor();
  await screen.open?.(phone.page, { phone, server, garage, account, role });
  return phone;
}
