import { RecordFormScreen } from '../../components/forms/RecordFormScreen.js';
import { buildUpdatePayload } from '../../domain/mutations/index.js';
import { specsSchema } from '../../domain/validation/index.js';
import { useEditedRecord } from '../../hooks/useEditedRecord.js';
import { useSubmit } from '../../hooks/useSubmit.js';
import { useValidatedForm } from '../../hooks/useValidatedForm.js';
import { listSpecRows, SpecsField } from './SpecsField.js';

export function SpecsFormScreen({ navigation, route }) {
  const { original, isRemoved } = useEditedRecord('vehicles', route.params.vehicleId);
  const submit = useSubmit();
  const specs = listSpecRows(original);
  const form = useValidatedForm({ schema: specsSchema, defaultValues: { specs } });

  async function saveSpecs(values) {
    const payload = buildUpdatePayload(original, values);
    if (payload) await submit('vehicle/update', payload);
    navigation.goBack();
  }

  return (
    <RecordFormScreen title="Specs" form={form} isRemoved={isRemoved} onSave={saveSpecs}>
      <SpecsField title="Name and value" />
    </RecordFormScreen>
  );
}
