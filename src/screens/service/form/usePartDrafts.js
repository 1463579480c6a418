import { useNavigation } from '@react-navigation/native';
import { useController, useFormContext } from 'react-hook-form';

import { PartPickerSheet } from '../../../components/sheets/PartPickerSheet.js';
import { addDecimals, compareDecimals } from '../../../domain/decimal.js';
import { createPartDraft, putPartDraft } from '../../../domain/service/partDrafts.js';
import { mileageField } from '../../../domain/validation/index.js';
import { useDevice } from '../../../hooks/useDevice.js';
import { useReturnedParam } from '../../../hooks/useReturnedParam.js';
import { useSheets } from '../../../hooks/useSheets.js';
import { useConfirmPartDeletion } from './useConfirmPartDeletion.js';
import { useParsedValue } from './useParsedValue.js';

/** The service form's `parts` and the actions that change them. */
export function usePartDrafts(originalParts) {
  const navigation = useNavigation();
  const { getValues } = useFormContext();
  const { field, fieldState } = useController({ name: 'parts' });
  const mileage = useParsedValue({ name: 'mileage', schema: mileageField });
  const { openSheet } = useSheets();
  const { createId } = useDevice();
  const confirmPartDeletion = useConfirmPartDeletion(originalParts);

  const listOtherDrafts = (draft) => getValues('parts').filter(({ id }) => id !== draft.id);
  const putDraft = (draft) => field.onChange(putPartDraft(getValues('parts'), draft));
  const deleteDraft = (draft) => field.onChange(listOtherDrafts(draft));

  useReturnedParam('partChange', ({ draft, isDeleted }) =>
    isDeleted ? deleteDraft(draft) : putDraft(draft),
  );

  function editDraft(draft) {
    navigation.navigate('ServicePartDraft', {
      draft,
      entry: { vehicleId: getValues('vehicleId'), date: getValues('date'), mileage },
      stockContext: { otherDrafts: listOtherDrafts(draft), originalParts },
    });
  }

  async function addDraft() {
    const choice = await openSheet(PartPickerSheet, { title: 'Add part', canUseName: true });
    if (!choice) return;
    const draft = createPartDraft({ id: createId(), ...choice });
    // A typed name has no cost yet, and has not been validated.
    if (choice.part) putDraft(draft);
    else editDraft(draft);
  }

  async function stepQuantity(draft, step) {
    const quantity = addDecimals(draft.quantity, step);
    if (compareDecimals(quantity, '0') > 0) putDraft({ ...draft, quantity });
    else if (await confirmPartDeletion(draft)) deleteDraft(draft);
  }

  return { drafts: field.value, error: fieldState.error, addDraft, editDraft, stepQuantity };
}
