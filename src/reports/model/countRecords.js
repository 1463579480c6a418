import { GARAGE_SECTIONS, VEHICLE_SECTIONS } from '../sections.js';
import { listReportPhotos } from './vehicleChapter.js';

/** Returns how many records each section would have in a report of `scope`. */
export function countRecords(scope, { hasCosts }) {
  const vehicles = scope.vehicles.map((vehicleScope) => ({
    ...vehicleScope,
    photos: listReportPhotos(vehicleScope.photos, hasCosts),
  }));
  return Object.fromEntries([
    ...VEHICLE_SECTIONS.map((section) => [
      section,
      vehicles.reduce((count, vehicleScope) => count + vehicleScope[section].length, 0),
    ]),
    ...GARAGE_SECTIONS.map((section) => [section, scope[section].length]),
  ]);
}
