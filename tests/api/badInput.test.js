// sendRequest fails a test for any 5xx, and for any response that differs from its schema.
import { buildRequest } from './support/buildRequest.js';
import { startFixtureServer } from './support/GarageFixture.js';
import { operations } from './support/openapi.js';
import { isRefusal, RawJson, sendRequest } from './support/sendRequest.js';

const NESTING_DEPTH = 5000;

const INVALID_VALUES = {
  'a NUL character': 'a\0b',
  'a NUL character in a key': { 'a\0b': 'c' },
  'an unpaired surrogate': '\ud800',
  'a huge exponent': new RawJson('1e999999999'),
  'nested arrays': new RawJson('['.repeat(NESTING_DEPTH) + ']'.repeat(NESTING_DEPTH)),
  'nested objects': new RawJson(`${'{"":'.repeat(NESTING_DEPTH)}0${'}'.repeat(NESTING_DEPTH)}`),
};

/** These are never stored as sent, so accepting them is harmless. */
function isExempt(operation, path, description) {
  // A form carries only UTF-8 text.
  if (operation.isMultipart) return path === 'caption' && description !== 'a NUL character';
  // Signing out succeeds for any unknown token.
  if (operation.name === 'POST /auth/logout') return description === 'a NUL character';
  // Unknown field names are ignored.
  return path === 'previousValues' && description === 'a NUL character in a key';
}

const VALUES_OF_EACH_TYPE = [undefined, null, true, -1, '', [null], {}];

/** By format, or by type for a field without one of these formats. */
const EDGE_VALUES = {
  array: [[]],
  boolean: [false],
  date: ['9999-12-31', '+12345-01-01', '0000-01-01', '2025-02-30'],
  'date-time': ['9999-12-31T23:59:60Z', '9999-12-31T23:59:59-23:59', '0000-01-01T00:00:00Z'],
  decimal: [
    ...[0, 0.00001, 1e308, new RawJson('1e-999999999')],
    ...['NaN', '1e999999999', '9'.repeat(40), '9999999.9999', '-9999999.9999'],
  ],
  integer: [0, 0.5, 2 ** 31 - 1, 2 ** 32 - 1, 2 ** 64],
  object: [{ '': '' }],
  string: [' ', "'; --%_\\{}", '🏁\u202e'],
  uuid: ['00000000-0000-0000-0000-000000000000'],
};

const listEdgeValues = ({ format, type }) => [
  ...VALUES_OF_EACH_TYPE,
  ...(EDGE_VALUES[format] ?? EDGE_VALUES[type]),
];

const MALFORMED_BODIES = [' ', '{', 'null', '"text"', '{} {}', '\0'].map(
  (text) => new RawJson(text),
);

const PARAMETER_VALUES = [
  '%00',
  '%FF',
  ...Object.values(EDGE_VALUES).flat().map(encodeURIComponent),
];

const bodyOperations = operations.filter(({ fields }) => fields.length > 0);

let server;

beforeAll(async () => {
  server = await startFixtureServer();
});

afterAll(() => server.stop());

describe.each(bodyOperations)('$name', (operation) => {
  test('refuses invalid values in every field', async () => {
    const fixture = server.createFixture();
    const acceptedValues = [];

    for (const { path } of operation.fields) {
      for (const [description, value] of Object.entries(INVALID_VALUES)) {
        const response = await fixture.sendAsAdmin(operation, { [path]: value });
        if (isRefusal(response) || isExempt(operation, path, description)) continue;
        acceptedValues.push(`${description} in ${path}`);
      }
    }

    expect(acceptedValues).toEqual([]);
  });

  test('handles edge values in every field', async () => {
    const fixture = server.createFixture();

    for (const { path, schema } of operation.fields) {
      const sendValue = (value) => fixture.sendAsAdmin(operation, { [path]: value });
      const results = await Promise.allSettled(listEdgeValues(schema).map(sendValue));
      expect(results.filter(({ status }) => status === 'rejected')).toEqual([]);
    }
  });

  test('refuses malformed bodies', async () => {
    const fixture = server.createFixture();
    const request = await buildRequest(operation, fixture);

    for (const body of MALFORMED_BODIES) {
      const { status } = await sendRequest({ ...request, body }, fixture.admin);
      expect([400, 422]).toContain(status);
    }
  });
});

const parameters = operations.flatMap((operation) =>
  operation.parameters.map(({ name, in: location }) => ({ operation, name, location })),
);

async function sendParameter({ operation, name, location }, value, fixture) {
  const pathTemplate = operation.pathTemplate.replace(`{${name}}`, value);
  const request = await buildRequest({ ...operation, pathTemplate }, fixture);
  if (location === 'query') request.url += `?${name}=${value}`;
  if (location === 'header') request.headers = { [name]: value };
  return sendRequest(request, fixture.admin);
}

test.each(parameters.filter(({ location }) => location !== 'query'))(
  '$operation.name refuses a malformed $name',
  async (parameter) => {
    const fixture = server.createFixture();

    for (const value of ['%00', '%FF', '-1', '9'.repeat(40), '+12345-01-01T00:00:00Z']) {
      const { status } = await sendParameter(parameter, value, fixture);
      expect(status).toBe(parameter.location === 'path' ? 404 : 400);
    }
  },
);

test.each(parameters.filter(({ location }) => location === 'query'))(
  '$operation.name handles edge values in ?$name',
  async (parameter) => {
    const fixture = server.createFixture();

    for (const value of PARAMETER_VALUES) {
      const { status } = await sendParameter(parameter, value, fixture);
      expect([200, 400, 422]).toContain(status);
    }
  },
);
