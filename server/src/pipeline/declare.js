import { NOTHING, shaper } from './shapes.js';
import { withTable } from './tables.js';

function declare(name, access, run, options) {
  if (!access?.audience) throw new Error(`${name} does not say who may call it`);
  if (typeof run !== 'function') throw new Error(`${name} has no controller`);
  if (!options.output) throw new Error(`${name} does not say what it answers`);
  return { name, access, run, ...options, shape: shaper(options.output) };
}

// The options are described in docs/developing/architecture.md.
const endpoint = (method, defaults) => (path, access, run, options) =>
  declare(`${method} ${path}`, access, run, withTable({ method, path, ...defaults, ...options }));

export const get = endpoint('GET', { transaction: false });
export const create = endpoint('POST', { transaction: true, status: 201 });
export const post = endpoint('POST', { transaction: true });
export const put = endpoint('PUT', { transaction: true });
export const patch = endpoint('PATCH', { transaction: true });
export const remove = endpoint('DELETE', { transaction: true, whenFull: true, output: NOTHING });

export const socketEvent = (event, access, run, options) =>
  declare(`SOCKET ${event}`, access, run, { event, transaction: true, ...options });

// Work that the server does by itself, inside one workspace.
export const task = (name, area, run, options) =>
  declare(name, { audience: 'system', area }, run, { transaction: true, audit: false, output: 'json', ...options });
