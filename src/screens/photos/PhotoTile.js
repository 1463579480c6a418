import { faImage } from '@fortawesome/free-solid-svg-icons/faImage';
import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { BadgeRow } from '../../components/ui/Badge.js';
import { Column } from '../../components/ui/Flex.js';
import { Icon } from '../../components/ui/Icon.js';
import { PendingBadgeRow } from '../../components/ui/PendingBadge.js';
import { ProgressBar } from '../../components/ui/ProgressBar.js';
import { Touchable } from '../../components/ui/Touchable.js';
import { describePhoto } from '../../domain/photos/albums.js';
import { useColors } from '../../hooks/useColors.js';
import { usePhotoUri } from '../../hooks/usePhotoUri.js';
import { useUploadProgress } from '../../hooks/useUploadProgress.js';
import { RADIUS } from '../../theme/tokens.js';

const OVERLAY = [
  StyleSheet.absoluteFill,
  { justifyContent: 'space-between', paddingHorizontal: 10, paddingVertical: 8 },
];

function UploadStatus({ photoId }) {
  const progress = useUploadProgress(photoId);
  if (progress === null) {
    return <PendingBadgeRow id={photoId} />;
  }
  return (
    <Column style={{ paddingBottom: 4 }}>
      <ProgressBar label="Uploading" fraction={progress} color="accent" trackColor="scrim" />
    </Column>
  );
}

/** A thumbnail that opens the viewer, with its upload status. `children` are badges for its top. */
export function PhotoTile({
  photo,
  label = describePhoto(photo),
  variant = 'thumbnail',
  style,
  children,
}) {
  const navigation = useNavigation();
  const colors = useColors();
  const thumbnailUri = usePhotoUri(photo, 'thumbnail');
  const uri = usePhotoUri(variant === 'file' ? photo : null, 'file') ?? thumbnailUri;
  const frame = {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.field,
    backgroundColor: colors.neutralBackground,
  };

  return (
    <Touchable
      label={label}
      style={[frame, style]}
      onPress={() => navigation.navigate('PhotoViewer', { photoId: photo.id })}
    >
      {uri ? (
        <Image
          source={{ uri }}
          accessibilityLabel="Photo"
          recyclingKey={photo.id}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon icon={faImage} size={24} color="textMuted" />
      )}
      <View style={OVERLAY}>
        <BadgeRow>{children}</BadgeRow>
        <UploadStatus photoId={photo.id} />
      </View>
    </Touchable>
  );
}
