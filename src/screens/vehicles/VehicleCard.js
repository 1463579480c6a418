import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import { styled } from 'styled-components/native';

import { Badge, BadgeRow } from '../../components/ui/Badge.js';
import { PendingBadge } from '../../components/ui/PendingBadge.js';
import { Touchable } from '../../components/ui/Touchable.js';
import { VehicleImage } from '../../components/vehicles/VehicleImage.js';
import { formatCount } from '../../domain/format.js';
import { isPartNeeded } from '../../domain/stock.js';
import { useRecordsBy } from '../../hooks/useRecordsBy.js';
import { RADIUS } from '../../theme/tokens.js';
import { VehicleTaskBadge } from '../tasks/VehicleTaskBadge.js';
import { MileageFigure, VehicleCaption } from './VehicleCaption.js';

const Frame = styled(Touchable)`
  overflow: hidden;
  margin-bottom: 12px;
  border-radius: ${RADIUS.sheet}px;
  background-color: ${({ theme }) => theme.colors.header};
`;

const BadgeOverlay = styled.View`
  position: absolute;
  top: 11px;
  left: 14px;
  right: 14px;
`;

export function VehicleCard({ vehicle }) {
  const navigation = useNavigation();
  const parts = useRecordsBy('parts', 'vehicleId', vehicle.id);
  const neededCount = useMemo(() => parts.filter(isPartNeeded).length, [parts]);

  return (
    <Frame onPress={() => navigation.navigate('Vehicle', { vehicleId: vehicle.id })}>
      <VehicleImage vehicle={vehicle} style={{ aspectRatio: vehicle.coverPhotoId ? 1.8 : 2.26 }} />
      <VehicleCaption vehicle={vehicle}>
        <MileageFigure vehicle={vehicle} />
      </VehicleCaption>
      <BadgeOverlay>
        <BadgeRow>
          <VehicleTaskBadge vehicle={vehicle} />
          {neededCount > 0 && (
            <Badge label={`${formatCount(neededCount, 'part')} needed`} tone="warning" />
          )}
          <PendingBadge id={vehicle.id} />
        </BadgeRow>
      </BadgeOverlay>
    </Frame>
  );
}
