import { getVehicleName } from '../../src/domain/format.js';
import { renderApp } from './renderApp.js';
import { openTab, pressButtons } from './screenControls.js';

/** Calls renderApp with `options`, and opens the tab `tabName` of the first of `records.vehicles`. */
export async function renderVehicleTab(tabName, options) {
  const app = await renderApp(options);
  await pressButtons(new RegExp(getVehicleName(options.records.vehicles[0])));
  await openTab(tabName);
  return app;
}
