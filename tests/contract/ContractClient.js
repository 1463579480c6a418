import { randomUUID } from 'node:crypto';

import {
  applyMutation,
  buildRequest,
  buildUpdatePayload,
} from '../../src/domain/mutations/index.js';
import {
  applyChanges,
  COLLECTIONS,
  createReplica,
  getRecord,
  listRecords,
} from '../../src/domain/replica/index.js';
import { signUp } from './backends.js';

const ONE_PIXEL_PNG = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==',
  'base64',
);

/** The replica without the values that only the server can know, in a fixed order. */
function selectPredictableState(replica) {
  const listPredictableRecords = (collection) =>
    listRecords(replica, collection)
      .map(({ revision, updatedAt, storageKey, width, height, ...record }) =>
        collection === 'stockMovements'
          ? { ...record, id: `${record.occurredAt} ${record.partId}` }
          : record,
      )
      .sort((left, right) => left.id.localeCompare(right.id));
  return Object.fromEntries(COLLECTIONS.map((name) => [name, listPredictableRecords(name)]));
}

function buildUploadForm(fields) {
  const form = new FormData();
  Object.entries(fields).forEach(([name, value]) => form.append(name, value));
  form.append('file', new File([ONE_PIXEL_PNG], 'photo.png'));
  return form;
}

/** One member's view of a garage. Every write is checked against the app's prediction of it. */
class ContractClient {
  replica = createReplica();

  constructor({ user, http }, { backend, garageId, clock }) {
    Object.assign(this, { user, http, backend, garageId, clock });
  }

  /** Resolves to the client of a new member with `role`. */
  async addMember(role) {
    const account = await signUp(this.backend);
    const { email } = account.user;
    await this.http.post(`/garages/${this.garageId}/invites`, { email, role });
    await account.http.post('/invites/redeem', {
      token: await this.backend.readInviteToken(email),
    });
    return new ContractClient(account, this);
  }

  async pullChanges() {
    const params = { since: this.cursor };
    const { data } = await this.http.get(`/garages/${this.garageId}/changes`, { params });
    this.replica = applyChanges(this.replica, data);
    this.cursor = data.cursor;
    return data;
  }

  /** The pulled version of `record`, in whichever collection it is. */
  getLatest({ id }) {
    return COLLECTIONS.map((collection) => getRecord(this.replica, collection, id)).find(Boolean);
  }

  listRecords(collection) {
    return listRecords(this.replica, collection);
  }

  /** Each mutation of a garage is made one second after the previous one. */
  buildMutation(type, payload) {
    this.clock.time += 1000;
    return { id: randomUUID(), type, payload, editedAt: new Date(this.clock.time).toISOString() };
  }

  /** Resolves to the response, without checking it. */
  sendMutation(mutation) {
    const { method, path, body } = buildRequest(mutation, this.garageId);
    return this.http.request({
      method,
      url: path,
      data: mutation.type === 'photo/upload' ? buildUploadForm(body) : body,
      headers: { 'Idempotency-Key': mutation.id, 'X-Edited-At': mutation.editedAt },
    });
  }

  /** Sends `mutation`, asserts that the whole garage is as predicted, and resolves to the body. */
  async verifyPrediction(mutation) {
    await this.pullChanges();
    const context = { userId: this.user.id, garageId: this.garageId };
    const predictedReplica = applyMutation(this.replica, mutation, context);

    const { data } = await this.sendMutation(mutation);
    await this.pullChanges();

    expect(selectPredictableState(this.replica)).toEqual(selectPredictableState(predictedReplica));
    return data;
  }

  /** Like `verifyPrediction`, and asserts that the API succeeds or returns `expectedErrorCode`. */
  async syncMutation(mutation, { expectedErrorCode } = {}) {
    const body = await this.verifyPrediction(mutation);
    expect(body.error?.code).toBe(expectedErrorCode);
    return body;
  }

  submitMutation(type, payload, options) {
    return this.syncMutation(this.buildMutation(type, payload), options);
  }

  /** Resolves to the stored record. */
  async createRecord(entity, fields) {
    const payload = { id: randomUUID(), ...fields };
    await this.submitMutation(entity === 'photo' ? 'photo/upload' : `${entity}/create`, payload);
    return this.getLatest(payload);
  }

  buildUpdate(entity, record, values) {
    return this.buildMutation(`${entity}/update`, buildUpdatePayload(record, values));
  }

  updateRecord(entity, record, values) {
    return this.syncMutation(this.buildUpdate(entity, this.getLatest(record), values));
  }

  deleteRecord(entity, { id }) {
    return this.submitMutation(`${entity}/delete`, { id });
  }
}

/** Resolves to the Admin's client of a new, empty garage. */
export async function createGarageClient(backend) {
  const { data } = await backend.adminAccount.http.post('/garages', { name: 'Pit Crew' });
  const clock = { time: Date.parse('2025-09-08T10:00:00Z') };
  return new ContractClient(backend.adminAccount, { backend, garageId: data.id, clock });
}
