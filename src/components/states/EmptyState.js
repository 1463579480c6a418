import { ScrollView } from 'react-native';

import { useBottomInset } from '../../hooks/useBottomInset.js';
import { Column } from '../ui/Flex.js';
import { IconTile } from '../ui/IconTile.js';
import { Text } from '../ui/Text.js';

const PADDING = 32;
const CONTENT = { flexGrow: 1, justifyContent: 'center', gap: 20, padding: PADDING };

/** Fills a screen's body with an `icon` or an `illustration`. `children` are its actions. */
export function EmptyState({ icon, tone = 'warning', illustration, title, message, children }) {
  const paddingBottom = Math.max(PADDING, useBottomInset());
  return (
    <ScrollView
      contentContainerStyle={[CONTENT, { paddingBottom }]}
      keyboardShouldPersistTaps="handled"
    >
      {illustration ?? (
        <Column align="center">
          <IconTile icon={icon} tone={tone} size={80} />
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
