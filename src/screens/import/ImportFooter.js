import { useState } from 'react';

import { Footer } from '../../components/layout/Footer.js';
import { Button } from '../../components/ui/Button.js';
import { Notice } from '../../components/ui/Notice.js';
import { getErrorMessage } from '../../domain/errorMessages.js';
import { ImportFileError } from '../../domain/import/ImportFileError.js';
import { buildRequestRows } from '../../domain/import/importPlan.js';
import { useDevice } from '../../hooks/useDevice.js';
import { useExclusiveAction } from '../../hooks/useExclusiveAction.js';
import { useGarage } from '../../hooks/useGarage.js';
import { useSubmit } from '../../hooks/useSubmit.js';

function getBlockedReason({ missingFields, questions, choices, plan }, canEdit) {
  if (!canEdit) return 'You are now a Viewer in this garage, so this cannot be imported.';
  if (missingFields.length > 0) return `Choose the column for ${missingFields[0].label}.`;
  const openQuestion = questions.find(({ key, isRequired }) => isRequired && !choices.answers[key]);
  if (openQuestion) return `${openQuestion.prompt} Choose above.`;
  return plan.importedRows.length === 0
    ? 'Every row is skipped, so there is nothing to import.'
    : null;
}

export function ImportFooter({ kind, target, draft, onImported }) {
  const { plan, choices } = draft;
  const { createId, haptics } = useDevice();
  const submit = useSubmit();
  const blockedReason = getBlockedReason(draft, useGarage().canEdit);
  const [errorMessage, setErrorMessage] = useState(null);
  const { runAction, isBusy } = useExclusiveAction();

  async function importRows() {
    setErrorMessage(null);
    try {
      const rows = buildRequestRows(plan.importedRows, createId);
      await submit([kind.buildMutation(rows, choices.onDuplicate, target)]);
      haptics.notifySuccess();
      onImported(plan);
    } catch (error) {
      setErrorMessage(error instanceof ImportFileError ? error.message : getErrorMessage(error));
    }
  }

  return (
    <Footer>
      <Notice message={blockedReason} />
      <Notice message={errorMessage} tone="danger" />
      <Button
        label={blockedReason ? 'Import' : `Import ${kind.formatRowCount(plan.importedRows.length)}`}
        isDisabled={blockedReason !== null}
        isBusy={isBusy}
        onPress={() => runAction(importRows)}
      />
    </Footer>
  );
}
