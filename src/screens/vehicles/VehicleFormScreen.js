import { useWatch } from 'react-hook-form';
import { intersect } from 'valibot';

import { ChipField } from '../../components/forms/ChipField.js';
import { RecordFormScreen } from '../../components/forms/RecordFormScreen.js';
import { SelectField } from '../../components/forms/SelectField.js';
import { TextField } from '../../components/forms/TextField.js';
import { EqualColumns } from '../../components/ui/EqualColumns.js';
import { Notice } from '../../components/ui/Notice.js';
import { Section } from '../../components/ui/Section.js';
import { VehicleScene } from '../../components/vehicles/VehicleScene.js';
import { formatInteger } from '../../domain/format.js';
import { BODY_STYLE_LABELS, listOptions, MILEAGE_UNIT_LABELS } from '../../domain/labels.js';
import { buildUpdatePayload } from '../../domain/mutations/index.js';
import { specsSchema, vehicleSchema } from '../../domain/validation/index.js';
import { useDevice } from '../../hooks/useDevice.js';
import { useEditedRecord } from '../../hooks/useEditedRecord.js';
import { useSubmit } from '../../hooks/useSubmit.js';
import { useValidatedForm } from '../../hooks/useValidatedForm.js';
import { PAINT_COLORS, PaintColorField } from './PaintColorField.js';
import { listSpecRows, SpecsField } from './SpecsField.js';
import { useMileageChange } from './useMileageChange.js';

const formSchema = intersect([vehicleSchema, specsSchema]);

const NEW_VEHICLE = { bodyStyle: 'coupe', paintColor: PAINT_COLORS.Blue, mileageUnit: 'mi' };

function buildFormValues(vehicle) {
  const source = vehicle ? { ...vehicle, mileage: formatInteger(vehicle.mileage) } : NEW_VEHICLE;
  const fieldNames = Object.keys(vehicleSchema.entries);
  return Object.fromEntries(fieldNames.map((name) => [name, String(source[name] ?? '')]));
}

function LiveDrawing() {
  const [bodyStyle, paintColor, raceNumber] = useWatch({
    name: ['bodyStyle', 'paintColor', 'raceNumber'],
  });
  const vehicle = { bodyStyle, paintColor, raceNumber: raceNumber.trim() };
  return <VehicleScene vehicle={vehicle} style={{ aspectRatio: 2.9, borderRadius: 24 }} />;
}

export function VehicleFormScreen({ navigation, route }) {
  const { original, isRemoved } = useEditedRecord('vehicles', route.params?.vehicleId);
  const { createId } = useDevice();
  const submit = useSubmit();
  const form = useValidatedForm({
    schema: formSchema,
    defaultValues: { ...buildFormValues(original), specs: listSpecRows(original) },
  });
  const mileageChange = useMileageChange(form, original?.id ?? null);

  function buildMutations({ mileage, ...values }) {
    if (!original)
      return [{ type: 'vehicle/create', payload: { id: createId(), mileage, ...values } }];
    const payload = buildUpdatePayload(original, values);
    return [
      payload && { type: 'vehicle/update', payload },
      mileage !== original.mileage && mileageChange.buildMutation(mileage),
    ].filter(Boolean);
  }

  async function saveVehicle(values) {
    await submit(buildMutations(values));
    navigation.goBack();
  }

  return (
    <RecordFormScreen
      title={original ? 'Edit vehicle' : 'Add vehicle'}
      form={form}
      isRemoved={isRemoved}
      onSave={saveVehicle}
    >
      <EqualColumns>
        <TextField name="year" label="Year" kind="integer" />
        <TextField name="make" label="Make" kind="name" />
      </EqualColumns>
      <EqualColumns>
        <TextField name="model" label="Model" kind="name" />
        <TextField name="nickname" label="Nickname" kind="name" placeholder="Optional" />
      </EqualColumns>
      <EqualColumns>
        <TextField name="mileage" label="Mileage" kind="integer" />
        <SelectField
          name="mileageUnit"
          label="Counted in"
          options={listOptions(MILEAGE_UNIT_LABELS)}
        />
      </EqualColumns>
      <Notice message={mileageChange.warning} />
      <Section title="Livery">
        <LiveDrawing />
        <ChipField
          name="bodyStyle"
          label="Body style"
          isLabelHidden
          options={listOptions(BODY_STYLE_LABELS)}
        />
        <PaintColorField />
        <EqualColumns>
          <TextField name="raceNumber" label="Race number" kind="code" placeholder="Optional" />
          <TextField name="class" label="Class" kind="name" placeholder="Optional" />
        </EqualColumns>
      </Section>
      <Section title="Details">
        <TextField name="trim" label="Trim" kind="name" placeholder="Optional" />
        <TextField name="vin" label="VIN" kind="code" placeholder="17 characters, optional" />
        <TextField
          name="chassisNumber"
          label="Chassis number"
          kind="code"
          placeholder="For a car with no VIN"
        />
        <TextField name="notes" label="Notes" kind="notes" placeholder="Optional" />
      </Section>
      <SpecsField title="Specs" />
    </RecordFormScreen>
  );
}
