import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { useFieldArray, useFormState } from 'react-hook-form';

import { Card, RowGroup } from '../../components/cards/Card.js';
import { ListRow, RowWithControls } from '../../components/cards/ListRow.js';
import { TextField } from '../../components/forms/TextField.js';
import { PartPickerSheet } from '../../components/sheets/PartPickerSheet.js';
import { Column, Row } from '../../components/ui/Flex.js';
import { IconButton } from '../../components/ui/IconButton.js';
import { Notice } from '../../components/ui/Notice.js';
import { Section } from '../../components/ui/Section.js';
import { Text } from '../../components/ui/Text.js';
import { TextButton } from '../../components/ui/TextButton.js';
import { formatQuantity } from '../../domain/format.js';
import { useRecord } from '../../hooks/useRecord.js';
import { useSheets } from '../../hooks/useSheets.js';

function TaskPartInput({ partId, index, onRemove }) {
  const part = useRecord('parts', partId);
  const name = part?.name ?? 'Deleted part';

  const controls = (
    <Row style={{ marginRight: -8, paddingVertical: 8 }}>
      <Column style={{ width: 88 }}>
        <TextField
          name={`parts.${index}.quantity`}
          label={`Quantity of ${name}`}
          isLabelHidden
          kind="decimal"
        />
      </Column>
      <IconButton icon={faXmark} label={`Remove ${name}`} variant="plain" onPress={onRemove} />
    </Row>
  );

  return (
    <RowWithControls trailing={controls}>
      <ListRow title={name} subtitle={part && `${formatQuantity(part.qtyOnHand)} on hand`} />
    </RowWithControls>
  );
}

export function TaskPartsField() {
  const { fields, append, remove } = useFieldArray({ name: 'parts' });
  const error = useFormState({ name: 'parts' }).errors.parts;
  const { openSheet } = useSheets();

  async function addPart() {
    const { part } = (await openSheet(PartPickerSheet)) ?? {};
    if (!part || fields.some(({ partId }) => partId === part.id)) return;
    append({ partId: part.id, quantity: '1' }, { shouldFocus: false });
  }

  return (
    <Section
      title="Parts it takes"
      trailing={<TextButton label="Add part" icon={faPlus} onPress={addPart} />}
    >
      <Notice tone="danger" message={error?.root?.message} />
      {fields.length === 0 ? (
        <Card>
          <Text variant="secondary">
            List the parts, and the task shows whether they are on the shelf.
          </Text>
        </Card>
      ) : (
        <RowGroup>
          {fields.map((field, index) => (
            <TaskPartInput
              key={field.id}
              partId={field.partId}
              index={index}
              onRemove={() => remove(index)}
            />
          ))}
        </RowGroup>
      )}
    </Section>
  );
}
