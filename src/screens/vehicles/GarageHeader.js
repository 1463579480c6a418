import { faCarSide } from '@fortawesome/free-solid-svg-icons/faCarSide';
import { faChevronDown } from '@fortawesome/free-solid-svg-icons/faChevronDown';
import { useNavigation } from '@react-navigation/native';

import { AccountButtons } from '../../components/layout/AccountButtons.js';
import { Header } from '../../components/layout/Header.js';
import { Dot } from '../../components/ui/Dot.js';
import { Icon } from '../../components/ui/Icon.js';
import { Text } from '../../components/ui/Text.js';
import { Touchable } from '../../components/ui/Touchable.js';
import { VehicleSwitcher } from '../../components/vehicles/VehicleHeader.js';
import { useGarage } from '../../hooks/useGarage.js';
import { useGarages } from '../../hooks/useGarages.js';
import { useVehicles } from '../../hooks/useVehicles.js';

function GaragePickerButton() {
  const navigation = useNavigation();
  const { garage } = useGarage();
  const hasInvite = useGarages().invites.length > 0;

  return (
    <Touchable
      label={`Switch garage: ${garage?.name}${hasInvite ? ', invitation waiting' : ''}`}
      onPress={() => navigation.navigate('GaragePicker')}
      style={{ flexDirection: 'row', alignItems: 'center', gap: 6 }}
    >
      <Text variant="title" color="onHeader" numberOfLines={1}>
        {garage?.name}
      </Text>
      <Icon icon={faChevronDown} size={14} color="onHeaderMuted" />
      {hasInvite && <Dot />}
    </Touchable>
  );
}

export function GarageHeader() {
  const navigation = useNavigation();
  const { activeVehicles } = useVehicles();

  return (
    <Header
      titleControl={<GaragePickerButton />}
      actions={
        <>
          {activeVehicles.length > 0 && (
            <VehicleSwitcher
              label="Switch vehicle"
              selectedId={null}
              onSelect={(vehicleId) => navigation.navigate('Vehicle', { vehicleId })}
            >
              <Icon icon={faCarSide} size={20} color="onHeader" />
            </VehicleSwitcher>
          )}
          <AccountButtons />
        </>
      }
    />
  );
}
