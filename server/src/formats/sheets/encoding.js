import { isUtf8 } from 'node:buffer';
import iconv from 'iconv-lite';
import { ENCODINGS } from '#domain/encodings.js';
import { AMBIGUOUS, isPlainlyWestern } from './spellings.js';

const WESTERN = 'Windows-1252';
const CELL_END = /[,;\t|"\r\n]/;
const EXAMPLE_REACH = 16;

function encodingOf(bytes) {
  const start = bytes.toString('hex', 0, 2);
  if (/^(fffe|..00)/.test(start)) return 'UTF-16LE';
  if (/^(feff|00)/.test(start)) return 'UTF-16BE';
  return isUtf8(bytes) ? 'UTF-8' : WESTERN;
}

// The bytes of the first cell on which the encodings differ. In Windows-1252 each character is one byte.
function tellingBytes(bytes) {
  const text = iconv.decode(bytes, WESTERN);
  const at = [AMBIGUOUS, /\P{ASCII}/u].map((pattern) => text.search(pattern)).find((index) => index >= 0);
  if (at === undefined) return undefined;
  const before = text
    .slice(Math.max(0, at - EXAMPLE_REACH), at)
    .split(CELL_END)
    .at(-1);
  const [after] = text.slice(at, at + EXAMPLE_REACH).split(CELL_END);
  return bytes.subarray(at - before.length, at + after.length);
}

// Only Unicode shows its encoding. `doubt` names the characters that may be wrong, and why: no row is stored with one.
export function decodeText(bytes, chosen) {
  const shown = encodingOf(bytes);
  const encoding = chosen ?? shown;
  // Examples load every code page, which plain Unicode has no need of.
  const telling = shown === WESTERN || (chosen && shown === 'UTF-8') ? tellingBytes(bytes) : undefined;
  const doubt = chosen ? { key: 'notInEncoding', pattern: /\ufffd/ } : { key: 'ambiguousText', pattern: AMBIGUOUS };
  const text = iconv.decode(bytes, encoding);
  const isSettled = encoding === shown && (shown !== WESTERN || (!chosen && isPlainlyWestern(text)));
  return {
    text,
    encoding,
    encodings: Object.keys(ENCODINGS).map((value) => ({ value, example: telling && iconv.decode(telling, value) })),
    doubt: isSettled ? undefined : doubt,
  };
}
