import { faImage } from '@fortawesome/free-solid-svg-icons/faImage';
import { Image } from 'expo-image';
import { useRef, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { Gallery } from 'react-native-zoom-toolkit';

import { Header } from '../../../components/layout/Header.js';
import { Screen } from '../../../components/layout/Screen.js';
import { RemovedScreen } from '../../../components/states/RemovedScreen.js';
import { Column } from '../../../components/ui/Flex.js';
import { Icon } from '../../../components/ui/Icon.js';
import { describePhoto } from '../../../domain/photos/albums.js';
import { getFitScale } from '../../../domain/photos/geometry.js';
import { useColors } from '../../../hooks/useColors.js';
import { usePhotoUri } from '../../../hooks/usePhotoUri.js';
import { useRecord } from '../../../hooks/useRecord.js';
import { SCREEN_PADDING } from '../../../theme/tokens.js';
import { useAlbum } from '../useAlbum.js';
import { PhotoActions } from './PhotoActions.js';
import { PhotoDetails } from './PhotoDetails.js';

/** Shows the thumbnail until the phone has the full-size file. */
function PhotoPage({ photo, bounds }) {
  const thumbnailUri = usePhotoUri(photo, 'thumbnail');
  const uri = usePhotoUri(photo, 'file') ?? thumbnailUri;
  if (!uri) return <Icon icon={faImage} size={48} color="onHeaderMuted" />;

  const scale = getFitScale(photo, bounds);
  return (
    <Image
      source={{ uri }}
      accessibilityLabel={describePhoto(photo)}
      // A bitmap that is scaled down to the view's size blurs when it is zoomed.
      allowDownscaling={false}
      style={{ width: photo.width * scale, height: photo.height * scale }}
    />
  );
}

function AlbumViewer({ photo, onSelect }) {
  const colors = useColors();
  const { photos } = useAlbum(photo.vehicleId, photo.serviceEntryId);
  const [bounds, setBounds] = useState(useWindowDimensions());
  const galleryRef = useRef(null);
  const photoIds = photos.map(({ id }) => id);
  const index = photoIds.indexOf(photo.id);

  const header = (
    <Header
      leading="close"
      title={`${index + 1} of ${photos.length}`}
      actions={<PhotoActions photo={photo} />}
    />
  );
  const details = (
    <PhotoDetails
      photo={photo}
      hasPrevious={index > 0}
      hasNext={index < photos.length - 1}
      onStep={(step) => galleryRef.current.setIndex(index + step)}
    />
  );

  return (
    <Screen header={header} footer={details}>
      <Column
        flex={1}
        style={{ backgroundColor: colors.photoBackground }}
        onLayout={(event) => setBounds(event.nativeEvent.layout)}
      >
        <Gallery
          // Gallery keeps an index, which points at another photo once a teammate changes the album.
          key={photoIds.join()}
          ref={galleryRef}
          data={photos}
          initialIndex={index}
          windowSize={3}
          gap={SCREEN_PADDING}
          keyExtractor={({ id }) => id}
          renderItem={(item) => <PhotoPage photo={item} bounds={bounds} />}
          onIndexChange={(nextIndex) => onSelect(photoIds[nextIndex])}
        />
      </Column>
    </Screen>
  );
}

/** Shows the album of the route param `photoId` full screen, with swipe and pinch. */
export function PhotoViewerScreen({ route }) {
  const [photoId, setPhotoId] = useState(route.params.photoId);
  const photo = useRecord('photos', photoId);
  return photo ? (
    <AlbumViewer photo={photo} onSelect={setPhotoId} />
  ) : (
    <RemovedScreen recordName="photo" />
  );
}
