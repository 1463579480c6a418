import { useController } from 'react-hook-form';

import { Field } from './Field.js';
import { Input } from './Input.js';

const EMAIL = {
  inputMode: 'email',
  autoCapitalize: 'none',
  autoCorrect: false,
  autoComplete: 'email',
};

/** Keyboard settings for each kind of text. */
const KINDS = {
  text: {},
  name: { autoCapitalize: 'words', autoCorrect: false },
  code: { autoCapitalize: 'characters', autoCorrect: false },
  integer: { inputMode: 'numeric', selectTextOnFocus: true },
  decimal: { inputMode: 'decimal', selectTextOnFocus: true },
  email: EMAIL,
  // iOS stores a password with the field that is marked as its username.
  login: { ...EMAIL, textContentType: 'username' },
  notes: { multiline: true },
};

/** The form's value at `name`, kept exactly as typed. Other props go to Input. */
export function TextField({ name, label, isLabelHidden, hint, kind = 'text', ...inputProps }) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ name });

  return (
    <Field label={isLabelHidden ? null : label} error={error?.message} hint={hint}>
      <Input
        ref={ref}
        label={label}
        value={value ?? ''}
        hasError={Boolean(error)}
        accessibilityHint={error?.message ?? hint}
        onChangeText={onChange}
        onBlur={onBlur}
        {...KINDS[kind]}
        {...inputProps}
      />
    </Field>
  );
}
