import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { useFieldArray, useWatch } from 'react-hook-form';

import { EditableList } from '../../components/forms/EditableList.js';
import { TextField } from '../../components/forms/TextField.js';
import { Button } from '../../components/ui/Button.js';
import { Chip } from '../../components/ui/Chip.js';
import { EqualColumns } from '../../components/ui/EqualColumns.js';
import { Row } from '../../components/ui/Flex.js';
import { Section } from '../../components/ui/Section.js';
import { listSpecs } from '../../domain/specs.js';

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

/** The form value of SpecsField. `vehicle` is null for a new one. */
export function listSpecRows(vehicle) {
  return vehicle ? listSpecs(vehicle) : [];
}

export function SpecsField({ title }) {
  const fieldArray = useFieldArray({ name: 'specs' });

  function addSpec(name) {
    const focusName = `specs.${fieldArray.fields.length}.${name ? 'value' : 'name'}`;
    fieldArray.append({ name, value: '' }, { focusName });
  }

  return (
    <>
      <EditableList
        name="specs"
        title={title}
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
    </>
  );
}
