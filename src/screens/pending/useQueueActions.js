import { getErrorMessage } from '../../domain/errorMessages.js';
import { useDevice } from '../../hooks/useDevice.js';
import { useRuntime } from '../../hooks/useRuntime.js';
import { useSheets } from '../../hooks/useSheets.js';
import { useToast } from '../../hooks/useToast.js';

/** What the user can do with one queue entry. */
export function useQueueActions({ mutation, description }) {
  const { engine } = useRuntime();
  const { sharing } = useDevice();
  const { confirmAction } = useSheets();
  const showToast = useToast();

  const showError = (error) => showToast({ message: getErrorMessage(error), tone: 'danger' });

  async function removeChange(verb, removeEntry) {
    const isConfirmed = await confirmAction({
      title: `${verb} this change?`,
      message: `“${description.title}” is only on this phone. It will be gone for good.`,
      confirmLabel: `${verb} change`,
      isDestructive: true,
    });
    if (isConfirmed) await removeEntry(mutation.id).catch(showError);
  }

  return {
    retryChange: () => engine.retryRejected(mutation.id).catch(showError),
    dismissChange: () => removeChange('Dismiss', engine.dismissRejected),
    discardChange: () => removeChange('Discard', engine.discardPending),
    sharePhoto: (uri) =>
      sharing.shareFile(uri, { mimeType: 'image/jpeg', title: 'Save photo' }).catch(showError),
  };
}
