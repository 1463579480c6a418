import { getButton, openTab, tapButtons } from './controls.js';

export const getExportButton = (page) => getButton(page, /^Export (PDF|XLSX)$/);

export async function openExportFromAccount(page) {
  await tapButtons(page, 'Account', /^Export/);
  await getExportButton(page).waitFor();
}

/** Opens Export from a vehicle's Service History, after searching it for `query` if there is one. */
export async function openExportFromHistory(page, vehicleName, query) {
  await page.getByRole('button', { name: vehicleName }).click();
  await openTab(page, 'Service History');
  if (query) await page.getByPlaceholder('Search titles, notes, parts').fill(query);
  await tapButtons(page, 'Export');
  await getExportButton(page).waitFor();
}

/** Exports as "PDF" or "XLSX", and resolves to the `{ name, bytes }` that the share sheet gets. */
export async function exportFile(phone, formatLabel) {
  await phone.page.getByRole('radio', { name: formatLabel }).click();
  return phone.receiveSharedFile(getExportButton(phone.page));
}
