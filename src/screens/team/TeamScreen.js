import { faUserPlus } from '@fortawesome/free-solid-svg-icons/faUserPlus';

import { ActionRow } from '../../components/cards/ActionRow.js';
import { RowGroup } from '../../components/cards/Card.js';
import { Chevron } from '../../components/cards/ListRow.js';
import { StatusRow } from '../../components/cards/StatusRow.js';
import { Footer } from '../../components/layout/Footer.js';
import { GarageScreen } from '../../components/layout/GarageScreen.js';
import { Header } from '../../components/layout/Header.js';
import { ScrollBody } from '../../components/layout/ScrollBody.js';
import { Avatar } from '../../components/ui/Avatar.js';
import { Button } from '../../components/ui/Button.js';
import { DelayedSpinner } from '../../components/ui/DelayedSpinner.js';
import { Notice } from '../../components/ui/Notice.js';
import { RoleBadge } from '../../components/ui/RoleBadge.js';
import { Section } from '../../components/ui/Section.js';
import { useGarage } from '../../hooks/useGarage.js';
import { useMembers } from '../../hooks/useMembers.js';
import { useOfflineReason } from '../../hooks/useOfflineReason.js';
import { useSession } from '../../hooks/useSession.js';
import { PendingInvites } from './PendingInvites.js';
import { ROLE_OPTIONS } from './roleOptions.js';
import { useMemberMenu } from './useMemberMenu.js';

function MemberRow({ member, canManage }) {
  const isSelf = useSession().user?.id === member.userId;
  const { openMenu, isBusy } = useMemberMenu(member, isSelf);

  return (
    <StatusRow
      title={isSelf ? `${member.displayName} (you)` : member.displayName}
      subtitle={member.email}
      leading={<Avatar name={member.displayName} size={40} />}
      status={
        <DelayedSpinner isBusy={isBusy}>
          <RoleBadge memberRole={member.role} />
        </DelayedSpinner>
      }
      trailing={canManage && <Chevron />}
      onPress={canManage ? openMenu : undefined}
    />
  );
}

export function TeamScreen({ navigation }) {
  const { garage, isAdmin } = useGarage();
  const members = useMembers();
  const offlineReason = useOfflineReason('Managing the team');
  const canManage = isAdmin && !offlineReason;

  const footer = isAdmin && (
    <Footer>
      <Notice message={offlineReason} />
      <Button
        label="Invite a teammate"
        icon={faUserPlus}
        isDisabled={!canManage}
        onPress={() => navigation.navigate('InviteForm')}
      />
    </Footer>
  );

  return (
    <GarageScreen header={<Header leading="back" title="Team" />} footer={footer}>
      <ScrollBody>
        <Section title={`Members · ${members.length}`}>
          <RowGroup>
            {members.map((member) => (
              <MemberRow key={member.userId} member={member} canManage={canManage} />
            ))}
          </RowGroup>
        </Section>
        {canManage && <PendingInvites garageId={garage.id} />}
        <Section title="What each role can do">
          <RowGroup>
            {ROLE_OPTIONS.map(({ value, ...rowProps }) => (
              <ActionRow key={value} {...rowProps} />
            ))}
          </RowGroup>
        </Section>
      </ScrollBody>
    </GarageScreen>
  );
}
