import { FLOATING_SHADOW, RADIUS, SCREEN_PADDING } from '../../theme/tokens.js';
import { Button } from './Button.js';

const FLOATING = {
  position: 'absolute',
  right: SCREEN_PADDING,
  bottom: SCREEN_PADDING,
  paddingLeft: 18,
  paddingRight: 20,
  borderTopLeftRadius: RADIUS.pill,
  borderTopRightRadius: RADIUS.pill,
  borderBottomLeftRadius: RADIUS.pill,
  borderBottomRightRadius: RADIUS.pill,
  boxShadow: FLOATING_SHADOW,
};

/** A tab's main action. Render it after the list, whose bottom padding keeps rows clear of it. */
export function FloatingButton(buttonProps) {
  return <Button style={FLOATING} {...buttonProps} />;
}
