import { styled } from 'styled-components/native';

import { Text } from '../../components/ui/Text.js';
import { Touchable } from '../../components/ui/Touchable.js';
import { VehicleImage } from '../../components/vehicles/VehicleImage.js';
import { formatMileage } from '../../domain/format.js';
import { useGarage } from '../../hooks/useGarage.js';
import { useSheets } from '../../hooks/useSheets.js';
import { SCREEN_PADDING } from '../../theme/tokens.js';
import { MileageSheet } from './MileageSheet.js';
import { MileageFigure, useIsCaptionStacked, VehicleCaption } from './VehicleCaption.js';

// Cancels the ScrollBody's padding, so that the hero continues the header.
const Band = styled.View`
  margin: -${SCREEN_PADDING}px -${SCREEN_PADDING}px 4px;
  background-color: ${({ theme }) => theme.colors.header};
`;

const COLUMN_LAYOUT = { alignItems: 'flex-end' };
const ROW_LAYOUT = {
  flex: 1,
  flexDirection: 'row',
  flexWrap: 'wrap',
  alignContent: 'center',
  alignItems: 'center',
  justifyContent: 'space-between',
};

function UpdateMileageButton({ vehicle }) {
  const { openSheet } = useSheets();
  const isStacked = useIsCaptionStacked(vehicle);
  return (
    <Touchable
      label={`Update mileage: ${formatMileage(vehicle.mileage, vehicle.mileageUnit)}`}
      onPress={() => openSheet(MileageSheet, { vehicle })}
      style={isStacked ? ROW_LAYOUT : COLUMN_LAYOUT}
    >
      <MileageFigure vehicle={vehicle} />
      <Text variant="secondaryStrong" color="accent">
        Update
      </Text>
    </Touchable>
  );
}

export function VehicleHero({ vehicle }) {
  const { canEdit } = useGarage();
  return (
    <Band>
      <VehicleImage
        vehicle={vehicle}
        background="header"
        inset="6%"
        style={{ aspectRatio: vehicle.coverPhotoId ? 1.6 : 2.7 }}
      />
      <VehicleCaption vehicle={vehicle} nameVariant="hero">
        {canEdit ? <UpdateMileageButton vehicle={vehicle} /> : <MileageFigure vehicle={vehicle} />}
      </VehicleCaption>
    </Band>
  );
}
