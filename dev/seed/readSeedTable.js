import { readFile } from 'node:fs/promises';
import Papa from 'papaparse';

/** Resolves to the rows of dev/seed/<fileName> as objects, with null for an empty cell. */
export async function readSeedTable(fileName) {
  const text = await readFile(`dev/seed/${fileName}`, 'utf8');
  return Papa.parse(text, { header: true, skipEmptyLines: true, transform: (cell) => cell || null })
    .data;
}
