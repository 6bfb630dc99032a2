import { lineOf } from './heading.js';

const SIGNATURE = /^application\/(x-)?(pkcs7|pgp)-signature$/;
// A picture this small inside the text is a logo or an icon.
const MOST_DECORATION_BYTES = 30_000;

const leavesOf = (node) => (node.type?.startsWith('multipart/') ? (node.childNodes ?? []).flatMap(leavesOf) : [node]);

const partOf = ({ part = '1', type = 'text/plain', size = 0, encoding, disposition, id, ...node }) => ({
  part,
  type,
  name: lineOf(node.dispositionParameters?.filename ?? node.parameters?.name),
  // Base64 spends 78 bytes on each line of 57.
  size: encoding === 'base64' ? Math.floor((size * 57) / 78) : size,
  isAttached: disposition === 'attachment',
  isEmbedded: Boolean(id) && disposition !== 'attachment',
});

const isText = ({ type, name, isAttached }) => /^text\/(plain|html)$/.test(type) && !isAttached && !name;
const isDecoration = ({ type, size, isEmbedded }) =>
  SIGNATURE.test(type) || (isEmbedded && type.startsWith('image/') && size < MOST_DECORATION_BYTES);

// Sorts the parts of an IMAP body structure, so that only the wanted ones need to be fetched.
export function sortParts(structure) {
  const parts = leavesOf(structure).map(partOf);
  const texts = (type) => parts.filter((it) => isText(it) && it.type === type);
  const report = (pattern) => structure.type === 'multipart/report' && parts.find(({ type }) => pattern.test(type));
  return {
    plain: texts('text/plain'),
    html: texts('text/html'),
    files: parts.filter((it) => !isText(it) && !isDecoration(it)),
    isReport: structure.type === 'multipart/report',
    status: report(/^message\/(global-)?delivery-status$/),
    returned: report(/^(message\/(rfc822|global|global-headers)|text\/rfc822-headers)$/),
  };
}
