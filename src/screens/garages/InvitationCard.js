import { faEnvelope } from '@fortawesome/free-solid-svg-icons/faEnvelope';

import { Card } from '../../components/cards/Card.js';
import { Button } from '../../components/ui/Button.js';
import { EqualColumns } from '../../components/ui/EqualColumns.js';
import { Column, Row } from '../../components/ui/Flex.js';
import { IconTile } from '../../components/ui/IconTile.js';
import { Notice } from '../../components/ui/Notice.js';
import { Text } from '../../components/ui/Text.js';
import { ROLE_LABELS } from '../../domain/labels.js';
import { useExclusiveAction } from '../../hooks/useExclusiveAction.js';
import { useJoinGarage } from '../../hooks/useJoinGarage.js';
import { useOfflineReason } from '../../hooks/useOfflineReason.js';
import { useRuntime } from '../../hooks/useRuntime.js';
import { useSession } from '../../hooks/useSession.js';
import { useSheets } from '../../hooks/useSheets.js';
import { ConfirmEmailSheet } from '../auth/ConfirmEmailSheet.js';

function ReplyButtons({ invite, isDisabled }) {
  const { api, account } = useRuntime();
  const joinGarage = useJoinGarage();
  const { runAction, isBusy } = useExclusiveAction();
  const acceptInvite = () => joinGarage(`/invites/${invite.id}/accept`);

  async function declineInvite() {
    await api.request({ method: 'POST', path: `/invites/${invite.id}/decline` });
    await account.refreshAccount();
  }

  return (
    <EqualColumns minWidth={110}>
      <Button
        label="Decline"
        variant="secondary"
        isDisabled={isDisabled}
        onPress={() => runAction(declineInvite)}
      />
      <Button
        label="Accept"
        isBusy={isBusy}
        isDisabled={isDisabled}
        onPress={() => runAction(acceptInvite)}
      />
    </EqualColumns>
  );
}

/** The server withholds an invitation's garage until the user has confirmed the address. */
export function InvitationCard({ invite }) {
  const email = useSession().user?.email;
  const { openSheet } = useSheets();
  const offlineReason = useOfflineReason('Answering');
  const isDisabled = Boolean(offlineReason);

  return (
    <Card>
      <Row gap={12}>
        <IconTile icon={faEnvelope} tone="warning" />
        <Column flex={1}>
          <Text variant="bodyStrong">{invite.garageName ?? 'An invitation is waiting'}</Text>
          <Text variant="secondary">
            {invite.garageId
              ? `${invite.invitedByName ?? 'An Admin'} invited you as ${ROLE_LABELS[invite.role]}`
              : `Confirm ${email} to open it`}
          </Text>
        </Column>
      </Row>
      <Notice message={offlineReason} />
      {invite.garageId ? (
        <ReplyButtons invite={invite} isDisabled={isDisabled} />
      ) : (
        <Button
          label="Enter the code"
          isDisabled={isDisabled}
          onPress={() => openSheet(ConfirmEmailSheet, { email })}
        />
      )}
    </Card>
  );
}
