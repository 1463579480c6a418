import { randomUUID } from 'node:crypto';

export function createVehicle(client, fields) {
  return client.createRecord('vehicle', {
    year: 1999,
    make: 'Mazda',
    model: 'Miata',
    mileage: 150000,
    ...fields,
  });
}

export function createPart(client, fields) {
  return client.createRecord('part', { name: 'Oil filter', qtyOnHand: '3', ...fields });
}

export function buildEntryPayload(vehicle, fields) {
  return {
    id: randomUUID(),
    vehicleId: vehicle.id,
    date: '2025-09-08',
    mileage: 150000,
    type: 'oil',
    title: 'Oil change',
    parts: [],
    ...fields,
  };
}

export function createEntry(client, vehicle, fields) {
  return client.createRecord('serviceEntry', buildEntryPayload(vehicle, fields));
}

/** An element of a new entry's `parts` that uses `quantity` of the inventory `part`. */
export function buildPartRow(part, quantity, fields) {
  return { id: randomUUID(), partId: part.id, name: part.name, quantity, ...fields };
}
