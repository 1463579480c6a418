import { AppState } from 'react-native';

import { lifecycle } from './lifecycle.js';

test.each([
  ['active', [[true]]],
  ['background', [[false]]],
  ['inactive', []],
])('the app state "%s" reports %j', (state, expectedCalls) => {
  const listener = jest.fn();
  lifecycle.subscribe(listener);
  const [, emitState] = AppState.addEventListener.mock.lastCall;

  emitState(state);

  expect(listener.mock.calls).toEqual(expectedCalls);
});
