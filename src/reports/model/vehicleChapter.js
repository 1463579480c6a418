import { compareStrings } from '../../domain/compareStrings.js';
import { getVehicleName, joinDetails, toCalendarDate } from '../../domain/format.js';
import { getEntryCost, getPartsCost, getServicePartCost } from '../../domain/service/costs.js';
import { sortServiceParts } from '../../domain/service/history.js';
import { summarizeSpending } from '../../domain/service/spending.js';

/** Gallery photos come first. A service entry's photos are often receipts, which show costs. */
export function listReportPhotos(photos, hasCosts) {
  const sortedPhotos = [...photos].sort((left, right) =>
    compareStrings(right.photo.takenAt, left.photo.takenAt),
  );
  return [
    ...sortedPhotos.filter(({ entry }) => entry === null),
    ...sortedPhotos.filter(({ entry }) => entry !== null && hasCosts),
  ];
}

function buildServicePart(servicePart, { hasCosts, hasNotes, getPart }) {
  const part = getPart(servicePart.partId);
  const hasCost = hasCosts && servicePart.cost !== null;
  return {
    name: servicePart.name,
    brand: part?.brand ?? null,
    partNumber: part?.partNumber ?? null,
    position: servicePart.position,
    quantity: servicePart.quantity,
    date: servicePart.date,
    mileage: servicePart.mileage,
    unitCost: hasCost ? servicePart.cost : null,
    totalCost: hasCost ? getServicePartCost(servicePart) : null,
    notes: hasNotes ? servicePart.notes : null,
  };
}

function buildEntry(entry, serviceParts, context) {
  // An entry with no recorded cost has no total, rather than a total of 0.
  const hasLaborCost = context.hasCosts && entry.laborCost !== null;
  const hasPartsCost = context.hasCosts && serviceParts.some((part) => part.cost !== null);
  return {
    date: entry.date,
    mileage: entry.mileage,
    type: entry.type,
    title: entry.title,
    notes: context.hasNotes ? entry.notes : null,
    parts: sortServiceParts(serviceParts).map((part) => buildServicePart(part, context)),
    laborCost: hasLaborCost ? entry.laborCost : null,
    partsCost: hasPartsCost ? getPartsCost(serviceParts) : null,
    totalCost: hasLaborCost || hasPartsCost ? getEntryCost(entry, serviceParts) : null,
  };
}

function buildInstalledPart({ servicePart, wear }, context) {
  return { ...buildServicePart(servicePart, context), wear };
}

function buildPhoto({ photo, entry }) {
  return {
    photo,
    caption: joinDetails(entry?.title, photo.caption),
    date: entry?.date ?? toCalendarDate(new Date(photo.takenAt)),
  };
}

export function buildVehicleChapter(vehicleScope, context) {
  const { vehicle, partsByEntryId, specs, service, installed, photos } = vehicleScope;
  const entries = context.buildSection('service', () =>
    service.map((entry) => buildEntry(entry, partsByEntryId.get(entry.id), context)),
  );
  const years = [...new Set(entries?.map((entry) => entry.date.slice(0, 4)))];
  const hasSpending = entries?.some((entry) => entry.totalCost !== null);
  return {
    name: getVehicleName(vehicle),
    vehicle: { ...vehicle, notes: context.hasNotes ? vehicle.notes : null },
    coverPhoto: photos.find(({ photo }) => photo.id === vehicle.coverPhotoId)?.photo ?? null,
    specs: context.buildSection('specs', () => specs),
    service: entries,
    years,
    spending: hasSpending ? summarizeSpending(service, partsByEntryId, years) : null,
    installed: context.buildSection('installed', () =>
      installed.map((item) => buildInstalledPart(item, context)),
    ),
    photos: context.buildSection('photos', () =>
      listReportPhotos(photos, context.hasCosts).map(buildPhoto),
    ),
  };
}
