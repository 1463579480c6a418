import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';
import { faGear } from '@fortawesome/free-solid-svg-icons/faGear';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { faWarehouse } from '@fortawesome/free-solid-svg-icons/faWarehouse';
import { useNavigation } from '@react-navigation/native';

import { Header } from '../../components/layout/Header.js';
import { Screen } from '../../components/layout/Screen.js';
import { ScrollBody } from '../../components/layout/ScrollBody.js';
import { SyncBanner } from '../../components/layout/SyncBanner.js';
import { EmptyState } from '../../components/states/EmptyState.js';
import { ErrorState } from '../../components/states/ErrorState.js';
import { ListSkeleton } from '../../components/states/Skeleton.js';
import { Badge } from '../../components/ui/Badge.js';
import { Button } from '../../components/ui/Button.js';
import { IconButton } from '../../components/ui/IconButton.js';
import { Notice } from '../../components/ui/Notice.js';
import { RoleBadge } from '../../components/ui/RoleBadge.js';
import { TextButton } from '../../components/ui/TextButton.js';
import { Touchable } from '../../components/ui/Touchable.js';
import { formatCount, joinDetails } from '../../domain/format.js';
import { useAccountRefresh } from '../../hooks/useAccountRefresh.js';
import { useExclusiveAction } from '../../hooks/useExclusiveAction.js';
import { useGarages } from '../../hooks/useGarages.js';
import { useOfflineReason } from '../../hooks/useOfflineReason.js';
import { useRuntime } from '../../hooks/useRuntime.js';
import { useSession } from '../../hooks/useSession.js';
import { useToast } from '../../hooks/useToast.js';
import { GarageCard } from './GarageCard.js';
import { InvitationCard } from './InvitationCard.js';

function GarageButton({ garage }) {
  const navigation = useNavigation();
  const { account } = useRuntime();
  const { runAction } = useExclusiveAction();
  const isOpen = useSession().garageId === garage.id;
  const openGarage = () => (isOpen ? navigation.goBack() : account.openGarage(garage.id));

  return (
    <Touchable onPress={() => runAction(openGarage)}>
      <GarageCard
        name={garage.name}
        details={joinDetails(
          formatCount(garage.vehicleCount, 'vehicle'),
          formatCount(garage.memberCount, 'member'),
        )}
        badges={
          <>
            <RoleBadge memberRole={garage.role} />
            {isOpen && <Badge label="Open now" icon={faCheck} tone="warning" />}
          </>
        }
      />
    </Touchable>
  );
}

function PickerActions({ variant }) {
  const navigation = useNavigation();
  const { account } = useRuntime();
  const { runAction } = useExclusiveAction();
  const showToast = useToast();
  const offlineReason = useOfflineReason('Creating a garage');

  async function checkInvitations() {
    await account.refreshAccount();
    showToast({ message: 'Up to date' });
  }

  return (
    <>
      <Notice message={offlineReason} />
      <Button
        label="Create garage"
        variant={variant}
        icon={faPlus}
        isDisabled={Boolean(offlineReason)}
        onPress={() => navigation.navigate('GarageForm')}
      />
      <TextButton
        label={offlineReason ? 'Try again' : 'Check for invitations'}
        onPress={() => runAction(checkInvitations)}
      />
    </>
  );
}

function GarageList({ onRetry }) {
  const { garages, invites, status } = useGarages();

  if (garages.length + invites.length > 0) {
    return (
      <ScrollBody>
        {invites.map((invite) => (
          <InvitationCard key={invite.id} invite={invite} />
        ))}
        {garages.map((garage) => (
          <GarageButton key={garage.id} garage={garage} />
        ))}
        <PickerActions variant="secondary" />
      </ScrollBody>
    );
  }
  if (status === 'loading') return <ListSkeleton />;
  if (status === 'error') {
    return (
      <ErrorState
        message="Your garages could not be fetched. They are safe on the server."
        onRetry={onRetry}
      />
    );
  }
  return (
    <EmptyState
      icon={faWarehouse}
      title="Create your first garage"
      message="A garage holds vehicles, parts and tasks, for you alone or for a whole team."
    >
      <PickerActions />
    </EmptyState>
  );
}

export function GaragePickerScreen({ navigation }) {
  const { garageId } = useSession();
  const refreshAccount = useAccountRefresh();
  const settingsButton = (
    <IconButton icon={faGear} label="Settings" onPress={() => navigation.navigate('Settings')} />
  );

  return (
    <Screen
      header={<Header leading={garageId && 'back'} title="Your garages" actions={settingsButton} />}
    >
      <SyncBanner />
      <GarageList onRetry={refreshAccount} />
    </Screen>
  );
}
