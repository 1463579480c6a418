import { useState } from 'react';

import { formatCount } from '../../../domain/format.js';
import { useDevice } from '../../../hooks/useDevice.js';
import { useExclusiveAction } from '../../../hooks/useExclusiveAction.js';
import { useToast } from '../../../hooks/useToast.js';

/**
 * Gets images (`{ uri, width, height }`) from the camera or the library and passes them to
 * `onImages`. `failure` names the last attempt's failure: 'cameraDenied', 'cameraUnavailable',
 * 'libraryDenied' or 'libraryUnavailable'.
 */
export function usePhotoSources({ limit, onImages }) {
  const { camera, pickers } = useDevice();
  const showToast = useToast();
  // The system shows one picker or permission prompt at a time.
  const { runAction } = useExclusiveAction();
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const [failure, setFailure] = useState(null);

  async function openCamera() {
    const isGranted = await camera.requestPermission();
    setFailure(isGranted ? null : 'cameraDenied');
    setIsCameraOpen(isGranted);
  }

  function acceptReadableImages(images) {
    // The picker reports a size of 0 for a file that it cannot decode.
    const readableImages = images.filter(({ width, height }) => width > 0 && height > 0);
    const skippedCount = images.length - readableImages.length;
    if (readableImages.length === 0) {
      setFailure('libraryUnavailable');
      return;
    }
    if (skippedCount > 0) {
      showToast({
        message: `Left out ${formatCount(skippedCount, 'file')} that could not be read.`,
        tone: 'warning',
      });
    }
    onImages(readableImages);
  }

  async function openLibrary() {
    try {
      const { status, photos } = await pickers.pickPhotos({ limit });
      setFailure(status === 'denied' ? 'libraryDenied' : null);
      if (status === 'picked') acceptReadableImages(photos);
    } catch {
      setFailure('libraryUnavailable');
    }
  }

  function reportCameraError() {
    setIsCameraOpen(false);
    setFailure('cameraUnavailable');
  }

  return {
    isCameraOpen,
    failure,
    openCamera: () => runAction(openCamera),
    openLibrary: () => runAction(openLibrary),
    reportCameraError,
  };
}
