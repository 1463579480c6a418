import { STOCK_COUNT_DAYS_AGO } from './parts.js';
import { readSeedTable } from './readSeedTable.js';
import { buildBackdatedHeaders, getRelativeDate } from './relativeTime.js';

// A `parts` cell is a space-separated list of `key:quantity`, with keys from parts.csv.
function buildServiceParts(row, parts) {
  return (row.parts?.split(' ') ?? []).map((usage) => {
    const [key, quantity] = usage.split(':');
    const isFromStock = Number(row.daysAgo) < STOCK_COUNT_DAYS_AGO;
    return { partId: parts[key].id, quantity, cost: parts[key].unitCost, isFromStock };
  });
}

/** Resolves to the created entries, oldest first. */
export async function seedService({ team, vehicles, parts }) {
  const entries = [];
  for (const row of await readSeedTable('service.csv')) {
    const daysAgo = Number(row.daysAgo);
    const entry = await team[row.author].api.post(
      `/vehicles/${vehicles[row.vehicle].id}/service-entries`,
      {
        date: getRelativeDate(-daysAgo),
        mileage: Number(row.mileage),
        type: row.type,
        title: row.title,
        notes: row.notes,
        laborCost: row.laborCost,
        parts: buildServiceParts(row, parts),
      },
      buildBackdatedHeaders({ days: daysAgo }),
    );
    entries.push(entry);
  }
  return entries;
}
