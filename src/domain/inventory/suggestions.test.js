import { listFieldValues, suggestValues } from './suggestions.js';

test('lists a field’s values by use, then alphabetically', () => {
  const parts = ['NGK', 'Motul', null, 'Mazda', 'Motul'].map((brand) => ({ brand }));

  expect(listFieldValues(parts, 'brand')).toEqual(['Motul', 'Mazda', 'NGK']);
});

test.each([
  ['', ['Motul', 'Öhlins']],
  ['ohl', ['Öhlins']],
  ['motul', ['Motul']],
  ['Motul', []],
])('suggests values for "%s"', (text, expectedValues) => {
  expect(suggestValues(['Motul', 'Öhlins'], text)).toEqual(expectedValues);
});
