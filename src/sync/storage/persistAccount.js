import * as v from 'valibot';

import { accountRestored } from '../../store/accountSlice.js';
import { coalesceRuns, suppressError } from '../concurrency.js';
import { ACCOUNT_KEY } from './keys.js';

const accountSchema = v.object({
  garages: v.array(v.object({ id: v.string(), name: v.string() })),
  invites: v.array(v.object({ id: v.string() })),
  openGarageId: v.nullable(v.string()),
  clockOffsetMs: v.number(),
  lastSyncedAt: v.record(v.string(), v.pipe(v.string(), v.isoTimestamp())),
  seenEventIds: v.record(v.string(), v.string()),
});

/** Restores the account slice, then writes it after each change until `signal` is aborted. */
export async function persistAccount({ store, valueStore, signal }) {
  const storedAccount = await valueStore.readValue(ACCOUNT_KEY);
  if (v.is(accountSchema, storedAccount)) store.dispatch(accountRestored(storedAccount));

  let { account } = store.getState();
  const saveAccount = coalesceRuns(() =>
    suppressError(valueStore.writeValue(ACCOUNT_KEY, account)),
  );
  const unsubscribe = store.subscribe(() => {
    if (store.getState().account === account) return;
    account = store.getState().account;
    saveAccount();
  });
  signal.addEventListener('abort', unsubscribe);
}
