import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { ThemeProvider } from 'styled-components/native';

import { LIGHT_THEME } from '../theme/themes.js';
import { AndroidDatePicker, IosDatePicker } from './DatePicker.js';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const LATE_EVENING = new Date(2026, 2, 9, 23, 59);

beforeEach(() => jest.clearAllMocks());

describe('on Android', () => {
  const getDialogOptions = () => DateTimePickerAndroid.open.mock.lastCall[0];

  test('the dialog opens on the local day of the value', () => {
    render(<AndroidDatePicker value="2026-03-01" />);

    expect(getDialogOptions().value).toEqual(new Date(2026, 2, 1));
  });

  test('confirming selects the local day', () => {
    const onSelect = jest.fn();
    render(<AndroidDatePicker value="2026-03-01" onSelect={onSelect} />);

    getDialogOptions().onValueChange({}, LATE_EVENING);

    expect(onSelect).toHaveBeenCalledWith('2026-03-09');
  });

  test('a new callback is used without reopening the dialog', () => {
    const onCancel = jest.fn();
    render(<AndroidDatePicker value="2026-03-01" onCancel={jest.fn()} />);
    screen.rerender(<AndroidDatePicker value="2026-03-01" onCancel={onCancel} />);

    getDialogOptions().onDismiss();

    expect(onCancel).toHaveBeenCalled();
    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
  });
});

describe('on iOS', () => {
  test('only Done selects the local day that the calendar shows', () => {
    const onSelect = jest.fn();
    render(
      <ThemeProvider theme={LIGHT_THEME}>
        <IosDatePicker value="2026-03-01" onSelect={onSelect} />
      </ThemeProvider>,
    );
    const calendar = screen.UNSAFE_getByType(DateTimePicker);

    fireEvent(calendar, 'valueChange', {}, new Date(2025, 2, 1));
    fireEvent(calendar, 'valueChange', {}, LATE_EVENING);
    fireEvent.press(screen.getByRole('button', { name: 'Done' }));

    expect(onSelect.mock.calls).toEqual([['2026-03-09']]);
  });
});
