import * as v from 'valibot';

import { DECIMAL_LIMIT, MAX_DECIMAL_PLACES, MAX_MILEAGE } from '../limits.js';
import { parseDecimalText, parseIntegerText } from '../numbers.js';
import { trimmedTextField } from './fields.js';

function describeParseError(error, text) {
  if (error === 'fractional') return 'Enter a whole number.';
  if (error === 'invalid') return 'Enter a number.';
  return `That could mean two things. Type ${text.replace(',', '')}, or ${text}0 for decimals.`;
}

/** Blank text is an issue when there is a `requiredMessage`, and otherwise outputs `blankValue`. */
function defineNumber(parseText, findRangeMessage, { requiredMessage, blankValue = null }) {
  const schema = v.pipe(
    trimmedTextField,
    v.rawTransform(({ dataset: { value: text }, addIssue }) => {
      if (text === '') {
        if (requiredMessage) addIssue({ message: requiredMessage });
        return blankValue;
      }
      const { value, error } = parseText(text);
      const message = error ? describeParseError(error, text) : findRangeMessage(value);
      if (message) addIssue({ message });
      return value;
    }),
  );
  return requiredMessage ? schema : v.optional(schema);
}

/**
 * Returns the users' message for a normalized decimal that the API would refuse, or null.
 *
 * @param {string} value
 * @param {'nonNegative' | 'positive' | 'any'} [sign]
 */
export function findDecimalMessage(value, sign = 'nonNegative') {
  if (value.split('.')[1]?.length > MAX_DECIMAL_PLACES) {
    return `Use at most ${MAX_DECIMAL_PLACES} decimal places.`;
  }
  const number = Number(value);
  if (sign === 'positive' && number <= 0) return 'Enter more than 0.';
  if (sign === 'nonNegative' && number < 0) return 'Enter 0 or more.';
  if (Math.abs(number) >= DECIMAL_LIMIT) {
    return `Enter less than ${DECIMAL_LIMIT.toLocaleString('en-US')}.`;
  }
  return null;
}

/** Outputs a normalized decimal string. */
export function defineDecimal({ sign, ...options } = {}) {
  return defineNumber(parseDecimalText, (value) => findDecimalMessage(value, sign), options);
}

/** Outputs a number from `min` to `max`, inclusive. The default range is that of a mileage. */
export function defineInteger({ min = 0, max = MAX_MILEAGE, ...options } = {}) {
  const findRangeMessage = (value) =>
    value < min || value > max
      ? `Enter a number between ${min} and ${max.toLocaleString('en-US')}.`
      : null;
  return defineNumber(parseIntegerText, findRangeMessage, options);
}

export const mileageField = defineInteger({ requiredMessage: 'Enter the mileage.' });
export const quantityField = defineDecimal({
  sign: 'positive',
  requiredMessage: 'Enter a quantity.',
});
export const costField = defineDecimal();
