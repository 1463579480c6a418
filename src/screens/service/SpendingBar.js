import { View } from 'react-native';

import { useColors } from '../../hooks/useColors.js';

const MIN_BAR_HEIGHT = 4;

/** One bar of a chart of `rows`. The row with the highest total is `maxHeight` points high. */
export function SpendingBar({ row, rows, maxHeight, isHighlighted }) {
  const colors = useColors();
  const total = Number(row.total);
  const fraction = total && total / Math.max(...rows.map((other) => Number(other.total)));
  const restingColor = total > 0 ? colors.link : colors.border;

  return (
    <View
      style={{
        width: '100%',
        maxWidth: 40,
        height: Math.max(MIN_BAR_HEIGHT, fraction * maxHeight),
        borderRadius: 3,
        backgroundColor: isHighlighted ? colors.accent : restingColor,
      }}
    />
  );
}
