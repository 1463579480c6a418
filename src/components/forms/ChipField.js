import { useController } from 'react-hook-form';

import { Chip, ChipRow } from '../ui/Chip.js';
import { Column } from '../ui/Flex.js';
import { Field } from './Field.js';

/** Chooses one of a few `options` ({ value, label }) with one tap. */
export function ChipField({ name, label, isLabelHidden, hint, options }) {
  const { field, fieldState } = useController({ name });

  return (
    <Field label={isLabelHidden ? null : label} error={fieldState.error?.message} hint={hint}>
      <Column role="radiogroup" aria-label={label}>
        <ChipRow>
          {options.map((option) => (
            <Chip
              key={option.value}
              label={option.label}
              variant="surface"
              isSelected={option.value === field.value}
              onPress={() => field.onChange(option.value)}
            />
          ))}
        </ChipRow>
      </Column>
    </Field>
  );
}
