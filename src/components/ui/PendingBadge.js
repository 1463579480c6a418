import { faCloudArrowUp } from '@fortawesome/free-solid-svg-icons/faCloudArrowUp';

import { useIsPending } from '../../hooks/useIsPending.js';
import { Badge, BadgeRow } from './Badge.js';

/** Shows while a queued change affects the record with this id. */
export function PendingBadge({ id }) {
  const isPending = useIsPending(id);
  return isPending ? <Badge label="Pending" icon={faCloudArrowUp} tone="warning" /> : null;
}

/** A PendingBadge for a row that has no other badge. */
export function PendingBadgeRow({ id }) {
  return (
    <BadgeRow>
      <PendingBadge id={id} />
    </BadgeRow>
  );
}
