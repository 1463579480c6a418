import { FormSheet } from '../../components/forms/FormSheet.js';
import { TextField } from '../../components/forms/TextField.js';
import { formatQuantity } from '../../domain/format.js';
import { recountSchema } from '../../domain/validation/index.js';
import { useDevice } from '../../hooks/useDevice.js';
import { useReadOnlyReason } from '../../hooks/useReadOnlyReason.js';
import { useRecord } from '../../hooks/useRecord.js';
import { useSubmit } from '../../hooks/useSubmit.js';
import { useValidatedForm } from '../../hooks/useValidatedForm.js';

export function RecountSheet({ title, part, onClose }) {
  const { createId } = useDevice();
  const submit = useSubmit();
  const blockedReason = useReadOnlyReason(!useRecord('parts', part.id));
  const form = useValidatedForm({ schema: recountSchema, defaultValues: { count: '' } });

  async function saveCount({ count }) {
    await submit('part/moveStock', { id: createId(), partId: part.id, count });
    onClose();
  }

  return (
    <FormSheet
      title={title}
      message={`${part.name} is listed with ${formatQuantity(part.qtyOnHand)} on hand.`}
      form={form}
      blockedReason={blockedReason}
      onSave={saveCount}
      saveLabel="Save count"
    >
      <TextField
        name="count"
        label="How many are there?"
        kind="decimal"
        onSubmitEditing={blockedReason ? undefined : () => form.save(saveCount)}
      />
    </FormSheet>
  );
}
