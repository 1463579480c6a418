import { formatFullDate } from '../format.js';
import { inferDateOrder, readDateCell } from './dateCells.js';
import { inferDecimalSeparator, listReadings } from './numberCells.js';

// A question is `{ key, prompt, options, isRequired }`; its answer goes into `answers[key]`.

/** Unanswered, the question leaves each ambiguous number as a row error. */
export function resolveDecimalSeparator(texts, answers) {
  const { decimalSeparator, ambiguousText } = inferDecimalSeparator(texts);
  if (ambiguousText === null) return { decimalSeparator, questions: [] };

  const options = listReadings(ambiguousText).map((reading) => ({
    value: reading.decimalSeparator,
    label: reading.value,
  }));
  const prompt = `What does “${ambiguousText}” mean?`;
  return {
    decimalSeparator: answers.decimalSeparator ?? null,
    questions: [{ key: 'decimalSeparator', prompt, options, isRequired: false }],
  };
}

export function resolveDateOrder(texts, answers, currentYear) {
  const dateTexts = texts.filter((text) => readDateCell(text, { currentYear }).value);
  const { dateOrder, ambiguousText } = inferDateOrder(dateTexts);
  if (ambiguousText === null) return { dateOrder, questions: [] };

  const options = ['monthFirst', 'dayFirst'].map((value) => ({
    value,
    label: formatFullDate(readDateCell(ambiguousText, { dateOrder: value, currentYear }).value),
  }));
  const prompt = `Which day is “${ambiguousText}”?`;
  return {
    dateOrder: answers.dateOrder ?? null,
    questions: [{ key: 'dateOrder', prompt, options, isRequired: true }],
  };
}
