import { screen, waitFor } from '@testing-library/react-native';

import { getVehicleName } from '../../src/domain/format.js';
import { renderApp } from './renderApp.js';

/**
 * Renders the app with the options of renderApp, and opens the tab `tabName` of the first of
 * `records.vehicles`. The result also has the user's actions on controls that are found by name.
 */
export async function renderVehicleTab(tabName, options) {
  const app = await renderApp(options);
  const pressControl = async (role, name) =>
    app.user.press(await screen.findByRole(role, { name }));
  const pressButton = (name) => pressControl('button', name);
  const fillField = async (label, text) =>
    app.user.paste(await screen.findByLabelText(label), text);

  await pressButton(new RegExp(getVehicleName(options.records.vehicles[0])));
  await pressControl('tab', tabName);

  return {
    ...app,
    pressControl,
    pressButton,
    fillField,
    /** Waits until the server's `collection` matches the array `expected`. */
    expectServerRecords: (collection, expected) =>
      waitFor(() => expect(app.listServerRecords(collection)).toMatchObject(expected)),
  };
}
