import { fastKeys } from '../db/fastKeys.js';

// An output shape is an allow-list: a field that it does not name never leaves the server. It also feeds OpenAPI.
// A shape is a scalar's name, [shape] for a list, or { field: shape }. "json" passes a value through whole.
const SCALARS = {
  string: { type: 'string' },
  integer: { type: 'integer' },
  number: { type: 'number' },
  boolean: { type: 'boolean' },
  date: { type: 'string', format: 'date' },
  instant: { type: 'string', format: 'date-time' },
  json: {},
};

// { ...fields('string', 'name email'), ...fields('integer', 'total') }
export const fields = (scalar, names) =>
  Object.fromEntries(
    names
      .trim()
      .split(/\s+/)
      .map((name) => [name, scalar]),
  );

export const pick = (shape, names) =>
  Object.fromEntries(Object.keys(fields(null, names)).map((name) => [name, shape[name]]));

export const pageOf = (shape) => ({ items: [shape], nextCursor: 'string' });

export const NOTHING = 'nothing';

// The controller answers { body, type; status, headers, fileName, inline } or { redirect }. A body may be a stream.
export const RAW = 'raw';

const isScalar = (shape) => typeof shape === 'string' && shape in SCALARS;

// Turns a shape into the function that applies it.
export function shaper(shape) {
  if (shape === NOTHING) return () => null;
  if (shape === RAW || isScalar(shape)) return (value) => value;
  if (typeof shape !== 'object') throw new Error(`Unknown shape "${shape}"`);
  if (Array.isArray(shape)) {
    const shapeEntry = shaper(shape[0]);
    return (list) => list && list.map(shapeEntry);
  }
  const names = fastKeys(Object.keys(shape));
  const shapers = Object.values(shape).map((field) => !isScalar(field) && shaper(field));
  return (record) => {
    if (record == null) return record;
    const shaped = {};
    for (let at = 0; at < names.length; at += 1) {
      const value = record[names[at]];
      shaped[names[at]] = shapers[at] && value != null ? shapers[at](value) : value;
    }
    return shaped;
  };
}

export function jsonSchemaOf(shape) {
  if (typeof shape === 'string') return SCALARS[shape];
  if (Array.isArray(shape)) return { type: 'array', items: jsonSchemaOf(shape[0]) };
  const properties = Object.entries(shape).map(([name, field]) => [name, jsonSchemaOf(field)]);
  return { type: 'object', properties: Object.fromEntries(properties) };
}
