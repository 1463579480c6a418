export const RADIUS = { field: 12, button: 14, card: 16, sheet: 24, pill: 999 };

export const SCREEN_PADDING = 16;

export const MIN_TOUCH_SIZE = 44;

export const FONT_FAMILY = {
  display: 'BarlowCondensed_700Bold',
  wordmark: 'BarlowCondensed_800ExtraBold_Italic',
  regular: 'Inter_400Regular',
  strong: 'Inter_600SemiBold',
};

const { display, regular, strong } = FONT_FAMILY;

export const TEXT_STYLES = {
  hero: { fontFamily: display, fontSize: 36, lineHeight: 40, textTransform: 'uppercase' },
  title: { fontFamily: display, fontSize: 28, lineHeight: 32, textTransform: 'uppercase' },
  largeFigure: { fontFamily: display, fontSize: 64, lineHeight: 70 },
  figure: { fontFamily: display, fontSize: 24, lineHeight: 28 },
  // Nested in a figure. Android applies a nested line height to the whole line, so they must match.
  figureUnit: { fontFamily: regular, fontSize: 14, lineHeight: 28 },
  body: { fontFamily: regular, fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontFamily: strong, fontSize: 16, lineHeight: 22 },
  secondary: { fontFamily: regular, fontSize: 14, lineHeight: 20 },
  secondaryStrong: { fontFamily: strong, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: strong, fontSize: 12, lineHeight: 16 },
  label: {
    fontFamily: strong,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.6,
    textTransform: 'uppercase',
  },
};

export const FLOATING_SHADOW = '0 4px 14px rgba(0, 0, 0, 0.28)';
