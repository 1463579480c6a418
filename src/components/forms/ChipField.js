import { useRef } from 'react';
import { useController } from 'react-hook-form';
import { useWindowDimensions } from 'react-native';

import { SCREEN_PADDING } from '../../theme/tokens.js';
import { Chip, ChipRow } from '../ui/Chip.js';
import { Column } from '../ui/Flex.js';
import { Field } from './Field.js';

/** Chooses one of a few `options` ({ value, label }) with one tap. */
export function ChipField({ name, label, isLabelHidden, hint, options }) {
  const { field, fieldState } = useController({ name });
  const { width: screenWidth } = useWindowDimensions();
  const rowRef = useRef(null);

  function scrollChipIntoView({ nativeEvent: { layout } }) {
    const overflow = layout.x + layout.width + SCREEN_PADDING - screenWidth;
    if (overflow > 0) rowRef.current?.scrollTo({ x: overflow, animated: false });
  }

  return (
    <Field label={isLabelHidden ? null : label} error={fieldState.error?.message} hint={hint}>
      <Column role="radiogroup" aria-label={label}>
        <ChipRow ref={rowRef}>
          {options.map((option) => (
            <Chip
              key={option.value}
              label={option.label}
              variant="surface"
              isSelected={option.value === field.value}
              onLayout={option.value === field.value ? scrollChipIntoView : undefined}
              onPress={() => field.onChange(option.value)}
            />
          ))}
        </ChipRow>
      </Column>
    </Field>
  );
}
