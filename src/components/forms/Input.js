import { useContext, useState } from 'react';
import { TextInput } from 'react-native';

import { useColors } from '../../hooks/useColors.js';
import { useDevice } from '../../hooks/useDevice.js';
import { FONT_FAMILY } from '../../theme/tokens.js';
import { IsInSheetContext } from '../sheets/SheetFrame.js';
import { Text } from '../ui/Text.js';
import { FieldBox } from './Field.js';
import { getSelectionProps } from './getSelectionProps.js';

const SINGLE_LINE = {
  flex: 1,
  minWidth: 0,
  minHeight: 46,
  paddingHorizontal: 14,
  fontFamily: FONT_FAMILY.regular,
  fontSize: 16,
  // FieldBox shows the focus.
  outlineWidth: 0,
  outlineStyle: 'solid',
};

const MULTILINE = { minHeight: 96, paddingTop: 12, paddingBottom: 12, textAlignVertical: 'top' };

/** A text input outside a form. `suffix` is a unit, and `trailing` a control inside the box. */
export function Input({ label, hasError, suffix, trailing, onFocus, onBlur, ...inputProps }) {
  const colors = useColors();
  const { SheetTextInput } = useDevice().components;
  const InputComponent = useContext(IsInSheetContext) ? SheetTextInput : TextInput;
  const [isFocused, setIsFocused] = useState(false);

  return (
    <FieldBox $hasError={hasError} $isFocused={isFocused}>
      <InputComponent
        aria-label={label}
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.textMuted}
        {...getSelectionProps(colors.link)}
        style={[SINGLE_LINE, inputProps.multiline && MULTILINE, { color: colors.text }]}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        {...inputProps}
      />
      {suffix ? (
        <Text color="textMuted" style={{ paddingRight: 14, flexShrink: 0 }}>
          {suffix}
        </Text>
      ) : null}
      {trailing}
    </FieldBox>
  );
}
