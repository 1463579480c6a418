// Each builder returns a complete record, as the API's `changes` response has it.

import { randomUUID } from 'node:crypto';

import { PART_DEFAULTS } from '../../src/domain/mutations/parts.js';
import { PHOTO_DEFAULTS } from '../../src/domain/mutations/photos.js';
import { SERVICE_ENTRY_DEFAULTS } from '../../src/domain/mutations/serviceEntries.js';
import { SERVICE_PART_DEFAULTS } from '../../src/domain/mutations/serviceParts.js';
import { SHOPPING_ITEM_DEFAULTS } from '../../src/domain/mutations/shoppingItems.js';
import { TASK_DEFAULTS } from '../../src/domain/mutations/tasks.js';
import { VEHICLE_DEFAULTS } from '../../src/domain/mutations/vehicles.js';

export const GARAGE_ID = '00000000-0000-4000-8000-00000000000a';
export const USER_ID = '00000000-0000-4000-8000-00000000000b';
const CREATED_AT = '2025-01-01T00:00:00.000Z';
export const EDITED_AT = '2025-09-08T12:00:00.000Z';

function buildRecord(fields) {
  return { id: randomUUID(), garageId: GARAGE_ID, revision: 1, ...fields };
}

function buildEditableRecord(fields) {
  return buildRecord({
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    editedAt: CREATED_AT,
    editedBy: USER_ID,
    ...fields,
  });
}

export function buildMutation(type, payload, overrides) {
  return { id: randomUUID(), type, payload, editedAt: EDITED_AT, ...overrides };
}

export function buildUser(overrides) {
  return {
    id: USER_ID,
    email: 'dana@example.com',
    displayName: 'Dana Reyes',
    emailVerified: true,
    hasPassword: true,
    createdAt: CREATED_AT,
    ...overrides,
  };
}

export function buildGarage(overrides) {
  return {
    id: GARAGE_ID,
    name: 'Pit Crew',
    currency: 'USD',
    createdBy: USER_ID,
    createdAt: CREATED_AT,
    revision: 1,
    ...overrides,
  };
}

export function buildMember(overrides = {}) {
  const id = overrides.userId ?? overrides.id ?? randomUUID();
  return buildRecord({
    id,
    userId: id,
    role: 'editor',
    joinedAt: CREATED_AT,
    displayName: 'Sam Okafor',
    email: 'sam@example.com',
    ...overrides,
  });
}

export function buildVehicle({ mileage = 150000, specs = {}, ...overrides } = {}) {
  return buildEditableRecord({
    ...VEHICLE_DEFAULTS,
    year: 1999,
    make: 'Mazda',
    model: 'Miata',
    mileage,
    manualMileage: mileage,
    mileageSetAt: CREATED_AT,
    specs,
    specOrder: Object.keys(specs),
    ...overrides,
  });
}

export function buildPhoto({ id = randomUUID(), ...overrides } = {}) {
  return buildEditableRecord({
    ...PHOTO_DEFAULTS,
    id,
    vehicleId: randomUUID(),
    storageKey: id,
    url: `/photos/${id}/file`,
    thumbnailUrl: `/photos/${id}/thumbnail`,
    width: 2048,
    height: 1536,
    takenAt: CREATED_AT,
    uploadedBy: USER_ID,
    ...overrides,
  });
}

export function buildPart(overrides) {
  return buildEditableRecord({
    ...PART_DEFAULTS,
    name: 'Oil filter',
    qtyOnHand: '3',
    countedAt: CREATED_AT,
    ...overrides,
  });
}

export function buildStockMovement({ count = null, ...overrides } = {}) {
  return buildRecord({
    partId: randomUUID(),
    count,
    delta: count === null ? '1' : null,
    reason: count === null ? 'adjustment' : 'recount',
    sourceId: null,
    actorId: USER_ID,
    occurredAt: CREATED_AT,
    ...overrides,
  });
}

export function buildServiceEntry(overrides) {
  return buildEditableRecord({
    ...SERVICE_ENTRY_DEFAULTS,
    vehicleId: randomUUID(),
    date: '2025-09-08',
    mileage: 150000,
    type: 'oil',
    title: 'Oil change',
    isExcludedFromMileage: false,
    createdBy: USER_ID,
    ...overrides,
  });
}

export function buildServicePart(overrides) {
  return buildEditableRecord({
    ...SERVICE_PART_DEFAULTS,
    serviceEntryId: randomUUID(),
    name: 'Oil filter',
    date: '2025-09-08',
    mileage: 150000,
    hasOwnDate: false,
    hasOwnMileage: false,
    ...overrides,
  });
}

export function buildShoppingItem(overrides) {
  return buildEditableRecord({ ...SHOPPING_ITEM_DEFAULTS, name: 'Front pads', ...overrides });
}

export function buildTask(overrides) {
  return buildEditableRecord({
    ...TASK_DEFAULTS,
    title: 'Bleed brakes',
    completedAt: null,
    completedBy: null,
    serviceEntryId: null,
    ...overrides,
  });
}

export function buildChecklistTemplate(overrides) {
  return buildEditableRecord({
    name: 'Pre-race tech',
    items: ['Torque lug nuts', 'Check brake fluid'],
    ...overrides,
  });
}

/** An element of `items` is a step's text, or an object with some of a step's fields. */
export function buildChecklistRun({ items = buildChecklistTemplate().items, ...overrides } = {}) {
  return buildEditableRecord({
    templateId: null,
    vehicleId: randomUUID(),
    name: 'Pre-race tech',
    startedAt: CREATED_AT,
    completedAt: null,
    items: items.map((item) => ({
      done: false,
      doneBy: null,
      doneAt: null,
      ...(typeof item === 'string' ? { text: item } : item),
    })),
    ...overrides,
  });
}
