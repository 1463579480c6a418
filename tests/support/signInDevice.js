import { createRuntime } from '../../src/sync/createRuntime.js';

/**
 * Leaves `device` as a previous launch of the app would: signed in as `account` and, with
 * `garageId`, that garage open and cached.
 */
export async function signInDevice({ device, apiUrl, account, garageId }) {
  const runtime = createRuntime({ device, apiUrl });
  await runtime.start();
  try {
    await runtime.account.signIn({ email: account.email, password: account.password });
    await runtime.account.refreshAccount();
    if (garageId) {
      await runtime.account.openGarage(garageId);
      await runtime.engine.pull();
    }
  } finally {
    await runtime.stop();
  }
}
