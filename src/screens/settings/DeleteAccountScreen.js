import { faDoorOpen } from '@fortawesome/free-solid-svg-icons/faDoorOpen';
import { faKey } from '@fortawesome/free-solid-svg-icons/faKey';
import { faTrashCan } from '@fortawesome/free-solid-svg-icons/faTrashCan';
import { faUserXmark } from '@fortawesome/free-solid-svg-icons/faUserXmark';

import { ActionRow } from '../../components/cards/ActionRow.js';
import { RowGroup } from '../../components/cards/Card.js';
import { Chevron } from '../../components/cards/ListRow.js';
import { Footer } from '../../components/layout/Footer.js';
import { Header } from '../../components/layout/Header.js';
import { Screen } from '../../components/layout/Screen.js';
import { ScrollBody } from '../../components/layout/ScrollBody.js';
import { Button } from '../../components/ui/Button.js';
import { Notice } from '../../components/ui/Notice.js';
import { Section } from '../../components/ui/Section.js';
import { FORMER_MEMBER_NAME } from '../../domain/labels.js';
import { isLastAdmin } from '../../domain/roles.js';
import { useAccountRefresh } from '../../hooks/useAccountRefresh.js';
import { useExclusiveAction } from '../../hooks/useExclusiveAction.js';
import { useGarages } from '../../hooks/useGarages.js';
import { useOfflineReason } from '../../hooks/useOfflineReason.js';
import { useRemoteList } from '../../hooks/useRemoteList.js';
import { useRuntime } from '../../hooks/useRuntime.js';
import { useSession } from '../../hooks/useSession.js';
import { useSheets } from '../../hooks/useSheets.js';
import { useToast } from '../../hooks/useToast.js';
import { useGarageDeparture } from './useGarageDeparture.js';

function SharedGarageRow({ garage }) {
  const { user } = useSession();
  const { items: members, reload } = useRemoteList(`/garages/${garage.id}/members`);
  const { replaceLastAdmin } = useGarageDeparture(garage);

  if (members && isLastAdmin(members, user.id)) {
    return (
      <ActionRow
        label={garage.name}
        description="You are its only Admin. First choose another, or delete the garage."
        icon={faKey}
        tone="warning"
        trailing={<Chevron />}
        onPress={() => replaceLastAdmin(members).then(reload)}
      />
    );
  }
  return (
    <ActionRow
      label={garage.name}
      description={`You leave. Your entries stay, as “${FORMER_MEMBER_NAME}”.`}
      icon={faDoorOpen}
    />
  );
}

function DeleteAccountFooter() {
  const { account } = useRuntime();
  const { confirmAction } = useSheets();
  const { runAction, isBusy } = useExclusiveAction();
  const showToast = useToast();
  const offlineReason = useOfflineReason('Deleting the account');

  async function deleteAccount() {
    await account.deleteAccount();
    showToast({ message: 'Your account was deleted' });
  }

  async function confirmDeletion() {
    const isConfirmed = await confirmAction({
      title: 'Delete your account?',
      message: 'Everything listed under “What goes” is erased. This cannot be undone.',
      confirmLabel: 'Delete for good',
      isDestructive: true,
    });
    if (isConfirmed) await runAction(deleteAccount);
  }

  return (
    <Footer>
      <Notice message={offlineReason} />
      <Button
        label="Delete my account"
        variant="danger"
        isBusy={isBusy}
        isDisabled={Boolean(offlineReason)}
        onPress={confirmDeletion}
      />
    </Footer>
  );
}

export function DeleteAccountScreen() {
  const { user } = useSession();
  const { garages } = useGarages();
  const ownGarages = garages.filter(({ memberCount }) => memberCount === 1);
  const sharedGarages = garages.filter(({ memberCount }) => memberCount > 1);
  useAccountRefresh();

  return (
    <Screen
      header={<Header leading="back" title="Delete account" />}
      footer={<DeleteAccountFooter />}
    >
      <ScrollBody>
        <Section title="What goes">
          <RowGroup>
            <ActionRow
              label="Your name, e-mail and password"
              description={user.email}
              icon={faUserXmark}
              tone="danger"
            />
            {ownGarages.map(({ id, name }) => (
              <ActionRow
                key={id}
                label={name}
                description="Only you are in it, so it goes with all its vehicles, history, parts and photos"
                icon={faTrashCan}
                tone="danger"
              />
            ))}
          </RowGroup>
        </Section>
        {sharedGarages.length > 0 && (
          <Section title="What stays with your teams">
            <RowGroup>
              {sharedGarages.map((garage) => (
                <SharedGarageRow key={garage.id} garage={garage} />
              ))}
            </RowGroup>
          </Section>
        )}
      </ScrollBody>
    </Screen>
  );
}
