import { openTab } from './controls.js';

/** Opens a tab of Vehicle Detail from the Garage tab. */
export async function openVehicleTab(page, tabName, vehicleName = 'Blue Streak') {
  await page.getByRole('button', { name: vehicleName }).click();
  await openTab(page, tabName);
}
