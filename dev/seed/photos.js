import { subDays } from 'date-fns/subDays';

import { renderReceiptPhoto, renderTrackPhoto } from '../artwork/renderPhotos.js';

const PHOTOS = [
  { vehicle: 'miata', lighting: 'noon', daysAgo: 80, caption: 'Qualifying, P4' },
  { vehicle: 'bmw', lighting: 'night', daysAgo: 18, caption: 'Hour 13 of 14' },
  { vehicle: 'miata', lighting: 'night', daysAgo: 12, caption: 'First night stint' },
  { vehicle: 'miata', lighting: 'sunset', daysAgo: 11, caption: 'Cool-down lap' },
];

const RECEIPT_LINES = [
  ['Rear pads', '143.50'],
  ['Brake fluid × 2', '43.90'],
  ['Total', '$187.40'],
];

export async function seedPhotos({ team, vehicles, serviceEntries }) {
  for (const { vehicle, lighting, daysAgo, caption } of PHOTOS) {
    const bytes = renderTrackPhoto(vehicles[vehicle], lighting);
    const takenAt = subDays(new Date(), daysAgo).toISOString();
    await team.priya.api.uploadPhoto(vehicles[vehicle].id, bytes, { caption, takenAt });
  }

  const latestEntry = serviceEntries.at(-1);
  await team.marcus.api.uploadPhoto(
    latestEntry.vehicleId,
    renderReceiptPhoto('PADDOCK PARTS CO.', RECEIPT_LINES),
    { serviceEntryId: latestEntry.id, caption: 'Receipt' },
  );
}
