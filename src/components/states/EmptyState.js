import { ScrollView } from 'react-native';

import { useBottomInset } from '../../hooks/useBottomInset.js';
import { useIsCompact } from '../../hooks/useIsCompact.js';
import { Column } from '../ui/Flex.js';
import { IconTile } from '../ui/IconTile.js';
import { Text } from '../ui/Text.js';

const CONTENT = { flexGrow: 1, justifyContent: 'center' };
const REGULAR_SIZES = { padding: 32, gap: 20, iconSize: 80 };
// Keeps the first action in view under the tallest header on a 320 x 568 pt screen.
const COMPACT_SIZES = { padding: 16, gap: 12, iconSize: 56 };

/** Fills a screen's body with an `icon` or an `illustration`. `children` are its actions. */
export function EmptyState({ icon, tone = 'warning', illustration, title, message, children }) {
  const { padding, gap, iconSize } = useIsCompact() ? COMPACT_SIZES : REGULAR_SIZES;
  const paddingBottom = Math.max(padding, useBottomInset());
  return (
    <ScrollView
      contentContainerStyle={[CONTENT, { gap, padding, paddingBottom }]}
      keyboardShouldPersistTaps="handled"
    >
      {illustration ?? (
        <Column align="center">
          <IconTile icon={icon} tone={tone} size={iconSize} />
        </Column>
      )}
      <Column gap={8}>
        <Text variant="title" align="center" role="heading">
          {title}
        </Text>
        <Text color="textMuted" align="center">
          {message}
        </Text>
      </Column>
      <Column gap={12}>{children}</Column>
    </ScrollView>
  );
}
