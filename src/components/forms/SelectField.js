import { useController } from 'react-hook-form';

import { useSheets } from '../../hooks/useSheets.js';
import { Field } from './Field.js';
import { SelectBox } from './SelectBox.js';

/** Chooses one of `options` (see OptionList) in a sheet. An option's value may be null. */
export function SelectField({ name, label, hint, options, placeholder }) {
  const { field, fieldState } = useController({ name });
  const { chooseOption } = useSheets();
  const selectedOption = options.find((option) => option.value === field.value);

  async function chooseValue() {
    const value = await chooseOption({ title: label, options, selectedValue: field.value });
    if (value !== undefined) field.onChange(value);
  }

  return (
    <Field label={label} error={fieldState.error?.message} hint={hint}>
      <SelectBox
        label={label}
        text={selectedOption?.label}
        placeholder={placeholder}
        onPress={chooseValue}
      />
    </Field>
  );
}
