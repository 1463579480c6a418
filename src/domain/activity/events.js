import { formatDay } from '../format.js';
import { describeChanges, FIELD_LABELS } from '../mutations/descriptions.js';

/** `events`, newest first, as list sections of one local day each. */
export function groupEventsByDay(events) {
  const sections = [];
  for (const event of events) {
    const title = formatDay(event.at);
    if (sections.at(-1)?.title !== title)
      sections.push({ key: `${title}:${sections.length}`, title, items: [] });
    sections.at(-1).items.push(event);
  }
  return sections;
}

/** Splits an event's summary around its subject, which the feed sets in bold. */
export function splitSummary({ summary, subject }) {
  // The summary opens with a verb, which a short subject such as "ed" must not match.
  const index = subject ? summary.indexOf(` ${subject}`) + 1 : 0;
  if (index === 0) return { prefix: summary, subject: '', suffix: '' };
  return {
    prefix: summary.slice(0, index),
    subject,
    suffix: summary.slice(index + subject.length),
  };
}

/** "Year, Notes": the fields that an edit changed. It is empty for any other kind of event. */
export function describeChangedFields({ action, changes }) {
  if (action !== 'updated') return '';
  return changes
    .map(({ field }) => FIELD_LABELS[field])
    .filter(Boolean)
    .join(', ');
}

function quoteValue({ value }, rawValue) {
  return rawValue === null ? 'nothing' : `“${value}”`;
}

/** One sentence for each field of an overwrite, naming the kept value, the lost one and its author. */
export function describeOverwrite(
  { changes, isSuperseded },
  { actorName, otherEditorName, replica },
) {
  const losingName = isSuperseded ? actorName : otherEditorName;
  const sentences = changes.flatMap(({ field, oldValue, newValue }) => {
    const [keptValue, lostValue] = isSuperseded ? [oldValue, newValue] : [newValue, oldValue];
    const [kept] = describeChanges({ [field]: keptValue }, replica);
    const [lost] = describeChanges({ [field]: lostValue }, replica);
    if (!kept) return [];
    return `${kept.label}: ${quoteValue(kept, keptValue)} replaced ${losingName}'s earlier edit, ${quoteValue(lost, lostValue)}.`;
  });
  return sentences.join('\n') || `A later edit replaced ${losingName}'s.`;
}
