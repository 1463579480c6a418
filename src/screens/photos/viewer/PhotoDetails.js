import { faChevronLeft } from '@fortawesome/free-solid-svg-icons/faChevronLeft';
import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { faStar } from '@fortawesome/free-solid-svg-icons/faStar';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Badge, BadgeRow } from '../../../components/ui/Badge.js';
import { Column, Row } from '../../../components/ui/Flex.js';
import { IconButton } from '../../../components/ui/IconButton.js';
import { PendingBadge } from '../../../components/ui/PendingBadge.js';
import { Text } from '../../../components/ui/Text.js';
import { formatDate, getMemberName, joinDetails } from '../../../domain/format.js';
import { useColors } from '../../../hooks/useColors.js';
import { usePhotoUri } from '../../../hooks/usePhotoUri.js';
import { useRecord } from '../../../hooks/useRecord.js';
import { useSyncStatus } from '../../../hooks/useSyncStatus.js';
import { SCREEN_PADDING } from '../../../theme/tokens.js';

/** The band under the viewer. Its arrows call `onStep` with -1 or 1, for users who cannot swipe. */
export function PhotoDetails({ photo, hasPrevious, hasNext, onStep }) {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const { isOffline } = useSyncStatus();
  const vehicle = useRecord('vehicles', photo.vehicleId);
  const uploader = useRecord('members', photo.uploadedBy);
  const uri = usePhotoUri(photo, 'file');
  const hasOthers = hasPrevious || hasNext;

  return (
    <Row
      gap={8}
      padding={SCREEN_PADDING}
      style={{ paddingBottom: insets.bottom + 12, backgroundColor: colors.header }}
    >
      {/* The minimum height keeps the photo from moving when the next one has no caption. */}
      <Column flex={1} justify="center" style={{ minHeight: 72 }}>
        {photo.caption && (
          <Text variant="bodyStrong" color="onHeader">
            {photo.caption}
          </Text>
        )}
        <Text variant="secondary" color="onHeaderMuted">
          {joinDetails(getMemberName(uploader), formatDate(photo.takenAt))}
        </Text>
        <BadgeRow>
          {vehicle.coverPhotoId === photo.id && (
            <Badge label="Cover" icon={faStar} tone="warning" />
          )}
          {isOffline && !uri && <Badge label="Full size needs a connection" />}
          <PendingBadge id={photo.id} />
        </BadgeRow>
      </Column>
      {hasOthers && (
        <IconButton
          icon={faChevronLeft}
          label="Previous photo"
          isDisabled={!hasPrevious}
          onPress={() => onStep(-1)}
        />
      )}
      {hasOthers && (
        <IconButton
          icon={faChevronRight}
          label="Next photo"
          isDisabled={!hasNext}
          onPress={() => onStep(1)}
        />
      )}
    </Row>
  );
}
