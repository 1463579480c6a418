import { faDoorOpen } from '@fortawesome/free-solid-svg-icons/faDoorOpen';
import { faEnvelope } from '@fortawesome/free-solid-svg-icons/faEnvelope';
import { faKey } from '@fortawesome/free-solid-svg-icons/faKey';
import { faTrashCan } from '@fortawesome/free-solid-svg-icons/faTrashCan';
import { faUserXmark } from '@fortawesome/free-solid-svg-icons/faUserXmark';
import { faWarehouse } from '@fortawesome/free-solid-svg-icons/faWarehouse';
import { useNavigation } from '@react-navigation/native';

import { ActionRow } from '../../components/cards/ActionRow.js';
import { RowGroup } from '../../components/cards/Card.js';
import { Chevron } from '../../components/cards/ListRow.js';
import { Header } from '../../components/layout/Header.js';
import { Screen } from '../../components/layout/Screen.js';
import { ScrollBody } from '../../components/layout/ScrollBody.js';
import { Avatar } from '../../components/ui/Avatar.js';
import { Badge } from '../../components/ui/Badge.js';
import { DelayedSpinner } from '../../components/ui/DelayedSpinner.js';
import { Notice } from '../../components/ui/Notice.js';
import { Section } from '../../components/ui/Section.js';
import { joinDetails } from '../../domain/format.js';
import { useAccountRefresh } from '../../hooks/useAccountRefresh.js';
import { useGarage } from '../../hooks/useGarage.js';
import { useOfflineReason } from '../../hooks/useOfflineReason.js';
import { useSession } from '../../hooks/useSession.js';
import { useSheets } from '../../hooks/useSheets.js';
import { ConfirmEmailSheet } from '../auth/ConfirmEmailSheet.js';
import { NameSheet } from './NameSheet.js';
import { SignOutRow } from './SignOutRow.js';
import { useGarageDeparture } from './useGarageDeparture.js';

function AccountSettings({ isDisabled }) {
  const navigation = useNavigation();
  const { displayName, email, emailVerified, hasPassword } = useSession().user;
  const { openSheet } = useSheets();

  return (
    <Section title="Account">
      <RowGroup>
        <ActionRow
          label="Name"
          description={displayName}
          leading={<Avatar name={displayName} size={36} />}
          trailing={<Chevron />}
          isDisabled={isDisabled}
          onPress={() => openSheet(NameSheet, { displayName })}
        />
        <ActionRow
          label={emailVerified ? 'E-mail' : 'Confirm your e-mail'}
          description={email}
          icon={faEnvelope}
          tone={emailVerified ? 'neutral' : 'warning'}
          status={emailVerified && <Badge label="Confirmed" tone="success" />}
          trailing={!emailVerified && <Chevron />}
          isDisabled={isDisabled}
          onPress={emailVerified ? undefined : () => openSheet(ConfirmEmailSheet, { email })}
        />
        <ActionRow
          label={hasPassword ? 'Change password' : 'Set a password'}
          icon={faKey}
          trailing={<Chevron />}
          isDisabled={isDisabled}
          onPress={() => navigation.navigate('PasswordForm')}
        />
      </RowGroup>
    </Section>
  );
}

function GarageSettings({ isDisabled }) {
  const navigation = useNavigation();
  const { garage, isAdmin } = useGarage();
  const { leaveGarage, deleteGarage, isBusy } = useGarageDeparture(garage);

  return (
    <Section title="This garage" trailing={<DelayedSpinner isBusy={isBusy} />}>
      <RowGroup>
        {isAdmin && (
          <ActionRow
            label="Garage name and currency"
            description={joinDetails(garage.name, garage.currency)}
            icon={faWarehouse}
            trailing={<Chevron />}
            isDisabled={isDisabled}
            onPress={() => navigation.navigate('GarageForm', { garage })}
          />
        )}
        <ActionRow
          label="Leave garage"
          icon={faDoorOpen}
          isDisabled={isDisabled}
          onPress={leaveGarage}
        />
        {isAdmin && (
          <ActionRow
            label="Delete garage"
            icon={faTrashCan}
            isDestructive
            isDisabled={isDisabled}
            onPress={deleteGarage}
          />
        )}
      </RowGroup>
    </Section>
  );
}

export function SettingsScreen({ navigation }) {
  const { garage } = useGarage();
  const offlineReason = useOfflineReason('Changing your account or the garage');
  const isDisabled = Boolean(offlineReason);
  useAccountRefresh();

  return (
    <Screen header={<Header leading="back" title="Settings" />}>
      <ScrollBody>
        <Notice message={offlineReason} />
        <AccountSettings isDisabled={isDisabled} />
        {garage && <GarageSettings isDisabled={isDisabled} />}
        <Section title="Pitcart">
          <RowGroup>
            <SignOutRow />
            <ActionRow
              label="Delete account"
              icon={faUserXmark}
              isDestructive
              trailing={<Chevron />}
              isDisabled={isDisabled}
              onPress={() => navigation.navigate('DeleteAccount')}
            />
          </RowGroup>
        </Section>
      </ScrollBody>
    </Screen>
  );
}
