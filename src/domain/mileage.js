/** The highest of `manualMileage` and the service entries that count toward mileage. */
export function calculateMileage(manualMileage, serviceEntries) {
  return listEntriesAboveMileage(serviceEntries, manualMileage).reduce(
    (highestMileage, entry) => Math.max(highestMileage, entry.mileage),
    manualMileage,
  );
}

/** The entries that must be excluded for a vehicle's mileage to fall to `mileage`. */
export function listEntriesAboveMileage(serviceEntries, mileage) {
  return serviceEntries.filter((entry) => !entry.isExcludedFromMileage && entry.mileage > mileage);
}
