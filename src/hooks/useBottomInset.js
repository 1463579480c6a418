import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/**
 * The height in points that the keyboard or the home bar covers at the bottom of the window.
 * Neither iOS nor edge-to-edge Android resizes the window for the keyboard.
 */
export function useBottomInset() {
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  return Math.max(useSafeAreaInsets().bottom, keyboardHeight);
}
