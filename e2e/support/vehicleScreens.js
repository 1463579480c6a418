import { openTab } from './controls.js';
import { createVehicle } from './records.js';

/** Creates "Blue Streak", a Miata at 150,000 mi, through the API. */
export function createMiata(garage, values) {
  return createVehicle(garage, { nickname: 'Blue Streak', ...values });
}

/** Opens a tab of Vehicle Detail from the Garage tab. */
export async function openVehicleTab(page, tabName, vehicleName = 'Blue Streak') {
  await page.getByRole('button', { name: vehicleName }).click();
  await openTab(page, tabName);
}
