import { Section } from '../ui/Section.js';
import { Text } from '../ui/Text.js';
import { Card } from './Card.js';

/** A record's notes. It renders nothing without any. */
export function NotesSection({ notes }) {
  if (!notes) return null;
  return (
    <Section title="Notes">
      <Card>
        <Text selectable>{notes}</Text>
      </Card>
    </Section>
  );
}
