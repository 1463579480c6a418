import { act, fireEvent, render, screen, userEvent, waitFor } from '@testing-library/react-native';

import { createMemoryApi } from '../../dev/memory-api/index.js';
import { App } from '../../src/App.js';
import { listRecords } from '../../src/domain/replica/index.js';
import { TEST_PASSWORD } from './accounts.js';
import { buildUser, GARAGE_ID, USER_ID } from './builders.js';
import { createScreenDevice, DATE_PICKER_TEST_ID } from './createScreenDevice.js';
import { signInDevice } from './signInDevice.js';

const API_URL = 'https://api.example.com';
const ACCOUNT = { ...buildUser(), password: TEST_PASSWORD };

const openMemoryApis = [];

afterEach(async () => {
  await Promise.all(openMemoryApis.splice(0).map((memoryApi) => memoryApi.close()));
});

function seedGarage(memoryApi, { role = 'admin', members = [], records, mutations = [] }) {
  members.forEach(({ userId, email, displayName }) =>
    memoryApi.seedUser({ id: userId, email, displayName }),
  );
  memoryApi.seedGarage({
    id: GARAGE_ID,
    members: [{ userId: USER_ID, role }, ...members],
    records,
  });
  mutations.forEach(({ type, payload }) => memoryApi.submitAs(USER_ID, GARAGE_ID, type, payload));
}

async function launchApp(device) {
  device.splash.hide.mockClear();
  render(<App device={device} apiUrl={API_URL} />);
  await waitFor(() => expect(device.splash.hide).toHaveBeenCalled());
}

/**
 * Renders the whole app on the in-memory API, as the user USER_ID in the garage GARAGE_ID.
 *
 * @param options.session 'inGarage' (default), 'noGarage' or 'signedOut'.
 * @param options.role The user's role; default 'admin'.
 * @param options.members Teammates, from `buildMember`.
 * @param options.records The garage's records by collection.
 * @param options.mutations `[{ type, payload }]`, applied on the server after `records`.
 * @param options.initialUrl The deep link that launches the app.
 */
export async function renderApp({ session = 'inGarage', initialUrl, ...garageOptions } = {}) {
  const memoryApi = createMemoryApi();
  openMemoryApis.push(memoryApi);
  const device = createScreenDevice({
    httpAdapter: memoryApi.httpAdapter,
    fetchStream: memoryApi.fetchStream,
  });
  const garageId = session === 'inGarage' ? GARAGE_ID : null;

  memoryApi.seedUser(ACCOUNT);
  if (session !== 'noGarage') seedGarage(memoryApi, garageOptions);
  if (session !== 'signedOut')
    await signInDevice({ device, apiUrl: API_URL, account: ACCOUNT, garageId });
  if (initialUrl) device.controls.openLink(initialUrl);
  await launchApp(device);

  const listServerRecords = (collection) =>
    listRecords(memoryApi.getReplica(GARAGE_ID), collection);

  return {
    account: ACCOUNT,
    device,
    memoryApi,
    user: userEvent.setup(),
    listServerRecords,
    /** Waits until the server's `collection` matches the array `expectedRecords`. */
    expectServerRecords: (collection, expectedRecords) =>
      waitFor(() => expect(listServerRecords(collection)).toMatchObject(expectedRecords)),
    submitRemotely: (type, payload) =>
      act(async () => memoryApi.submitAs(USER_ID, GARAGE_ID, type, payload)),
    openLink: (url) => act(async () => device.controls.openLink(url)),

    setAirplaneMode: (isEnabled) =>
      act(async () => {
        memoryApi.setReachable(!isEnabled);
        device.controls.setConnected(!isEnabled);
      }),

    failStorageWrites() {
      for (const method of ['setItem', 'multiSet']) {
        jest.spyOn(device.storage, method).mockRejectedValue(new Error('database or disk is full'));
      }
    },

    async pickDate(value) {
      const picker = await screen.findByTestId(DATE_PICKER_TEST_ID);
      await act(async () => fireEvent(picker, 'select', value));
    },

    async restartApp() {
      screen.unmount();
      await launchApp(device);
    },
  };
}
