import { useWatch } from 'react-hook-form';

import { AssigneeField } from '../../components/forms/AssigneeField.js';
import { ChipField } from '../../components/forms/ChipField.js';
import { DateField } from '../../components/forms/DateField.js';
import { RecordFormScreen } from '../../components/forms/RecordFormScreen.js';
import { TextField } from '../../components/forms/TextField.js';
import { VehicleField } from '../../components/forms/VehicleField.js';
import { EqualColumns } from '../../components/ui/EqualColumns.js';
import { Section } from '../../components/ui/Section.js';
import { formatInteger } from '../../domain/format.js';
import { listOptions, PRIORITY_LABELS } from '../../domain/labels.js';
import { buildUpdatePayload } from '../../domain/mutations/index.js';
import { buildTaskFormValues, taskFormSchema } from '../../domain/tasks/form.js';
import { useDevice } from '../../hooks/useDevice.js';
import { useEditedRecord } from '../../hooks/useEditedRecord.js';
import { useRecord } from '../../hooks/useRecord.js';
import { useSubmit } from '../../hooks/useSubmit.js';
import { useToast } from '../../hooks/useToast.js';
import { useValidatedForm } from '../../hooks/useValidatedForm.js';
import { useVehicles } from '../../hooks/useVehicles.js';
import { TaskPartsField } from './TaskPartsField.js';

function ScheduleFields() {
  const vehicle = useRecord('vehicles', useWatch({ name: 'vehicleId' }));
  const mileageProps = { kind: 'integer', suffix: vehicle?.mileageUnit };

  return (
    <Section title="When">
      <EqualColumns>
        <DateField name="dueDate" label="Due date" isOptional />
        {vehicle && (
          <TextField
            name="dueMileage"
            label="Due mileage"
            placeholder="None"
            hint={`Now ${formatInteger(vehicle.mileage)}`}
            {...mileageProps}
          />
        )}
      </EqualColumns>
      <EqualColumns>
        <TextField
          name="repeatMonths"
          label="Repeat every"
          kind="integer"
          suffix="months"
          placeholder="–"
        />
        {vehicle && (
          <TextField name="repeatMileage" label="Or every" placeholder="–" {...mileageProps} />
        )}
      </EqualColumns>
    </Section>
  );
}

export function TaskFormScreen({ navigation, route }) {
  const { activeVehicles } = useVehicles();
  const onlyVehicleId = activeVehicles.length === 1 ? activeVehicles[0].id : null;
  const { taskId, vehicleId = onlyVehicleId } = route.params ?? {};
  const { original, isRemoved } = useEditedRecord('tasks', taskId);
  const { createId } = useDevice();
  const submit = useSubmit();
  const showToast = useToast();
  const form = useValidatedForm({
    schema: taskFormSchema,
    defaultValues: buildTaskFormValues(original ?? { vehicleId }),
  });

  async function saveTask(values) {
    if (original) {
      const payload = buildUpdatePayload(original, values);
      if (payload) await submit('task/update', payload);
    } else {
      await submit('task/create', { id: createId(), ...values });
      showToast({ message: 'Task added' });
    }
    navigation.goBack();
  }

  return (
    <RecordFormScreen
      title={original ? 'Edit task' : 'Add task'}
      form={form}
      isRemoved={isRemoved}
      onSave={saveTask}
    >
      <TextField name="title" label="Title" placeholder="What needs doing?" />
      <EqualColumns>
        <VehicleField />
        <AssigneeField />
      </EqualColumns>
      <ChipField name="priority" label="Priority" options={listOptions(PRIORITY_LABELS)} />
      <ScheduleFields />
      <TaskPartsField />
      <TextField name="notes" label="Notes" kind="notes" placeholder="Optional" />
    </RecordFormScreen>
  );
}
