import { screen, waitFor } from '@testing-library/react-native';

import { buildPart } from '../../../tests/support/builders.js';
import { renderApp } from '../../../tests/support/renderApp.js';
import { openTab, pressButtons, pressControl } from '../../../tests/support/screenControls.js';

const rotor = buildPart({ name: 'Rotor', partNumber: 'BR-1', location: 'Shelf A', qtyOnHand: '1' });

async function openImport(parts = []) {
  const app = await renderApp({ role: 'editor', records: { parts } });

  async function chooseFile(text, metadata) {
    const uri = app.device.controls.addFile('spares.csv', text);
    app.device.pickers.pickDocument.mockResolvedValue({
      uri,
      name: 'spares.csv',
      size: text.length,
      ...metadata,
    });
    await pressButtons('Choose CSV file');
  }

  await openTab('Parts');
  await pressButtons('Import parts');
  return { ...app, chooseFile };
}

test('updates an existing part with the cells that are not blank', async () => {
  const { chooseFile, expectServerRecords } = await openImport([rotor]);
  await chooseFile('name,part_number,qty,location\nFront rotor,BR-1,6,\nStuds,,a few,');

  await pressButtons('Import 1 part');

  expect(await screen.findByText('1 imported, 1 skipped')).toBeOnTheScreen();
  expect(screen.getByText('Row 3 · Studs')).toBeOnTheScreen();
  await expectServerRecords('parts', [
    { name: 'Front rotor', qtyOnHand: '6', location: 'Shelf A' },
  ]);
});

test('skips existing part numbers on request', async () => {
  const { chooseFile } = await openImport([rotor]);
  await chooseFile('name,part_number\nFront rotor,BR-1');

  await pressControl('radio', 'Skip the row');

  expect(screen.getByText('This part number is already here')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Import' })).toBeDisabled();
});

test('asks for a name column that it does not recognize', async () => {
  const { chooseFile, expectServerRecords } = await openImport();
  await chooseFile('Bezeichnung;Qty\nÖlfilter;2');
  await screen.findByText('Choose the column for Name.');

  await pressButtons('Name: Choose a column', 'Bezeichnung', 'Import 1 part');

  await expectServerRecords('parts', [{ name: 'Ölfilter', qtyOnHand: '2' }]);
});

describe.each(['Close', 'Choose another file'])('leaving the preview by %s', (buttonName) => {
  async function changeMapping() {
    const { chooseFile } = await openImport();
    await chooseFile('Bezeichnung;Qty\nÖlfilter;2');
    await pressButtons('Name: Choose a column', 'Bezeichnung');
    await screen.findByText('Row 2 · Ölfilter');
  }

  test('keeps a changed mapping after Keep editing', async () => {
    await changeMapping();

    await pressButtons(buttonName, 'Keep editing');

    expect(await screen.findByRole('button', { name: 'Name: Bezeichnung' })).toBeOnTheScreen();
  });

  test('drops a changed mapping after Discard', async () => {
    await changeMapping();

    await pressButtons(buttonName, 'Discard');

    await waitFor(() => expect(screen.queryByText('Row 2 · Ölfilter')).toBeNull());
  });

  test('needs no confirmation when nothing was changed', async () => {
    const { chooseFile } = await openImport();
    await chooseFile('name\nRotor');
    await screen.findByText('Row 2 · Rotor');

    await pressButtons(buttonName);

    await waitFor(() => expect(screen.queryByText('Row 2 · Rotor')).toBeNull());
  });
});

test('keeps the first row of a file without column names', async () => {
  const { chooseFile } = await openImport();
  await chooseFile('Rotor,2\nHub,1');

  await pressControl('switch', 'First row has column names');
  await pressButtons('Name: Choose a column', 'Column A');

  expect(await screen.findByText('Row 1 · Rotor')).toBeOnTheScreen();
});

test('shows guessed columns and names those that are left out', async () => {
  const { chooseFile } = await openImport();

  await chooseFile('Description,qty,Supplier\nRotor,2,Acme');

  expect(await screen.findByRole('button', { name: 'Name: Description' })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Quantity: qty' })).toBeNull();
  expect(screen.getByText('Not imported: Supplier')).toBeOnTheScreen();
});

test('refuses an oversized file without reading it', async () => {
  const { device, chooseFile } = await openImport();
  const readBytes = jest.spyOn(device.files, 'readBytes');

  await chooseFile('name\nRotor', { size: 900_000_000 });

  expect(await screen.findByText(/larger than 5 MB/)).toBeOnTheScreen();
  expect(readBytes).not.toHaveBeenCalled();
});

test('keeps the preview when the phone cannot store the import', async () => {
  const { chooseFile, failStorageWrites } = await openImport();
  await chooseFile('name\nRotor');
  failStorageWrites();

  await pressButtons('Import 1 part');

  expect(await screen.findByText(/save on this phone/)).toBeOnTheScreen();
  expect(screen.getByText('Row 2 · Rotor')).toBeOnTheScreen();
});

test('shares a template', async () => {
  const { device } = await openImport();

  await pressButtons('Share a template');

  await waitFor(() =>
    expect(device.controls.sharedFiles).toMatchObject([
      { name: 'pitcart-parts.csv', mimeType: 'text/csv' },
    ]),
  );
});
