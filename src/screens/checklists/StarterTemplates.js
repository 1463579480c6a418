import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';

import { ActionRow } from '../../components/cards/ActionRow.js';
import { RowGroup } from '../../components/cards/Card.js';
import { Section } from '../../components/ui/Section.js';
import { STARTER_TEMPLATES } from '../../domain/checklists/templates.js';
import { formatCount } from '../../domain/format.js';
import { useDevice } from '../../hooks/useDevice.js';
import { useExclusiveAction } from '../../hooks/useExclusiveAction.js';
import { useSubmit } from '../../hooks/useSubmit.js';

/** Offers the starters that `templates` lack, until the garage has as many templates of its own. */
export function StarterTemplates({ templates }) {
  const { createId } = useDevice();
  const submit = useSubmit();
  const { runAction } = useExclusiveAction();
  if (templates.length >= STARTER_TEMPLATES.length) return null;

  const starters = STARTER_TEMPLATES.filter(({ name }) =>
    templates.every((template) => template.name !== name),
  );
  const addStarter = (starter) =>
    runAction(() => submit('checklistTemplate/create', { id: createId(), ...starter }));

  return (
    <Section title="Starters">
      <RowGroup>
        {starters.map((starter) => (
          <ActionRow
            key={starter.name}
            label={`Add ${starter.name}`}
            title={starter.name}
            description={formatCount(starter.items.length, 'step')}
            icon={faPlus}
            tone="warning"
            onPress={() => addStarter(starter)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
