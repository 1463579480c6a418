import { useMemo } from 'react';

import { getAlbumLimit, listAlbumPhotos } from '../../domain/photos/albums.js';
import { useRecordsBy } from '../../hooks/useRecordsBy.js';

/** The `photos` of a service entry or, for a null `serviceEntryId`, of the vehicle's gallery. */
export function useAlbum(vehicleId, serviceEntryId) {
  const vehiclePhotos = useRecordsBy('photos', 'vehicleId', vehicleId);
  const photos = useMemo(
    () => listAlbumPhotos(vehiclePhotos, serviceEntryId),
    [vehiclePhotos, serviceEntryId],
  );
  const limit = getAlbumLimit(serviceEntryId);
  return { photos, limit, remainingCount: Math.max(0, limit - photos.length) };
}
