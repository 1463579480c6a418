import { ActivityIndicator } from 'react-native';

import { useColors } from '../../hooks/useColors.js';
import { useIsSlow } from '../../hooks/useIsSlow.js';

/** Replaces `children` with a spinner once `isBusy` has lasted 400 ms. */
export function DelayedSpinner({ isBusy, color = 'textMuted', children = null }) {
  const colors = useColors();
  return useIsSlow(isBusy) ? (
    <ActivityIndicator aria-label="Working" color={colors[color]} />
  ) : (
    children
  );
}
