import { signUp } from '../support/accounts.js';
import { getReferencedResource } from './support/buildRequest.js';
import { startFixtureServer } from './support/GarageFixture.js';
import { findFields } from './support/openapi.js';

const OTHER_LABEL = 'Rival Racing';

/** The resource that an `id` field creates, where that is not the route's last segment. */
const CREATED_RESOURCES = {
  'POST /garages/{id}/shopping-items/add-needed items.0.id': 'shopping-items',
  'POST /parts/import rows.0.id': 'parts',
  'POST /service-entries/{id}/parts id': 'service-parts',
  'POST /vehicles/{id}/service-entries parts.0.id': 'service-parts',
  'POST /vehicles/{id}/service-entries/import rows.0.id': 'service-entries',
};

// An import's garageId is its target, which the authorization matrix covers.
const idFields = findFields(({ path, schema }) => schema.format === 'uuid' && path !== 'garageId');

function getResource({ operation, path }) {
  if (path.split('.').at(-1) !== 'id') return getReferencedResource(path);
  return CREATED_RESOURCES[`${operation.name} ${path}`] ?? operation.name.split('/').at(-1);
}

let server;

beforeAll(async () => {
  server = await startFixtureServer();
});

afterAll(() => server.stop());

// Row-level security hides nothing from a member of both garages.
describe.each([
  ['is not a member', false],
  ['is also an Admin', true],
])('with the id of a record in a garage where the caller %s', (_, isMemberOfBoth) => {
  let otherGarage;

  beforeAll(async () => {
    const owner = isMemberOfBoth ? {} : { admin: await signUp(server) };
    otherGarage = server.createFixture({ label: OTHER_LABEL, ...owner });
  });

  test.each(idFields)('$path of $operation.name does not reach that record', async (field) => {
    const ownGarage = server.createFixture();
    const otherId = await otherGarage.getRecordId(getResource(field));
    const otherContents = await otherGarage.readContents();

    const response = await ownGarage.sendAsAdmin(field.operation, { [field.path]: otherId });

    const visibleText = JSON.stringify([response.body, await ownGarage.readContents()]);
    expect(visibleText).not.toContain(otherId);
    expect(visibleText).not.toContain(OTHER_LABEL);
    expect(await otherGarage.readContents()).toEqual(otherContents);
  });
});
