import { normalizeSearchText } from '../search.js';
import { compareNewestFirst, sortNewestFirst } from './history.js';

const WORN_RATIO = 0.8;

function getWearLevel(ratio) {
  if (ratio >= 1) return 'expired';
  return ratio >= WORN_RATIO ? 'worn' : 'good';
}

/**
 * Returns `{ usedMileage, lifeMileage, ratio, level }`, or null unless the inventory `part` has a
 * life in the vehicle's unit. `level` is 'good', 'worn' (from 80%) or 'expired' (from 100%).
 */
export function getWear(servicePart, part, vehicle) {
  if (!part?.lifeMileage || part.lifeUnit !== vehicle.mileageUnit) return null;
  const usedMileage = Math.max(0, vehicle.mileage - servicePart.mileage);
  const ratio = usedMileage / part.lifeMileage;
  return { usedMileage, lifeMileage: part.lifeMileage, ratio, level: getWearLevel(ratio) };
}

/** Service parts with the same key replace each other. An unlinked part is identified by name. */
export function getReplacementKey({ partId, name, position }) {
  return `${partId ?? normalizeSearchText(name)}\n${position ? normalizeSearchText(position) : ''}`;
}

/**
 * Returns the service parts of `vehicle`, newest first, as
 * `{ id, servicePart, part, isInstalled, replacement, wear }`. `part` is the linked inventory part and
 * `replacement` the next service part of the same part and position; either can be null. Only an
 * installed part has `wear`. The three lists may hold the whole garage's records.
 */
export function listInstalledParts({ vehicle, entries, serviceParts, parts }) {
  const entryIds = new Set(
    entries.filter((entry) => entry.vehicleId === vehicle.id).map((entry) => entry.id),
  );
  const vehicleParts = serviceParts.filter(({ serviceEntryId }) => entryIds.has(serviceEntryId));
  const partsById = new Map(parts.map((part) => [part.id, part]));
  const newerItemsByKey = new Map();

  return sortNewestFirst(vehicleParts).map((servicePart) => {
    const key = getReplacementKey(servicePart);
    const replacement = findReplacement(servicePart, newerItemsByKey.get(key));
    const part = partsById.get(servicePart.partId) ?? null;
    const isInstalled = !replacement && !servicePart.isRemoved;
    const wear = isInstalled ? getWear(servicePart, part, vehicle) : null;
    const item = { id: servicePart.id, servicePart, part, isInstalled, replacement, wear };
    newerItemsByKey.set(key, item);
    return item;
  });
}

/** Two rows that were logged together do not replace each other: they share one replacement. */
function findReplacement(servicePart, newerItem) {
  if (!newerItem) return null;
  const isTie = compareNewestFirst(newerItem.servicePart, servicePart) === 0;
  const isSameEntry = newerItem.servicePart.serviceEntryId === servicePart.serviceEntryId;
  return isTie && isSameEntry ? newerItem.replacement : newerItem.servicePart;
}

const VIEW_PREDICATES = {
  installed: (item) => item.isInstalled,
  consumables: (item) => item.isInstalled && item.part?.consumable,
  replaced: (item) => !item.isInstalled,
};

/**
 * Selects the items of `view` ('installed', 'consumables' or 'replaced'). `wornItems` have used at
 * least 80% of their life, and `otherItems` are the rest. Both list the most worn first.
 */
export function selectInstalledView(items, view) {
  const getRatio = (item) => item.wear?.ratio ?? -1;
  const viewItems = items
    .filter(VIEW_PREDICATES[view])
    .sort((left, right) => getRatio(right) - getRatio(left));
  const isWorn = ({ wear }) => wear !== null && wear.level !== 'good';
  return {
    wornItems: viewItems.filter(isWorn),
    otherItems: viewItems.filter((item) => !isWorn(item)),
  };
}
