import { compareStrings } from '../compareStrings.js';
import { formatDate } from '../format.js';
import { MAX_PHOTOS_PER_ENTRY, MAX_PHOTOS_PER_VEHICLE } from '../limits.js';

// An album is the photos of one service entry or, for a null `serviceEntryId`, a vehicle's gallery.

/** Returns the album's photos, newest first. `vehiclePhotos` holds one vehicle's photos. */
export function listAlbumPhotos(vehiclePhotos, serviceEntryId) {
  return vehiclePhotos
    .filter((photo) => photo.serviceEntryId === serviceEntryId)
    .sort(
      (left, right) =>
        compareStrings(right.takenAt, left.takenAt) || compareStrings(left.id, right.id),
    );
}

export function getAlbumLimit(serviceEntryId) {
  return serviceEntryId ? MAX_PHOTOS_PER_ENTRY : MAX_PHOTOS_PER_VEHICLE;
}

/** Names a photo for screen readers, by its caption or else its date. */
export function describePhoto({ caption, takenAt }) {
  return caption ? `Photo: ${caption}` : `Photo from ${formatDate(takenAt)}`;
}
