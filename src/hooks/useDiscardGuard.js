import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useFormState } from 'react-hook-form';

import { useSheets } from './useSheets.js';

/** Asks before a changed form is left by the close button, a swipe or Android's back button. */
export function useDiscardGuard(form) {
  const navigation = useNavigation();
  const { confirmAction } = useSheets();
  const { isDirty } = useFormState({ control: form.control });

  usePreventRemove(isDirty, async ({ data }) => {
    const canLeave =
      form.canLeaveWithoutAsking() ||
      (await confirmAction({
        title: 'Discard changes?',
        message: 'What you typed here has not been saved.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      }));
    if (canLeave) navigation.dispatch(data.action);
  });
}
