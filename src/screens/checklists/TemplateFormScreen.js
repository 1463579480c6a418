import { RecordFormScreen } from '../../components/forms/RecordFormScreen.js';
import { TextField } from '../../components/forms/TextField.js';
import { buildUpdatePayload } from '../../domain/mutations/index.js';
import { checklistTemplateSchema } from '../../domain/validation/index.js';
import { useDevice } from '../../hooks/useDevice.js';
import { useEditedRecord } from '../../hooks/useEditedRecord.js';
import { useGarage } from '../../hooks/useGarage.js';
import { useSubmit } from '../../hooks/useSubmit.js';
import { useValidatedForm } from '../../hooks/useValidatedForm.js';
import { StepsField } from './StepsField.js';

const EMPTY_DRAFT = { name: '', items: [''] };

/** Edits the template `templateId`, or creates one from an optional `draft` ({ name, items }). */
export function TemplateFormScreen({ navigation, route }) {
  const { templateId, draft = EMPTY_DRAFT } = route.params;
  const { original, isRemoved } = useEditedRecord('checklistTemplates', templateId);
  const { isAdmin } = useGarage();
  const { createId } = useDevice();
  const submit = useSubmit();
  const { name, items } = original ?? draft;
  const form = useValidatedForm({
    schema: checklistTemplateSchema,
    defaultValues: { name, items: items.map((text) => ({ text })) },
  });

  async function saveTemplate(values) {
    const payload = original ? buildUpdatePayload(original, values) : { id: createId(), ...values };
    if (payload)
      await submit(original ? 'checklistTemplate/update' : 'checklistTemplate/create', payload);
    navigation.goBack();
  }

  return (
    <RecordFormScreen
      title={original ? 'Edit checklist' : 'New checklist'}
      form={form}
      isRemoved={isRemoved}
      blockedReason={isAdmin ? null : 'Only an Admin can change checklists.'}
      onSave={saveTemplate}
    >
      <TextField name="name" label="Name" placeholder="Pre-race tech" />
      <StepsField form={form} />
    </RecordFormScreen>
  );
}
