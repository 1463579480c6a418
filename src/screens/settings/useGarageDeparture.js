import { faKey } from '@fortawesome/free-solid-svg-icons/faKey';
import { faTrashCan } from '@fortawesome/free-solid-svg-icons/faTrashCan';

import { isLastAdmin } from '../../domain/roles.js';
import { useExclusiveAction } from '../../hooks/useExclusiveAction.js';
import { useRuntime } from '../../hooks/useRuntime.js';
import { useSession } from '../../hooks/useSession.js';
import { useSheets } from '../../hooks/useSheets.js';
import { useToast } from '../../hooks/useToast.js';

const DELETE_OPTION = {
  value: 'delete',
  label: 'Delete garage',
  icon: faTrashCan,
  isDestructive: true,
};

function describeDeletion({ memberCount }) {
  const audience = memberCount > 1 ? `, for all ${memberCount} members` : '';
  return `All its vehicles, history, parts, tasks and photos go for good${audience}. Export first to keep a copy.`;
}

/** The flows that end the user's membership of `garage`, a row of useGarages. */
export function useGarageDeparture(garage) {
  const { api, account } = useRuntime();
  const userId = useSession().user?.id;
  const { chooseOption, confirmAction } = useSheets();
  const { runAction, isBusy } = useExclusiveAction();
  const showToast = useToast();
  const membersPath = `/garages/${garage.id}/members`;

  async function deleteGarage() {
    const isConfirmed = await confirmAction({
      title: `Delete ${garage.name}?`,
      message: describeDeletion(garage),
      confirmLabel: 'Delete garage',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await account.deleteGarage(garage.id);
    showToast({ message: `${garage.name} was deleted` });
  }

  /** Resolves with true once another of `members` is an Admin. */
  async function replaceLastAdmin(members) {
    const memberOptions = members
      .filter((member) => member.userId !== userId)
      .map((member) => ({
        value: member.userId,
        label: `Make ${member.displayName} an Admin`,
        icon: faKey,
      }));
    const choice = await chooseOption({
      title: 'You are its only Admin',
      message: `${garage.name} cannot be left without one.`,
      options: [...memberOptions, DELETE_OPTION],
    });
    if (choice === DELETE_OPTION.value) await deleteGarage();
    if (!choice || choice === DELETE_OPTION.value) return false;
    await api.request({
      method: 'PATCH',
      path: `${membersPath}/${choice}`,
      body: { role: 'admin' },
    });
    return true;
  }

  async function leaveGarage() {
    const members = await api.request({ method: 'GET', path: membersPath });
    if (isLastAdmin(members, userId) && !(await replaceLastAdmin(members))) return;
    const isConfirmed = await confirmAction({
      title: `Leave ${garage.name}?`,
      message: 'You lose access until an Admin invites you again. What you logged stays.',
      confirmLabel: 'Leave',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await account.leaveGarage(garage.id);
    showToast({ message: `You left ${garage.name}` });
  }

  return {
    isBusy,
    deleteGarage: () => runAction(deleteGarage),
    leaveGarage: () => runAction(leaveGarage),
    replaceLastAdmin: (members) => runAction(() => replaceLastAdmin(members)),
  };
}
