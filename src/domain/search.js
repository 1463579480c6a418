const PRINTABLE_ASCII = /^[ -~\n\r\t]*$/;
const NONSPACING_MARKS = /\p{Mn}/gu;

// Unicode decomposition leaves these alone, but a plain keyboard does not produce them.
const FOLDED_CHARACTERS = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ħ: 'h',
  ı: 'i',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};
const FOLDED_CHARACTER = new RegExp(`[${Object.keys(FOLDED_CHARACTERS).join('')}]`, 'g');

/** Removes case and accents in any script. */
export function normalizeSearchText(text) {
  if (PRINTABLE_ASCII.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(NONSPACING_MARKS, '')
    .replace(FOLDED_CHARACTER, (character) => FOLDED_CHARACTERS[character]);
}

/** Returns a predicate over normalized text: true when it has every word of `query`, in any order. */
export function createSearchMatcher(query) {
  const words = normalizeSearchText(query).split(/\s+/).filter(Boolean);
  return (normalizedText) => words.every((word) => normalizedText.includes(word));
}
