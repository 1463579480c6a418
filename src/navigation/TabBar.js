import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { styled } from 'styled-components/native';

import { Column, Row } from '../components/ui/Flex.js';
import { Icon } from '../components/ui/Icon.js';
import { Text } from '../components/ui/Text.js';
import { Touchable } from '../components/ui/Touchable.js';

const TAB = { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 3, minHeight: 56 };
const CENTER_OVERLAY = { position: 'absolute', top: 8, left: 0, right: 0 };

const Bar = styled.View`
  padding: 6px 2px ${({ $bottomInset }) => Math.max($bottomInset, 8)}px;
  background-color: ${({ theme }) => theme.colors.header};
`;

function Tab({ name, options, isSelected, onPress }) {
  const color = isSelected ? 'accent' : 'onHeaderMuted';
  return (
    <Touchable
      role="tab"
      label={options.title ?? name}
      aria-selected={isSelected}
      onPress={onPress}
      style={TAB}
    >
      <Icon icon={options.icon} size={23} color={color} />
      <Text
        variant="caption"
        color={color}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.2}
      >
        {name}
      </Text>
    </Touchable>
  );
}

/** A tab's options hold its `icon`, and a `title` where its name is a short form. */
export function TabBar({ state, descriptors, navigation, centerButton }) {
  const insets = useSafeAreaInsets();

  const tabs = state.routes.map((route, index) => (
    <Tab
      key={route.key}
      name={route.name}
      options={descriptors[route.key].options}
      isSelected={index === state.index}
      onPress={() => navigation.navigate(route.name, route.params)}
    />
  ));
  const middleIndex = Math.ceil(tabs.length / 2);

  return (
    <Bar $bottomInset={insets.bottom}>
      <Row role="tablist">
        {tabs.slice(0, middleIndex)}
        {centerButton && <Column flex={1} />}
        {tabs.slice(middleIndex)}
      </Row>
      <Column align="center" pointerEvents="box-none" style={CENTER_OVERLAY}>
        {centerButton}
      </Column>
    </Bar>
  );
}
