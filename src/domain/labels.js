export const SERVICE_TYPE_LABELS = {
  oil: 'Oil',
  brakes: 'Brakes',
  tech_prep: 'Tech prep',
  suspension: 'Suspension',
  engine: 'Engine',
  other: 'Other',
};

export const SHOPPING_STATUS_LABELS = {
  needed: 'Needed',
  ordered: 'Ordered',
  picked_up: 'Picked up',
  bought: 'Bought',
};

export const PRIORITY_LABELS = { low: 'Low', normal: 'Normal', high: 'High' };

export const ROLE_LABELS = { viewer: 'Viewer', editor: 'Editor', admin: 'Admin' };

export const MILEAGE_UNIT_LABELS = { mi: 'Miles', km: 'Kilometers', h: 'Hours' };

export const BODY_STYLE_LABELS = {
  coupe: 'Coupe',
  roadster: 'Roadster',
  sedan: 'Sedan',
  hatchback: 'Hatchback',
  truck: 'Truck',
};

export const FORMER_MEMBER_NAME = 'Former member';

/** Converts a label table to the `{ value, label }` list that choice controls take. */
export function listOptions(labels) {
  return Object.entries(labels).map(([value, label]) => ({ value, label }));
}
