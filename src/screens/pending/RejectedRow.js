import { faArrowUpFromBracket } from '@fortawesome/free-solid-svg-icons/faArrowUpFromBracket';
import { faRotateRight } from '@fortawesome/free-solid-svg-icons/faRotateRight';
import { Image } from 'expo-image';

import { Button } from '../../components/ui/Button.js';
import { EqualColumns } from '../../components/ui/EqualColumns.js';
import { Column, Row } from '../../components/ui/Flex.js';
import { Notice } from '../../components/ui/Notice.js';
import { Text } from '../../components/ui/Text.js';
import { TextButton } from '../../components/ui/TextButton.js';
import { getErrorMessage } from '../../domain/errorMessages.js';
import { useGarages } from '../../hooks/useGarages.js';
import { usePhotoUri } from '../../hooks/usePhotoUri.js';
import { ChangeSummary } from './ChangeSummary.js';
import { useQueueActions } from './useQueueActions.js';

const PHOTO = { height: 180, borderRadius: 12 };

/** The values are selectable, so that they can be copied into a new record. */
function TypedValues({ fields }) {
  if (fields.length === 0) return null;
  return (
    <Column gap={6}>
      {fields.map(({ label, value }) => (
        <Row key={label} gap={12} align="flex-start">
          <Text variant="secondary" style={{ flex: 1 }}>
            {label}
          </Text>
          <Text variant="secondaryStrong" selectable style={{ flex: 2.5 }}>
            {value}
          </Text>
        </Row>
      ))}
    </Column>
  );
}

/** A photo from the camera exists nowhere else, so it can be taken out through the share sheet. */
function RejectedPhoto({ entry, onShare }) {
  const uri = usePhotoUri({ id: entry.mutation.payload.id, garageId: entry.garageId }, 'file');
  if (!uri) return null;
  return (
    <Column>
      <Image source={{ uri }} recyclingKey={uri} accessibilityLabel="Unsaved photo" style={PHOTO} />
      <TextButton label="Save a copy" icon={faArrowUpFromBracket} onPress={() => onShare(uri)} />
    </Column>
  );
}

export function RejectedRow({ entry }) {
  const { garages } = useGarages();
  const { retryChange, dismissChange, sharePhoto } = useQueueActions(entry);
  const canRetry = garages.some(({ id }) => id === entry.garageId);

  return (
    <>
      <ChangeSummary entry={entry} tone="danger" />
      <Column gap={12} padding={16} style={{ paddingTop: 0 }}>
        <Notice tone="danger" message={getErrorMessage(entry.error)} />
        <TypedValues fields={entry.description.fields} />
        {entry.mutation.type === 'photo/upload' && (
          <RejectedPhoto entry={entry} onShare={sharePhoto} />
        )}
        <EqualColumns minWidth={110}>
          <Button label="Dismiss" variant="secondary" onPress={dismissChange} />
          {canRetry && <Button label="Retry" icon={faRotateRight} onPress={retryChange} />}
        </EqualColumns>
      </Column>
    </>
  );
}
