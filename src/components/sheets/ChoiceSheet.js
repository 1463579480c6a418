import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';

import { RowGroup } from '../cards/Card.js';
import { ListRow } from '../cards/ListRow.js';
import { Icon } from '../ui/Icon.js';
import { IconTile } from '../ui/IconTile.js';
import { SheetBody } from './SheetBody.js';

function OptionRow({ option, isSelected, onPress }) {
  const { label, description, icon, leading, isDestructive } = option;
  const tone = isDestructive ? 'danger' : option.tone;
  return (
    <ListRow
      label={label}
      accessibilityHint={description}
      accessibilityState={{ selected: isSelected }}
      title={label}
      titleColor={isDestructive ? 'danger' : 'text'}
      subtitle={description}
      leading={icon ? <IconTile icon={icon} tone={tone} size={36} /> : leading}
      trailing={isSelected && <Icon icon={faCheck} color="link" />}
      onPress={onPress}
    />
  );
}

/** An option is { value, label, description?, icon?, tone?, leading?, isDestructive? }. */
export function OptionList({ options, selectedValue, onSelect }) {
  return (
    <RowGroup>
      {options.map((option) => (
        <OptionRow
          key={String(option.value)}
          option={option}
          isSelected={option.value === selectedValue}
          onPress={() => onSelect(option.value)}
        />
      ))}
    </RowGroup>
  );
}

/** Closes with the chosen option's value. */
export function ChoiceSheet({ title, message, options, selectedValue, onClose }) {
  return (
    <SheetBody title={title} message={message}>
      <OptionList options={options} selectedValue={selectedValue} onSelect={onClose} />
    </SheetBody>
  );
}
