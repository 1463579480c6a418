import { PART_FIELDS } from './partFields.js';
import { readTable, treatHeaderAsRow } from './readTable.js';

function readFile(content, name = 'parts.csv') {
  return readTable({ name, bytes: Uint8Array.from(Buffer.from(content)) }, PART_FIELDS);
}

function listRowCells(content) {
  return readFile(content).rows.map((row) => row.cells);
}

describe('a file as people save it', () => {
  const text = 'name;qty\n"Öl, 1 €";2\nRotor;4\n';

  test.each([
    ['UTF-8', text],
    ['UTF-8 with a byte-order mark', `\uFEFF${text}`],
    ['UTF-16 little-endian', Buffer.from(`\uFEFF${text}`, 'utf16le')],
    ['UTF-16 big-endian', Buffer.from(`\uFEFF${text}`, 'utf16le').swap16()],
    ['Windows-1252', Buffer.from(text.replace('€', '\x80'), 'latin1')],
    ['decomposed accents', text.normalize('NFD')],
    ['commas', text.replaceAll(';', ',')],
    ['tabs', text.replaceAll(';', '\t')],
    ['unquoted commas between semicolons', text.replaceAll('"', '')],
    ['CRLF', text.replaceAll('\n', '\r\n')],
    ['CR', text.replaceAll('\n', '\r')],
    ['mixed line endings', text.replace('\n', '\r\n')],
    ['blank rows', `\n${text.replace('Rotor', ';\n  \nRotor')};;\n`],
    ['ruled lines', `${text.replace('Rotor', '----;--\nRotor')}=====\n`],
    ['a title', `Spares, trailer, March\n\n${text}`],
    ['a separator line', `sep=;\n${text}`],
    ['spaces around cells', 'name ; qty\n "Öl, 1 €" ; 2\nRotor ; 4'],
    ['invisible characters', text.replace('Rotor', '\u200ERotor\0')],
  ])('gives the same cells with %s', (_, content) => {
    expect(listRowCells(content)).toEqual([
      ['Öl, 1 €', '2'],
      ['Rotor', '4'],
    ]);
  });
});

test('numbers rows as a spreadsheet does', () => {
  const { header, rows } = readFile('Spares\n\nname,qty\n"Two\nlines",1\n\nRotor,2');

  expect([header, ...rows].map((row) => row.rowNumber)).toEqual([3, 4, 6]);
});

test('keeps inch marks and quotes inside cells', () => {
  expect(listRowCells('name,qty\n3" duct,1\n"Hose, ""red"", 8""",2')).toEqual([
    ['3" duct', '1'],
    ['Hose, "red", 8"', '2'],
  ]);
});

test('reads a file with one column', () => {
  expect(listRowCells('Name\nRotor\nHub')).toEqual([['Rotor'], ['Hub']]);
});

test('takes the first wide row for the header when no column name is known', () => {
  const { header } = readFile('Lager\nBezeichnung;Menge;Preis\nÖlfilter;2;12,50');

  expect(header).toEqual({ rowNumber: 2, cells: ['Bezeichnung', 'Menge', 'Preis'] });
});

test('keeps the first row of a file that has no header, on request', () => {
  const { rows } = treatHeaderAsRow(readFile('Rotor,2\nHub,1'));

  expect(rows.map((row) => row.cells[0])).toEqual(['Rotor', 'Hub']);
});

test('reads 2,000 quoted rows across chunk boundaries', () => {
  const names = Array.from({ length: 2000 }, (_, index) => `Bolt, "grade"\n${index}`);
  const lines = names.map((name) => `"${name.replaceAll('"', '""')}","1"`);

  const cells = listRowCells(`name,qty\n${lines.join('\n')}`);

  expect(cells.map(([name]) => name)).toEqual(names);
});

describe('a file that cannot be imported', () => {
  const pngBytes = Buffer.from('89504e470d0a1a0a0000000d4948445200000001000000010806000000', 'hex');

  test.each([
    ['a workbook', 'PK', 'parts.XLSX', 'spreadsheet workbook'],
    ['a picture', pngBytes, 'shelf.png', 'This is a picture'],
    ['a renamed picture', pngBytes, 'parts.csv', "isn't a CSV file"],
    ['an empty file', '', 'parts.csv', 'This file is empty'],
    ['only blank lines', '\uFEFF \r\n\r\n', 'parts.csv', 'This file is empty'],
    ['only a header', 'name,qty\n,\n', 'parts.csv', 'no rows'],
    ['2,001 rows', `name\n${'Bolt\n'.repeat(2001)}`, 'parts.csv', 'more than 2,000 rows'],
    ['more than 5 MB', 'x'.repeat(5 * 1024 * 1024 + 1), 'parts.csv', 'larger than 5 MB'],
    [
      'an unclosed quote',
      'name,qty\nHub,1\n"Rotor,2\nPads,3',
      'parts.csv',
      'Row 3 has an unmatched',
    ],
    ['a quote closed in a later row', 'name,qty\n"Big" kit,2\n"Pads",3', 'parts.csv', 'Row 2 has'],
    ['an endless row', `name,qty\n${'x,'.repeat(1_000_000)}`, 'parts.csv', 'far too long'],
  ])('names the cause for %s', (_, content, name, expectedMessage) => {
    expect(() => readFile(content, name)).toThrow(expectedMessage);
  });
});
