import { useMemo } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { TextField } from '../../components/forms/TextField.js';
import { Chip, ChipRow } from '../../components/ui/Chip.js';
import { Column } from '../../components/ui/Flex.js';
import { listFieldValues, suggestValues } from '../../domain/inventory/suggestions.js';
import { useRecords } from '../../hooks/useRecords.js';
import { USER_EDIT } from '../../hooks/useValidatedForm.js';

/** A text field of the Part Form, with the values that the garage's other parts use as chips. */
export function SuggestedTextField({ name, label, placeholder }) {
  const parts = useRecords('parts');
  const { setValue } = useFormContext();
  const knownValues = useMemo(() => listFieldValues(parts, name), [parts, name]);
  const suggestions = suggestValues(knownValues, useWatch({ name }));

  return (
    <Column gap={8}>
      <TextField name={name} label={label} kind="name" placeholder={placeholder} />
      {suggestions.length > 0 && (
        <ChipRow>
          {suggestions.map((value) => (
            <Chip
              key={value}
              label={value}
              variant="surface"
              accessibilityHint={`Fills in ${label}`}
              onPress={() => setValue(name, value, USER_EDIT)}
            />
          ))}
        </ChipRow>
      )}
    </Column>
  );
}
