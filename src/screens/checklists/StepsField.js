import { faPaste } from '@fortawesome/free-solid-svg-icons/faPaste';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { useState } from 'react';
import { useFieldArray } from 'react-hook-form';

import { EditableList } from '../../components/forms/EditableList.js';
import { Input } from '../../components/forms/Input.js';
import { TextField } from '../../components/forms/TextField.js';
import { SheetBody } from '../../components/sheets/SheetBody.js';
import { Button } from '../../components/ui/Button.js';
import { EqualColumns } from '../../components/ui/EqualColumns.js';
import { parseStepLines } from '../../domain/checklists/steps.js';
import { formatCount } from '../../domain/format.js';
import { MAX_LIST_LENGTH } from '../../domain/limits.js';
import { Notice } from '../../components/ui/Notice.js';
import { useSheets } from '../../hooks/useSheets.js';

/** Closes with the list of pasted steps. */
function PasteStepsSheet({ onClose }) {
  const [text, setText] = useState('');
  const steps = parseStepLines(text);
  const isTooLong = steps.length > MAX_LIST_LENGTH;

  return (
    <SheetBody title="Paste a list" message="Each line becomes a step.">
      <Input label="Steps, one per line" multiline value={text} onChangeText={setText} />
      <Notice
        tone="danger"
        message={isTooLong && `A checklist has at most ${MAX_LIST_LENGTH} steps.`}
      />
      <Button
        label={`Add ${formatCount(steps.length, 'step')}`}
        isDisabled={steps.length === 0 || isTooLong}
        onPress={() => onClose(steps)}
      />
    </SheetBody>
  );
}

export function StepsField({ form }) {
  const fieldArray = useFieldArray({ name: 'items' });
  const { openSheet } = useSheets();

  async function pasteSteps() {
    const steps = await openSheet(PasteStepsSheet);
    if (!steps) return;
    const typedSteps = form.getValues('items').filter(({ text }) => text.trim());
    fieldArray.replace([...typedSteps, ...steps.map((text) => ({ text }))]);
  }

  return (
    <>
      <EditableList
        name="items"
        title="Steps"
        rowNoun="step"
        fieldArray={fieldArray}
        getRowTitle={(step) => step.text}
        renderFields={(index) => (
          <TextField
            name={`items.${index}.text`}
            label={`Step ${index + 1}`}
            placeholder={`Step ${index + 1}`}
            isLabelHidden
            enterKeyHint="next"
            submitBehavior="submit"
            onSubmitEditing={() => fieldArray.insert(index + 1, { text: '' })}
          />
        )}
      />
      <EqualColumns>
        <Button
          label="Add a step"
          icon={faPlus}
          variant="secondary"
          onPress={() => fieldArray.append({ text: '' })}
        />
        <Button label="Paste a list" icon={faPaste} variant="secondary" onPress={pasteSteps} />
      </EqualColumns>
    </>
  );
}
