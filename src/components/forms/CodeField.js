import { object } from 'valibot';

import { defineRequiredText } from '../../domain/validation/index.js';
import { TextField } from './TextField.js';

/** The options of useValidatedForm for a form that holds only a CodeField. */
export const CODE_FORM_OPTIONS = {
  schema: object({ code: defineRequiredText('Enter the code from the e-mail.') }),
  defaultValues: { code: '' },
};

export function CodeField(fieldProps) {
  return (
    <TextField
      name="code"
      label="Code"
      kind="code"
      placeholder="8 characters"
      autoComplete="one-time-code"
      {...fieldProps}
    />
  );
}
