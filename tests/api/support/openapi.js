import { readFileSync } from 'node:fs';

import addFormats from 'ajv-formats';
import Ajv from 'ajv/dist/2020.js';

const { paths, components } = JSON.parse(readFileSync('server/openapi.json', 'utf8'));
const ajv = addFormats(new Ajv({ strict: false }));

/** Follows `$ref`, merges `allOf`, and takes the branch of a `oneOf` that is not null. */
export function resolveSchema(schema) {
  if (schema.$ref) return resolveSchema(components.schemas[schema.$ref.split('/').at(-1)]);
  if (schema.oneOf) return resolveSchema(schema.oneOf.find(({ type }) => type !== 'null'));
  if (schema.allOf) {
    const propertySets = schema.allOf.map((part) => resolveSchema(part).properties);
    return { type: 'object', properties: Object.assign({}, ...propertySets) };
  }
  const types = [schema.type].flat();
  return { ...schema, type: types.includes('number') ? 'decimal' : types[0] };
}

function listChildren({ properties = {}, items, additionalProperties }) {
  if (items) return [['0', items]];
  return additionalProperties?.type ? [['key', additionalProperties]] : Object.entries(properties);
}

/** Lists `{ path, schema }` for every field at any depth. A path looks like `parts.0.quantity`. */
function listFields(parentSchema, pathPrefix = '') {
  return listChildren(resolveSchema(parentSchema)).flatMap(([name, schema]) => [
    { path: pathPrefix + name, schema: resolveSchema(schema) },
    ...listFields(schema, `${pathPrefix}${name}.`),
  ]);
}

function parseOperation(method, pathTemplate, { requestBody, parameters = [], responses }) {
  const [contentType, { schema } = {}] = Object.entries(requestBody?.content ?? {})[0] ?? [];
  return {
    name: `${method} ${pathTemplate}`,
    method,
    pathTemplate,
    parameters,
    responses,
    isMultipart: contentType === 'multipart/form-data',
    fields: schema ? listFields(schema) : [],
  };
}

export const operations = Object.entries(paths).flatMap(([pathTemplate, definitions]) =>
  Object.entries(definitions).map(([method, definition]) =>
    parseOperation(method.toUpperCase(), pathTemplate, definition),
  ),
);

export const getOperation = (name) => operations.find((operation) => operation.name === name);

/** Lists `{ operation, path, schema }` for the body fields of all operations that match. */
export function findFields(isMatch) {
  return operations.flatMap((operation) =>
    operation.fields.filter(isMatch).map((field) => ({ operation, ...field })),
  );
}

/** Returns how `response` differs from the OpenAPI document, or null. */
export function findSchemaViolation(operation, { status, contentType, body }) {
  const responseKey = status < 400 ? status : 'default';
  const { content } = operation.responses[responseKey] ?? { content: {} };
  if (!content) return contentType && `unexpected ${contentType} body`;
  if (!content[contentType]) return `undocumented ${status} response of type ${contentType}`;
  if (contentType !== 'application/json') return null;

  const schemaKey = encodeURIComponent(`${operation.name} ${responseKey}`);
  if (!ajv.getSchema(schemaKey)) {
    ajv.addSchema({ ...content[contentType].schema, components }, schemaKey);
  }
  return ajv.validate(schemaKey, body) ? null : ajv.errorsText();
}
