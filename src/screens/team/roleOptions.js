import { faEye } from '@fortawesome/free-solid-svg-icons/faEye';
import { faKey } from '@fortawesome/free-solid-svg-icons/faKey';
import { faWrench } from '@fortawesome/free-solid-svg-icons/faWrench';

import { ROLE_LABELS } from '../../domain/labels.js';

export const ROLE_OPTIONS = [
  { value: 'viewer', description: 'Sees and exports, but cannot edit', icon: faEye },
  {
    value: 'editor',
    description: 'Adds and edits vehicles, service, parts, tasks and shopping',
    icon: faWrench,
    tone: 'info',
  },
  {
    value: 'admin',
    description: 'Also manages the team, checklists and the garage itself',
    icon: faKey,
    tone: 'success',
  },
].map((option) => ({ ...option, label: ROLE_LABELS[option.value] }));
