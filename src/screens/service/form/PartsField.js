import { useEffect, useEffectEvent, useMemo, useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { RowGroup } from '../../../components/cards/Card.js';
import { Row } from '../../../components/ui/Flex.js';
import { Notice } from '../../../components/ui/Notice.js';
import { Section } from '../../../components/ui/Section.js';
import { Text } from '../../../components/ui/Text.js';
import { TextButton } from '../../../components/ui/TextButton.js';
import { findLastEntry } from '../../../domain/service/history.js';
import { appendMissingDrafts, copyPartDrafts } from '../../../domain/service/partDrafts.js';
import { useDevice } from '../../../hooks/useDevice.js';
import { useIsCompact } from '../../../hooks/useIsCompact.js';
import { useRecords } from '../../../hooks/useRecords.js';
import { useRecordsBy } from '../../../hooks/useRecordsBy.js';
import { USER_EDIT } from '../../../hooks/useValidatedForm.js';
import { PartDraftRow } from './PartDraftRow.js';
import { usePartDrafts } from './usePartDrafts.js';

/** Copies the title and parts of the vehicle's last entry of the chosen type, if there is one. */
function SameAsLastTimeButton() {
  const { getValues, setValue } = useFormContext();
  const [vehicleId, type] = useWatch({ name: ['vehicleId', 'type'] });
  const entries = useRecordsBy('serviceEntries', 'vehicleId', vehicleId);
  const lastEntry = useMemo(() => findLastEntry(entries, type), [entries, type]);
  const lastParts = useRecordsBy('serviceParts', 'serviceEntryId', lastEntry?.id);
  const parts = useRecords('parts');
  const { createId, haptics } = useDevice();
  const [previousCopies, setPreviousCopies] = useState([]);
  if (!lastEntry) return null;

  function copyLastEntry() {
    const copies = copyPartDrafts(lastParts, parts, createId);
    // A second tap, such as after choosing another type, replaces the rows of the first.
    const ownDrafts = getValues('parts').filter(
      (draft) => !previousCopies.some(({ id }) => id === draft.id),
    );
    setPreviousCopies(copies);
    setValue('title', lastEntry.title, USER_EDIT);
    setValue('parts', appendMissingDrafts(ownDrafts, copies), USER_EDIT);
    haptics.notifyTick();
  }

  return (
    <>
      <TextButton
        label="Same as last time"
        accessibilityHint={`Copies ${lastEntry.title}`}
        onPress={copyLastEntry}
      />
      <Text variant="secondaryStrong" color="link" aria-hidden>
        ·
      </Text>
    </>
  );
}

/** The "Parts used" section. With `shouldAddPart` it opens the part picker at once. */
export function PartsField({ originalParts, isNewEntry, shouldAddPart }) {
  const { drafts, error, addDraft, editDraft, stepQuantity } = usePartDrafts(originalParts);
  const isCompact = useIsCompact();
  const addFirstDraft = useEffectEvent(addDraft);

  useEffect(() => {
    if (shouldAddPart) addFirstDraft();
  }, [shouldAddPart]);

  const buttons = (
    <Row gap={8} style={{ flexShrink: 1 }}>
      {isNewEntry && <SameAsLastTimeButton />}
      <TextButton label="Add part" onPress={addDraft} />
    </Row>
  );

  return (
    <Section title={isCompact ? 'Parts' : 'Parts used'} trailing={buttons}>
      <Notice message={(error?.root ?? error)?.message} tone="danger" />
      <RowGroup>
        {drafts.map((draft, index) => (
          <PartDraftRow
            key={draft.id}
            draft={draft}
            drafts={drafts}
            originalParts={originalParts}
            error={error?.[index]?.quantity?.message}
            onEdit={() => editDraft(draft)}
            onStep={(step) => stepQuantity(draft, step)}
          />
        ))}
        {drafts.length === 0 && (
          <Text variant="secondary" style={{ padding: 16 }}>
            No parts yet. Inventory parts come out of stock.
          </Text>
        )}
      </RowGroup>
    </Section>
  );
}
