import pg from 'pg';

import { signUp } from '../../support/accounts.js';
import { startServer } from '../../support/startServer.js';
import { buildRequest } from './buildRequest.js';
import { getOperation } from './openapi.js';
import { sendRequest } from './sendRequest.js';

/** For each resource, the operation that creates a record, and overrides of its body. */
const CREATIONS_BY_RESOURCE = {
  'checklist-runs': ['POST /vehicles/{id}/checklist-runs'],
  'checklist-templates': ['POST /garages/{id}/checklist-templates'],
  garages: ['POST /garages'],
  invites: ['POST /garages/{id}/invites'],
  parts: ['POST /garages/{id}/parts', { minQty: '100' }],
  photos: ['POST /vehicles/{id}/photos', { serviceEntryId: undefined }],
  'service-entries': ['POST /vehicles/{id}/service-entries'],
  'service-parts': ['POST /service-entries/{id}/parts'],
  'shopping-items': ['POST /garages/{id}/shopping-items', { status: 'bought' }],
  'stock-movements': ['POST /parts/{id}/stock-movements'],
  tasks: ['POST /garages/{id}/tasks'],
  vehicles: ['POST /garages/{id}/vehicles', { coverPhotoId: null, excludedServiceEntryIds: [] }],
};

/** A garage of `admin` with one record of each resource, each created on first use. */
class GarageFixture {
  #idsByResource = new Map();

  /** `label` fills every text field, which makes this garage's data recognizable. */
  constructor({ server, database, admin, label }) {
    Object.assign(this, { server, database, admin, label });
  }

  getRecordId(resource) {
    if (!this.#idsByResource.has(resource)) {
      this.#idsByResource.set(resource, this.createRecord(resource));
    }
    return this.#idsByResource.get(resource);
  }

  async createRecord(resource) {
    if (resource === 'members') {
      const account = await signUp(this.server, { displayName: this.label });
      await this.addMember(account, 'editor');
      return account.user.id;
    }
    const [operationName, overrides] = CREATIONS_BY_RESOURCE[resource];
    const { status, body } = await this.sendAsAdmin(getOperation(operationName), overrides);
    if (status !== 201) throw new Error(`${operationName} returned ${JSON.stringify(body)}`);
    return body.id;
  }

  /** Bypasses invites, since the matrix would exceed the limit on mail to one address. */
  async addMember(account, role) {
    await this.database.query(
      'INSERT INTO memberships (garage_id, user_id, role) VALUES ($1, $2, $3)',
      [await this.getRecordId('garages'), account.user.id, role],
    );
  }

  async sendAsAdmin(operation, overrides) {
    return sendRequest(await buildRequest(operation, this, overrides), this.admin);
  }

  /** Everything that the garage's Admin can read. */
  async readContents() {
    const garagePath = `/garages/${await this.getRecordId('garages')}`;
    const [{ records }, feed, invites] = await Promise.all(
      ['changes', 'feed', 'invites'].map((name) => this.admin.api.get(`${garagePath}/${name}`)),
    );
    return { records, feed, invites };
  }
}

/** Starts a server, and adds `createFixture({ label?, admin? })` to it. */
export async function startFixtureServer() {
  const server = await startServer();
  const database = new pg.Pool({ connectionString: server.databaseUrl, max: 1 });
  const admin = await signUp(server);
  return {
    ...server,
    createFixture: (options) =>
      new GarageFixture({ server, database, admin, label: 'Pit Crew', ...options }),
    async stop() {
      await database.end();
      await server.stop();
    },
  };
}
