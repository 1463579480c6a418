import { FormProvider } from 'react-hook-form';

import { SheetBody } from '../sheets/SheetBody.js';
import { Notice } from '../ui/Notice.js';
import { SaveButton } from './SaveButton.js';

/** A form of one or two fields in a sheet. `onSave(values)` stores them and closes the sheet. */
export function FormSheet({ title, message, form, onSave, saveLabel, children }) {
  return (
    <FormProvider {...form}>
      <SheetBody title={title} message={message}>
        {children}
        <Notice message={form.saveError} tone="danger" />
        <SaveButton form={form} onSave={onSave} label={saveLabel} />
      </SheetBody>
    </FormProvider>
  );
}
