import { fillFields, getButton, openTab, tapButtons, waitForHeading } from './controls.js';
import { openVehicleTab } from './vehicleScreens.js';

/** Builds a catalog entry's `open`: it opens `tab`, taps `buttons`, and waits for `heading`. */
export function createOpener({ tab, buttons = [], heading }) {
  return async (page) => {
    if (tab) await openTab(page, tab);
    await tapButtons(page, ...buttons);
    await waitForHeading(page, heading);
  };
}

/** Builds a catalog entry's `open`: it opens a vehicle's tab and taps each of `buttonNames`. */
export function createVehicleTabOpener(tabName, buttonNames = [], vehicleName = undefined) {
  return async (page) => {
    await openVehicleTab(page, tabName, vehicleName);
    for (const name of buttonNames) await getButton(page, name).first().click();
  };
}

/** Changes the open form's fields and closes it, which shows "Discard changes?". */
export async function closeChangedForm(page, valuesByLabel) {
  await fillFields(page, valuesByLabel);
  await tapButtons(page, 'Close');
  await waitForHeading(page, 'Discard changes?');
}

/** Opens a second garage, of which the phone has no cache. `handleRoute` intercepts its pull. */
async function openUncachedGarage(page, { phone, account }, handleRoute) {
  const { id } = await account.api.post('/garages', { name: 'Home garage' });
  await page.route(`${phone.apiUrl}/garages/${id}/changes*`, handleRoute);
  await tapButtons(page, /^Switch garage/, /^Home garage/);
  await getButton(page, 'Switch garage: Home garage').waitFor();
}

/** Builds the "first load" and "error" catalog entries of the screen `name` on the root tab `tab`. */
export function buildFirstLoadEntries(name, tab) {
  const entry = { name, garage: 'empty', roles: ['admin'] };
  return [
    {
      ...entry,
      state: 'first load',
      async open(page, context) {
        await openUncachedGarage(page, context, () => {});
        await openTab(page, tab);
        await page.getByRole('progressbar', { name: 'Loading' }).waitFor();
      },
    },
    {
      ...entry,
      state: 'error',
      async open(page, context) {
        await openUncachedGarage(page, context, (route) => route.abort());
        await openTab(page, tab);
        await waitForHeading(page, 'Garage not loaded');
      },
    },
  ];
}
