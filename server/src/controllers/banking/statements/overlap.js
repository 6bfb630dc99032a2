import { fold } from '#domain/text.js';
import { inTurns } from '#server/formats/slices.js';
import { addTo, groupedBy } from '#server/matching/lists.js';

const MOST_COMPARED = 50;

const placeOf = ({ date, amount }) => `${date} ${amount}`;
const wordsOf = ({ counterparty, text }) => fold(`${counterparty} ${text}`).match(/[\p{L}\d]+/gu) ?? [];
// Letters outside ASCII are left out where there are others, as they change with the encoding that was chosen.
const wordingOf = (line) =>
  `${line.counterparty}${line.text}`.toLowerCase().replace(/[^a-z\d]/g, '') || wordsOf(line).join('');

// Only camt promises that an entry keeps its id. Elsewhere ids are missing, repeated or new in every download.
const identityOf = (line) =>
  `${placeOf(line)} ${line.source} ${line.source.startsWith('camt') && line.bankId ? line.bankId : wordingOf(line)}`;

// Each format words a line in its own way, and a bank may reword one that keeps its id.
function isRetold(line, earlier) {
  const hasSameId = /\d/.test(line.bankId) && line.bankId === earlier.bankId;
  if (line.source === earlier.source && !hasSameId) return false;
  const [own, theirs] = [line, earlier].map(wordsOf);
  const sharesWord = own.some((word) => word.length > 2 && theirs.includes(word));
  return sharesWord || own.length === 0 || theirs.length === 0 || (hasSameId && line.source !== earlier.source);
}

// Every earlier line stands for one of the file's at most, so equal lines that the bank really sent are all kept.
async function notAmong(earlier, lines) {
  if (earlier.length === 0) return lines;
  const [same, near, taken] = [new Map(), new Map(), new Set()];
  for await (const slice of inTurns(earlier)) for (const line of slice) addTo(same, identityOf(line), line);
  const unmatched = [];
  for await (const slice of inTurns(lines)) {
    for (const line of slice) {
      const twin = same.get(identityOf(line))?.pop();
      if (twin) taken.add(twin);
      else unmatched.push(line);
    }
  }
  for (const line of earlier) if (!taken.has(line)) addTo(near, placeOf(line), line);
  return unmatched.filter((line) => {
    const rivals = near.get(placeOf(line))?.slice(0, MOST_COMPARED) ?? [];
    const wording = rivals.length && wordingOf(line);
    const reworded = rivals.findIndex((it) => it.source !== line.source && wordingOf(it) === wording);
    const at = reworded < 0 ? rivals.findIndex((it) => isRetold(line, it)) : reworded;
    if (at >= 0) near.get(placeOf(line)).splice(at, 1);
    return at < 0;
  });
}

// The lines that the account does not have yet. The files of a ZIP may overlap each other too.
export async function newLines(ctx, bankAccountId, lines) {
  if (lines.length === 0) return [];
  const days = lines.map(({ date }) => date).sort();
  const stored = await ctx.db
    .selectFrom('bankLines')
    .select(['date', 'amount', 'text', 'counterparty', 'source', 'bankId'])
    .where('bankAccountId', '=', bankAccountId)
    .where((eb) => eb.between('date', days[0], days.at(-1)))
    .execute();
  const [known, fresh] = [groupedBy(stored, placeOf), []];
  for (const ofFile of groupedBy(lines, ({ file }) => file).values()) {
    const earlier = [...new Set(ofFile.map(placeOf))].flatMap((place) => known.get(place) ?? []);
    for (const line of await notAmong(earlier, ofFile)) {
      fresh.push(line);
      addTo(known, placeOf(line), line);
    }
  }
  return fresh;
}
