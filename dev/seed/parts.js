import { readSeedTable } from './readSeedTable.js';
import { buildBackdatedHeaders } from './relativeTime.js';

// parts.csv holds the quantities of this day. Later service entries take from them.
export const STOCK_COUNT_DAYS_AGO = 100;

/** Resolves to the created parts by key. */
export async function seedParts({ garageId, team, vehicles }) {
  const parts = {};
  for (const { key, vehicle, consumable, lifeMileage, ...values } of await readSeedTable(
    'parts.csv',
  )) {
    parts[key] = await team.priya.api.post(
      `/garages/${garageId}/parts`,
      {
        ...values,
        vehicleId: vehicles[vehicle]?.id,
        consumable: consumable === 'yes',
        ...(lifeMileage && { lifeMileage: Number(lifeMileage), lifeUnit: 'mi' }),
      },
      buildBackdatedHeaders({ days: STOCK_COUNT_DAYS_AGO }),
    );
  }
  return parts;
}
