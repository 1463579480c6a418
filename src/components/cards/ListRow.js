import { faChevronRight } from '@fortawesome/free-solid-svg-icons/faChevronRight';
import { View } from 'react-native';

import { Row } from '../ui/Flex.js';
import { Icon } from '../ui/Icon.js';
import { Text } from '../ui/Text.js';
import { Touchable } from '../ui/Touchable.js';

const LAYOUT = {
  flexDirection: 'row',
  alignItems: 'center',
  gap: 12,
  minHeight: 56,
  paddingHorizontal: 16,
  paddingVertical: 12,
};

/**
 * `leading` and `trailing` are decoration, and `children` go under the subtitle. With `onPress` the
 * row is one control, named by its text unless it has a `label`. `maxLines` limits the title and the
 * subtitle each.
 */
export function ListRow({
  title,
  titleColor,
  subtitle,
  maxLines,
  leading,
  trailing,
  children,
  ...touchableProps
}) {
  const content = (
    <>
      {leading}
      <View style={{ flex: 1 }}>
        <Text variant="bodyStrong" color={titleColor} numberOfLines={maxLines}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="secondary" numberOfLines={maxLines}>
            {subtitle}
          </Text>
        ) : null}
        {children}
      </View>
      {trailing}
    </>
  );

  if (!touchableProps.onPress) return <View style={LAYOUT}>{content}</View>;
  return (
    <Touchable style={LAYOUT} {...touchableProps}>
      {content}
    </Touchable>
  );
}

/** Puts controls beside a ListRow, since a screen reader cannot reach a control inside another. */
export function RowWithControls({ leading, trailing, children }) {
  return (
    <Row style={{ paddingLeft: leading ? 6 : 0, paddingRight: trailing ? 12 : 0 }}>
      <View style={{ zIndex: 1 }}>{leading}</View>
      <View style={{ flex: 1, marginLeft: leading ? -14 : 0, marginRight: trailing ? -8 : 0 }}>
        {children}
      </View>
      {trailing}
    </Row>
  );
}

export function Chevron() {
  return <Icon icon={faChevronRight} size={14} color="textMuted" />;
}
