import { faArrowRightFromBracket } from '@fortawesome/free-solid-svg-icons/faArrowRightFromBracket';

import { ActionRow } from '../../components/cards/ActionRow.js';
import { formatCount } from '../../domain/format.js';
import { useExclusiveAction } from '../../hooks/useExclusiveAction.js';
import { useRuntime } from '../../hooks/useRuntime.js';
import { useSheets } from '../../hooks/useSheets.js';
import { useSyncStatus } from '../../hooks/useSyncStatus.js';

export function SignOutRow() {
  const { account } = useRuntime();
  const { totalPendingCount, rejectedCount } = useSyncStatus();
  const { confirmAction } = useSheets();
  const { runAction } = useExclusiveAction();
  const unsyncedCount = totalPendingCount + rejectedCount;

  async function signOut() {
    const message =
      unsyncedCount > 0
        ? `You will lose ${formatCount(unsyncedCount, 'change')} that only this phone has. Connect and sync first to lose nothing.`
        : 'Your garages leave this phone. Signing back in needs a connection.';
    const isDestructive = unsyncedCount > 0;
    const isConfirmed = await confirmAction({
      title: 'Sign out?',
      message,
      confirmLabel: 'Sign out',
      isDestructive,
    });
    if (isConfirmed) await account.signOut();
  }

  return (
    <ActionRow label="Sign out" icon={faArrowRightFromBracket} onPress={() => runAction(signOut)} />
  );
}
