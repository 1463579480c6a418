import { PartEditor } from './form/PartEditor.js';

/** Edits a row of the open service form and passes the result back. It stores nothing itself. */
export function ServicePartDraftScreen({ navigation, route }) {
  const { draft, entry, stockContext } = route.params;
  const returnChange = (partChange) =>
    navigation.popTo('ServiceForm', { partChange }, { merge: true });

  return (
    <PartEditor
      draft={draft}
      entry={entry}
      stockContext={stockContext}
      saveLabel="Done"
      onSave={(editedDraft) => returnChange({ draft: editedDraft, isDeleted: false })}
      onDelete={() => returnChange({ draft, isDeleted: true })}
    />
  );
}
