import { XMLParser, XMLValidator } from 'fast-xml-parser';
import { Refusal } from '#server/errors.js';

const parser = new XMLParser({
  // Or "00123" would become 123.
  parseTagValue: false,
  // Reads &#252; too.
  htmlEntities: true,
  removeNSPrefix: true,
  ignoreAttributes: false,
  attributeNamePrefix: '@',
  ignorePiTags: true,
});

// Elements by name, without their prefixes. Attributes begin with "@", and text beside them is "#text".
// A document that declares entities of its own is refused, so none is ever expanded.
export function parseXml(text) {
  if (/<!ENTITY/i.test(text)) throw new Refusal(400, 'imports:file.xmlEntities');
  const xml = text.trim();
  // The parser would take a file that was cut short for a whole one.
  const { err } = XMLValidator.validate(xml);
  try {
    if (!err) return parser.parse(xml);
  } catch {
    // Nested too deep, or with a name that no element may have.
  }
  throw new Refusal(400, 'imports:file.brokenXml', { params: { row: err?.line ?? 1 } });
}

// Every element at a path such as "Stmt.Ntry", however often each step is repeated.
export const allAt = (node, path) =>
  path.split('.').reduce((nodes, name) => nodes.flatMap((it) => it?.[name] ?? []), [node]);

export const textsAt = (node, ...paths) =>
  paths
    .flatMap((path) => allAt(node, path))
    .map((it) => (typeof it === 'string' ? it : it['#text']))
    .filter(Boolean);

// The first text at any of the paths.
export const textAt = (node, ...paths) => textsAt(node, ...paths)[0];
