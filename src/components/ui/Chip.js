import { faChevronDown } from '@fortawesome/free-solid-svg-icons/faChevronDown';
import { ScrollView } from 'react-native';
import { styled } from 'styled-components/native';

import { RADIUS, SCREEN_PADDING } from '../../theme/tokens.js';
import { Icon } from './Icon.js';
import { Text } from './Text.js';
import { Touchable } from './Touchable.js';

const VARIANTS = {
  header: { fill: 'headerRaised', border: 'headerRaised', content: 'onHeader' },
  surface: { fill: 'surface', border: 'border', content: 'text' },
};
const SELECTED = { fill: 'accent', border: 'accent', content: 'onAccent' };

const Pill = styled.View`
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: 6px;
  min-height: 36px;
  max-width: 260px;
  padding: 0 14px;
  border-radius: ${RADIUS.pill}px;
  border: 1px solid ${({ theme, $palette }) => theme.colors[$palette.border]};
  background-color: ${({ theme, $palette }) => theme.colors[$palette.fill]};
`;

/** A radio when it has `isSelected`; a button when it has none, or opens a sheet (`hasMenu`). */
export function Chip({ label, icon, variant = 'header', isSelected, hasMenu, ...touchableProps }) {
  const palette = isSelected ? SELECTED : VARIANTS[variant];
  const isRadio = isSelected !== undefined && !hasMenu;

  return (
    <Touchable
      label={label}
      role={isRadio ? 'radio' : 'button'}
      aria-checked={isRadio ? isSelected : undefined}
      style={{ justifyContent: 'center' }}
      {...touchableProps}
    >
      <Pill $palette={palette}>
        {icon && <Icon icon={icon} size={14} color={palette.content} />}
        <Text variant="secondaryStrong" color={palette.content} numberOfLines={1}>
          {label}
        </Text>
        {hasMenu && !icon && <Icon icon={faChevronDown} size={12} color={palette.content} />}
      </Pill>
    </Touchable>
  );
}

/** A radio chip for each of `options` ({ value, label }), to be placed in a row. */
export function OptionChips({ options, selectedValue, variant, onSelect }) {
  return options.map(({ value, label }) => (
    <Chip
      key={value}
      label={label}
      variant={variant}
      isSelected={value === selectedValue}
      onPress={() => onSelect(value)}
    />
  ));
}

/** One line of chips that scrolls to the screen's edges. */
export function ChipRow({ ref, children }) {
  return (
    <ScrollView
      ref={ref}
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={{ flexGrow: 0, flexShrink: 0, marginHorizontal: -SCREEN_PADDING, marginVertical: -4 }}
      contentContainerStyle={{ gap: 8, paddingHorizontal: SCREEN_PADDING }}
    >
      {children}
    </ScrollView>
  );
}
