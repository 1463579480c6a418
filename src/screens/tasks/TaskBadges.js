import { faFlag } from '@fortawesome/free-solid-svg-icons/faFlag';

import { Badge, BadgeRow } from '../../components/ui/Badge.js';
import { PendingBadge } from '../../components/ui/PendingBadge.js';
import { formatCount } from '../../domain/format.js';
import { describeDue } from '../../domain/tasks/due.js';

function StockBadge({ plannedTask: { allocations, shortCount } }) {
  if (allocations.length === 0) return null;
  if (shortCount === 0) return <Badge label="Parts in stock" tone="success" />;
  return <Badge label={`${formatCount(shortCount, 'part')} short`} tone="warning" />;
}

/** `plannedTask` is missing for a task that is done or whose vehicle is archived. */
export function TaskBadges({ task, plannedTask }) {
  return (
    <BadgeRow>
      {plannedTask?.due.status === 'overdue' && (
        <Badge label={describeDue(plannedTask)} tone="danger" />
      )}
      {plannedTask && task.priority === 'high' && (
        <Badge label="High" icon={faFlag} tone="danger" />
      )}
      {plannedTask && <StockBadge plannedTask={plannedTask} />}
      <PendingBadge id={task.id} />
    </BadgeRow>
  );
}
