import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { useFieldArray, useWatch } from 'react-hook-form';

import { EditableList } from '../../components/forms/EditableList.js';
import { RecordFormScreen } from '../../components/forms/FormScreen.js';
import { TextField } from '../../components/forms/TextField.js';
import { Button } from '../../components/ui/Button.js';
import { Chip } from '../../components/ui/Chip.js';
import { EqualColumns } from '../../components/ui/EqualColumns.js';
import { Row } from '../../components/ui/Flex.js';
import { Section } from '../../components/ui/Section.js';
import { buildUpdatePayload } from '../../domain/mutations/index.js';
import { specsSchema } from '../../domain/validation/index.js';
import { useEditedRecord } from '../../hooks/useEditedRecord.js';
import { useSubmit } from '../../hooks/useSubmit.js';
import { useValidatedForm } from '../../hooks/useValidatedForm.js';

const SUGGESTED_NAMES = [
  'Engine',
  'Oil',
  'Oil capacity',
  'Tire size',
  'Cold pressures',
  'Hot pressures',
  'Camber',
  'Caster',
  'Toe',
  'Lug torque',
  'Weight',
  'Spring rates',
  'Brake pads',
  'Gear oil',
  'Fuel',
];

function SpecSuggestions({ onSelect }) {
  const usedNames = useWatch({ name: 'specs' }).map((spec) => spec.name.trim());
  const names = SUGGESTED_NAMES.filter((name) => !usedNames.includes(name));
  if (names.length === 0) return null;

  return (
    <Section title="Suggestions">
      <Row shouldWrap style={{ columnGap: 8 }}>
        {names.map((name) => (
          <Chip
            key={name}
            label={name}
            icon={faPlus}
            variant="surface"
            onPress={() => onSelect(name)}
          />
        ))}
      </Row>
    </Section>
  );
}

export function SpecsFormScreen({ navigation, route }) {
  const { original, isRemoved } = useEditedRecord('vehicles', route.params.vehicleId);
  const submit = useSubmit();
  const specs = original.specOrder.map((name) => ({ name, value: original.specs[name] }));
  const form = useValidatedForm({ schema: specsSchema, defaultValues: { specs } });
  const fieldArray = useFieldArray({ control: form.control, name: 'specs' });

  function addSpec(name) {
    const focusName = `specs.${fieldArray.fields.length}.${name ? 'value' : 'name'}`;
    fieldArray.append({ name, value: '' }, { focusName });
  }

  async function saveSpecs(values) {
    const payload = buildUpdatePayload(original, values);
    if (payload) await submit('vehicle/update', payload);
    navigation.goBack();
  }

  return (
    <RecordFormScreen title="Specs" form={form} isRemoved={isRemoved} onSave={saveSpecs}>
      <EditableList
        name="specs"
        title="Name and value"
        rowNoun="spec"
        fieldArray={fieldArray}
        getRowTitle={(spec) => spec.name}
        renderFields={(index) => (
          <EqualColumns minWidth={110} gap={8}>
            <TextField
              name={`specs.${index}.name`}
              label={`Spec ${index + 1} name`}
              isLabelHidden
              placeholder="Name"
            />
            <TextField
              name={`specs.${index}.value`}
              label={`Spec ${index + 1} value`}
              isLabelHidden
              placeholder="Value"
            />
          </EqualColumns>
        )}
      />
      <Button label="Add a spec" icon={faPlus} variant="secondary" onPress={() => addSpec('')} />
      <SpecSuggestions onSelect={addSpec} />
    </RecordFormScreen>
  );
}
