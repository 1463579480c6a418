import { createTypeface, normalizeText } from './typeface.js';
import { wrapText } from './wrapText.js';

const SHRINK_FACTOR = 0.9;
const MIN_FONT_SIZE = 5;

/**
 * Turns text into lines of `{ text, width, style, typeface }` for a canvas to draw.
 *
 * @param {Record<string, import('pdf-lib').PDFFont>} fonts by a style's `typefaceName`
 */
export function createTypesetter(fonts) {
  const typefaces = Object.fromEntries(
    Object.entries(fonts).map(([name, font]) => [name, createTypeface(font)]),
  );

  // Barlow Condensed has no Cyrillic or Greek, and lacks some currency signs.
  function selectTypeface(text, { typefaceName }) {
    const isUnsupported = typefaceName === 'display' && !typefaces.display.hasGlyphs(text);
    return isUnsupported ? typefaces.strong : typefaces[typefaceName];
  }

  function wrapLines(text, style, maxWidth = Infinity) {
    const normalizedText = normalizeText(text);
    const typeface = selectTypeface(normalizedText, style);
    const measureText = (fragment) => typeface.measureText(fragment, style.size);
    return wrapText(normalizedText, maxWidth, measureText).map((line) => ({
      text: line.text,
      width: line.width,
      style,
      typeface,
    }));
  }

  /** Reduces the font size until the whole text fits in the box. */
  function fitLines(text, style, { width, height }) {
    const lines = wrapLines(text, style, width);
    if (measureHeight(lines) <= height || style.size <= MIN_FONT_SIZE) return lines;
    const size = style.size * SHRINK_FACTOR;
    const lineHeight = style.lineHeight * SHRINK_FACTOR;
    return fitLines(text, { ...style, size, lineHeight }, { width, height });
  }

  return { wrapLines, fitLines };
}

export function measureHeight(lines) {
  return lines.reduce((height, line) => height + line.style.lineHeight, 0);
}
