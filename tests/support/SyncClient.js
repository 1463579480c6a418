import { randomUUID } from 'node:crypto';

import { getRecord, listRecords } from '../../src/domain/replica/index.js';
import {
  selectGarageData,
  selectSyncStatus,
  selectUnsyncedEntries,
  selectView,
} from '../../src/store/selectors.js';
import { createRuntime } from '../../src/sync/createRuntime.js';
import { createFaults, createFaultyDevice } from './createFaultyDevice.js';
import { createDisk } from './createMemoryDevice.js';

/** A phone without screens: the real runtime on a disk that outlives its process. */
export class SyncClient {
  disk = createDisk();
  faults = createFaults();
  notices = [];
  isConnected = true;

  constructor({ apiUrl, httpAdapter, fetchStream }) {
    this.apiUrl = apiUrl;
    this.transport = { httpAdapter, fetchStream };
  }

  /** Kills the running process, if any, and starts a new one. */
  async launch() {
    await this.kill();
    this.device = createFaultyDevice({ ...this.transport, disk: this.disk, faults: this.faults });
    this.device.controls.setConnected(this.isConnected);
    this.runtime = createRuntime({ device: this.device, apiUrl: this.apiUrl });
    this.runtime.events.on('notice', ({ message }) => this.notices.push(message));
    await this.runtime.start();
  }

  async kill() {
    this.device?.controls.kill();
    await this.runtime?.stop();
  }

  async enterGarage({ email, password }, garageId) {
    if (this.state.session.status !== 'signedIn') await this.account.signIn({ email, password });
    await this.account.refreshAccount();
    await this.account.openGarage(garageId);
    await this.engine.pull();
  }

  setConnected(isConnected) {
    this.isConnected = isConnected;
    this.device.controls.setConnected(isConnected);
  }

  /** Resolves to the id of the queued photo. */
  async addPhoto(bytes, { id = randomUUID(), ...payload }) {
    const uri = this.device.controls.addFile('photo.jpg', bytes);
    await this.engine.addPhoto({ id, uri, width: 8, height: 8, ...payload });
    return id;
  }

  get account() {
    return this.runtime.account;
  }

  get engine() {
    return this.runtime.engine;
  }

  get state() {
    return this.runtime.store.getState();
  }

  get garageData() {
    return selectGarageData(this.state);
  }

  get syncStatus() {
    return selectSyncStatus(this.state);
  }

  get unsyncedEntries() {
    return selectUnsyncedEntries(this.state);
  }

  getRecord(collection, id) {
    return getRecord(selectView(this.state), collection, id);
  }

  listRecords(collection) {
    return listRecords(selectView(this.state), collection);
  }
}
