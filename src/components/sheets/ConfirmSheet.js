import { Button } from '../ui/Button.js';
import { EqualColumns } from '../ui/EqualColumns.js';
import { SheetBody } from './SheetBody.js';

/** Closes with true for the confirm button and false for the cancel button. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive,
  onClose,
}) {
  return (
    <SheetBody title={title} message={message}>
      <EqualColumns>
        <Button label={cancelLabel} variant="secondary" onPress={() => onClose(false)} />
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          onPress={() => onClose(true)}
        />
      </EqualColumns>
    </SheetBody>
  );
}
