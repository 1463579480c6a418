import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler, Platform, ScrollView, StyleSheet } from 'react-native';
import { PanGestureHandler } from 'react-native-gesture-handler';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { buildVehicle } from '../tests/support/builders.js';
import { renderApp } from '../tests/support/renderApp.js';

function setKeyboardHeight(height) {
  useKeyboardState.mockImplementation((selector) => selector({ isVisible: height > 0, height }));
}

function getScrollPaddingBottom() {
  const { contentContainerStyle } = screen.UNSAFE_getByType(ScrollView).props;
  return StyleSheet.flatten(contentContainerStyle).paddingBottom;
}

beforeEach(() => {
  setKeyboardHeight(0);
  AccessibilityInfo.announceForAccessibility.mockClear();
});

describe('with the keyboard open', () => {
  beforeEach(() => setKeyboardHeight(336));

  test('an empty state stays above it', async () => {
    await renderApp();
    await screen.findByText('Room for a car');

    expect(getScrollPaddingBottom()).toBe(336);
  });

  test('the last row of a list can scroll above it', async () => {
    await renderApp({ records: { vehicles: [buildVehicle({ nickname: 'Blue' })] } });
    await screen.findByText('Blue');

    expect(getScrollPaddingBottom()).toBe(336);
  });
});

describe('with a screen reader', () => {
  test('an invalid field announces its error and keeps it as its hint', async () => {
    const app = await renderApp({ session: 'signedOut' });
    await app.user.paste(screen.getByLabelText('E-mail'), app.account.email);

    await app.user.press(screen.getByRole('button', { name: 'Sign in' }));

    expect(await screen.findByHintText('Enter your password.')).toHaveAccessibleName('Password');
    expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([
      ['Password: Enter your password.'],
    ]);
  });

  test('a failed save is announced', async () => {
    const app = await renderApp({ session: 'signedOut' });
    await app.user.paste(screen.getByLabelText('E-mail'), app.account.email);
    await app.user.paste(screen.getByLabelText('Password'), 'not the password');

    await app.user.press(screen.getByRole('button', { name: 'Sign in' }));
    await screen.findByRole('alert');

    expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([
      ["That e-mail and password don't match."],
    ]);
  });
});

test('selected text has a translucent highlight on Android', async () => {
  await renderApp({ session: 'signedOut' });

  expect(screen.getByLabelText('E-mail')).toHaveProp(
    'selectionColor',
    Platform.select({ android: '#17605B4D', ios: '#17605B' }),
  );
});

test('iOS keeps swipe back with reduced motion', async () => {
  const app = await renderApp({ session: 'signedOut' });

  await app.user.press(screen.getByRole('button', { name: 'Create an account' }));
  await screen.findByLabelText('Your name');

  const topCardGesture = screen.UNSAFE_getAllByType(PanGestureHandler).at(-1);
  expect(topCardGesture.props.enabled).toBe(Platform.OS === 'ios');
});

test('the back button asks before it leaves a changed form', async () => {
  jest.spyOn(BackHandler, 'addEventListener');
  const app = await renderApp();
  await app.user.press(await screen.findByRole('button', { name: 'Add vehicle' }));
  await app.user.paste(await screen.findByLabelText('Make'), 'Mazda');
  const [, handleBackPress] = BackHandler.addEventListener.mock.lastCall;

  await act(async () => handleBackPress());
  await app.user.press(await screen.findByRole('button', { name: 'Keep editing' }));

  expect(screen.getByLabelText('Make')).toHaveDisplayValue('Mazda');
});
