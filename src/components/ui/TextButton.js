import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

const LAYOUT = {
  flexDirection: 'row',
  alignItems: 'center',
  justifyContent: 'center',
  gap: 6,
  flexShrink: 1,
};

export function TextButton({ label, icon, color = 'link', style, ...touchableProps }) {
  return (
    <Touchable label={label} style={[LAYOUT, style]} {...touchableProps}>
      {icon && <Icon icon={icon} size={14} color={color} />}
      <Text variant="secondaryStrong" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}
