import { Badge } from '../../components/ui/Badge.js';
import { formatQuantity } from '../../domain/format.js';

export function ShortageBadge({ shortage }) {
  if (shortage === '0') return <Badge label="In stock" tone="success" />;
  return <Badge label={`${formatQuantity(shortage)} short`} tone="warning" />;
}
