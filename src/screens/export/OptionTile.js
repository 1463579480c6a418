import { styled } from 'styled-components/native';

import { Column } from '../../components/ui/Flex.js';
import { Text } from '../../components/ui/Text.js';
import { Touchable } from '../../components/ui/Touchable.js';
import { RADIUS } from '../../theme/tokens.js';

const Frame = styled(Touchable)`
  flex-grow: 1;
  flex-direction: row;
  align-items: center;
  gap: 10px;
  padding: ${({ $isOutlined }) => ($isOutlined ? '7px 10px' : '8px 11px')};
  border-radius: ${RADIUS.card}px;
  border-width: ${({ $isOutlined }) => ($isOutlined ? 2 : 1)}px;
  border-color: ${({ theme, $isOutlined }) => theme.colors[$isOutlined ? 'link' : 'border']};
  background-color: ${({ theme }) => theme.colors.surface};
`;

/** A half-width card whose `role` is "radio" or "checkbox". */
export function OptionTile({ role, title, subtitle, leading, isChecked, onPress }) {
  return (
    <Frame
      role={role}
      label={`${title}, ${subtitle}`}
      aria-checked={isChecked}
      $isOutlined={role === 'radio' && isChecked}
      onPress={onPress}
    >
      {leading}
      <Column flex={1}>
        <Text variant="secondaryStrong">{title}</Text>
        <Text variant="secondary">{subtitle}</Text>
      </Column>
    </Frame>
  );
}
