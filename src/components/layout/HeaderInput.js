import { faArrowUp } from '@fortawesome/free-solid-svg-icons/faArrowUp';
import { faMagnifyingGlass } from '@fortawesome/free-solid-svg-icons/faMagnifyingGlass';
import { faPlus } from '@fortawesome/free-solid-svg-icons/faPlus';
import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';
import { useRef, useState } from 'react';
import { styled } from 'styled-components/native';

import { FONT_FAMILY, MIN_TOUCH_SIZE, RADIUS } from '../../theme/tokens.js';
import { getSelectionProps } from '../forms/getSelectionProps.js';
import { Icon } from '../ui/Icon.js';
import { IconButton } from '../ui/IconButton.js';

const Frame = styled.View`
  flex-direction: row;
  align-items: center;
  padding-left: 14px;
  border-radius: ${RADIUS.field}px;
  background-color: ${({ theme }) => theme.colors.headerRaised};
`;

const Input = styled.TextInput.attrs(({ theme, placeholder }) => ({
  'aria-label': placeholder,
  placeholderTextColor: theme.colors.onHeaderMuted,
  ...getSelectionProps(theme.colors.accent),
  maxFontSizeMultiplier: 1.5,
}))`
  flex: 1;
  min-width: 0;
  min-height: ${MIN_TOUCH_SIZE}px;
  padding: 0 12px;
  outline-width: 0;
  outline-style: solid;
  font-family: ${FONT_FAMILY.regular};
  font-size: 16px;
  color: ${({ theme }) => theme.colors.onHeader};
`;

export function SearchInput({ placeholder, value, onChangeText }) {
  return (
    <Frame>
      <Icon icon={faMagnifyingGlass} color="onHeaderMuted" />
      <Input
        role="searchbox"
        placeholder={placeholder}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
      />
      {value !== '' && (
        <IconButton
          icon={faXmark}
          label="Clear search"
          size={36}
          onPress={() => onChangeText('')}
        />
      )}
    </Frame>
  );
}

/** One-line add. The text is cleared only when `onAdd(text)` resolves with true. */
export function QuickAddInput({ placeholder, onAdd }) {
  const [text, setText] = useState('');
  const isAddingRef = useRef(false);
  const hasText = text.trim() !== '';

  async function addText() {
    if (!hasText || isAddingRef.current) return;
    isAddingRef.current = true;
    const isAdded = await onAdd(text.trim());
    isAddingRef.current = false;
    // Characters typed while the save was under way begin the next item.
    if (isAdded) setText((currentText) => currentText.replace(text, ''));
  }

  return (
    <Frame>
      <Icon icon={faPlus} color="onHeaderMuted" />
      <Input
        placeholder={placeholder}
        value={text}
        onChangeText={setText}
        onSubmitEditing={addText}
        submitBehavior="submit"
        enterKeyHint="done"
      />
      {hasText && (
        <IconButton icon={faArrowUp} label="Add" variant="accent" size={32} onPress={addText} />
      )}
    </Frame>
  );
}
