import { Pressable } from 'react-native';

import { MIN_TOUCH_SIZE } from '../../theme/tokens.js';

const TOUCH_TARGET = { minWidth: MIN_TOUCH_SIZE, minHeight: MIN_TOUCH_SIZE };
const PRESSED = { opacity: 0.6 };
const DISABLED = { opacity: 0.45 };

/** The base of every control: a role, a label, a 44 pt target and press feedback. */
export function Touchable({ label, role = 'button', isDisabled = false, style, ...pressProps }) {
  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={isDisabled}
      style={({ pressed }) => [TOUCH_TARGET, style, pressed && PRESSED, isDisabled && DISABLED]}
      {...pressProps}
    />
  );
}
