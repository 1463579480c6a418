import { valibotResolver } from '@hookform/resolvers/valibot';
import { useRef, useState } from 'react';
import { useForm } from 'react-hook-form';

import { getErrorMessage } from '../domain/errorMessages.js';
import { useDevice } from './useDevice.js';

/**
 * react-hook-form's useForm for a valibot schema, with these additions:
 * - `save(onValid)` validates, then awaits onValid(schemaOutput). A rejection becomes `saveError`,
 *   worded by `messagesByCode` where the usual message does not fit the form.
 *   After a success, further calls do nothing, so a second tap cannot create a second record.
 * - `restart(values)` resets the form and allows another save.
 * - `abandon(leave)` calls `leave`, which may leave the screen without "Discard changes?".
 * - `hasStartedSaving()` tells whether leaving the form would lose nothing.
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

  function restart(values) {
    form.reset(values);
    unlockForm();
  }

  function abandon(leave) {
    isLockedRef.current = true;
    return leave();
  }

  return {
    ...form,
    save,
    saveError,
    restart,
    abandon,
    hasStartedSaving: () => isLockedRef.current,
  };
}
