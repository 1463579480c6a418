import {
  exportFile,
  getExportButton,
  openExportFromAccount,
  openExportFromHistory,
} from '../support/exportScreen.js';
import { EXTREME_NAMES } from '../support/seedExtremesGarage.js';

/** A PDF export starts by reading its fonts, so `handleFontRequest` can stall it or fail it. */
async function startPdfExport(page, handleFontRequest) {
  await openExportFromAccount(page);
  await page.route(/\.ttf/, handleFontRequest);
  await getExportButton(page).click();
}

export const screens = [
  { name: 'Export', open: openExportFromAccount },
  {
    name: 'Export',
    state: 'filtered',
    open: (page) => openExportFromHistory(page, 'Blue Streak', 'pads'),
  },
  {
    name: 'Export',
    state: 'XLSX offline',
    async open(page, { phone }) {
      await openExportFromHistory(page, 'The Fridge');
      await phone.setAirplaneMode(true);
      await page.getByRole('radio', { name: 'XLSX' }).click();
      await page.getByRole('button', { name: 'Offline' }).waitFor();
    },
  },
  {
    name: 'Export',
    state: 'scope sheet',
    async open(page) {
      await openExportFromAccount(page);
      await page.getByRole('button', { name: 'What to export' }).click();
      await page.getByRole('heading', { name: 'What to export' }).waitFor();
    },
  },
  {
    name: 'Export',
    state: 'in progress',
    async open(page) {
      await startPdfExport(page, () => {});
      await page.getByRole('progressbar', { name: 'Export progress' }).waitFor();
    },
  },
  {
    name: 'Export',
    state: 'ready',
    async open(page, { phone }) {
      await openExportFromHistory(page, 'Blue Streak');
      await exportFile(phone, 'PDF');
      await page.getByRole('heading', { name: 'Report ready' }).waitFor();
    },
  },
  {
    name: 'Export',
    state: 'error',
    async open(page) {
      await startPdfExport(page, (route) => route.abort());
      await page.getByRole('button', { name: 'Try again' }).waitFor();
    },
  },
  { name: 'Export', state: 'empty', garage: 'empty', open: openExportFromAccount },
  {
    name: 'Export',
    state: 'extremes',
    garage: 'extremes',
    open: (page) => openExportFromHistory(page, EXTREME_NAMES.vehicle),
  },
];
