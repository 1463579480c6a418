import { buildPart, buildServiceEntry, buildServicePart, buildVehicle } from './builders.js';

/** A Miata at 150,000 mi whose only entry is an oil change that used one oil filter; 3 are left. */
export function buildOilChangeRecords() {
  const vehicle = buildVehicle();
  const part = buildPart({ unitCost: '8.95', consumable: true });
  const entry = buildServiceEntry({ vehicleId: vehicle.id, mileage: 149_000 });
  const servicePart = buildServicePart({
    serviceEntryId: entry.id,
    partId: part.id,
    cost: '8.95',
    mileage: 149_000,
  });
  const records = {
    vehicles: [vehicle],
    parts: [part],
    serviceEntries: [entry],
    serviceParts: [servicePart],
  };
  return { vehicle, part, entry, servicePart, records };
}
