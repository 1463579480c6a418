import { FlashList } from '@shopify/flash-list';
import { useState } from 'react';
import { Keyboard } from 'react-native';

import { useBottomInset } from '../../hooks/useBottomInset.js';
import { useRuntime } from '../../hooks/useRuntime.js';
import { SCREEN_PADDING } from '../../theme/tokens.js';

// Clears a FloatingButton and a toast.
const MIN_BOTTOM_PADDING = 88;

// FlashList's default keeps the first visible row still, which hides a row added above it.
const NO_SCROLL_ANCHOR = { disabled: true };

// Points rendered beyond the viewport. Each row there adds to the time of a search keystroke.
const DRAW_DISTANCE = 200;

/** A virtualized list with the screen's padding and pull-to-refresh. */
export function RecordList(listProps) {
  const { engine } = useRuntime();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const paddingBottom = Math.max(MIN_BOTTOM_PADDING, useBottomInset());

  async function refreshGarage() {
    setIsRefreshing(true);
    await engine.pull();
    setIsRefreshing(false);
  }

  return (
    <FlashList
      contentContainerStyle={{ paddingHorizontal: SCREEN_PADDING, paddingBottom }}
      drawDistance={DRAW_DISTANCE}
      maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
      keyboardShouldPersistTaps="handled"
      // Only a drag closes the keyboard: a list that scrolls itself during a search must not.
      onScrollBeginDrag={() => Keyboard.dismiss()}
      refreshing={isRefreshing}
      onRefresh={refreshGarage}
      {...listProps}
    />
  );
}
