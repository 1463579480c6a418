import { buildPart } from '../../../tests/support/builders.js';
import { parseQuickAdd } from './quickAdd.js';

const parts = [
  buildPart({ id: 'filter', name: 'Oil filter', partNumber: 'B6Y1' }),
  buildPart({ name: 'Rotor' }),
  buildPart({ name: 'Rotor' }),
];

test.each([
  ['  Zip  ties ', { name: 'Zip ties', qty: '1', partId: null }],
  ['100 x Zip ties', { name: 'Zip ties', qty: '100', partId: null }],
  ['4x oil filter', { name: 'Oil filter', qty: '4', partId: 'filter' }],
  ['b6y1', { name: 'Oil filter', qty: '1', partId: 'filter' }],
  ['Rotor', { name: 'Rotor', qty: '1', partId: null }],
  ['Bolt M8 x 30', { name: 'Bolt M8 x 30', qty: '1', partId: null }],
  ['2 x 4 blocks', { name: '2 x 4 blocks', qty: '1', partId: null }],
])('reads "%s"', (text, expected) => {
  expect(parseQuickAdd(text, parts)).toEqual(expected);
});
