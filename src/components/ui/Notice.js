import { faCircleCheck } from '@fortawesome/free-solid-svg-icons/faCircleCheck';
import { faCircleInfo } from '@fortawesome/free-solid-svg-icons/faCircleInfo';
import { faTriangleExclamation } from '@fortawesome/free-solid-svg-icons/faTriangleExclamation';
import { styled } from 'styled-components/native';

import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';

export const TONE_ICONS = {
  neutral: faCircleInfo,
  info: faCircleInfo,
  success: faCircleCheck,
  warning: faTriangleExclamation,
  danger: faTriangleExclamation,
};

const Frame = styled.View`
  flex-direction: row;
  align-items: center;
  gap: 8px;
  padding: 8px 10px;
  border-radius: 10px;
  background-color: ${({ theme, $tone }) => theme.colors[`${$tone}Background`]};
`;

/** An inline message. It renders nothing without a `message`. */
export function Notice({ message, tone = 'warning', icon = TONE_ICONS[tone] }) {
  useAnnouncement(tone === 'danger' && message);
  if (!message) return null;
  return (
    <Frame $tone={tone} accessible role={tone === 'danger' ? 'alert' : undefined}>
      {icon && <Icon icon={icon} size={14} color={tone} />}
      <Text variant="secondary" color={tone}>
        {message}
      </Text>
    </Frame>
  );
}
