import { FONT_FAMILY } from '../../theme/tokens.js';
import { Text } from './Text.js';

export function Wordmark({ size = 64 }) {
  const style = { fontFamily: FONT_FAMILY.wordmark, fontSize: size, lineHeight: size * 1.1 };
  return (
    <Text
      role="heading"
      aria-label="Pitcart"
      color="onHeader"
      allowFontScaling={false}
      style={style}
    >
      PIT
      <Text color="accent" allowFontScaling={false} style={style}>
        CART
      </Text>
    </Text>
  );
}
