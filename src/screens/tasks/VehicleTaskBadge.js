import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { faClock } from '@fortawesome/free-solid-svg-icons/faClock';

import { Badge } from '../../components/ui/Badge.js';
import { useTaskPlan } from '../../hooks/useTaskPlan.js';

export function VehicleTaskBadge({ vehicle }) {
  const plannedTasks = useTaskPlan().filter(({ task }) => task.vehicleId === vehicle.id);
  const countTasks = (status) => plannedTasks.filter(({ due }) => due.status === status).length;
  const overdueCount = countTasks('overdue');
  const soonCount = countTasks('soon');

  if (overdueCount > 0)
    return <Badge label={`${overdueCount} overdue`} icon={faClock} tone="danger" />;
  if (soonCount > 0) return <Badge label={`${soonCount} due soon`} icon={faClock} tone="warning" />;
  return <Badge label="Nothing due" icon={faCheck} tone="success" />;
}
