import { randomUUID } from 'node:crypto';

import { createUniqueEmail, TEST_PASSWORD } from '../../support/accounts.js';
import { buildPng } from './buildPng.js';

/** The resource that each id field of a body refers to. */
const RESOURCES_BY_FIELD = {
  assigneeId: 'members',
  coverPhotoId: 'photos',
  excludedServiceEntryIds: 'service-entries',
  garageId: 'garages',
  partId: 'parts',
  serviceEntryId: 'service-entries',
  templateId: 'checklist-templates',
  vehicleId: 'vehicles',
};

/** Valid values of the fields whose rule the schema does not express. */
const VALUES_BY_FIELD = {
  currentPassword: TEST_PASSWORD,
  password: TEST_PASSWORD,
  vin: 'JM1NB3533X0100001',
};

const GENERATORS_BY_FORMAT = {
  binary: () => new Blob([buildPng()]),
  date: () => '2025-09-08',
  'date-time': () => '2025-09-08T10:00:00.000Z',
  email: createUniqueEmail,
};

const getFieldName = (path) => path.split('.').findLast((segment) => segment !== '0');

export function getReferencedResource(path) {
  const resource = RESOURCES_BY_FIELD[getFieldName(path)];
  if (!resource) throw new Error(`Add the id field ${path} to RESOURCES_BY_FIELD`);
  return resource;
}

function generateValue({ path, schema }, fixture) {
  const name = getFieldName(path);
  if (name === 'id') return randomUUID();
  if (schema.format === 'uuid') return fixture.getRecordId(getReferencedResource(path));
  const text = fixture.label.slice(0, schema.maxLength);
  return (
    VALUES_BY_FIELD[name] ??
    GENERATORS_BY_FORMAT[schema.format]?.() ??
    structuredClone(schema.example) ??
    schema.enum?.[0] ??
    { array: [], boolean: true, decimal: '2', integer: 12, object: {}, string: text }[schema.type]
  );
}

function setField(body, path, value) {
  const segments = path.split('.');
  const parent = segments.slice(0, -1).reduce((object, segment) => object[segment], body);
  parent[segments.at(-1)] = value;
}

async function buildBody({ fields }, fixture, overrides) {
  // A stock movement takes either a count or a delta.
  const values = { ['count' in overrides ? 'delta' : 'count']: undefined, ...overrides };
  const isInsideOverride = ({ path }) =>
    Object.keys(values).some((parentPath) => path.startsWith(`${parentPath}.`));
  const body = {};
  for (const field of fields.filter((candidate) => !isInsideOverride(candidate))) {
    const value = field.path in values ? values[field.path] : await generateValue(field, fixture);
    setField(body, field.path, value);
  }
  return body;
}

/** A path parameter names a record of the resource in the segment before it. */
async function buildPath({ pathTemplate }, fixture) {
  const segments = pathTemplate.replace('{index}', '0').split('/');
  const resolveSegment = (segment, index) =>
    segment.startsWith('{') ? fixture.getRecordId(segments[index - 1]) : segment;
  return (await Promise.all(segments.map(resolveSegment))).join('/');
}

/**
 * Builds a valid request for `operation` on the records of `fixture`, with every body field set.
 * `overrides` maps field paths to other values; `undefined` leaves a field out.
 */
export async function buildRequest(operation, fixture, overrides = {}) {
  return {
    operation,
    url: fixture.server.apiUrl + (await buildPath(operation, fixture)),
    body: operation.fields.length > 0 ? await buildBody(operation, fixture, overrides) : undefined,
  };
}
