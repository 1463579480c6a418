import { PDFHexString } from './pdfLib.js';

const REPLACEMENT_CHARACTER = '□';
const LINE_BREAKS = /\r\n?|[\u2028\u2029]/g;
const HORIZONTAL_SPACES = /[^\S\n\u00A0]/g;
const INVISIBLE_CHARACTERS = /(?!\n)[\p{Cc}\p{Cf}\p{Variation_Selector}]/gu;

/** Composes accents, unifies white space and removes characters that have no visible form. */
export function normalizeText(text) {
  return text
    .normalize('NFC')
    .replace(LINE_BREAKS, '\n')
    .replace(HORIZONTAL_SPACES, ' ')
    .replace(INVISIBLE_CHARACTERS, '');
}

/**
 * Measures and encodes text with a cache per character. pdf-lib's own text functions shape each
 * string again, which is some 50 times slower on Hermes.
 *
 * @param {import('pdf-lib').PDFFont} font
 */
export function createTypeface(font) {
  const codePoints = new Set(font.getCharacterSet());
  const glyphCache = new Map();

  const hasGlyph = (character) => codePoints.has(character.codePointAt(0));

  function getGlyph(character) {
    let glyph = glyphCache.get(character);
    if (!glyph) {
      const printable = hasGlyph(character) ? character : REPLACEMENT_CHARACTER;
      glyph = {
        code: font.encodeText(printable).asString(),
        width: font.widthOfTextAtSize(printable, 1),
      };
      glyphCache.set(character, glyph);
    }
    return glyph;
  }

  return {
    font,

    hasGlyphs: (text) => Array.from(text).every(hasGlyph),

    measureText(text, size) {
      let width = 0;
      for (const character of text) width += getGlyph(character).width;
      return width * size;
    },

    encodeText(text) {
      let codes = '';
      for (const character of text) codes += getGlyph(character).code;
      return PDFHexString.of(codes);
    },
  };
}
