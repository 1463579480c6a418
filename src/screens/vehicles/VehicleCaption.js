import { Column, Row } from '../../components/ui/Flex.js';
import { Text } from '../../components/ui/Text.js';
import {
  formatInteger,
  getVehicleDescription,
  getVehicleName,
  joinDetails,
} from '../../domain/format.js';
import { useIsCompact } from '../../hooks/useIsCompact.js';

const MAX_SHORT_NAME_LENGTH = 22;

const hasLongName = (vehicle) => getVehicleName(vehicle).length > MAX_SHORT_NAME_LENGTH;

/** True when VehicleCaption puts its `children` under the name instead of beside it. */
export function useIsCaptionStacked(vehicle) {
  return useIsCompact() || hasLongName(vehicle);
}

export function MileageFigure({ vehicle }) {
  return (
    <Text variant="figure" color="onHeader" style={{ flexShrink: 0 }}>
      {formatInteger(vehicle.mileage)}
      <Text variant="figureUnit" color="onHeaderMuted">
        {` ${vehicle.mileageUnit}`}
      </Text>
    </Text>
  );
}

/** The name and description under a vehicle's image. `children` sit beside them where they fit. */
export function VehicleCaption({ vehicle, nameVariant = 'title', children }) {
  const name = getVehicleName(vehicle);
  const isNameLong = hasLongName(vehicle);
  const isStacked = useIsCaptionStacked(vehicle);

  return (
    <Row
      shouldWrap={isStacked}
      style={{ columnGap: 12, paddingHorizontal: 18, paddingTop: 10, paddingBottom: 14 }}
    >
      <Column style={isStacked ? { width: '100%' } : { flex: 1 }}>
        <Text variant={isNameLong ? 'title' : nameVariant} color="onHeader" numberOfLines={3}>
          {name}
        </Text>
        <Text variant="secondary" color="onHeaderMuted" numberOfLines={3}>
          {joinDetails(getVehicleDescription(vehicle), vehicle.class)}
        </Text>
      </Column>
      {children}
    </Row>
  );
}
