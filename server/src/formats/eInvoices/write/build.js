import { createRequire } from 'node:module';
import { memoize } from '#domain/memoize.js';

const require = createRequire(import.meta.url);
const builder = memoize(
  () =>
    new (require('fast-xml-parser').XMLBuilder)({
      ignoreAttributes: false,
      attributeNamePrefix: '@',
      format: true,
      suppressEmptyNode: true,
    }),
);
const NOT_IN_XML = /[^\t\n\r\u0020-\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu;

// An element that the schema wants even when it holds nothing.
export const KEPT_EMPTY = Symbol('empty');

// Leaves out whatever is blank, and each element that is left with attributes only.
function pruned(node) {
  if (node === KEPT_EMPTY) return '';
  if (node == null || node === false) return undefined;
  if (typeof node !== 'object') return String(node).replace(NOT_IN_XML, '').trim() || undefined;
  const isThere = (it) => it !== undefined;
  if (Array.isArray(node)) {
    const kept = node.map(pruned).filter(isThere);
    return kept.length > 0 ? kept : undefined;
  }
  const entries = Object.entries(node)
    .map(([name, it]) => [name, pruned(it)])
    .filter(([, it]) => isThere(it));
  return entries.some(([name]) => name[0] !== '@') ? Object.fromEntries(entries) : undefined;
}

export const buildXml = (root) => `<?xml version="1.0" encoding="UTF-8"?>\n${builder().build(pruned(root))}`;

export const tagged = (text, attribute, value) => ({ '#text': text, [`@${attribute}`]: value });
export const inScheme = ({ id, scheme } = {}) => tagged(id, 'schemeID', scheme);
