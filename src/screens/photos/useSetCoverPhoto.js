import { buildUpdatePayload } from '../../domain/mutations/index.js';
import { useQuickSubmit } from '../../hooks/useQuickSubmit.js';

/** Returns setCoverPhoto(photoId). With null the vehicle shows its drawing again. */
export function useSetCoverPhoto(vehicle) {
  const submit = useQuickSubmit();
  return (coverPhotoId) => submit('vehicle/update', buildUpdatePayload(vehicle, { coverPhotoId }));
}
