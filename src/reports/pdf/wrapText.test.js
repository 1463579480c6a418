import { wrapText } from './wrapText.js';

const measureText = (text) => Array.from(text).length;

test.each([
  ['fills each line with whole words', 'aa bb cc', ['aa bb', 'cc']],
  ['keeps line breaks and blank lines', 'aa\n\nbb', ['aa', '', 'bb']],
  ['splits a word that is wider than a line', 'a bbbbbbb c', ['a', 'bbbbb', 'bb c']],
  ['never splits a surrogate pair', '🏁🏁🏁🏁🏁🏁', ['🏁🏁🏁🏁🏁', '🏁']],
])('%s', (_description, text, expectedLines) => {
  expect(wrapText(text, 5, measureText).map((line) => line.text)).toEqual(expectedLines);
});
