import { faChevronDown } from '@fortawesome/free-solid-svg-icons/faChevronDown';
import { useNavigation } from '@react-navigation/native';
import { styled } from 'styled-components/native';

import { getNumberedVehicleName, getVehicleName } from '../../domain/format.js';
import { MIN_TOUCH_SIZE, RADIUS } from '../../theme/tokens.js';
import { Header } from '../layout/Header.js';
import { Row } from '../ui/Flex.js';
import { Icon } from '../ui/Icon.js';
import { Text } from '../ui/Text.js';
import { Touchable } from '../ui/Touchable.js';
import { useChooseVehicle } from './useChooseVehicle.js';

const Pill = styled.View`
  flex-direction: row;
  align-items: center;
  gap: 6px;
  min-height: 40px;
  padding: 0 14px;
  border-radius: ${RADIUS.pill}px;
  background-color: ${({ theme }) => theme.colors.headerRaised};
`;

const CENTERED = { alignSelf: 'center', justifyContent: 'center', maxWidth: '100%' };

/** The header pill that opens the list of vehicles. `selectedId` is null outside a vehicle. */
export function VehicleSwitcher({ label, selectedId, onSelect, children }) {
  const chooseVehicle = useChooseVehicle();

  async function switchVehicle() {
    const vehicleId = await chooseVehicle({ title: 'Switch vehicle', selectedId });
    if (vehicleId) onSelect(vehicleId);
  }

  return (
    <Touchable label={label} onPress={switchVehicle} style={CENTERED}>
      <Pill>
        {children}
        <Icon icon={faChevronDown} size={12} color="onHeaderMuted" />
      </Pill>
    </Touchable>
  );
}

/** The Header of each vehicle screen. Switching changes the stack's route, so a tab stays. */
export function VehicleHeader({ vehicle, actions, children }) {
  const navigation = useNavigation();

  const stackNavigation = navigation.getParent() ?? navigation;
  const switcher = (
    <VehicleSwitcher
      label={`Switch vehicle: ${getVehicleName(vehicle)}`}
      selectedId={vehicle.id}
      onSelect={(vehicleId) => stackNavigation.setParams({ vehicleId, screen: undefined })}
    >
      <Text variant="bodyStrong" color="onHeader" numberOfLines={1}>
        {getNumberedVehicleName(vehicle)}
      </Text>
    </VehicleSwitcher>
  );

  return (
    <Header
      leading="back"
      titleControl={switcher}
      actions={
        <Row gap={4} style={{ minWidth: MIN_TOUCH_SIZE }}>
          {actions}
        </Row>
      }
    >
      {children}
    </Header>
  );
}
