// Field schemas take what a form holds and output what the API takes. An optional field outputs
// null when it is blank, and stays absent when the form does not have it.

import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import * as v from 'valibot';

import { MAX_LIST_LENGTH, MAX_NAME_LENGTH, MAX_NOTES_LENGTH } from '../limits.js';

const DATE_PATTERN = /^(19|[2-9]\d)\d{2}-\d{2}-\d{2}$/;

/** Outputs a form value as trimmed text; null and undefined become ''. */
export const trimmedTextField = v.pipe(
  v.nullish(v.union([v.string(), v.number()]), ''),
  v.transform((value) => String(value).trim()),
);

function defineText(maxLength) {
  return v.pipe(
    trimmedTextField,
    v.check(
      (text) => text.length <= maxLength || countCharacters(text) <= maxLength,
      `Use at most ${maxLength.toLocaleString('en-US')} characters.`,
    ),
    v.excludes('\0', "This text has a hidden character that can't be saved. Type it again."),
  );
}

/** Counts code points, as the server does; `text.length` counts an emoji twice. */
export function countCharacters(text) {
  return Array.from(text).length;
}

/** Makes a text `schema` optional, with null for blank text. */
export function allowBlank(schema) {
  return v.optional(
    v.pipe(
      schema,
      v.transform((text) => text || null),
    ),
  );
}

export function defineRequiredText(requiredMessage, maxLength = MAX_NAME_LENGTH) {
  return v.pipe(defineText(maxLength), v.nonEmpty(requiredMessage));
}

export function defineOptionalText(maxLength = MAX_NAME_LENGTH) {
  return allowBlank(defineText(maxLength));
}

/** A pipe action that bounds an array at MAX_LIST_LENGTH. */
export function limitListLength(pluralNoun) {
  return v.maxLength(MAX_LIST_LENGTH, `Use at most ${MAX_LIST_LENGTH} ${pluralNoun}.`);
}

const dateText = v.pipe(
  trimmedTextField,
  v.check(
    (text) => text === '' || (DATE_PATTERN.test(text) && isValid(parseISO(text))),
    'Choose a real date, in 1900 or later.',
  ),
);

export const requiredDateField = v.pipe(dateText, v.nonEmpty('Choose a date.'));
export const optionalDateField = allowBlank(dateText);
export const optionalIdField = allowBlank(trimmedTextField);
export const optionalFlagField = v.optional(v.boolean());
export const notesField = defineOptionalText(MAX_NOTES_LENGTH);
