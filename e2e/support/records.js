export const MIATA = { year: 1999, make: 'Mazda', model: 'Miata', mileage: 150_000 };

/** `resource` is a path segment under the garage, such as "shopping-items". */
export function createRecord(garage, resource, values) {
  return garage.api.post(`/garages/${garage.id}/${resource}`, values);
}

export function listRecords(garage, resource) {
  return garage.api.get(`/garages/${garage.id}/${resource}`);
}

/** Creates MIATA with `values` overriding its fields. Without a nickname it shows as "Mazda Miata". */
export function createVehicle(garage, values) {
  return createRecord(garage, 'vehicles', { ...MIATA, ...values });
}

/** Creates MIATA with the nickname "Blue Streak". */
export function createBlueStreak(garage, values) {
  return createVehicle(garage, { nickname: 'Blue Streak', ...values });
}
