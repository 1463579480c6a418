import { faBolt } from '@fortawesome/free-solid-svg-icons/faBolt';
import { faCamera } from '@fortawesome/free-solid-svg-icons/faCamera';
import { useRef, useState } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Header } from '../../../components/layout/Header.js';
import { Screen } from '../../../components/layout/Screen.js';
import { Column } from '../../../components/ui/Flex.js';
import { IconButton } from '../../../components/ui/IconButton.js';
import { useColors } from '../../../hooks/useColors.js';
import { useDevice } from '../../../hooks/useDevice.js';
import { useToast } from '../../../hooks/useToast.js';

/** The viewfinder. `onCapture` gets `{ uri, width, height }`. */
export function CameraStep({ onCapture, onUnavailable }) {
  const { CameraView } = useDevice().camera;
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const showToast = useToast();
  const cameraRef = useRef(null);
  const [canCapture, setCanCapture] = useState(false);
  const [isFlashOn, setIsFlashOn] = useState(false);

  async function takePhoto() {
    setCanCapture(false);
    try {
      onCapture(await cameraRef.current.takePictureAsync());
    } catch {
      showToast({ message: 'The camera did not take the photo. Try again.', tone: 'danger' });
      setCanCapture(true);
    }
  }

  const flashButton = (
    <IconButton
      icon={faBolt}
      label={isFlashOn ? 'Turn flash off' : 'Turn flash on'}
      variant={isFlashOn ? 'accent' : 'header'}
      onPress={() => setIsFlashOn(!isFlashOn)}
    />
  );

  return (
    <Screen header={<Header leading="close" title="Camera" actions={flashButton} />}>
      <Column
        flex={1}
        align="center"
        justify="center"
        style={{ backgroundColor: colors.photoBackground }}
      >
        <CameraView
          ref={cameraRef}
          flash={isFlashOn ? 'on' : 'off'}
          // The app is locked to portrait, and a phone held sideways must still take a landscape photo.
          responsiveOrientationWhenOrientationLocked
          // The sensor's aspect ratio, so that the viewfinder shows the whole photo.
          style={{ width: '100%', maxHeight: '100%', aspectRatio: 3 / 4 }}
          onCameraReady={() => setCanCapture(true)}
          onMountError={onUnavailable}
        />
      </Column>
      <Column
        align="center"
        padding={16}
        style={{ paddingBottom: insets.bottom + 16, backgroundColor: colors.header }}
      >
        <IconButton
          icon={faCamera}
          label="Take photo"
          variant="accent"
          size={72}
          isDisabled={!canCapture}
          onPress={takePhoto}
        />
      </Column>
    </Screen>
  );
}
