import { buildPng } from './support/buildPng.js';
import { buildRequest } from './support/buildRequest.js';
import { startFixtureServer } from './support/GarageFixture.js';
import { findFields, getOperation, operations } from './support/openapi.js';
import { isRefusal, RawJson, sendRequest } from './support/sendRequest.js';

const MEGABYTE = 1024 * 1024;

let server;

beforeAll(async () => {
  server = await startFixtureServer();
});

afterAll(() => server.stop());

/** Sends each of `values` in the field, and resolves to 'accepted' or 'refused' for each. */
async function fetchOutcomes({ operation, path }, values, fixture = server.createFixture()) {
  const outcomes = [];
  for (const value of values) {
    const response = await fixture.sendAsAdmin(operation, { [path]: value });
    outcomes.push(isRefusal(response) ? 'refused' : 'accepted');
  }
  return outcomes;
}

const buildList = (length, buildItem) => Array.from({ length }, (_, index) => buildItem(index));

test.each(findFields(({ schema }) => schema.maxLength))(
  '$path of $operation.name has at most $schema.maxLength characters',
  async (field) => {
    const longestText = '🏁'.repeat(field.schema.maxLength);

    const outcomes = await fetchOutcomes(field, [`${longestText}!`, longestText]);

    expect(outcomes).toEqual(['refused', 'accepted']);
  },
);

test.each(findFields(({ schema }) => schema.type === 'decimal'))(
  '$path of $operation.name is below 10,000,000 with at most 4 places',
  async (field) => {
    const outcomes = await fetchOutcomes(field, ['10000000', '1.00005', '9999999.9999']);

    expect(outcomes).toEqual(['refused', 'refused', 'accepted']);
  },
);

test.each(findFields(({ path }) => /mileage$/i.test(path)))(
  '$path of $operation.name is between 0 and 2,000,000',
  async (field) => {
    const outcomes = await fetchOutcomes(field, [-1, 2_000_001, 2_000_000]);

    expect(outcomes).toEqual(['refused', 'refused', 'accepted']);
  },
);

test.each([
  ['POST /vehicles/{id}/service-entries', 200, 'parts'],
  ['POST /garages/{id}/tasks', 200, 'parts'],
  ['PATCH /tasks/{id}', 200, 'parts'],
  ['POST /garages/{id}/checklist-templates', 200, 'items'],
  ['PATCH /checklist-templates/{id}', 200, 'items'],
  ['POST /vehicles/{id}/checklist-runs', 200, 'items'],
  ['POST /parts/import', 2000, 'rows'],
  ['POST /vehicles/{id}/service-entries/import', 2000, 'rows'],
])('%s takes at most %i %s', async (name, maxLength, path) => {
  const operation = getOperation(name);
  const fixture = server.createFixture();
  const { body } = await buildRequest(operation, fixture, { [`${path}.0.id`]: undefined });
  const lists = [maxLength + 1, maxLength].map((length) => buildList(length, () => body[path][0]));

  const outcomes = await fetchOutcomes({ operation, path }, lists, fixture);

  expect(outcomes).toEqual(['refused', 'accepted']);
});

test.each(findFields(({ path }) => path === 'specs'))(
  '$operation.name takes at most 200 specs',
  async (field) => {
    const buildSpecs = (count) =>
      Object.fromEntries(buildList(count, (index) => [`Spec ${index}`, 'Value']));

    const outcomes = await fetchOutcomes(field, [201, 200].map(buildSpecs));

    expect(outcomes).toEqual(['refused', 'accepted']);
  },
);

test.each(operations.filter(({ fields, isMultipart }) => fields.length > 0 && !isMultipart))(
  '$name limits the size of its body',
  async (operation) => {
    const maxByteCount = (operation.name.endsWith('/import') ? 4 : 1) * MEGABYTE;
    const fixture = server.createFixture();
    const request = await buildRequest(operation, fixture);
    const sendBody = (byteCount) =>
      sendRequest({ ...request, body: new RawJson('{}'.padEnd(byteCount)) }, fixture.admin);

    expect((await sendBody(maxByteCount)).status).not.toBe(413);
    expect((await sendBody(maxByteCount + 1)).status).toBe(413);
  },
);

test.each([
  [10_000, 5000, 201],
  [10_000, 5001, 422],
  [20_000, 20_000, 422],
])('a small file of %i x %i pixels gets %i', async (width, height, expectedStatus) => {
  const operation = getOperation('POST /vehicles/{id}/photos');
  const file = new Blob([buildPng(width, height)]);

  const { status } = await server.createFixture().sendAsAdmin(operation, { file });

  expect(status).toBe(expectedStatus);
});
