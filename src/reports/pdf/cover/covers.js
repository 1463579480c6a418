import { sumDecimals } from '../../../domain/decimal.js';
import {
  formatCount,
  formatFullDate,
  formatInteger,
  formatMileage,
  formatWholeMoney,
  getVehicleDescription,
  joinDetails,
} from '../../../domain/format.js';
import { ARTWORK_BOX, drawArtwork } from './artwork.js';
import { drawCoverLayout } from './coverLayout.js';

function listServiceFigures(chapters, { sections, currency, filterDescription }) {
  if (!sections.includes('service')) return [];
  const entries = chapters.flatMap((chapter) => chapter.service);
  const totals = chapters.flatMap(({ spending }) => spending?.total ?? []);
  const years = [...new Set(chapters.flatMap((chapter) => chapter.years))].sort();
  return [
    {
      value: formatInteger(entries.length),
      label: filterDescription ? 'Selected entries' : 'Service entries',
    },
    years.length > 0 && {
      value: years.length === 1 ? years[0] : `${years[0]}–${years.at(-1)}`,
      label: 'On record',
    },
    totals.length > 0 && {
      value: formatWholeMoney(sumDecimals(totals), currency),
      label: 'Parts and labor',
    },
  ].filter(Boolean);
}

/** Adds a vehicle's cover page. Resolves to its entry for a table of contents. */
export async function drawVehicleCover({ flow, report, photoLoader }, chapter) {
  const { name, vehicle, coverPhoto } = chapter;
  const cover = flow.addCoverPage(name);
  drawCoverLayout(cover.canvas, flow.typesetter, {
    documentName: 'Vehicle report',
    dateText: formatFullDate(report.date),
    title: name,
    subtitle: joinDetails(getVehicleDescription(vehicle), vehicle.class),
    detail: joinDetails(
      vehicle.vin && `VIN ${vehicle.vin}`,
      vehicle.chassisNumber && `Chassis ${vehicle.chassisNumber}`,
    ),
    figures: [
      { value: formatMileage(vehicle.mileage, vehicle.mileageUnit), label: 'Mileage' },
      ...listServiceFigures([chapter], report),
    ],
  });

  const image = coverPhoto && (await photoLoader.loadImage(coverPhoto));
  if (image) cover.canvas.drawImage(image, ARTWORK_BOX, 'cover');
  else drawArtwork(cover.canvas, flow.typesetter, [vehicle]);
  return cover;
}

/** Adds the garage's cover page. Returns its entry for a table of contents. */
export function drawGarageCover({ flow, report }) {
  const vehicles = report.vehicles.map((chapter) => chapter.vehicle);
  const cover = flow.addCoverPage(report.garageName);
  drawCoverLayout(cover.canvas, flow.typesetter, {
    documentName: 'Garage report',
    dateText: formatFullDate(report.date),
    title: report.garageName,
    subtitle: vehicles.length > 0 ? formatCount(vehicles.length, 'vehicle') : 'No vehicles',
    figures: [
      { value: formatInteger(vehicles.length), label: 'Vehicles' },
      ...listServiceFigures(report.vehicles, report),
    ],
  });
  drawArtwork(cover.canvas, flow.typesetter, vehicles);
  return cover;
}
