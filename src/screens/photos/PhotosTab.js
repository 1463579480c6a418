import { faCamera } from '@fortawesome/free-solid-svg-icons/faCamera';
import { faImages } from '@fortawesome/free-solid-svg-icons/faImages';
import { faStar } from '@fortawesome/free-solid-svg-icons/faStar';
import { useNavigation } from '@react-navigation/native';

import { GarageScreen } from '../../components/layout/GarageScreen.js';
import { RecordList } from '../../components/layout/RecordList.js';
import { EmptyState } from '../../components/states/EmptyState.js';
import { Badge } from '../../components/ui/Badge.js';
import { Button } from '../../components/ui/Button.js';
import { Column } from '../../components/ui/Flex.js';
import { FloatingButton } from '../../components/ui/FloatingButton.js';
import { SectionHeader } from '../../components/ui/Section.js';
import { Text } from '../../components/ui/Text.js';
import { VehicleHeader } from '../../components/vehicles/VehicleHeader.js';
import { formatDate } from '../../domain/format.js';
import { useGarage } from '../../hooks/useGarage.js';
import { useRecord } from '../../hooks/useRecord.js';
import { RADIUS, SCREEN_PADDING } from '../../theme/tokens.js';
import { PhotoTile } from './PhotoTile.js';
import { useAlbum } from './useAlbum.js';

const CELL_PADDING = 6;
const FEATURED_TILE = { aspectRatio: 16 / 9, borderRadius: RADIUS.sheet };
const GRID_TILE = { aspectRatio: 4 / 3, borderRadius: RADIUS.card };

/** Shows the cover photo large or, without one, the latest of `photos`. */
function GalleryHeader({ coverPhoto, photos, limit }) {
  const badge = coverPhoto
    ? { label: 'Cover', icon: faStar, tone: 'warning' }
    : { label: 'Latest' };
  return (
    <Column gap={4} style={{ paddingHorizontal: CELL_PADDING, paddingTop: SCREEN_PADDING }}>
      <PhotoTile
        photo={coverPhoto ?? photos[0]}
        label={`${badge.label} photo`}
        variant="file"
        style={FEATURED_TILE}
      >
        <Badge {...badge} />
      </PhotoTile>
      <SectionHeader
        title="All photos"
        trailing={<Text variant="label">{`${photos.length} of ${limit}`}</Text>}
      />
    </Column>
  );
}

function renderPhoto({ item: photo }) {
  return (
    <Column gap={4} style={{ paddingHorizontal: CELL_PADDING, paddingBottom: 12 }}>
      <PhotoTile photo={photo} style={GRID_TILE} />
      <Text variant="secondary" numberOfLines={1} aria-hidden style={{ paddingHorizontal: 4 }}>
        {photo.caption ?? formatDate(photo.takenAt)}
      </Text>
    </Column>
  );
}

export function PhotosTab({ vehicle }) {
  const navigation = useNavigation();
  const { canEdit } = useGarage();
  const { photos, limit } = useAlbum(vehicle.id, null);
  const coverPhoto = useRecord('photos', vehicle.coverPhotoId);
  const addButtonProps = {
    label: 'Add photos',
    icon: faCamera,
    onPress: () => navigation.navigate('AddPhotos', { vehicleId: vehicle.id }),
  };

  if (photos.length === 0) {
    return (
      <GarageScreen header={<VehicleHeader vehicle={vehicle} />}>
        <EmptyState
          icon={faImages}
          title="No photos yet"
          message="Track days, the build and the damage all go here, and one can be the cover."
        >
          {canEdit && <Button {...addButtonProps} />}
        </EmptyState>
      </GarageScreen>
    );
  }

  return (
    <GarageScreen header={<VehicleHeader vehicle={vehicle} />}>
      <Column flex={1} style={{ marginHorizontal: -CELL_PADDING }}>
        <RecordList
          data={photos}
          numColumns={2}
          keyExtractor={(photo) => photo.id}
          renderItem={renderPhoto}
          ListHeaderComponent={
            <GalleryHeader coverPhoto={coverPhoto} photos={photos} limit={limit} />
          }
        />
      </Column>
      {canEdit && <FloatingButton {...addButtonProps} />}
    </GarageScreen>
  );
}
