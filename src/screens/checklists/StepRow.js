import { faCloudArrowUp } from '@fortawesome/free-solid-svg-icons/faCloudArrowUp';

import { ListRow } from '../../components/cards/ListRow.js';
import { MemberAvatar } from '../../components/ui/Avatar.js';
import { CheckMark } from '../../components/ui/Checkbox.js';
import { Row } from '../../components/ui/Flex.js';
import { IconTile } from '../../components/ui/IconTile.js';
import { formatMoment, getMemberName, joinDetails } from '../../domain/format.js';
import { useGarage } from '../../hooks/useGarage.js';
import { useQuickSubmit } from '../../hooks/useQuickSubmit.js';
import { useRecord } from '../../hooks/useRecord.js';
import { useUnsyncedEntries } from '../../hooks/useUnsyncedEntries.js';

function useIsStepPending(runId, index) {
  return useUnsyncedEntries().pending.some(
    ({ mutation: { type, payload } }) =>
      type === 'checklistRun/setStep' && payload.id === runId && payload.index === index,
  );
}

/** As large as the avatar that it replaces, where a PendingBadge would rewrap the step's text. */
function PendingMark() {
  return (
    <Row role="img" aria-label="Pending">
      <IconTile icon={faCloudArrowUp} tone="warning" size={28} />
    </Row>
  );
}

/** `step.id` is the step's index in its run. */
export function StepRow({ runId, step }) {
  const { canEdit } = useGarage();
  const submit = useQuickSubmit();
  const member = useRecord('members', step.doneBy);
  const isPending = useIsStepPending(runId, step.id);
  const subtitle = step.done
    ? joinDetails(getMemberName(member), formatMoment(step.doneAt))
    : undefined;

  const checkboxProps = canEdit && {
    role: 'checkbox',
    label: step.text,
    accessibilityHint: joinDetails(subtitle, isPending && 'Pending'),
    'aria-checked': step.done,
    onPress: () => submit('checklistRun/setStep', { id: runId, index: step.id, done: !step.done }),
  };

  return (
    <ListRow
      title={step.text}
      titleColor={step.done ? 'textMuted' : 'text'}
      subtitle={subtitle}
      leading={
        // As high as two lines, so that a tick does not move the next step from under the thumb.
        <Row style={{ height: 42 }}>
          <CheckMark isChecked={step.done} size={32} />
        </Row>
      }
      trailing={isPending ? <PendingMark /> : step.done && <MemberAvatar userId={step.doneBy} />}
      {...checkboxProps}
    />
  );
}
