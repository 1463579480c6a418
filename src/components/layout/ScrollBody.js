import { ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SCREEN_PADDING } from '../../theme/tokens.js';

/** A screen's padded, scrolling body, with a gap between its children. */
export function ScrollBody(scrollProps) {
  const paddingBottom = useSafeAreaInsets().bottom + 24;
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ gap: 12, padding: SCREEN_PADDING, paddingBottom }}
      {...scrollProps}
    />
  );
}
