import { faUser } from '@fortawesome/free-solid-svg-icons/faUser';

import { getInitials } from '../../domain/format.js';
import { FORMER_MEMBER_NAME } from '../../domain/labels.js';
import { useMembers } from '../../hooks/useMembers.js';
import { useRecord } from '../../hooks/useRecord.js';
import { AVATAR_COLORS, LIGHT_COLORS } from '../../theme/colors.js';
import { Column } from './Flex.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';

/** Colors follow the order of joining, so that teammates differ and every phone agrees. */
function useAvatarColor(name) {
  const memberIndex = useMembers().findIndex(({ displayName }) => displayName === name);
  if (!name) return LIGHT_COLORS.textMuted;
  return AVATAR_COLORS.at(memberIndex % AVATAR_COLORS.length);
}

/** Without a `name` it stands for a former member. */
export function Avatar({ name, size = 28 }) {
  const backgroundColor = useAvatarColor(name);
  const fontSize = Math.round(size * 0.36) + 1;

  return (
    <Column
      role="img"
      aria-label={name ?? FORMER_MEMBER_NAME}
      align="center"
      justify="center"
      style={{ width: size, height: size, borderRadius: size / 2, backgroundColor }}
    >
      {name ? (
        <Text
          variant="caption"
          color="onHeader"
          allowFontScaling={false}
          style={{ fontSize, lineHeight: fontSize + 4 }}
        >
          {getInitials(name)}
        </Text>
      ) : (
        <Icon icon={faUser} size={fontSize} color="onHeader" />
      )}
    </Column>
  );
}

export function MemberAvatar({ userId, size }) {
  const member = useRecord('members', userId);
  return <Avatar name={member?.displayName} size={size} />;
}
