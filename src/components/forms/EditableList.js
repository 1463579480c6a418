import { faArrowDown } from '@fortawesome/free-solid-svg-icons/faArrowDown';
import { faArrowUp } from '@fortawesome/free-solid-svg-icons/faArrowUp';
import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { useState } from 'react';
import { useFormContext, useFormState } from 'react-hook-form';

import { RowGroup } from '../cards/Card.js';
import { ListRow, RowWithControls } from '../cards/ListRow.js';
import { Column, Row } from '../ui/Flex.js';
import { IconButton } from '../ui/IconButton.js';
import { Notice } from '../ui/Notice.js';
import { Section } from '../ui/Section.js';
import { TextButton } from '../ui/TextButton.js';

function MoveButtons({ fieldArray, index, rowTitle }) {
  return (
    <Row>
      <IconButton
        icon={faArrowUp}
        label={`Move ${rowTitle} up`}
        variant="plain"
        isDisabled={index === 0}
        onPress={() => fieldArray.move(index, index - 1)}
      />
      <IconButton
        icon={faArrowDown}
        label={`Move ${rowTitle} down`}
        variant="plain"
        isDisabled={index === fieldArray.fields.length - 1}
        onPress={() => fieldArray.move(index, index + 1)}
      />
    </Row>
  );
}

function MovableRows({ name, fieldArray, getRowTitle }) {
  const { getValues } = useFormContext();
  return (
    <RowGroup>
      {fieldArray.fields.map((field, index) => {
        const rowTitle = getRowTitle(getValues(`${name}.${index}`)) || 'Empty row';
        return (
          <RowWithControls
            key={field.id}
            trailing={<MoveButtons fieldArray={fieldArray} index={index} rowTitle={rowTitle} />}
          >
            <ListRow title={rowTitle} />
          </RowWithControls>
        );
      })}
    </RowGroup>
  );
}

function InputRows({ fieldArray, rowNoun, renderFields }) {
  return (
    <Column gap={8}>
      {fieldArray.fields.map((field, index) => (
        <Row key={field.id} align="flex-start" style={{ marginRight: -8 }}>
          <Column flex={1}>{renderFields(index)}</Column>
          <IconButton
            icon={faXmark}
            label={`Remove ${rowNoun} ${index + 1}`}
            variant="plain"
            onPress={() => fieldArray.remove(index)}
          />
        </Row>
      ))}
    </Column>
  );
}

/**
 * The rows of the useFieldArray at `name`. Each shows `renderFields(index)` and a remove button or,
 * while the user reorders, `getRowTitle(rowValues)` and arrows.
 */
export function EditableList({ name, title, fieldArray, ...rowProps }) {
  const [isReorderRequested, setIsReorderRequested] = useState(false);
  const error = useFormState({ name }).errors[name];
  // An invalid row must show its input and its message.
  const isReordering = isReorderRequested && !error;
  const Rows = isReordering ? MovableRows : InputRows;

  const reorderButton = fieldArray.fields.length > 1 && !error && (
    <TextButton
      label={isReordering ? 'Done' : 'Reorder'}
      onPress={() => setIsReorderRequested(!isReordering)}
    />
  );

  return (
    <Section title={title} trailing={reorderButton}>
      <Notice tone="danger" message={(error?.root ?? error)?.message} />
      <Rows name={name} fieldArray={fieldArray} {...rowProps} />
    </Section>
  );
}
