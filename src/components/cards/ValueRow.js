import { Row } from '../ui/Flex.js';
import { Text } from '../ui/Text.js';

const LAYOUT = { minHeight: 56, paddingHorizontal: 16, paddingVertical: 16, columnGap: 16 };

/** A name and its value, which moves to a line of its own when both do not fit. */
export function ValueRow({ name, value }) {
  return (
    <Row justify="space-between" shouldWrap style={LAYOUT}>
      <Text color="textMuted">{name}</Text>
      <Text variant="bodyStrong" selectable>
        {value}
      </Text>
    </Row>
  );
}
