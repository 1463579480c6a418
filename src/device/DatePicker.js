import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform } from 'react-native';

import { Button } from '../components/ui/Button.js';
import { Column } from '../components/ui/Flex.js';
import { useColors } from '../hooks/useColors.js';

// Both directions use the local time zone, as the native pickers do, so the day never shifts.
function formatCalendarDate(date) {
  return formatISO(date, { representation: 'date' });
}

export function AndroidDatePicker({ value, onSelect, onCancel }) {
  const handleSelect = useEffectEvent((date) => onSelect(formatCalendarDate(date)));
  const handleCancel = useEffectEvent(() => onCancel());

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: parseISO(value),
      onValueChange: (_event, date) => handleSelect(date),
      onDismiss: () => handleCancel(),
    });
    return () => {
      DateTimePickerAndroid.dismiss('date');
    };
  }, [value]);

  return null;
}

export function IosDatePicker({ value, onSelect }) {
  const colors = useColors();
  // Turning the month and year wheels also changes the value, so a change is not yet a selection.
  const [draftDate, setDraftDate] = useState(() => parseISO(value));

  return (
    <Column gap={8}>
      <DateTimePicker
        mode="date"
        display="inline"
        value={draftDate}
        accentColor={colors.link}
        style={{ alignSelf: 'center' }}
        onValueChange={(_event, date) => setDraftDate(date)}
      />
      <Button label="Done" onPress={() => onSelect(formatCalendarDate(draftDate))} />
    </Column>
  );
}

/** The platform's date picker. `value` and the argument of `onSelect` are YYYY-MM-DD strings. */
export const DatePicker = Platform.OS === 'android' ? AndroidDatePicker : IosDatePicker;
