import { waitFor } from '@testing-library/react-native';

import { getVehicleName } from '../../src/domain/format.js';
import { renderApp } from './renderApp.js';
import { openTab, pressButtons } from './screenControls.js';

/** Calls renderApp with `options`, and opens the tab `tabName` of the first of `records.vehicles`. */
export async function renderVehicleTab(tabName, options) {
  const app = await renderApp(options);
  await pressButtons(new RegExp(getVehicleName(options.records.vehicles[0])));
  await openTab(tabName);

  return {
    ...app,
    /** Waits until the server's `collection` matches the array `expected`. */
    expectServerRecords: (collection, expected) =>
      waitFor(() => expect(app.listServerRecords(collection)).toMatchObject(expected)),
  };
}
