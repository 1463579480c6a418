import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useColors } from '../../hooks/useColors.js';

const STRIPES_PATH = 'M68 0 H81 L58 100 H45 Z M94 0 H99 L76 100 H71 Z';

/** The livery's two slanted stripes, stretched behind the other children of a green parent. */
export function Stripes() {
  const colors = useColors();
  return (
    <View aria-hidden pointerEvents="none" style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="none">
        <Path d={STRIPES_PATH} fill={colors.onHeader} opacity={0.06} />
      </Svg>
    </View>
  );
}
