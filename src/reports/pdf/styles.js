import { LIGHT_COLORS } from '../../theme/colors.js';

export const COLORS = LIGHT_COLORS;

/** US Letter, in points. `y` grows downward from the top edge, as in all PDF modules here. */
export const PAGE = { width: 612, height: 792 };
export const CONTENT = { left: 48, right: 564, width: 516, top: 78, bottom: 734 };

function defineStyle(typefaceName, size, lineHeight, color) {
  return { typefaceName, size, lineHeight, color };
}

export const TEXT = {
  coverTitle: defineStyle('display', 50, 50, COLORS.onHeader),
  coverSubtitle: defineStyle('regular', 14, 22, COLORS.onHeaderMuted),
  coverLabel: defineStyle('strong', 9, 13, COLORS.accent),
  coverDetail: defineStyle('regular', 9, 13, COLORS.onHeaderMuted),
  wordmark: defineStyle('wordmark', 26, 26, COLORS.onHeader),
  heading: defineStyle('display', 22, 24, COLORS.header),
  subheading: defineStyle('display', 14, 16, COLORS.header),
  figure: defineStyle('display', 22, 25, COLORS.text),
  label: defineStyle('strong', 7, 11, COLORS.textMuted),
  columnTitle: defineStyle('strong', 7, 10, COLORS.onHeader),
  body: defineStyle('regular', 9, 13, COLORS.text),
  strong: defineStyle('strong', 9, 13, COLORS.text),
  muted: defineStyle('regular', 9, 13, COLORS.textMuted),
  small: defineStyle('regular', 8, 11.5, COLORS.text),
  detail: defineStyle('regular', 8, 11.5, COLORS.textMuted),
  tag: defineStyle('strong', 8, 11.5, COLORS.link),
  success: defineStyle('strong', 8, 11.5, COLORS.success),
  warning: defineStyle('strong', 8, 11.5, COLORS.warning),
  danger: defineStyle('strong', 8, 11.5, COLORS.danger),
};
