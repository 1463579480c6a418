import { calculateMileage } from '../mileage.js';
import { getRecord, listRecordsBy, putRecords, removeRecords } from '../replica/index.js';
import {
  defineCreate,
  defineDelete,
  defineUpdate,
  describeAction,
  getOwnId,
} from './definitions.js';
import {
  deleteRecord,
  deleteRecordsBy,
  fillDefaults,
  findUpdateTarget,
  insertRecord,
  unlinkRecordsBy,
  updateRecord,
} from './records.js';

const RESOURCE = { collection: 'vehicles', path: '/vehicles', noun: 'vehicle' };

export const VEHICLE_DEFAULTS = {
  year: null,
  make: null,
  model: null,
  trim: null,
  nickname: null,
  vin: null,
  chassisNumber: null,
  class: null,
  raceNumber: null,
  bodyStyle: 'coupe',
  paintColor: '#3D8BE0',
  mileage: 0,
  mileageUnit: 'mi',
  specs: {},
  notes: null,
  archived: false,
  coverPhotoId: null,
};

/** Derives the vehicle's `mileage` again, after a change to its entries or `manualMileage`. */
export function refreshMileage(replica, vehicleId) {
  const vehicle = getRecord(replica, 'vehicles', vehicleId);
  const entries = listRecordsBy(replica, 'serviceEntries', 'vehicleId', vehicleId);
  const mileage = calculateMileage(vehicle.manualMileage, entries);
  if (mileage === vehicle.mileage) return replica;
  return putRecords(replica, 'vehicles', [{ ...vehicle, mileage }]);
}

function createVehicle(replica, payload, context) {
  const fields = fillDefaults(payload, VEHICLE_DEFAULTS);
  const vehicle = {
    ...fields,
    id: payload.id,
    specOrder: payload.specOrder ?? Object.keys(fields.specs),
    manualMileage: fields.mileage,
    mileageSetAt: context.editedAt,
  };
  return insertRecord(replica, 'vehicles', vehicle, context);
}

function setMileage(replica, { id, mileage, excludedServiceEntryIds }, { editedAt }) {
  const vehicle = getRecord(replica, 'vehicles', id);
  if (!vehicle || editedAt < vehicle.mileageSetAt) return replica;
  const excludedIds = new Set(excludedServiceEntryIds);
  const excludedEntries = listRecordsBy(replica, 'serviceEntries', 'vehicleId', id)
    .filter((entry) => excludedIds.has(entry.id))
    .map((entry) => ({ ...entry, isExcludedFromMileage: true }));
  let next = putRecords(replica, 'serviceEntries', excludedEntries);
  next = putRecords(next, 'vehicles', [
    { ...vehicle, manualMileage: mileage, mileageSetAt: editedAt },
  ]);
  return refreshMileage(next, id);
}

function updateVehicle(replica, payload, context) {
  // A mileage reading is not an edit: it leaves `editedAt` alone.
  const { mileage, excludedServiceEntryIds, ...changes } = payload.changes;
  if (changes.specs) changes.specOrder ??= Object.keys(changes.specs);
  const edit = { ...payload, changes };
  if (!findUpdateTarget(replica, 'vehicles', edit, context)) return replica;

  const hasEdit = Object.keys(changes).length > 0;
  const next = hasEdit ? updateRecord(replica, 'vehicles', edit, context) : replica;
  if (mileage === undefined) return next;
  return setMileage(next, { id: payload.id, mileage, excludedServiceEntryIds }, context);
}

/** Stock is left alone: the vehicle's service parts were used. */
function deleteVehicle(replica, { id }) {
  const entries = listRecordsBy(replica, 'serviceEntries', 'vehicleId', id);
  const serviceParts = entries.flatMap((entry) =>
    listRecordsBy(replica, 'serviceParts', 'serviceEntryId', entry.id),
  );
  let next = removeRecords(replica, 'serviceParts', serviceParts);
  for (const entry of entries) next = unlinkRecordsBy(next, 'tasks', 'serviceEntryId', entry.id);
  for (const collection of ['serviceEntries', 'photos', 'tasks', 'checklistRuns']) {
    next = deleteRecordsBy(next, collection, 'vehicleId', id);
  }
  next = unlinkRecordsBy(next, 'parts', 'vehicleId', id);
  return deleteRecord(next, 'vehicles', id);
}

export const vehicleMutations = {
  'vehicle/create': defineCreate(RESOURCE, createVehicle),
  'vehicle/update': defineUpdate(RESOURCE, updateVehicle),
  'vehicle/delete': defineDelete(RESOURCE, deleteVehicle),
  'vehicle/setMileage': {
    apply: setMileage,
    buildRequest: ({ id, ...body }) => ({ method: 'PATCH', path: `/vehicles/${id}`, body }),
    getAffectedIds: getOwnId,
    describe: describeAction('Update mileage', RESOURCE),
  },
};
