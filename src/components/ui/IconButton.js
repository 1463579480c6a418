import { View } from 'react-native';

import { useColors } from '../../hooks/useColors.js';
import { Dot } from './Dot.js';
import { Icon } from './Icon.js';
import { Touchable } from './Touchable.js';

const VARIANTS = {
  header: { fill: 'headerRaised', content: 'onHeader' },
  accent: { fill: 'accent', content: 'onAccent' },
  plain: { content: 'textMuted' },
};

const CENTERED = { alignItems: 'center', justifyContent: 'center' };
const TOP_RIGHT = { position: 'absolute', top: 1, right: 1 };

export function IconButton({ icon, variant = 'header', size = 40, hasDot, ...touchableProps }) {
  const colors = useColors();
  const { fill, content } = VARIANTS[variant];
  const circle = { width: size, height: size, borderRadius: size / 2 };

  return (
    <Touchable style={CENTERED} {...touchableProps}>
      <View style={[CENTERED, circle, { backgroundColor: colors[fill] }]}>
        <Icon icon={icon} size={Math.round(size * 0.42)} color={content} />
      </View>
      {hasDot && <Dot style={TOP_RIGHT} />}
    </Touchable>
  );
}
