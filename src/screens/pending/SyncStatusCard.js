import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { faCloudArrowUp } from '@fortawesome/free-solid-svg-icons/faCloudArrowUp';
import { faPlugCircleXmark } from '@fortawesome/free-solid-svg-icons/faPlugCircleXmark';

import { RowGroup } from '../../components/cards/Card.js';
import { ListRow } from '../../components/cards/ListRow.js';
import { IconTile } from '../../components/ui/IconTile.js';
import { formatRelativeTime } from '../../domain/format.js';
import { useSyncStatus } from '../../hooks/useSyncStatus.js';

function getConnectionState({ isOffline, totalPendingCount }) {
  if (isOffline) return { title: 'Offline', icon: faPlugCircleXmark, tone: 'neutral' };
  if (totalPendingCount > 0) return { title: 'Sending', icon: faCloudArrowUp, tone: 'info' };
  return { title: 'Connected', icon: faCircleCheck, tone: 'success' };
}

export function SyncStatusCard() {
  const syncStatus = useSyncStatus();
  const { title, icon, tone } = getConnectionState(syncStatus);
  const { lastSyncedAt } = syncStatus;

  return (
    <RowGroup>
      <ListRow
        leading={<IconTile icon={icon} tone={tone} />}
        title={title}
        subtitle={lastSyncedAt && `Last synced ${formatRelativeTime(lastSyncedAt)}`}
      />
    </RowGroup>
  );
}
