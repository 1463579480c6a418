import { Text as NativeText } from 'react-native';

import { useColors } from '../../hooks/useColors.js';
import { FONT_FAMILY, TEXT_STYLES } from '../../theme/tokens.js';

const MUTED_VARIANTS = ['secondary', 'label'];

// Display type starts at 24 pt, so it needs less enlargement than body text to be as legible.
const MAX_DISPLAY_SCALE = 1.4;
const MAX_BODY_SCALE = 2;

/** `variant` is a key of TEXT_STYLES and `color` a key of the theme's colors. */
export function Text({ variant = 'body', color, align, style, ...textProps }) {
  const colors = useColors();
  const textStyle = TEXT_STYLES[variant];
  const colorName = color ?? (MUTED_VARIANTS.includes(variant) ? 'textMuted' : 'text');
  const isDisplay = textStyle.fontFamily === FONT_FAMILY.display;

  return (
    <NativeText
      maxFontSizeMultiplier={isDisplay ? MAX_DISPLAY_SCALE : MAX_BODY_SCALE}
      style={[
        textStyle,
        { color: colors[colorName], textAlign: align, flexShrink: 1, maxWidth: '100%' },
        style,
      ]}
      {...textProps}
    />
  );
}
