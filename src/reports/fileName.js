// At 4 bytes a character, the whole name stays below the 255 bytes that file systems allow.
const MAX_TITLE_LENGTH = 50;

/** Keeps only letters and digits, in any script, so the name is valid in a path and in a URI. */
export function buildFileName({ title, date, extension }) {
  const shortTitle = Array.from(title.normalize('NFC')).slice(0, MAX_TITLE_LENGTH).join('');
  const words = shortTitle.replace(/['’]/g, '').match(/[\p{L}\p{N}][\p{L}\p{M}\p{N}]*/gu) ?? [];
  return `${[...words, 'report', date].join('-')}.${extension}`;
}
