import iconv from 'iconv-lite';
import { Refusal } from '#server/errors.js';

// Read by hand, as ical.js knows only versions 3 and 4, while Android and Outlook write 2.1.
const PROPERTY = /^(?:[\w-]+\.)?(?<name>[\w-]+)(?<params>;(?:[^:"]|"[^"]*"){0,2000})?:/;
const isQuotedPrintable = (params = '') => /quoted-printable/i.test(params);

// A line goes on after a line break and a blank, or in quoted-printable text after "=".
function* unfolded(text) {
  let [pieces, isSoft] = [[], false];
  for (const line of text.split(/\r*\n|\r/)) {
    const last = pieces.at(-1);
    if (isSoft && last.trimEnd().endsWith('=') && !/^END:VCARD/i.test(line))
      pieces.splice(-1, 1, last.trimEnd().slice(0, -1), line);
    else if (last && /^[ \t]/.test(line)) pieces.push(line.slice(1));
    else if (line) {
      yield pieces.join('');
      [pieces, isSoft] = [[line], isQuotedPrintable(PROPERTY.exec(line)?.groups.params)];
    }
  }
  yield pieces.join('');
}

function decoded(text, params) {
  if (!isQuotedPrintable(params)) return text;
  const named = /charset="?([\w-]+)/i.exec(params)?.[1];
  const charset = iconv.encodingExists(named) ? named : 'Windows-1252';
  const pieces = text.replace(/=$/, '').split(/=([\dA-F]{2})/i);
  const bytes = pieces.map((piece, at) => (at % 2 ? Buffer.from(piece, 'hex') : iconv.encode(piece, charset)));
  return iconv.decode(Buffer.concat(bytes), charset);
}

const ESCAPED = { n: '\n', N: '\n' };

function partsOf(value, separator, params) {
  const parts = [''];
  for (const token of value.split(/(\\[nN,;:"\\]|[;,])/)) {
    if (token === separator) parts.push('');
    else parts[parts.length - 1] += /^\\[nN,;:"\\]$/.test(token) ? (ESCAPED[token[1]] ?? token[1]) : token;
  }
  return parts.map((part) => decoded(part, params).replace(/\r\n?/g, '\n').replaceAll('\0', '').trim());
}

// Each card as a list of { name, params, parts(separator) }.
export function* cardsIn(text) {
  let [card, count] = [null, 0];
  const cutOff = () => new Refusal(400, 'imports:file.cardCutOff', { params: { number: count } });
  for (const line of unfolded(text.trim())) {
    const found = PROPERTY.exec(line.replace(/^\ufeff/, ''));
    if (!found) continue;
    const [name, { params = '' }] = [found.groups.name.toUpperCase(), found.groups];
    const value = found.input.slice(found[0].length);
    if (name === 'BEGIN') {
      if (card) throw cutOff();
      [card, count] = [[], count + 1];
    } else if (name === 'END' && card) {
      yield card;
      card = null;
    } else card?.push({ name, params, parts: (separator) => partsOf(value, separator, params) });
  }
  if (card) throw cutOff();
}
