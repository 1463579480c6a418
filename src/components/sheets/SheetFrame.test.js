import BottomSheet from '@gorhom/bottom-sheet';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

import { renderThemed } from '../../../tests/support/renderThemed.js';
import { ConfirmSheet } from './ConfirmSheet.js';
import { SheetFrame } from './SheetFrame.js';

// A sheet whose closing animation is interrupted, so that it never calls `onClose`.
jest.mock('@gorhom/bottom-sheet', () => {
  const { useImperativeHandle } = jest.requireActual('react');
  return {
    __esModule: true,
    BottomSheetScrollView: jest.requireActual('react-native').ScrollView,
    default: function InterruptedSheet({ ref, children }) {
      useImperativeHandle(ref, () => ({ forceClose() {} }));
      return children;
    },
  };
});

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(BackHandler, 'addEventListener');
});

function renderSheet() {
  const onClosed = jest.fn();
  const contentProps = { title: 'Delete this part?', confirmLabel: 'Delete' };
  renderThemed(
    <SheetFrame Content={ConfirmSheet} contentProps={contentProps} onClosed={onClosed} />,
  );
  return onClosed;
}

function pressBackButton() {
  const [, handleBackPress] = BackHandler.addEventListener.mock.lastCall;
  let isHandled;
  act(() => {
    isHandled = handleBackPress();
  });
  return isHandled;
}

const runTimers = () => act(() => jest.runOnlyPendingTimers());

test('an open sheet stays open', () => {
  const onClosed = renderSheet();

  fireEvent(screen.UNSAFE_getByType(BottomSheet), 'animate', -1, 0);
  runTimers();

  expect(onClosed).not.toHaveBeenCalled();
});

test('the result is delivered although the closing animation is interrupted', () => {
  const onClosed = renderSheet();

  fireEvent.press(screen.getByRole('button', { name: 'Delete' }));
  runTimers();

  expect(onClosed.mock.calls).toEqual([[true]]);
});

test('a swipe down closes the sheet although its animation is interrupted', () => {
  const onClosed = renderSheet();

  fireEvent(screen.UNSAFE_getByType(BottomSheet), 'animate', 0, -1);
  runTimers();

  expect(onClosed.mock.calls).toEqual([[undefined]]);
});

test.each(['press', 'accessibilityTap'])('%s on the backdrop dismisses the sheet', (eventName) => {
  const onClosed = renderSheet();

  fireEvent(screen.getByRole('button', { name: 'Dismiss' }), eventName);
  runTimers();

  expect(onClosed.mock.calls).toEqual([[undefined]]);
});

test('the back button dismisses the sheet and not the screen under it', () => {
  const onClosed = renderSheet();

  const isHandled = pressBackButton();
  runTimers();

  expect(isHandled).toBe(true);
  expect(onClosed.mock.calls).toEqual([[undefined]]);
});

test('the back button does not replace the result of a closing sheet', () => {
  const onClosed = renderSheet();

  fireEvent.press(screen.getByRole('button', { name: 'Delete' }));
  pressBackButton();
  runTimers();

  expect(onClosed.mock.calls).toEqual([[true]]);
});
