import { useNavigation } from '@react-navigation/native';
import { useWatch } from 'react-hook-form';
import * as v from 'valibot';

import { ChipField } from '../../../components/forms/ChipField.js';
import { DateField } from '../../../components/forms/DateField.js';
import { RecordFormScreen } from '../../../components/forms/RecordFormScreen.js';
import { SaveButton } from '../../../components/forms/SaveButton.js';
import { TextField } from '../../../components/forms/TextField.js';
import { EqualColumns } from '../../../components/ui/EqualColumns.js';
import { Column } from '../../../components/ui/Flex.js';
import { Notice } from '../../../components/ui/Notice.js';
import { Text } from '../../../components/ui/Text.js';
import { formatMoney, getToday } from '../../../domain/format.js';
import { listOptions, SERVICE_TYPE_LABELS } from '../../../domain/labels.js';
import { getEntryCost } from '../../../domain/service/costs.js';
import { describeMileageWarning } from '../../../domain/service/descriptions.js';
import { buildCreateMutations, buildEditMutations } from '../../../domain/service/formMutations.js';
import { getMileageWarning } from '../../../domain/service/warnings.js';
import { costField, mileageField, serviceEntrySchema } from '../../../domain/validation/index.js';
import { useDevice } from '../../../hooks/useDevice.js';
import { useGarage } from '../../../hooks/useGarage.js';
import { useRecord } from '../../../hooks/useRecord.js';
import { useSubmit } from '../../../hooks/useSubmit.js';
import { useToast } from '../../../hooks/useToast.js';
import { useValidatedForm } from '../../../hooks/useValidatedForm.js';
import { CompletedTasksField } from './CompletedTasksField.js';
import { MoneyField } from './MoneyField.js';
import { PartsField } from './PartsField.js';
import { ServiceVehicleField } from './ServiceVehicleField.js';
import { useCompletableTasks } from './useCompletableTasks.js';
import { useInitialValues } from './useInitialValues.js';
import { useParsedValue } from './useParsedValue.js';

const formSchema = v.object({ ...serviceEntrySchema.entries, taskIds: v.array(v.string()) });

function MileageNotice({ vehicle, original }) {
  const date = useWatch({ name: 'date' });
  const mileage = useParsedValue({ name: 'mileage', schema: mileageField });
  const warning = getMileageWarning({ date, mileage }, { vehicle, today: getToday(), original });
  return <Notice message={describeMileageWarning(warning, vehicle)} />;
}

function TotalCost() {
  const { currency } = useGarage().garage;
  const drafts = useWatch({ name: 'parts' });
  const laborCost = useParsedValue({ name: 'laborCost', schema: costField });
  const total = formatMoney(getEntryCost({ laborCost }, drafts), currency);

  return (
    <Column
      accessible
      role="group"
      aria-label={`Total: ${total}`}
      style={{ flexShrink: 1, minWidth: 84 }}
    >
      <Text variant="label">Total</Text>
      <Text variant="figure" numberOfLines={1} adjustsFontSizeToFit>
        {total}
      </Text>
    </Column>
  );
}

/**
 * Edits `original` (`{ entry, parts, isRemoved }`) or, without it, logs a new entry for `initialVehicle`.
 * `onSaveAnother` gets the saved entry after "Save and add another".
 */
export function ServiceForm({ original, initialVehicle, params, onSaveAnother }) {
  const navigation = useNavigation();
  const { createId } = useDevice();
  const { canEdit } = useGarage();
  const submit = useSubmit();
  const showToast = useToast();
  const defaultValues = useInitialValues({ original, vehicle: initialVehicle, params });
  const form = useValidatedForm({ schema: formSchema, defaultValues });
  const vehicleId = useWatch({ control: form.control, name: 'vehicleId' });
  const vehicle = useRecord('vehicles', vehicleId);
  const tasks = useCompletableTasks(vehicleId, defaultValues.taskIds);

  async function storeEntry({ parts, taskIds, ...entry }) {
    if (original) {
      await submit(buildEditMutations(original, { entry, parts }));
      return;
    }
    const listedTaskIds = taskIds.filter((taskId) => tasks.some(({ id }) => id === taskId));
    await submit(
      buildCreateMutations({ entry: { id: createId(), ...entry }, parts, taskIds: listedTaskIds }),
    );
    showToast({ message: 'Service logged' });
  }

  async function saveAndClose(values) {
    await storeEntry(values);
    navigation.goBack();
  }

  async function saveAndContinue(values) {
    await storeEntry(values);
    onSaveAnother(values);
  }

  return (
    <RecordFormScreen
      title={original ? 'Edit service' : 'Log service'}
      form={form}
      isRemoved={!vehicle || original?.isRemoved}
      summary={<TotalCost />}
      onSave={saveAndClose}
    >
      {vehicle && (
        <ServiceVehicleField
          vehicle={vehicle}
          isLocked={Boolean(original)}
          shouldAsk={!params.vehicleId}
        />
      )}
      <ChipField
        name="type"
        label="Type"
        isLabelHidden
        options={listOptions(SERVICE_TYPE_LABELS)}
      />
      <TextField name="title" label="Title" placeholder="What was done" />
      <EqualColumns>
        <DateField name="date" label="Date" />
        <TextField name="mileage" label="Mileage" kind="integer" suffix={vehicle?.mileageUnit} />
      </EqualColumns>
      {vehicle && <MileageNotice vehicle={vehicle} original={original?.entry} />}
      <PartsField
        originalParts={original?.parts ?? []}
        isNewEntry={!original}
        shouldAddPart={params.shouldAddPart}
      />
      <MoneyField name="laborCost" label="Labor cost" />
      <TextField name="notes" label="Notes" kind="notes" placeholder="Optional" />
      {!original && <CompletedTasksField tasks={tasks} />}
      {!original && canEdit && vehicle && (
        <SaveButton
          form={form}
          label="Save and add another"
          variant="secondary"
          onSave={saveAndContinue}
        />
      )}
    </RecordFormScreen>
  );
}
