import { FontAwesomeIcon } from '@fortawesome/react-native-fontawesome';
import { memo } from 'react';
import { View } from 'react-native';

import { useColors } from '../../hooks/useColors.js';

/** Decorative: the control or text beside an icon carries its meaning. */
export const Icon = memo(function Icon({ icon, size = 16, color = 'text' }) {
  const colors = useColors();
  return (
    <View aria-hidden>
      <FontAwesomeIcon icon={icon} size={size} color={colors[color]} />
    </View>
  );
});
