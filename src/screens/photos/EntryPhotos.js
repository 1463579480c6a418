import { faCamera } from '@fortawesome/free-solid-svg-icons/faCamera';
import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import { ActionRow } from '../../components/cards/ActionRow.js';
import { RowGroup } from '../../components/cards/Card.js';
import { Row } from '../../components/ui/Flex.js';
import { Section } from '../../components/ui/Section.js';
import { TextButton } from '../../components/ui/TextButton.js';
import { useGarage } from '../../hooks/useGarage.js';
import { useIsCompact } from '../../hooks/useIsCompact.js';
import { PhotoTile } from './PhotoTile.js';
import { useAlbum } from './useAlbum.js';

const CELL_PADDING = 4;

/** The receipts and job photos on a service entry's detail. */
export function EntryPhotos({ entry }) {
  const navigation = useNavigation();
  const { canEdit } = useGarage();
  const { photos } = useAlbum(entry.vehicleId, entry.id);
  const isCompact = useIsCompact();
  const hasPhotos = photos.length > 0;
  if (!hasPhotos && !canEdit) return null;

  const addPhotos = () =>
    navigation.navigate('AddPhotos', { vehicleId: entry.vehicleId, serviceEntryId: entry.id });

  return (
    <Section
      title="Receipts and photos"
      trailing={canEdit && hasPhotos && <TextButton label="Add photos" onPress={addPhotos} />}
    >
      {hasPhotos ? (
        <Row shouldWrap style={{ margin: -CELL_PADDING }}>
          {photos.map((photo) => (
            <View
              key={photo.id}
              style={{ width: isCompact ? '50%' : '33.33%', padding: CELL_PADDING }}
            >
              <PhotoTile photo={photo} />
            </View>
          ))}
        </Row>
      ) : (
        <RowGroup>
          <ActionRow
            label="Add photos"
            description="A receipt, or how the job went"
            icon={faCamera}
            onPress={addPhotos}
          />
        </RowGroup>
      )}
    </Section>
  );
}
