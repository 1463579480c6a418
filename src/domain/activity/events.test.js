import { createReplica } from '../replica/index.js';
import {
  describeChangedFields,
  describeOverwrite,
  groupEventsByDay,
  splitSummary,
} from './events.js';

const CONTEXT = { actorName: 'Priya', otherEditorName: 'Dana', replica: createReplica() };
const LOCATION_CHANGE = { field: 'location', oldValue: 'Bin 2', newValue: 'Shelf A' };

test('events are grouped by local day', () => {
  const events = ['2025-03-02T08:00:00', '2025-03-01T23:59:00', '2025-03-01T00:01:00'].map(
    (at) => ({ at }),
  );

  const sizes = groupEventsByDay(events).map(({ title, items }) => [title, items.length]);

  expect(sizes).toEqual([
    ['Mar 2, 2025', 1],
    ['Mar 1, 2025', 2],
  ]);
});

test('a subject is not looked for inside the verb', () => {
  expect(splitSummary({ summary: 'marked ark ordered', subject: 'ark' })).toEqual({
    prefix: 'marked ',
    subject: 'ark',
    suffix: ' ordered',
  });
});

test("an overwrite names the other editor's lost value", () => {
  expect(describeOverwrite({ changes: [LOCATION_CHANGE], isSuperseded: false }, CONTEXT)).toBe(
    "Location: “Shelf A” replaced Dana's earlier edit, “Bin 2”.",
  );
});

test("a superseded edit names the actor's lost value", () => {
  expect(describeOverwrite({ changes: [LOCATION_CHANGE], isSuperseded: true }, CONTEXT)).toBe(
    "Location: “Bin 2” replaced Priya's earlier edit, “Shelf A”.",
  );
});

test('an overwritten link shows no id', () => {
  const changes = [{ field: 'assigneeId', oldValue: 'first-id', newValue: 'second-id' }];

  expect(describeOverwrite({ changes, isSuperseded: false }, CONTEXT)).toBe(
    "A later edit replaced Dana's.",
  );
});

test('an edit lists the fields that it changed, without ids', () => {
  const changes = [LOCATION_CHANGE, { field: 'vehicleId' }, { field: 'minQty' }];

  expect(describeChangedFields({ action: 'updated', changes })).toBe('Location, Minimum');
});
