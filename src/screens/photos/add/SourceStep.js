import { faCamera } from '@fortawesome/free-solid-svg-icons/faCamera';
import { faGear } from '@fortawesome/free-solid-svg-icons/faGear';
import { faImages } from '@fortawesome/free-solid-svg-icons/faImages';
import { faLock } from '@fortawesome/free-solid-svg-icons/faLock';
import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { useNavigation } from '@react-navigation/native';

import { Footer } from '../../../components/layout/Footer.js';
import { GarageScreen } from '../../../components/layout/GarageScreen.js';
import { Header } from '../../../components/layout/Header.js';
import { EmptyState } from '../../../components/states/EmptyState.js';
import { Button } from '../../../components/ui/Button.js';
import { formatCount } from '../../../domain/format.js';
import { useDevice } from '../../../hooks/useDevice.js';
import { CameraStep } from './CameraStep.js';
import { usePhotoSources } from './usePhotoSources.js';

const FAILURES = {
  cameraDenied: {
    icon: faLock,
    title: 'Camera is off',
    message: 'Pitcart needs the camera to photograph your cars and receipts. Allow it in Settings.',
    needsSettings: true,
  },
  libraryDenied: {
    icon: faLock,
    title: 'Photo access is off',
    message:
      'Pitcart needs your photo library to add the pictures you choose. Allow it in Settings.',
    needsSettings: true,
  },
  cameraUnavailable: {
    icon: faTriangleExclamation,
    title: 'Camera did not start',
    message: 'Another app may be using it. Try again, or choose from the library.',
  },
  libraryUnavailable: {
    icon: faTriangleExclamation,
    title: 'That did not open',
    message: 'A file could not be read as a photo, so nothing was added. Choose another.',
  },
};

/** Offers the camera and the library for an `album` (see useAlbum), or says why it cannot. */
export function SourceStep({ album, albumName, onImages }) {
  const navigation = useNavigation();
  const { openSettings } = useDevice();
  const sources = usePhotoSources({ limit: album.remainingCount, onImages });
  const header = <Header leading="close" title="Add photos" />;

  if (sources.isCameraOpen) {
    return (
      <CameraStep
        onCapture={(image) => onImages([image])}
        onUnavailable={sources.reportCameraError}
      />
    );
  }

  if (album.remainingCount === 0) {
    return (
      <GarageScreen header={header}>
        <EmptyState
          icon={faImages}
          title="No room left"
          message={`${albumName} holds ${album.limit} photos at most. Delete one to add another.`}
        >
          <Button label="Go back" variant="secondary" onPress={() => navigation.goBack()} />
        </EmptyState>
      </GarageScreen>
    );
  }

  const { needsSettings, ...emptyState } = FAILURES[sources.failure] ?? {
    icon: faCamera,
    title: albumName,
    message: `There is room for ${formatCount(album.remainingCount, 'more photo')}. With no signal, they upload later.`,
  };
  const footer = (
    <Footer>
      <Button
        label="Take a photo"
        icon={faCamera}
        variant={needsSettings ? 'secondary' : 'primary'}
        onPress={sources.openCamera}
      />
      <Button
        label="Choose from library"
        icon={faImages}
        variant="secondary"
        onPress={sources.openLibrary}
      />
    </Footer>
  );

  return (
    <GarageScreen header={header} footer={footer}>
      <EmptyState {...emptyState}>
        {needsSettings && (
          <Button label="Open Settings" icon={faGear} onPress={() => openSettings()} />
        )}
      </EmptyState>
    </GarageScreen>
  );
}
