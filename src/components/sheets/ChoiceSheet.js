import { faCheck } from '@fortawesome/free-solid-svg-icons/faCheck';

import { ActionRow } from '../cards/ActionRow.js';
import { RowGroup } from '../cards/Card.js';
import { Icon } from '../ui/Icon.js';
import { SheetBody } from './SheetBody.js';

/** An option is a `value` and the props of an ActionRow. */
export function OptionList({ options, selectedValue, onSelect }) {
  return (
    <RowGroup>
      {options.map(({ value, ...rowProps }) => (
        <ActionRow
          key={String(value)}
          {...rowProps}
          accessibilityState={{ selected: value === selectedValue }}
          trailing={value === selectedValue && <Icon icon={faCheck} color="link" />}
          onPress={() => onSelect(value)}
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
