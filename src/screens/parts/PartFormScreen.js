import { useMemo, useState } from 'react';
import { useWatch } from 'react-hook-form';

import { RowGroup } from '../../components/cards/Card.js';
import { Field } from '../../components/forms/Field.js';
import { RecordFormScreen } from '../../components/forms/RecordFormScreen.js';
import { SelectField } from '../../components/forms/SelectField.js';
import { SwitchField } from '../../components/forms/SwitchField.js';
import { TextField } from '../../components/forms/TextField.js';
import { VehicleField } from '../../components/forms/VehicleField.js';
import { EqualColumns } from '../../components/ui/EqualColumns.js';
import { Notice } from '../../components/ui/Notice.js';
import { Section } from '../../components/ui/Section.js';
import { buildPartMutations } from '../../domain/inventory/partEdit.js';
import { listOptions, MILEAGE_UNIT_LABELS } from '../../domain/labels.js';
import { getPartNumberKey, indexPartsByNumber } from '../../domain/mutations/index.js';
import { partSchema } from '../../domain/validation/index.js';
import { useDevice } from '../../hooks/useDevice.js';
import { useEditedRecord } from '../../hooks/useEditedRecord.js';
import { useGarage } from '../../hooks/useGarage.js';
import { useRecords } from '../../hooks/useRecords.js';
import { useSubmit } from '../../hooks/useSubmit.js';
import { useToast } from '../../hooks/useToast.js';
import { useValidatedForm } from '../../hooks/useValidatedForm.js';
import { useVehicles } from '../../hooks/useVehicles.js';
import { SuggestedTextField } from './SuggestedTextField.js';

function buildFormValues(part, defaultLifeUnit) {
  const textEntries = Object.keys(partSchema.entries).map((name) => [
    name,
    String(part?.[name] ?? ''),
  ]);
  return {
    ...Object.fromEntries(textEntries),
    vehicleId: part?.vehicleId ?? null,
    consumable: part?.consumable ?? false,
    lifeUnit: part?.lifeUnit ?? defaultLifeUnit,
  };
}

function DuplicateNumberNotice({ partId }) {
  const parts = useRecords('parts');
  const otherPartsByNumber = useMemo(
    () => indexPartsByNumber(parts.filter((part) => part.id !== partId)),
    [parts, partId],
  );
  const otherPart = otherPartsByNumber.get(getPartNumberKey(useWatch({ name: 'partNumber' })));
  return (
    <Notice
      message={otherPart && `${otherPart.name} already has this part number. You can still save.`}
    />
  );
}

function LifeFields() {
  return (
    <Field hint="Optional. Installed Parts shows wear against this life.">
      <EqualColumns>
        <TextField
          name="lifeMileage"
          label="Expected life"
          kind="integer"
          suffix={useWatch({ name: 'lifeUnit' })}
        />
        <SelectField
          name="lifeUnit"
          label="Counted in"
          options={listOptions(MILEAGE_UNIT_LABELS)}
        />
      </EqualColumns>
    </Field>
  );
}

export function PartFormScreen({ navigation, route }) {
  const { original, isRemoved } = useEditedRecord('parts', route.params?.partId);
  const { garage } = useGarage();
  const { activeVehicles } = useVehicles();
  const { createId } = useDevice();
  const [partId] = useState(() => original?.id ?? createId());
  const submit = useSubmit();
  const showToast = useToast();
  const form = useValidatedForm({
    schema: partSchema,
    defaultValues: buildFormValues(original, activeVehicles[0]?.mileageUnit ?? 'mi'),
  });

  async function savePart(values) {
    await submit(buildPartMutations(original, { id: partId, ...values }, createId));
    if (!original) showToast({ message: `${values.name} added to parts` });
    navigation.goBack();
  }

  return (
    <RecordFormScreen
      title={original ? 'Edit part' : 'Add part'}
      form={form}
      isRemoved={isRemoved}
      onSave={savePart}
    >
      <TextField name="name" label="Name" />
      <EqualColumns>
        <TextField name="qtyOnHand" label="Quantity" kind="decimal" placeholder="0" />
        <TextField name="minQty" label="Minimum" kind="decimal" placeholder="0" />
      </EqualColumns>
      <EqualColumns>
        <TextField name="partNumber" label="Part number" kind="code" placeholder="Optional" />
        <TextField name="unitCost" label="Unit cost" kind="decimal" suffix={garage.currency} />
      </EqualColumns>
      <DuplicateNumberNotice partId={partId} />
      <SuggestedTextField name="brand" label="Brand" placeholder="Optional" />
      <SuggestedTextField name="category" label="Category" placeholder="Optional" />
      <SuggestedTextField name="location" label="Location" placeholder="Shelf, bin or trailer" />
      <Section title="On the car">
        <VehicleField noneLabel="Any vehicle" />
        <RowGroup>
          <SwitchField
            name="consumable"
            label="Consumable"
            description="Gets used up, like oil, pads or tires"
          />
        </RowGroup>
        <LifeFields />
      </Section>
    </RecordFormScreen>
  );
}
