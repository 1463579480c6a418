import { faCalendar } from '@fortawesome/free-solid-svg-icons/faCalendar';
import { useController } from 'react-hook-form';

import { formatDay, getToday } from '../../domain/format.js';
import { useSheets } from '../../hooks/useSheets.js';
import { DateSheet } from '../sheets/DateSheet.js';
import { Field } from './Field.js';
import { SelectBox } from './SelectBox.js';

/** A calendar date (YYYY-MM-DD). One that `isOptional` can be cleared to null. */
export function DateField({ name, label, hint, isOptional, placeholder = 'None' }) {
  const { field, fieldState } = useController({ name });
  const { openSheet } = useSheets();

  async function chooseDate() {
    const date = await openSheet(DateSheet, { title: label, value: field.value || getToday() });
    if (date) field.onChange(date);
  }

  return (
    <Field label={label} error={fieldState.error?.message} hint={hint}>
      <SelectBox
        label={label}
        text={field.value && formatDay(field.value)}
        placeholder={placeholder}
        icon={faCalendar}
        onPress={chooseDate}
        onClear={isOptional ? () => field.onChange(null) : undefined}
      />
    </Field>
  );
}
