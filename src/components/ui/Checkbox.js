import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';

import { useColors } from '../../hooks/useColors.js';
import { Column } from './Flex.js';
import { Icon } from './Icon.js';
import { Touchable } from './Touchable.js';

/** The round tick alone, for a row that is itself the checkbox. */
export function CheckMark({ isChecked, size = 28 }) {
  const colors = useColors();
  const circle = { width: size, height: size, borderRadius: size / 2 };
  const fill = isChecked
    ? { backgroundColor: colors.success }
    : { borderWidth: 2, borderColor: colors.textMuted };

  return (
    <Column align="center" justify="center" style={[circle, fill]}>
      {isChecked && <Icon icon={faCheck} size={size / 2} color="surface" />}
    </Column>
  );
}

export function Checkbox({ isChecked, ...touchableProps }) {
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      style={{ width: 48, height: 48, alignItems: 'center', justifyContent: 'center' }}
      {...touchableProps}
    >
      <CheckMark isChecked={isChecked} />
    </Touchable>
  );
}
