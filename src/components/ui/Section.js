import { MIN_TOUCH_SIZE } from '../../theme/tokens.js';
import { Column, Row } from './Flex.js';
import { Text } from './Text.js';

const LAYOUT = {
  alignContent: 'center',
  minHeight: MIN_TOUCH_SIZE,
  paddingHorizontal: 4,
  columnGap: 12,
};

/** `trailing` sits at the right: a TextButton, or a Text with the label variant. */
export function SectionHeader({ title, trailing }) {
  return (
    <Row justify="space-between" shouldWrap style={LAYOUT}>
      <Text variant="label" role="heading" style={{ paddingVertical: 8 }}>
        {title}
      </Text>
      {trailing}
    </Row>
  );
}

/** A titled block in a ScrollBody or a form. Its header's height replaces the gap above it. */
export function Section({ title, trailing, children }) {
  return (
    <Column style={{ marginTop: -8 }}>
      <SectionHeader title={title} trailing={trailing} />
      <Column gap={12}>{children}</Column>
    </Column>
  );
}
