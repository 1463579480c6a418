import { createSearchMatcher, normalizeSearchText } from './search.js';

const TEXTS = [
  'Замена масла',
  'Ölwechsel',
  'Front brake pads',
  'Łożysko koła',
  'Stoßdämpfer',
  'ΙΜΆΝΤΑΣ',
  'Driver’s seat',
  '贴片 (0603)',
];

function searchTexts(query) {
  const isMatch = createSearchMatcher(query);
  return TEXTS.filter((text) => isMatch(normalizeSearchText(text)));
}

test.each([
  ['замена', 'Замена масла'],
  ['olwechsel', 'Ölwechsel'],
  ['O\u0308LWECHSEL', 'Ölwechsel'],
  ['lozysko', 'Łożysko koła'],
  ['stossdampfer', 'Stoßdämpfer'],
  ['ιμαντας', 'ΙΜΆΝΤΑΣ'],
  ["driver's", 'Driver’s seat'],
  ['贴片', '贴片 (0603)'],
  ['(06', '贴片 (0603)'],
])('the query %p finds only %p', (query, text) => {
  expect(searchTexts(query)).toEqual([text]);
});

test('matches words in any order', () => {
  expect(searchTexts('  pads   FRONT ')).toEqual(['Front brake pads']);
});

test('requires every word', () => {
  expect(searchTexts('rear pads')).toEqual([]);
});

test('matches everything for a blank query', () => {
  expect(searchTexts(' ')).toEqual(TEXTS);
});
