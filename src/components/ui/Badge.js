import { View } from 'react-native';

import { useColors } from '../../hooks/useColors.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';

const PILL = {
  flexDirection: 'row',
  alignItems: 'center',
  gap: 5,
  maxWidth: '100%',
  paddingHorizontal: 9,
  paddingVertical: 4,
  // The margin spaces wrapped badges, so that a BadgeRow without badges takes no room.
  marginVertical: 3,
  borderRadius: 12,
};

const WRAPPING_ROW = { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 };

/** `tone` is neutral, success, warning, danger or info. */
export function Badge({ label, icon, tone = 'neutral' }) {
  const colors = useColors();
  return (
    <View style={[PILL, { backgroundColor: colors[`${tone}Background`] }]}>
      {icon && <Icon icon={icon} size={12} color={tone} />}
      <Text variant="caption" color={tone}>
        {label}
      </Text>
    </View>
  );
}

export function BadgeRow({ justify, children }) {
  return <View style={[WRAPPING_ROW, { justifyContent: justify }]}>{children}</View>;
}
