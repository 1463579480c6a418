import { faUserMinus } from '@fortawesome/free-solid-svg-icons/faUserMinus';

import { getErrorMessage } from '../../domain/errorMessages.js';
import { ROLE_LABELS } from '../../domain/labels.js';
import { isLastAdmin } from '../../domain/roles.js';
import { useExclusiveAction } from '../../hooks/useExclusiveAction.js';
import { useRecords } from '../../hooks/useRecords.js';
import { useRuntime } from '../../hooks/useRuntime.js';
import { useSheets } from '../../hooks/useSheets.js';
import { useToast } from '../../hooks/useToast.js';
import { ROLE_OPTIONS } from './roleOptions.js';

const REMOVE_OPTION = {
  value: 'remove',
  label: 'Remove from team',
  icon: faUserMinus,
  isDestructive: true,
};

/** `openMenu()` lets an Admin change the role of `member`, or remove them. */
export function useMemberMenu(member, isSelf) {
  const { api, engine } = useRuntime();
  const members = useRecords('members');
  const { chooseOption, confirmAction } = useSheets();
  const { runAction, isBusy } = useExclusiveAction();
  const showToast = useToast();

  function sendChange(request, message) {
    return runAction(async () => {
      await api.request({
        path: `/garages/${member.garageId}/members/${member.userId}`,
        ...request,
      });
      await engine.pull();
      showToast({ message });
    });
  }

  function confirmStepDown() {
    const message = 'Only another Admin can make you one again.';
    return confirmAction({
      title: 'Stop being an Admin?',
      message,
      confirmLabel: 'Step down',
      isDestructive: true,
    });
  }

  async function changeRole(role) {
    if (isLastAdmin(members, member.userId)) {
      showToast({ message: getErrorMessage({ code: 'last_admin' }), tone: 'danger' });
    } else if (!isSelf || (await confirmStepDown())) {
      await sendChange({ method: 'PATCH', body: { role } }, `Role changed to ${ROLE_LABELS[role]}`);
    }
  }

  async function removeMember() {
    const isConfirmed = await confirmAction({
      title: `Remove ${member.displayName}?`,
      message: 'They lose access at once. What they logged stays in the garage.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) await sendChange({ method: 'DELETE' }, `${member.displayName} was removed`);
  }

  async function openMenu() {
    const options = isSelf ? ROLE_OPTIONS : [...ROLE_OPTIONS, REMOVE_OPTION];
    const choice = await chooseOption({
      title: member.displayName,
      options,
      selectedValue: member.role,
    });
    if (choice === REMOVE_OPTION.value) await removeMember();
    else if (choice && choice !== member.role) await changeRole(choice);
  }

  return { openMenu, isBusy };
}
