import { buildFileName } from './fileName.js';

const buildPdfName = (title) => buildFileName({ title, date: '2026-03-06', extension: 'pdf' });

test.each([
  ['Blue Streak', 'Blue-Streak-report-2026-03-06.pdf'],
  ["Dana's #42", 'Danas-42-report-2026-03-06.pdf'],
  ['../MX-5/NB: "100%"?\n', 'MX-5-NB-100-report-2026-03-06.pdf'],
  ['Жигули Łódź 贴片', 'Жигули-Łódź-贴片-report-2026-03-06.pdf'],
  ['🏎️🏁', 'report-2026-03-06.pdf'],
])('names the report of %j %s', (title, expectedName) => {
  expect(buildPdfName(title)).toBe(expectedName);
});

test('keeps the longest title within the 255 bytes of a file name', () => {
  expect(Buffer.byteLength(buildPdfName('𠮷'.repeat(200)))).toBeLessThanOrEqual(255);
});
