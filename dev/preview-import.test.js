import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const directory = mkdtempSync(join(tmpdir(), 'pitcart-import-'));

afterAll(() => rmSync(directory, { recursive: true }));

function runPreview(content) {
  const path = join(directory, 'parts.csv');
  writeFileSync(path, content);
  return spawnSync(process.execPath, ['dev/preview-import.js', path], { encoding: 'utf8' });
}

test('prints the mapping, rows and errors of a Windows-1252 file', () => {
  const { stdout } = runPreview(Buffer.from('Description;Price\nÖl;12,50 \x80\nHub;tbd', 'latin1'));

  expect(JSON.parse(stdout)).toMatchObject({
    mapping: { name: 'Description', unitCost: 'Price', brand: null },
    rows: [{ rowNumber: 2, name: 'Öl', unitCost: '12.5' }],
    errors: [{ rowNumber: 3, message: 'Unit cost “tbd” is not a number' }],
  });
});

test('fails with one line for a file that cannot be imported', () => {
  expect(runPreview('')).toMatchObject({ status: 1, stdout: '', stderr: 'This file is empty.\n' });
});
