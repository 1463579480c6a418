import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useColors } from '../../hooks/useColors.js';
import { VehicleDrawing } from './VehicleDrawing.js';

const STRIPES = 'M68 0 H81 L58 100 H45 Z M94 0 H99 L76 100 H71 Z';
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
      <View style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
          <Path d={STRIPES} fill={colors.onHeader} opacity={0.06} />
        </Svg>
      </View>
      <View style={[DRAWING_AREA, { left: inset, right: inset }]}>
        <VehicleDrawing bodyStyle={bodyStyle} paintColor={paintColor} raceNumber={raceNumber} />
      </View>
    </View>
  );
}
