import { normalizeSearchText } from '../search.js';

// Only a leading count is a quantity: "Bolt M8 x 30" and "2 x 4 blocks" are names.
const LEADING_QUANTITY = /^([1-9]\d*) ?[x×] (\D.*)$/i;

function findOnlyPart(parts, text) {
  const normalizedText = normalizeSearchText(text);
  const matches = parts.filter((part) =>
    [part.name, part.partNumber].some(
      (value) => value && normalizeSearchText(value) === normalizedText,
    ),
  );
  return matches.length === 1 ? matches[0] : null;
}

/**
 * Reads one typed line, such as "4x Oil filter", as `{ name, qty, partId }`. It links to a part
 * when exactly one has that name or part number.
 */
export function parseQuickAdd(text, parts) {
  const line = text.trim().replace(/\s+/g, ' ');
  const [, qty = '1', name = line] = LEADING_QUANTITY.exec(line) ?? [];
  const part = findOnlyPart(parts, name);
  return { name: part?.name ?? name, qty, partId: part?.id ?? null };
}
