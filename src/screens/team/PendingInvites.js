import { faBan } from '@fortawesome/free-solid-svg-icons/faBan';
import { faEnvelope } from '@fortawesome/free-solid-svg-icons/faEnvelope';
import { faPaperPlane } from '@fortawesome/free-solid-svg-icons/faPaperPlane';

import { RowGroup } from '../../components/cards/Card.js';
import { ListRow } from '../../components/cards/ListRow.js';
import { DelayedSpinner } from '../../components/ui/DelayedSpinner.js';
import { IconTile } from '../../components/ui/IconTile.js';
import { Notice } from '../../components/ui/Notice.js';
import { RoleBadge } from '../../components/ui/RoleBadge.js';
import { Section } from '../../components/ui/Section.js';
import { TextButton } from '../../components/ui/TextButton.js';
import { formatDate } from '../../domain/format.js';
import { useExclusiveAction } from '../../hooks/useExclusiveAction.js';
import { useMenu } from '../../hooks/useMenu.js';
import { useRecord } from '../../hooks/useRecord.js';
import { useRemoteList } from '../../hooks/useRemoteList.js';
import { useRuntime } from '../../hooks/useRuntime.js';
import { useToast } from '../../hooks/useToast.js';
import { useSendInvite } from './useSendInvite.js';

const LISTED_STATUSES = ['pending', 'expired'];

function InviteRow({ invite: { id, email, role, status, expiresAt }, onRevoked }) {
  const { api } = useRuntime();
  const sendInvite = useSendInvite();
  const openMenu = useMenu();
  const showToast = useToast();
  const { runAction, isBusy } = useExclusiveAction();

  async function revokeInvite() {
    await api.request({ method: 'DELETE', path: `/invites/${id}` });
    await onRevoked();
    showToast({ message: 'Invitation revoked' });
  }

  const actions = [
    {
      label: 'Send again',
      description: 'A new link, good for 7 days',
      icon: faPaperPlane,
      onPress: () => runAction(() => sendInvite({ email, role })),
    },
    {
      label: 'Revoke',
      description: 'Its link stops working',
      icon: faBan,
      isDestructive: true,
      onPress: () => runAction(revokeInvite),
    },
  ];

  return (
    <ListRow
      title={email}
      subtitle={status === 'expired' ? 'Expired' : `Expires ${formatDate(expiresAt)}`}
      leading={<IconTile icon={faEnvelope} tone={status === 'expired' ? 'neutral' : 'warning'} />}
      trailing={
        <DelayedSpinner isBusy={isBusy}>
          <RoleBadge memberRole={role} />
        </DelayedSpinner>
      }
      onPress={() => openMenu({ title: 'Invitation', message: email, actions })}
    />
  );
}

/** Invitations are not replicated, so they are fetched again whenever the garage changes. */
export function PendingInvites({ garageId }) {
  const revision = useRecord('garages', garageId)?.revision;
  const { items, error, reload } = useRemoteList(`/garages/${garageId}/invites`, revision);
  const invites = items?.filter(({ status }) => LISTED_STATUSES.includes(status));

  if (error) {
    return (
      <Section title="Invited" trailing={<TextButton label="Try again" onPress={reload} />}>
        <Notice message="Invitations could not be loaded. Those already sent still work." />
      </Section>
    );
  }
  if (!invites?.length) return <DelayedSpinner isBusy={!invites} />;
  return (
    <Section title="Invited">
      <RowGroup>
        {invites.map((invite) => (
          <InviteRow key={invite.id} invite={invite} onRevoked={reload} />
        ))}
      </RowGroup>
    </Section>
  );
}
