import { faArrowsRotate } from '@fortawesome/free-solid-svg-icons/faArrowsRotate';
import { faFlagCheckered } from '@fortawesome/free-solid-svg-icons/faFlagCheckered';
import { useMemo } from 'react';

import { Footer } from '../../components/layout/Footer.js';
import { GroupedList } from '../../components/layout/GroupedList.js';
import { Header } from '../../components/layout/Header.js';
import { Screen } from '../../components/layout/Screen.js';
import { EmptyState } from '../../components/states/EmptyState.js';
import { Button } from '../../components/ui/Button.js';
import { Column } from '../../components/ui/Flex.js';
import { Text } from '../../components/ui/Text.js';
import { useExclusiveAction } from '../../hooks/useExclusiveAction.js';
import { useRuntime } from '../../hooks/useRuntime.js';
import { useSession } from '../../hooks/useSession.js';
import { useToast } from '../../hooks/useToast.js';
import { useUnsyncedEntries } from '../../hooks/useUnsyncedEntries.js';
import { PendingRow } from './PendingRow.js';
import { RejectedRow } from './RejectedRow.js';
import { SyncStatusCard } from './SyncStatusCard.js';

function buildSection(name, entries) {
  const items = entries.map((entry) => ({ id: entry.mutation.id, entry }));
  return items.length > 0 ? [{ key: name, title: `${name} · ${items.length}`, items }] : [];
}

function renderRow({ entry }) {
  return entry.status === 'rejected' ? <RejectedRow entry={entry} /> : <PendingRow entry={entry} />;
}

function SyncFooter() {
  const { engine } = useRuntime();
  const showToast = useToast();
  const { runAction, isBusy } = useExclusiveAction();

  async function syncChanges() {
    if (!(await engine.pull())) {
      showToast({ message: "Can't reach the server. Your changes are safe.", tone: 'info' });
    }
  }

  return (
    <Footer>
      <Button
        label="Sync now"
        icon={faArrowsRotate}
        isBusy={isBusy}
        onPress={() => runAction(syncChanges)}
      />
    </Footer>
  );
}

function NothingPending() {
  return (
    <>
      <Column padding={16}>
        <SyncStatusCard />
      </Column>
      <EmptyState
        icon={faFlagCheckered}
        tone="success"
        title="Nothing to send"
        message="Changes that you make without a signal wait here until you are back online."
      />
    </>
  );
}

/** The unsent and rejected changes of all the user's garages. */
export function PendingChangesScreen() {
  const { garageId } = useSession();
  const { pending, rejected } = useUnsyncedEntries();
  const hasPending = pending.length > 0;
  const sections = useMemo(
    () => [...buildSection('Not saved', rejected), ...buildSection('Waiting to send', pending)],
    [pending, rejected],
  );

  return (
    <Screen
      header={<Header leading="back" title="Pending changes" />}
      footer={hasPending && garageId !== null && <SyncFooter />}
    >
      {sections.length === 0 ? (
        <NothingPending />
      ) : (
        <GroupedList
          sections={sections}
          renderRow={renderRow}
          header={<SyncStatusCard />}
          footer={
            hasPending && (
              <Text variant="secondary" align="center">
                These are safe on this phone, and go out in order as soon as there is a signal.
              </Text>
            )
          }
        />
      )}
    </Screen>
  );
}
