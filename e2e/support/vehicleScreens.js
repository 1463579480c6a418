import { getButton, openTab } from './controls.js';

/** Creates "Blue Streak", a Miata at 150,000 mi, through the API. */
export function createMiata(garage, values) {
  const miata = {
    year: 1999,
    make: 'Mazda',
    model: 'Miata',
    nickname: 'Blue Streak',
    mileage: 150_000,
  };
  return garage.api.post(`/garages/${garage.id}/vehicles`, { ...miata, ...values });
}

/** Opens a tab of Vehicle Detail from the Garage tab. */
export async function openVehicleTab(page, tabName, vehicleName = 'Blue Streak') {
  await page.getByRole('button', { name: vehicleName }).click();
  await openTab(page, tabName);
}

/** Returns a catalog `open` function that opens a vehicle's tab and then taps each of `buttonNames`. */
export function defineTabOpener(tabName, buttonNames = [], vehicleName = undefined) {
  return async (page) => {
    await openVehicleTab(page, tabName, vehicleName);
    for (const name of buttonNames) await getButton(page, name).first().click();
  };
}
