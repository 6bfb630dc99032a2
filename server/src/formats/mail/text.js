import { LIMITS } from '#domain/limits.js';
import { storable } from './heading.js';

const WROTE = /^(on|am|el|le) .*\d.*(wrote|schrieb.*|escribió|a écrit)\s?:$/i;
const ORIGINAL = /^-{2,} ?(original message|ursprüngliche nachricht|mensaje original|message d.origine) ?-{2,}$/i;
// Outlook repeats the headers of what it quotes.
const HEADERS = /^\*?(from|von|de) ?:.* \*?(sent|date|gesendet|datum|enviado( el)?|fecha|envoyé) ?:/i;
const LONGEST_LINE = 300;

export async function textOfHtml(html) {
  const { convert } = await import('html-to-text');
  const headings = [1, 2, 3, 4, 5, 6].map((level) => ({ selector: `h${level}`, options: { uppercase: false } }));
  const selectors = [
    ...headings,
    { selector: 'img', format: 'skip' },
    { selector: 'tr', format: 'block' },
    { selector: 'a', options: { hideLinkHrefIfSameAsText: true } },
  ];
  return convert(html, { wordwrap: false, limits: { maxDepth: 100 }, selectors });
}

// Only a quotation at the end is folded: answers between quoted lines would lose their questions.
function startOfQuote(lines) {
  const twoFrom = (at) => `${lines[at]} ${lines[at + 1] ?? ''}`;
  const unmarked = lines.findIndex((line, at) => ORIGINAL.test(line) || HEADERS.test(twoFrom(at)));
  if (unmarked >= 0) return unmarked;
  const lastOwn = lines.findLastIndex((line) => line && !line.startsWith('>'));
  if (WROTE.test(lines[lastOwn])) return lastOwn;
  return lastOwn > 0 && WROTE.test(twoFrom(lastOwn - 1)) ? lastOwn - 1 : lastOwn + 1;
}

// → { body, quoted, isCut }
export function foldQuote(text) {
  const lines = text.trim().split(/\r?\n/);
  const start = startOfQuote(lines.map((line) => line.trim().slice(0, LONGEST_LINE))) || lines.length;
  const [body, quoted] = [lines.slice(0, start), lines.slice(start)].map((it) => it.join('\n').trim());
  const most = LIMITS.longText;
  return { body: storable(body, most), quoted: storable(quoted, most), isCut: body.length > most };
}
