import { FormProvider } from 'react-hook-form';

import { SheetBody } from '../sheets/SheetBody.js';
import { Notice } from '../ui/Notice.js';
import { SaveButton } from './SaveButton.js';

/**
 * A form of one or two fields in a sheet. `onSave(values)` stores them and closes the sheet.
 * `blockedReason` disables Save.
 */
export function FormSheet({ title, message, form, onSave, saveLabel, blockedReason, children }) {
  return (
    <FormProvider {...form}>
      <SheetBody title={title} message={message}>
        {children}
        <Notice message={blockedReason} />
        <Notice message={form.saveError} tone="danger" />
        <SaveButton
          form={form}
          onSave={onSave}
          label={saveLabel}
          isDisabled={Boolean(blockedReason)}
        />
      </SheetBody>
    </FormProvider>
  );
}
