import { APP_NAME } from '#domain/brand.js';
import { isExportable } from './listExport.js';
import { jsonSchemaOf, NOTHING, RAW } from './shapes.js';

const ERROR = { error: { code: 'string', message: 'string', fields: 'json' } };
const CSV_HINT = ' With `format=csv` it answers every page as a CSV file.';
const BOUNDS = { string: ['minLength', 'maxLength'], number: ['minimum', 'maximum'], array: ['minItems', 'maxItems'] };

export function inputSchemaOf({ type, fields, innerType, oneOf, nullable, meta, tests }) {
  if (type === 'object') {
    const entries = Object.entries(fields);
    const properties = Object.fromEntries(entries.map(([name, field]) => [name, inputSchemaOf(field)]));
    return { type, properties, required: entries.filter(([, field]) => !field.optional).map(([name]) => name) };
  }
  const test = (name) => tests.find((it) => it.name === name);
  const [least, most] = BOUNDS[type] ?? [];
  const jsonType = test('integer') ? 'integer' : type;
  return {
    type: nullable ? [jsonType, 'null'] : jsonType,
    format: meta?.format,
    enum: oneOf.length ? oneOf : undefined,
    items: innerType && inputSchemaOf(innerType),
    ...(least && { [least]: test('min')?.params.min, [most]: test('max')?.params.max }),
  };
}

const asJson = (schema) => ({ 'application/json': { schema } });

function requestOf({ method, path, input, upload }) {
  const { properties = {}, required = [] } = input ? inputSchemaOf(input.describe()) : {};
  const inPath = [...path.matchAll(/:(\w+)/g)].map(([, name]) => name);
  const others = Object.keys(properties).filter((name) => !inPath.includes(name));
  const parameters = inPath.map((name) => ({ name, in: 'path', required: true, schema: { type: 'string' } }));
  if (method === 'GET' || upload) {
    const inQuery = (name) => ({ name, in: 'query', required: required.includes(name), schema: properties[name] });
    const file = {
      schema: {
        type: 'object',
        properties: { file: { type: 'string', format: 'binary' }, fileName: { type: 'string' } },
      },
    };
    return {
      parameters: [...parameters, ...others.map(inQuery)],
      requestBody: upload && { content: { 'multipart/form-data': file } },
    };
  }
  const body = {
    type: 'object',
    properties: Object.fromEntries(others.map((name) => [name, properties[name]])),
    required: required.filter((name) => others.includes(name)),
  };
  return { parameters, requestBody: others.length ? { content: asJson(body) } : undefined };
}

function successOf({ output, status = 200 }) {
  if (output === NOTHING) return { 204: { description: 'Done' } };
  return {
    [status]: { description: 'The answer', content: output === RAW ? { '*/*': {} } : asJson(jsonSchemaOf(output)) },
  };
}

function operationOf(endpoint) {
  const { audience, grants = [] } = endpoint.access;
  const needs = grants.map((grant) => grant.join(':')).join(' or ');
  return {
    summary: endpoint.run.name.replace(/[A-Z]/g, (letter) => ` ${letter.toLowerCase()}`),
    description: `Audience: ${audience}.${needs && ` Needs ${needs}.`}${isExportable(endpoint) ? CSV_HINT : ''}`,
    security: ['public', 'visitor'].includes(audience) ? [] : [{ bearer: [] }],
    ...requestOf(endpoint),
    responses: { ...successOf(endpoint), default: { $ref: '#/components/responses/Error' } },
  };
}

export function openApiDocument(endpoints, version) {
  const paths = {};
  for (const endpoint of endpoints.filter(({ page }) => !page)) {
    (paths[endpoint.path.replace(/:(\w+)/g, '{$1}')] ??= {})[endpoint.method.toLowerCase()] = operationOf(endpoint);
  }
  return {
    openapi: '3.1.0',
    info: { title: APP_NAME, version },
    servers: [{ url: '/api' }],
    paths,
    components: {
      securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } },
      responses: { Error: { description: 'A refusal', content: asJson(jsonSchemaOf(ERROR)) } },
    },
  };
}
