import { buildMutation, buildPart, GARAGE_ID, USER_ID } from '../../../tests/support/builders.js';
import { createReplica, getRecord } from '../replica/index.js';
import { applyMutation } from './index.js';

test('an import leaves a part that was edited after the import was made', () => {
  const part = buildPart({
    name: 'Filter',
    partNumber: 'A1',
    editedAt: '2025-09-08T11:00:00.000Z',
  });
  const rows = [{ name: 'Old name', partNumber: 'A1' }];
  const mutation = buildMutation(
    'part/import',
    { onDuplicate: 'update', rows },
    { editedAt: '2025-09-08T10:00:00.000Z' },
  );

  const replica = applyMutation(createReplica({ parts: [part] }), mutation, {
    userId: USER_ID,
    garageId: GARAGE_ID,
  });

  expect(getRecord(replica, 'parts', part.id).name).toBe('Filter');
});
