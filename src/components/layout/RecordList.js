import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';

import { useRuntime } from '../../hooks/useRuntime.js';
import { SCREEN_PADDING } from '../../theme/tokens.js';

// The bottom padding clears a FloatingButton, a toast and the home bar.
const CONTENT = { paddingHorizontal: SCREEN_PADDING, paddingBottom: 88 };

// FlashList's default keeps the first visible row still, which hides a row added above it.
const NO_SCROLL_ANCHOR = { disabled: true };

/** A virtualized list with the screen's padding and pull-to-refresh. */
export function RecordList(listProps) {
  const { engine } = useRuntime();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function refreshGarage() {
    setIsRefreshing(true);
    await engine.pull();
    setIsRefreshing(false);
  }

  return (
    <FlashList
      contentContainerStyle={CONTENT}
      maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      refreshing={isRefreshing}
      onRefresh={refreshGarage}
      {...listProps}
    />
  );
}
