import { buildImageTransform } from '../../../domain/photos/geometry.js';
import { useDevice } from '../../../hooks/useDevice.js';
import { useRuntime } from '../../../hooks/useRuntime.js';

/** Returns queuePhoto(draft), which crops and resizes the image and queues its upload. */
export function useQueuePhoto({ vehicleId, serviceEntryId }) {
  const { images } = useDevice();
  const { engine } = useRuntime();

  async function renderDraft({ image, crop }) {
    try {
      return await images.cropAndResize(image.uri, buildImageTransform(crop, image));
    } catch (cause) {
      throw Object.assign(new Error('cropAndResize could not process the image', { cause }), {
        code: 'invalid_image',
      });
    }
  }

  return async function queuePhoto(draft) {
    await engine.addPhoto({
      ...(await renderDraft(draft)),
      id: draft.photoId,
      vehicleId,
      serviceEntryId,
      caption: draft.caption,
      takenAt: new Date().toISOString(),
    });
  };
}
