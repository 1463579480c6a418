import { faTrashCan } from '@fortawesome/free-solid-svg-icons/faTrashCan';

import { RowWithControls } from '../../components/cards/ListRow.js';
import { Column } from '../../components/ui/Flex.js';
import { IconButton } from '../../components/ui/IconButton.js';
import { ProgressBar } from '../../components/ui/ProgressBar.js';
import { useUploadProgress } from '../../hooks/useUploadProgress.js';
import { ChangeSummary } from './ChangeSummary.js';
import { useQueueActions } from './useQueueActions.js';

export function PendingRow({ entry }) {
  const { discardChange } = useQueueActions(entry);
  const uploadProgress = useUploadProgress(entry.mutation.payload.id);
  const isUploading = entry.mutation.type === 'photo/upload' && uploadProgress !== null;

  return (
    <RowWithControls
      trailing={
        <IconButton
          icon={faTrashCan}
          variant="plain"
          label={`Discard ${entry.description.title}`}
          onPress={discardChange}
        />
      }
    >
      <ChangeSummary entry={entry} tone="warning">
        {isUploading && (
          <Column style={{ paddingTop: 8 }}>
            <ProgressBar label="Upload progress" fraction={uploadProgress} />
          </Column>
        )}
      </ChangeSummary>
    </RowWithControls>
  );
}
