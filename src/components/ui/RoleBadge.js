import { ROLE_LABELS } from '../../domain/labels.js';
import { Badge } from './Badge.js';

const ROLE_TONES = { admin: 'success', editor: 'info', viewer: 'neutral' };

export function RoleBadge({ memberRole }) {
  return <Badge label={ROLE_LABELS[memberRole]} tone={ROLE_TONES[memberRole]} />;
}
