import { useState } from 'react';

import { useDevice } from '../../../hooks/useDevice.js';

/**
 * Gets images (`{ uri, width, height }`) from the camera or the library and passes them to
 * `onImages`. `failure` names the last attempt's failure: 'cameraDenied', 'cameraUnavailable',
 * 'libraryDenied' or 'libraryUnavailable'.
 */
export function usePhotoSources({ limit, onImages }) {
  const { camera, pickers } = useDevice();
  const [isCameraOpen, setIsCameraOpen] = useState(false);
  const [failure, setFailure] = useState(null);

  async function openCamera() {
    const isGranted = await camera.requestPermission();
    setFailure(isGranted ? null : 'cameraDenied');
    setIsCameraOpen(isGranted);
  }

  async function openLibrary() {
    try {
      const { status, photos } = await pickers.pickPhotos({ limit });
      setFailure(status === 'denied' ? 'libraryDenied' : null);
      if (status === 'picked') onImages(photos);
    } catch {
      setFailure('libraryUnavailable');
    }
  }

  function reportCameraError() {
    setIsCameraOpen(false);
    setFailure('cameraUnavailable');
  }

  return { isCameraOpen, failure, openCamera, openLibrary, reportCameraError };
}
