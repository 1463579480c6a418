import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';

import { network } from './network.js';

jest.mock('expo-network', () => ({
  ...jest.requireActual('expo-network'),
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}));

function subscribeToNetwork(initialState) {
  const listener = jest.fn();
  const subscription = { remove: jest.fn() };
  getNetworkStateAsync.mockReturnValue(initialState);
  addNetworkStateListener.mockReturnValue(subscription);
  const unsubscribe = network.subscribe(listener);
  const [emitState] = addNetworkStateListener.mock.lastCall;
  return {
    listener,
    subscription,
    unsubscribe,
    emitState,
    initialQuery: Promise.allSettled([initialState]),
  };
}

test('an app that starts offline is told so without an event', async () => {
  const { listener, initialQuery } = subscribeToNetwork(Promise.resolve({ isConnected: false }));

  await initialQuery;

  expect(listener.mock.calls).toEqual([[false]]);
});

test('a late initial state does not replace a newer event', async () => {
  const { listener, emitState, initialQuery } = subscribeToNetwork(
    Promise.resolve({ isConnected: false }),
  );

  emitState({ isConnected: true });
  await initialQuery;

  expect(listener.mock.calls).toEqual([[true]]);
});

test('an unknown state counts as connected', async () => {
  const { listener, initialQuery } = subscribeToNetwork(Promise.reject(new Error('Unavailable')));

  await initialQuery;

  expect(listener.mock.calls).toEqual([[true]]);
});

test('a network of an unknown type counts as connected', () => {
  const { listener, emitState } = subscribeToNetwork(new Promise(() => {}));

  emitState({ isConnected: false, type: 'UNKNOWN' });
  emitState({ isConnected: false, type: 'NONE' });

  expect(listener.mock.calls).toEqual([[true], [false]]);
});

test('nothing is reported after unsubscribing', async () => {
  const { listener, subscription, unsubscribe, initialQuery } = subscribeToNetwork(
    Promise.resolve({ isConnected: true }),
  );

  unsubscribe();
  await initialQuery;

  expect(listener).not.toHaveBeenCalled();
  expect(subscription.remove).toHaveBeenCalled();
});
