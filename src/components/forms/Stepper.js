import { faMinus } from '@fortawesome/free-solid-svg-icons/faMinus';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';

import { IconButton } from '../ui/IconButton.js';
import { Text } from '../ui/Text.js';
import { FieldBox } from './Field.js';

/** Its buttons are labelled "Decrease <label>" and "Increase <label>". */
export function Stepper({ label, text, onDecrease, onIncrease }) {
  return (
    <FieldBox>
      <IconButton
        icon={faMinus}
        label={`Decrease ${label}`}
        accessibilityValue={{ text }}
        variant="plain"
        size={36}
        onPress={onDecrease}
      />
      <Text variant="figure" align="center" style={{ minWidth: 14 }}>
        {text}
      </Text>
      <IconButton
        icon={faPlus}
        label={`Increase ${label}`}
        accessibilityValue={{ text }}
        variant="plain"
        size={36}
        onPress={onIncrease}
      />
    </FieldBox>
  );
}
