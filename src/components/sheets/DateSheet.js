import { useDevice } from '../../hooks/useDevice.js';
import { SheetBody } from './SheetBody.js';

/** Closes with the chosen calendar date. */
export function DateSheet({ title, value, onClose }) {
  const { DatePicker } = useDevice().components;
  return (
    <SheetBody title={title}>
      <DatePicker value={value} onSelect={onClose} onCancel={() => onClose()} />
    </SheetBody>
  );
}
