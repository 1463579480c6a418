const LIST_MARKER = /^(?:[-*•–☐□✓]\s+|\d+[.)]\s+)?(?:\[[ xX]?\]\s*)?/;

/** Splits pasted text into steps, without blank lines, bullets, numbering and tick boxes. */
export function parseStepLines(text) {
  return text
    .split(/[\r\n\u2028]+/)
    .map((line) => line.trim().replace(LIST_MARKER, ''))
    .filter(Boolean);
}
