import { getVehicleName } from '../../domain/format.js';
import { getRecord, listRecords, listRecordsBy } from '../../domain/replica/index.js';
import { filterServiceEntries } from '../../domain/service/filterServiceEntries.js';
import { listInstalledParts } from '../../domain/service/installedParts.js';
import { listSpecs } from '../../domain/specs.js';

function selectPhotos(photos, entries) {
  const entriesById = new Map(entries.map((entry) => [entry.id, entry]));
  return photos
    .filter((photo) => photo.serviceEntryId === null || entriesById.has(photo.serviceEntryId))
    .map((photo) => ({ photo, entry: entriesById.get(photo.serviceEntryId) ?? null }));
}

function selectVehicleScope(replica, vehicle, serviceFilter) {
  const entries = listRecordsBy(replica, 'serviceEntries', 'vehicleId', vehicle.id);
  const partsByEntryId = new Map(
    entries.map(({ id }) => [id, listRecordsBy(replica, 'serviceParts', 'serviceEntryId', id)]),
  );
  const serviceParts = [...partsByEntryId.values()].flat();
  const partIds = new Set(serviceParts.map((servicePart) => servicePart.partId));
  const parts = [...partIds].flatMap((partId) => getRecord(replica, 'parts', partId) ?? []);
  const matchingEntries = filterServiceEntries(entries, serviceParts, serviceFilter);
  return {
    vehicle,
    partsByEntryId,
    specs: listSpecs(vehicle),
    service: matchingEntries,
    // What is on the car depends on the whole history, so the filter does not apply.
    installed: listInstalledParts({ vehicle, entries, serviceParts, parts }).filter(
      (item) => item.isInstalled,
    ),
    photos: selectPhotos(
      listRecordsBy(replica, 'photos', 'vehicleId', vehicle.id),
      matchingEntries,
    ),
  };
}

function selectGarageSections(replica) {
  return {
    inventory: listRecords(replica, 'parts'),
    tasks: listRecords(replica, 'tasks'),
    shopping: listRecords(replica, 'shoppingItems'),
    checklists: listRecords(replica, 'checklistRuns'),
  };
}

function selectLinkedSections(replica, vehicleId) {
  const inventory = listRecordsBy(replica, 'parts', 'vehicleId', vehicleId);
  return {
    inventory,
    tasks: listRecordsBy(replica, 'tasks', 'vehicleId', vehicleId),
    shopping: inventory.flatMap(({ id }) => listRecordsBy(replica, 'shoppingItems', 'partId', id)),
    checklists: listRecordsBy(replica, 'checklistRuns', 'vehicleId', vehicleId),
  };
}

function compareVehicles(left, right) {
  return (
    Number(left.archived) - Number(right.archived) ||
    getVehicleName(left).localeCompare(getVehicleName(right))
  );
}

/**
 * Selects the records of each section, for one vehicle or, with a null `vehicleId`, for the whole
 * garage, archived vehicles included.
 */
export function selectScope(replica, { garage, vehicleId, serviceFilter }) {
  const isWholeGarage = vehicleId === null;
  return {
    garage,
    replica,
    serviceFilter,
    isWholeGarage,
    vehicles: listRecords(replica, 'vehicles')
      .filter((vehicle) => isWholeGarage || vehicle.id === vehicleId)
      .sort(compareVehicles)
      .map((vehicle) => selectVehicleScope(replica, vehicle, serviceFilter)),
    ...(isWholeGarage ? selectGarageSections(replica) : selectLinkedSections(replica, vehicleId)),
  };
}
