import { faUserGroup } from '@fortawesome/free-solid-svg-icons/faUserGroup';

import { canEdit } from '../../domain/roles.js';
import { useMembers } from '../../hooks/useMembers.js';
import { Avatar } from '../ui/Avatar.js';
import { SelectField } from './SelectField.js';

const UNASSIGNED = { value: null, label: 'Anyone', icon: faUserGroup };

/** An optional user id. Viewers cannot be assigned. */
export function AssigneeField({ name = 'assigneeId', label = 'Assigned to' }) {
  const memberOptions = useMembers()
    .filter((member) => canEdit(member.role))
    .map(({ userId, displayName }) => ({
      value: userId,
      label: displayName,
      leading: <Avatar name={displayName} size={36} />,
    }));

  return (
    <SelectField
      name={name}
      label={label}
      options={[...memberOptions, UNASSIGNED]}
      placeholder={UNASSIGNED.label}
    />
  );
}
