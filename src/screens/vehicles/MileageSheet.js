import { FormSheet } from '../../components/forms/FormSheet.js';
import { TextField } from '../../components/forms/TextField.js';
import { Notice } from '../../components/ui/Notice.js';
import { formatInteger, formatMileage, getVehicleName } from '../../domain/format.js';
import { mileageSchema } from '../../domain/validation/index.js';
import { useReadOnlyReason } from '../../hooks/useReadOnlyReason.js';
import { useRecord } from '../../hooks/useRecord.js';
import { useSubmit } from '../../hooks/useSubmit.js';
import { useValidatedForm } from '../../hooks/useValidatedForm.js';
import { useMileageChange } from './useMileageChange.js';

export function MileageSheet({ vehicle, onClose }) {
  const submit = useSubmit();
  const blockedReason = useReadOnlyReason(!useRecord('vehicles', vehicle.id));
  const form = useValidatedForm({
    schema: mileageSchema,
    defaultValues: { mileage: formatInteger(vehicle.mileage) },
  });
  const { warning, buildMutation } = useMileageChange(form, vehicle.id);

  async function saveMileage({ mileage }) {
    // An unchanged reading may come from a service entry, and must not outlast that entry.
    if (mileage !== vehicle.mileage) await submit([buildMutation(mileage)]);
    onClose();
  }

  return (
    <FormSheet
      title="Update mileage"
      message={`${getVehicleName(vehicle)} is at ${formatMileage(vehicle.mileage, vehicle.mileageUnit)}.`}
      form={form}
      blockedReason={blockedReason}
      onSave={saveMileage}
    >
      <TextField
        name="mileage"
        label="Mileage"
        kind="integer"
        suffix={vehicle.mileageUnit}
        onSubmitEditing={blockedReason ? undefined : () => form.save(saveMileage)}
      />
      <Notice message={warning} />
    </FormSheet>
  );
}
