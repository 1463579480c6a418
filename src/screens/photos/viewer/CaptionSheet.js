import { FormSheet } from '../../../components/forms/FormSheet.js';
import { TextField } from '../../../components/forms/TextField.js';
import { buildUpdatePayload } from '../../../domain/mutations/index.js';
import { photoSchema } from '../../../domain/validation/index.js';
import { useReadOnlyReason } from '../../../hooks/useReadOnlyReason.js';
import { useRecord } from '../../../hooks/useRecord.js';
import { useSubmit } from '../../../hooks/useSubmit.js';
import { useValidatedForm } from '../../../hooks/useValidatedForm.js';

export function CaptionSheet({ title, photo, onClose }) {
  const submit = useSubmit();
  const blockedReason = useReadOnlyReason(!useRecord('photos', photo.id));
  const form = useValidatedForm({
    schema: photoSchema,
    defaultValues: { caption: photo.caption ?? '' },
  });

  async function saveCaption(values) {
    const payload = buildUpdatePayload(photo, values);
    if (payload) await submit('photo/update', payload);
    onClose();
  }

  return (
    <FormSheet title={title} form={form} blockedReason={blockedReason} onSave={saveCaption}>
      <TextField
        name="caption"
        label="Caption"
        placeholder="Optional"
        onSubmitEditing={blockedReason ? undefined : () => form.save(saveCaption)}
      />
    </FormSheet>
  );
}
