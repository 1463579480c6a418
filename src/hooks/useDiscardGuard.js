import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useFormState } from 'react-hook-form';

import { useSheets } from './useSheets.js';

/**
 * While `isDirty`, asks before the screen is left by the close button, a swipe or Android's back
 * button. Returns `confirmDiscard`, which asks the same for an action that stays on the screen.
 */
export function useDiscardGuard({ isDirty, message, canLeaveWithoutAsking }) {
  const navigation = useNavigation();
  const { confirmAction } = useSheets();

  async function confirmDiscard() {
    if (!isDirty || canLeaveWithoutAsking?.()) return true;
    return confirmAction({
      title: 'Discard changes?',
      message,
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
  }

  usePreventRemove(isDirty, async ({ data }) => {
    if (await confirmDiscard()) navigation.dispatch(data.action);
  });

  return confirmDiscard;
}

export function useFormDiscardGuard(form) {
  const { isDirty } = useFormState({ control: form.control });
  useDiscardGuard({
    isDirty,
    message: 'What you typed here has not been saved.',
    canLeaveWithoutAsking: form.canLeaveWithoutAsking,
  });
}
