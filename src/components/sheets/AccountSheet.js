import { faArrowUpFromBracket } from '@fortawesome/free-solid-svg-icons/faArrowUpFromBracket';
import { faGear } from '@fortawesome/free-solid-svg-icons/faGear';
import { faUserGroup } from '@fortawesome/free-solid-svg-icons/faUserGroup';

import { useGarage } from '../../hooks/useGarage.js';
import { Avatar } from '../ui/Avatar.js';
import { Column, Row } from '../ui/Flex.js';
import { RoleBadge } from '../ui/RoleBadge.js';
import { Text } from '../ui/Text.js';
import { OptionList } from './ChoiceSheet.js';

const DESTINATIONS = [
  {
    value: 'Team',
    label: 'Team',
    description: 'Members and their roles',
    icon: faUserGroup,
    tone: 'info',
  },
  {
    value: 'Export',
    label: 'Export',
    description: 'A PDF or Excel report',
    icon: faArrowUpFromBracket,
    tone: 'success',
  },
  {
    value: 'Settings',
    label: 'Settings',
    description: 'Your account and this garage',
    icon: faGear,
  },
];

/** Closes with the name of the route to open. */
export function AccountSheet({ user, onClose }) {
  const { role } = useGarage();
  return (
    <Column gap={16}>
      <Row gap={12} style={{ paddingHorizontal: 4 }}>
        <Avatar name={user.displayName} size={52} />
        <Column flex={1}>
          <Text variant="title" role="heading" numberOfLines={2}>
            {user.displayName}
          </Text>
          <Text variant="secondary" numberOfLines={1}>
            {user.email}
          </Text>
        </Column>
        {role && <RoleBadge memberRole={role} />}
      </Row>
      <OptionList options={DESTINATIONS} onSelect={onClose} />
    </Column>
  );
}
