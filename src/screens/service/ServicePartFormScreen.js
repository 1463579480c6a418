import { RemovedScreen } from '../../components/states/RemovedScreen.js';
import { buildPartUpdateMutations } from '../../domain/service/formMutations.js';
import { convertToPartDraft } from '../../domain/service/partDrafts.js';
import { useEditedRecord } from '../../hooks/useEditedRecord.js';
import { useQuickSubmit } from '../../hooks/useQuickSubmit.js';
import { useSubmit } from '../../hooks/useSubmit.js';
import { PartEditor } from './form/PartEditor.js';

/** Edits a stored service part, from its entry or from Installed Parts. */
export function ServicePartFormScreen({ navigation, route }) {
  const { original, isRemoved } = useEditedRecord('serviceParts', route.params.servicePartId);
  const { original: entry } = useEditedRecord('serviceEntries', original?.serviceEntryId);
  const submit = useSubmit();
  const submitQuickly = useQuickSubmit();
  if (!original) return <RemovedScreen recordName="part" />;

  async function savePart(draft) {
    await submit(buildPartUpdateMutations(original, draft));
    navigation.goBack();
  }

  async function deletePart() {
    navigation.goBack();
    await submitQuickly('servicePart/delete', { id: original.id });
  }

  return (
    <PartEditor
      draft={convertToPartDraft(original)}
      entry={entry}
      stockContext={{ otherDrafts: [], originalParts: [original] }}
      // After its own delete the screen is unfocused while it slides away, and needs no message.
      isRemoved={isRemoved && navigation.isFocused()}
      onSave={savePart}
      onDelete={deletePart}
    />
  );
}
