import { Platform } from 'react-native';

const HIGHLIGHT_ALPHA_HEX = '4D';

/**
 * The TextInput props that tint its cursor and selection with `color` (#RRGGBB). iOS makes the
 * highlight translucent itself. Android draws it as given, and an opaque one hides the text.
 */
export function getSelectionProps(color) {
  if (Platform.OS !== 'android') return { selectionColor: color };
  return {
    selectionColor: color + HIGHLIGHT_ALPHA_HEX,
    selectionHandleColor: color,
    cursorColor: color,
  };
}
