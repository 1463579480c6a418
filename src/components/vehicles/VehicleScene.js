import { View } from 'react-native';

import { useColors } from '../../hooks/useColors.js';
import { Stripes } from '../ui/Stripes.js';
import { VehicleDrawing } from './VehicleDrawing.js';

const DRAWING_AREA = { position: 'absolute', top: '10%', bottom: '6%' };

/**
 * A vehicle's drawing in front of the two slanted stripes. `style` gives its size, and `inset` is
 * the room at each side of the drawing.
 */
export function VehicleScene({ vehicle, background = 'headerRaised', inset = '13%', style }) {
  const colors = useColors();
  const { bodyStyle, paintColor, raceNumber } = vehicle;

  return (
    <View aria-hidden style={[{ overflow: 'hidden', backgroundColor: colors[background] }, style]}>
      <Stripes />
      <View style={[DRAWING_AREA, { left: inset, right: inset }]}>
        <VehicleDrawing bodyStyle={bodyStyle} paintColor={paintColor} raceNumber={raceNumber} />
      </View>
    </View>
  );
}
