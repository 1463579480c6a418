import { buildPart, buildTask, buildVehicle } from '../../../tests/support/builders.js';
import { buildUpdatePayload } from './updatePayload.js';

test('holds only the changed fields, with their previous values', () => {
  const part = buildPart({ name: 'Oil filter', brand: 'Wix' });

  expect(buildUpdatePayload(part, { name: 'Oil filter', brand: null })).toEqual({
    id: part.id,
    changes: { brand: null },
    previousValues: { brand: 'Wix' },
  });
});

test('is null when nested values are equal', () => {
  const task = buildTask({ parts: [{ partId: 'pads', quantity: '1' }] });

  expect(buildUpdatePayload(task, { parts: [{ quantity: '1', partId: 'pads' }] })).toBeNull();
});

test('ignores undefined values and keys that the record lacks', () => {
  expect(buildUpdatePayload(buildPart(), { name: undefined, taskIds: [] })).toBeNull();
});

test('sends the specs with their order when only the order changed', () => {
  const specs = { Engine: '1.8', Oil: '10W-30' };
  const values = { specs, specOrder: ['Oil', 'Engine'] };

  expect(buildUpdatePayload(buildVehicle({ specs }), values).changes).toEqual(values);
});
