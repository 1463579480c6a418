import { useFormContext } from 'react-hook-form';

import { useSheets } from '../../hooks/useSheets.js';
import { USER_EDIT } from '../../hooks/useValidatedForm.js';
import { PartPickerSheet } from '../sheets/PartPickerSheet.js';
import { Field } from './Field.js';
import { SelectBox } from './SelectBox.js';

/** The form's optional `partId`, whose record is `part`. `onLink` gets each newly chosen part. */
export function PartLinkField({ label, sheetTitle = label, placeholder, hint, part, onLink }) {
  const { setValue } = useFormContext();
  const { openSheet } = useSheets();

  async function choosePart() {
    const choice = await openSheet(PartPickerSheet, { title: sheetTitle });
    if (!choice || choice.part.id === part?.id) return;
    setValue('partId', choice.part.id, USER_EDIT);
    onLink(choice.part);
  }

  return (
    <Field label={label} hint={hint}>
      <SelectBox
        label={label}
        text={part?.name}
        placeholder={placeholder}
        onPress={choosePart}
        onClear={() => setValue('partId', null, USER_EDIT)}
      />
    </Field>
  );
}
