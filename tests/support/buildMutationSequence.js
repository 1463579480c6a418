import { randomUUID } from 'node:crypto';

/**
 * Returns one `[type, payload]` of every mutation type. Applied in order to an empty garage, each
 * one changes it.
 */
export function buildMutationSequence() {
  const [vehicleId, partId, entryId, servicePartId, photoId, itemId, taskId, templateId, runId] =
    Array.from({ length: 9 }, () => randomUUID());
  const entry = { date: '2025-09-08', mileage: 151000, type: 'oil', title: 'Oil change' };
  const checklist = { name: 'Pre-race tech', items: ['Torque lug nuts'] };
  const buildUpdate = (id, field, value, previousValue = null) => ({
    id,
    changes: { [field]: value },
    previousValues: { [field]: previousValue },
  });

  return [
    ['vehicle/create', { id: vehicleId, year: 1999, make: 'Mazda', model: 'Miata', mileage: 100 }],
    ['vehicle/update', buildUpdate(vehicleId, 'nickname', 'Blue')],
    ['vehicle/setMileage', { id: vehicleId, mileage: 150000, excludedServiceEntryIds: [] }],
    ['part/create', { id: partId, name: 'Oil filter', qtyOnHand: '3', minQty: '9' }],
    ['part/update', buildUpdate(partId, 'brand', 'Wix')],
    ['part/moveStock', { id: randomUUID(), partId, delta: '1' }],
    ['part/import', { onDuplicate: 'skip', rows: [{ id: randomUUID(), name: 'Front pads' }] }],
    ['serviceEntry/create', { ...entry, id: entryId, vehicleId, parts: [] }],
    ['serviceEntry/update', buildUpdate(entryId, 'notes', 'Dark oil')],
    ['serviceEntry/import', { vehicleId, rows: [{ ...entry, id: randomUUID() }] }],
    [
      'servicePart/create',
      { id: servicePartId, serviceEntryId: entryId, partId, name: 'Oil filter', quantity: '1' },
    ],
    ['servicePart/update', buildUpdate(servicePartId, 'cost', '8.95')],
    ['photo/upload', { id: photoId, vehicleId, takenAt: '2025-09-08T09:00:00.000Z' }],
    ['photo/update', buildUpdate(photoId, 'caption', 'Grid')],
    ['shoppingItem/addNeeded', { items: [{ id: randomUUID(), partId }] }],
    ['shoppingItem/create', { id: itemId, name: 'Oil filter', qty: '2', partId }],
    ['shoppingItem/update', buildUpdate(itemId, 'status', 'bought', 'needed')],
    ['shoppingItem/restock', { id: itemId }],
    ['task/create', { id: taskId, title: 'Bleed brakes', vehicleId, repeatMonths: 6 }],
    ['task/update', buildUpdate(taskId, 'dueDate', '2025-10-01')],
    ['task/complete', { id: taskId, date: '2025-09-08' }],
    ['task/reopen', { id: taskId }],
    ['checklistTemplate/create', { ...checklist, id: templateId }],
    ['checklistRun/create', { ...checklist, id: runId, vehicleId, templateId }],
    ['checklistTemplate/update', buildUpdate(templateId, 'name', 'Tech', checklist.name)],
    ['checklistRun/setStep', { id: runId, index: 0, done: true }],
    ['checklistTemplate/delete', { id: templateId }],
    ['checklistRun/delete', { id: runId }],
    ['task/delete', { id: taskId }],
    ['shoppingItem/delete', { id: itemId }],
    ['photo/delete', { id: photoId }],
    ['servicePart/delete', { id: servicePartId }],
    ['serviceEntry/delete', { id: entryId }],
    ['part/delete', { id: partId }],
    ['vehicle/delete', { id: vehicleId }],
  ];
}
