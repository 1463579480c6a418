import { faUserGroup } from '@fortawesome/free-solid-svg-icons/faUserGroup';

import { useRecords } from '../../hooks/useRecords.js';
import { Avatar } from '../ui/Avatar.js';
import { SelectField } from './SelectField.js';

const UNASSIGNED = { value: null, label: 'Anyone', icon: faUserGroup };

/** An optional user id. Viewers cannot be assigned. */
export function AssigneeField({ name = 'assigneeId', label = 'Assigned to' }) {
  const memberOptions = useRecords('members')
    .filter((member) => member.role !== 'viewer')
    .sort((first, second) => first.displayName.localeCompare(second.displayName))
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
