import { AsyncLocalStorage } from 'node:async_hooks';

import { createCredentialStore } from '../../src/api/createCredentialStore.js';
import { dropRequest } from '../support/interceptors.js';
import { SyncClient } from '../support/SyncClient.js';

const currentPhone = new AsyncLocalStorage();

/** Makes Date.now follow the clock of the phone whose code is running. Returns the undo function. */
export function installPhoneClocks() {
  const getSystemTime = Date.now;
  Date.now = () => getSystemTime() + (currentPhone.getStore()?.clockSkewMs ?? 0);
  return () => {
    Date.now = getSystemTime;
  };
}

export class SimulatedPhone extends SyncClient {
  clockSkewMs = 0;

  constructor({ member, garageId, ...options }) {
    super(options);
    this.member = member;
    this.garageId = garageId;
  }

  /** Runs `action`, and all asynchronous work that it starts, on this phone's clock. */
  runOnClock(action) {
    return currentPhone.run(this, action);
  }

  setConnected(isConnected) {
    const interceptor = isConnected ? null : dropRequest;
    Object.assign(this.faults, { interceptRequest: interceptor, interceptFetch: interceptor });
    super.setConnected(isConnected);
  }

  /** Does what a user does after a crash or an ended session: starts the app and signs in. */
  async returnToGarage() {
    while (!this.device || this.device.controls.isKilled()) await this.launch();
    if (!this.state.account.openGarageId) await this.enterGarage(this.member, this.garageId);
  }

  readCredentials() {
    return createCredentialStore(this.device.secrets).load();
  }
}
