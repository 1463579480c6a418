import { valibotResolver } from '@hookform/resolvers/valibot';
import { useRef, useState } from 'react';
import { useForm } from 'react-hook-form';

import { getErrorMessage } from '../domain/errorMessages.js';
import { useDevice } from './useDevice.js';

/** Options that make react-hook-form's setValue count as the user's own edit. */
export const USER_EDIT = { shouldDirty: true, shouldValidate: true };

/**
 * react-hook-form's useForm for a valibot schema, with these additions:
 * - `save(onValid)` validates, then awaits onValid(schemaOutput). A rejection becomes `saveError`,
 *   worded by `messagesByCode` where the usual message does not fit the form.
 *   After a success, further calls do nothing, so a second tap cannot create a second record.
 * - `abandon(leave)` calls `leave`, which may leave the screen without "Discard changes?".
 * - `canLeaveWithoutAsking()` is true during and after a save, and after `abandon`.
 */
export function useValidatedForm({ schema, defaultValues, messagesByCode = {} }) {
  const form = useForm({ defaultValues, resolver: valibotResolver(schema) });
  const { haptics } = useDevice();
  const isLockedRef = useRef(false);
  const [saveError, setSaveError] = useState(null);

  function unlockForm() {
    isLockedRef.current = false;
  }

  async function save(onValid) {
    if (isLockedRef.current) return;
    isLockedRef.current = true;
    setSaveError(null);
    try {
      await form.handleSubmit(async (values) => {
        await onValid(values);
        haptics.notifySuccess();
      }, unlockForm)();
    } catch (error) {
      unlockForm();
      setSaveError(messagesByCode[error.code] ?? getErrorMessage(error));
    }
  }

  function abandon(leave) {
    isLockedRef.current = true;
    return leave();
  }

  return {
    ...form,
    save,
    saveError,
    abandon,
    canLeaveWithoutAsking: () => isLockedRef.current,
  };
}
