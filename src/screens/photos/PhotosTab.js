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
import { useGarage } from '../../hooks/useGarage.js';
import { useRecord } from '../../hooks/useRecord.js';
import { RADIUS, SCREEN_PADDING } from '../../theme/tokens.js';
import { PhotoTile } from './PhotoTile.js';
import { useAlbum } from './useAlbum.js';

const CELL_PADDING = 4;
const COVER = { aspectRatio: 16 / 9, borderRadius: RADIUS.sheet };

function GalleryHeader({ coverPhoto, photoCount, limit }) {
  return (
    <Column
      gap={4}
      style={{ paddingHorizontal: CELL_PADDING, paddingTop: coverPhoto ? SCREEN_PADDING : 4 }}
    >
      {coverPhoto && (
        <PhotoTile photo={coverPhoto} label="Cover photo" variant="file" style={COVER}>
          <Column padding={6}>
            <Badge label="Cover" icon={faStar} tone="warning" />
          </Column>
        </PhotoTile>
      )}
      <SectionHeader
        title="All photos"
        trailing={<Text variant="label">{`${photoCount} of ${limit}`}</Text>}
      />
    </Column>
  );
}

function renderPhoto({ item }) {
  return (
    <Column padding={CELL_PADDING}>
      <PhotoTile photo={item} />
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
          message="Track days, the build and the damage all go here, and one becomes the cover."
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
          numColumns={3}
          keyExtractor={(photo) => photo.id}
          renderItem={renderPhoto}
          ListHeaderComponent={
            <GalleryHeader coverPhoto={coverPhoto} photoCount={photos.length} limit={limit} />
          }
        />
      </Column>
      {canEdit && <FloatingButton {...addButtonProps} />}
    </GarageScreen>
  );
}
