import { useNavigation } from '@react-navigation/native';

import { useQuickSubmit } from './useQuickSubmit.js';
import { useSheets } from './useSheets.js';

/**
 * Returns deleteRecord({ type, id, title, message, shouldLeave = true }). It asks with `title` and
 * `message`, leaves the record's screen, and submits the delete mutation `type`.
 */
export function useConfirmedDelete() {
  const navigation = useNavigation();
  const { confirmAction } = useSheets();
  const submit = useQuickSubmit();

  return async function deleteRecord({ type, id, title, message, shouldLeave = true }) {
    const isConfirmed = await confirmAction({
      title,
      message,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return false;
    if (shouldLeave) navigation.goBack();
    return submit(type, { id });
  };
}
