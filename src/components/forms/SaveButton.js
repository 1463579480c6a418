import { useFormState } from 'react-hook-form';

import { Button } from '../ui/Button.js';

/** Validates `form` (see useValidatedForm) and passes its output to `onSave`. */
export function SaveButton({ form, onSave, label = 'Save', ...buttonProps }) {
  const { isSubmitting } = useFormState({ control: form.control });
  return (
    <Button
      label={label}
      isBusy={isSubmitting}
      onPress={() => form.save(onSave)}
      {...buttonProps}
    />
  );
}
