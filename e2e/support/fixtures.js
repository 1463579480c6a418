import { test as baseTest, expect } from '@playwright/test';

import { addMember, createGarage } from '../../tests/support/accounts.js';
import { startServer } from '../../tests/support/startServer.js';
import { launchPhone } from './launchPhone.js';

export { expect };

export const test = baseTest.extend({
  server: [
    async ({}, use) => {
      const server = await startServer();
      await use(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],

  /** A new garage "Pit Crew". Its `api` is the client of its Admin. */
  garage: async ({ server }, use) => use(await createGarage(server)),

  /** Launches a phone with the options of `launchPhone`. An uncaught error in its app fails the test. */
  openPhone: async ({ browser, server }, use) => {
    const phones = [];
    await use(async (options) => {
      const phone = await launchPhone(browser, server, options);
      phones.push(phone);
      return phone;
    });
    await Promise.all(phones.map((phone) => phone.close()));
    expect(
      phones.flatMap((phone) => phone.pageErrors),
      'uncaught errors in the app',
    ).toEqual([]);
  },

  /** Adds a member with `{ role, displayName }` to `garage`, and launches that member's phone. */
  openMemberPhone: ({ server, garage, openPhone }, use) =>
    use(async (member) =>
      openPhone({ account: await addMember(server, garage, member), garageId: garage.id }),
    ),

  /** The Admin's phone, inside `garage`. */
  phone: async ({ garage, openPhone }, use) =>
    use(await openPhone({ account: garage.admin, garageId: garage.id })),

  page: ({ phone }, use) => use(phone.page),
});
