import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';

import { RowGroup } from '../../components/cards/Card.js';
import { ListRow } from '../../components/cards/ListRow.js';
import { EmptyState } from '../../components/states/EmptyState.js';
import { Button } from '../../components/ui/Button.js';
import { IconTile } from '../../components/ui/IconTile.js';
import { Notice } from '../../components/ui/Notice.js';
import { ProgressBar } from '../../components/ui/ProgressBar.js';
import { Text } from '../../components/ui/Text.js';
import { formatCount, joinDetails } from '../../domain/format.js';
import { useToast } from '../../hooks/useToast.js';
import { FORMAT_CHOICES } from './formatChoices.js';

const KILOBYTE = 1000;
const MEGABYTE = 1000 * KILOBYTE;

function formatFileSize(byteCount) {
  return byteCount < MEGABYTE
    ? `${Math.floor(byteCount / KILOBYTE)} KB`
    : `${(byteCount / MEGABYTE).toFixed(1)} MB`;
}

// Cancel is not in the footer, where the second half of a double tap on Export would press it.
export function ExportProgress({ format, fraction, onCancel }) {
  const showToast = useToast();
  const { label, icon } = FORMAT_CHOICES[format];

  function cancelExport() {
    onCancel();
    showToast({ message: 'Export canceled. Nothing was shared.', tone: 'info' });
  }

  return (
    <EmptyState
      icon={icon}
      tone="neutral"
      title={`Making the ${label}`}
      message="The share sheet opens when it is ready."
    >
      <ProgressBar label="Export progress" fraction={fraction} color="link" />
      <Text variant="figure" align="center">
        {Math.round(fraction * 100)}%
      </Text>
      <Button label="Cancel" variant="secondary" onPress={cancelExport} />
    </EmptyState>
  );
}

// The share sheet does not report whether the user sent the file, so the text claims neither.
export function ExportResult({ format, file, errorMessage }) {
  const { label, icon, tone } = FORMAT_CHOICES[format];
  const missingPhotos = formatCount(file.missingPhotoCount, 'photo is', 'photos are');
  return (
    <EmptyState
      icon={faCheck}
      tone="success"
      title="Report ready"
      message="If you closed the share sheet without sending or saving it, share it again."
    >
      <RowGroup>
        <ListRow
          title={joinDetails(label, formatFileSize(file.byteCount))}
          subtitle={file.name}
          leading={<IconTile icon={icon} tone={tone} />}
        />
      </RowGroup>
      {file.missingPhotoCount > 0 && (
        <Notice
          message={`${missingPhotos} not on this phone. Export again with a connection to include every photo.`}
        />
      )}
      <Notice tone="danger" message={errorMessage} />
    </EmptyState>
  );
}
