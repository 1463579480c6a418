import { View } from 'react-native';

import { useColors } from '../../hooks/useColors.js';

const BAR = { height: 6, borderRadius: 3 };

/** `fraction` is clamped to 0..1. */
export function ProgressBar({ label, fraction, color = 'success', trackColor = 'border', width }) {
  const colors = useColors();
  const percent = Math.round(Math.min(1, Math.max(0, fraction)) * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[BAR, { width, backgroundColor: colors[trackColor] }]}
    >
      <View style={[BAR, { width: `${percent}%`, backgroundColor: colors[color] }]} />
    </View>
  );
}
