import { Image } from 'expo-image';

import { usePhotoUri } from '../../hooks/usePhotoUri.js';
import { useRecord } from '../../hooks/useRecord.js';
import { VehicleScene } from './VehicleScene.js';

const THUMBNAIL = { width: 76, height: 40, borderRadius: 10 };

/** The cover photo, or the drawing while the phone has none. Other props go to VehicleScene. */
export function VehicleImage({ vehicle, photoSize = 'file', style, ...sceneProps }) {
  const coverPhoto = useRecord('photos', vehicle.coverPhotoId);
  const uri = usePhotoUri(coverPhoto, photoSize);

  if (!uri) return <VehicleScene vehicle={vehicle} style={style} {...sceneProps} />;
  return (
    <Image
      source={{ uri }}
      accessibilityLabel="Cover photo"
      recyclingKey={uri}
      contentFit="cover"
      style={style}
    />
  );
}

export function VehicleThumbnail({ vehicle }) {
  return <VehicleImage vehicle={vehicle} photoSize="thumbnail" inset="4%" style={THUMBNAIL} />;
}
