import { useNavigation } from '@react-navigation/native';

import { getVehicleDescription, getVehicleName } from '../../domain/format.js';
import { Chevron, ListRow } from '../cards/ListRow.js';
import { PendingBadgeRow } from '../ui/PendingBadge.js';
import { VehicleThumbnail } from './VehicleImage.js';

/** A row that opens the vehicle. */
export function VehicleRow({ vehicle }) {
  const navigation = useNavigation();
  return (
    <ListRow
      title={getVehicleName(vehicle)}
      subtitle={getVehicleDescription(vehicle)}
      maxLines={2}
      leading={<VehicleThumbnail vehicle={vehicle} />}
      trailing={<Chevron />}
      onPress={() => navigation.navigate('Vehicle', { vehicleId: vehicle.id })}
    >
      <PendingBadgeRow id={vehicle.id} />
    </ListRow>
  );
}
