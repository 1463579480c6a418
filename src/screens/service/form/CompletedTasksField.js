import { useController } from 'react-hook-form';

import { RowGroup } from '../../../components/cards/Card.js';
import { ListRow } from '../../../components/cards/ListRow.js';
import { CheckMark } from '../../../components/ui/Checkbox.js';
import { Section } from '../../../components/ui/Section.js';

/** "Also completes": the vehicle's open tasks, of which the form's `taskIds` are ticked. */
export function CompletedTasksField({ tasks }) {
  const { field } = useController({ name: 'taskIds' });
  if (tasks.length === 0) return null;

  function renderTask({ id, title, dueText }) {
    const isChecked = field.value.includes(id);
    const otherIds = field.value.filter((taskId) => taskId !== id);
    return (
      <ListRow
        key={id}
        role="checkbox"
        aria-checked={isChecked}
        label={title}
        accessibilityHint={dueText ?? undefined}
        title={title}
        subtitle={dueText}
        leading={<CheckMark isChecked={isChecked} />}
        onPress={() => field.onChange(isChecked ? otherIds : [...otherIds, id])}
      />
    );
  }

  return (
    <Section title="Also completes">
      <RowGroup>{tasks.map(renderTask)}</RowGroup>
    </Section>
  );
}
