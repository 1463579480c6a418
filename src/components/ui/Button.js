import { styled } from 'styled-components/native';

import { RADIUS } from '../../theme/tokens.js';
import { DelayedSpinner } from './DelayedSpinner.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

const VARIANTS = {
  primary: { fill: 'accent', border: 'accent', content: 'onAccent' },
  secondary: { fill: 'surface', border: 'border', content: 'text' },
  danger: { fill: 'dangerBackground', border: 'dangerBackground', content: 'danger' },
};

const Frame = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 52px;
  padding: 8px 12px;
  border-radius: ${RADIUS.button}px;
  border: 1px solid ${({ theme, $palette }) => theme.colors[$palette.border]};
  background-color: ${({ theme, $palette }) => theme.colors[$palette.fill]};
`;

/** While `isBusy` it ignores presses, and shows a spinner after 400 ms. */
export function Button({ label, icon, variant = 'primary', isBusy, onPress, ...touchableProps }) {
  const palette = VARIANTS[variant];

  return (
    <Frame
      $palette={palette}
      label={label}
      aria-busy={isBusy}
      onPress={isBusy ? undefined : onPress}
      {...touchableProps}
    >
      <DelayedSpinner isBusy={isBusy} color={palette.content}>
        {icon && <Icon icon={icon} color={palette.content} />}
      </DelayedSpinner>
      <Text variant="bodyStrong" color={palette.content} align="center">
        {label}
      </Text>
    </Frame>
  );
}
