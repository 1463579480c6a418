import { faChevronDown } from '@fortawesome/free-solid-svg-icons/faChevronDown';
import { faXmark } from '@fortawesome/free-solid-svg-icons/faXmark';

import { Icon } from '../ui/Icon.js';
import { IconButton } from '../ui/IconButton.js';
import { Text } from '../ui/Text.js';
import { Touchable } from '../ui/Touchable.js';
import { FieldBox } from './Field.js';

const LAYOUT = {
  flex: 1,
  flexDirection: 'row',
  alignItems: 'center',
  gap: 8,
  minHeight: 46,
  paddingLeft: 14,
  paddingVertical: 4,
};

/** Looks like an input and opens a sheet. With `onClear`, a chosen value can be removed. */
export function SelectBox({
  label,
  text,
  placeholder = 'Choose',
  icon = faChevronDown,
  onPress,
  onClear,
}) {
  const canClear = Boolean(text && onClear);
  return (
    <FieldBox>
      <Touchable
        label={`${label}: ${text || placeholder}`}
        onPress={onPress}
        style={[LAYOUT, { paddingRight: canClear ? 0 : 14 }]}
      >
        <Text color={text ? 'text' : 'textMuted'} numberOfLines={2} style={{ flexGrow: 1 }}>
          {text || placeholder}
        </Text>
        {!canClear && <Icon icon={icon} size={15} color="textMuted" />}
      </Touchable>
      {canClear && (
        <IconButton icon={faXmark} label={`Clear ${label}`} variant="plain" onPress={onClear} />
      )}
    </FieldBox>
  );
}
