import { buildPart } from '../../../tests/support/builders.js';
import { buildPartMutations } from './partEdit.js';

const part = buildPart({ id: 'part', name: 'Rotor', qtyOnHand: '3' });
const values = { id: 'part', name: 'Rotor', qtyOnHand: '3', lifeMileage: null, lifeUnit: 'mi' };
const createId = () => 'new';

test('creates a part with its quantity, and no life unit without a life', () => {
  expect(buildPartMutations(null, values, createId)).toEqual([
    {
      type: 'part/create',
      payload: { id: 'part', name: 'Rotor', qtyOnHand: '3', lifeMileage: null, lifeUnit: null },
    },
  ]);
});

test('saves nothing for an unchanged part', () => {
  expect(buildPartMutations(part, values, createId)).toEqual([]);
});

test('leaves stock alone on a rename', () => {
  expect(buildPartMutations(part, { ...values, name: 'Disc' }, createId)).toEqual([
    {
      type: 'part/update',
      payload: { id: 'part', changes: { name: 'Disc' }, previousValues: { name: 'Rotor' } },
    },
  ]);
});

test('saves an edited quantity as a count', () => {
  expect(buildPartMutations(part, { ...values, qtyOnHand: '8' }, createId)).toEqual([
    { type: 'part/moveStock', payload: { id: 'new', partId: 'part', count: '8' } },
  ]);
});
