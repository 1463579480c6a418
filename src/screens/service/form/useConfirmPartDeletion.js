import { describeDeletion } from '../../../domain/service/descriptions.js';
import { useSheets } from '../../../hooks/useSheets.js';

/** Returns confirmPartDeletion(draft). Only a draft among the stored `originalParts` holds stock. */
export function useConfirmPartDeletion(originalParts) {
  const { confirmAction } = useSheets();

  return (draft) =>
    confirmAction({
      title: `Delete ${draft.name} from this entry?`,
      message: describeDeletion(originalParts.filter(({ id }) => id === draft.id)),
      confirmLabel: 'Delete',
      isDestructive: true,
    });
}
