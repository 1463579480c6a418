import { getRelativeDate } from '../../dev/seed/relativeTime.js';
import { MAX_MILEAGE } from '../../src/domain/limits.js';
import { addMember, createGarage } from '../../tests/support/accounts.js';

export const EXTREME_NAMES = {
  garage: 'Northwestern Intercontinental Endurance Racing Collaborative',
  member: 'Maximiliana Wolfeschlegelsteinhausen-Łukasiewicz de la Torre',
  vehicle: 'The Unreasonably Long-Suffering Twenty-Four Hour Lemon Wagon',
  part: 'Heavy-duty cryogenically treated slotted front brake rotor L',
  serviceEntry: 'Complete front and rear suspension rebuild with corner setup',
  task: 'Inspect and retorque every subframe and roll cage attachment',
  shoppingItem: 'Extra-long stainless steel braided clutch and brake line set',
  checklist: 'Twenty-four hour endurance race overnight pit stop procedure',
};

const LARGEST_AMOUNT = '9999999.9999';
const LONG_WORD = 'Hochleistungsbremsscheibenbefestigungsschraubensicherungsset';
const LONG_NOTES = 'Checked twice, torqued in sequence and marked with paint. '.repeat(12);

async function seedVehicles({ id, api }) {
  await api.post(`/garages/${id}/vehicles`, { year: 1900, make: 'X', model: 'Y', mileage: 0 });
  return api.post(`/garages/${id}/vehicles`, {
    year: 1987,
    make: 'Mercedes-Benz',
    model: '300TD Turbodiesel Long-Wheelbase Estate',
    nickname: EXTREME_NAMES.vehicle,
    class: 'Super Touring Unlimited Exhibition',
    raceNumber: '8888',
    bodyStyle: 'hatchback',
    mileage: MAX_MILEAGE,
    specs: { [LONG_WORD]: EXTREME_NAMES.part, Oil: LONG_WORD },
    notes: LONG_NOTES,
  });
}

async function seedPartUsage({ id, api, admin }, vehicleId) {
  const assigneeId = admin.user.id;
  const part = await api.post(`/garages/${id}/parts`, {
    vehicleId,
    name: EXTREME_NAMES.part,
    partNumber: LONG_WORD,
    category: LONG_WORD,
    location: EXTREME_NAMES.garage,
    qtyOnHand: '0.0001',
    minQty: LARGEST_AMOUNT,
    unitCost: LARGEST_AMOUNT,
    lifeMileage: 1000,
    lifeUnit: 'mi',
  });
  await api.post(`/vehicles/${vehicleId}/service-entries`, {
    date: getRelativeDate(-1),
    mileage: 0,
    type: 'suspension',
    title: EXTREME_NAMES.serviceEntry,
    notes: LONG_NOTES,
    laborCost: LARGEST_AMOUNT,
    parts: [
      {
        partId: part.id,
        quantity: '99.9999',
        cost: LARGEST_AMOUNT,
        position: LONG_WORD,
        isFromStock: false,
      },
    ],
  });
  await api.post(`/garages/${id}/tasks`, {
    vehicleId,
    assigneeId,
    title: EXTREME_NAMES.task,
    notes: LONG_NOTES,
    priority: 'high',
    dueMileage: 1,
    repeatMonths: 120,
    repeatMileage: MAX_MILEAGE,
    parts: [{ partId: part.id, quantity: LARGEST_AMOUNT }],
  });
  await api.post(`/garages/${id}/shopping-items`, {
    assigneeId,
    partId: part.id,
    name: EXTREME_NAMES.shoppingItem,
    qty: LARGEST_AMOUNT,
    notes: LONG_NOTES,
  });
}

async function seedChecklist({ id, api }, vehicleId) {
  const template = await api.post(`/garages/${id}/checklist-templates`, {
    name: EXTREME_NAMES.checklist,
    items: [EXTREME_NAMES.task, LONG_WORD, LONG_NOTES.slice(0, 200)],
  });
  const run = await api.post(`/vehicles/${vehicleId}/checklist-runs`, { templateId: template.id });
  await api.patch(`/checklist-runs/${run.id}/items/0`, { done: true });
}

/** Resolves to a garage of long names and numbers at their limits, with `admin` and `viewer` accounts. */
export async function seedExtremesGarage(server) {
  const garage = await createGarage(server, { name: EXTREME_NAMES.garage });
  await garage.api.patch('/me', { displayName: EXTREME_NAMES.member });
  const viewer = await addMember(server, garage, { role: 'viewer', displayName: LONG_WORD });
  const vehicle = await seedVehicles(garage);
  await seedPartUsage(garage, vehicle.id);
  await seedChecklist(garage, vehicle.id);
  return { ...garage, viewer };
}
