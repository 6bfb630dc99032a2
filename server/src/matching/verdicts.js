import { addTo } from './lists.js';
import { LEAD } from './weights.js';

const MOST_SUGGESTIONS = 4;
// A reading this far behind the best is not worth showing.
const HOPELESS = 9;

const PLAN = `kind documentIds partyId fee rest movementIds accountId provider categoryId taxRate taxIds otherKind
  area recordedAs recordedOn claims`.split(/\s+/);

const isTelling = ({ isQuoted, fit }) => isQuoted && fit === 'exact';
const claimsOf = (reading) => reading?.claims ?? [];

// A reading whose number and amount both fit is plausible whatever else speaks against it.
function standsOut([best, ...rivals]) {
  if (!best?.isConvincing) return false;
  return rivals.every((it) => best.score - it.score >= LEAD && (isTelling(best) || !isTelling(it)));
}

// Where lines want more of an invoice than it has left, only one that is far ahead stays sure.
function doubtContested(verdicts) {
  const claimants = new Map();
  for (const verdict of verdicts) {
    const [best] = verdict.readings;
    for (const claim of claimsOf(best))
      addTo(claimants, claim.id, { amount: claim.amount, room: claim.room, verdict, score: best.score });
  }
  for (const rivals of claimants.values()) {
    if (rivals.reduce((sum, { amount }) => sum + amount, 0) <= rivals[0].room) continue;
    const [first, second] = rivals.sort((a, b) => b.score - a.score);
    for (const rival of rivals) if (rival !== first || first.score - second.score < LEAD) rival.verdict.isSure = false;
  }
}

// What one line quotes and surely settles is no longer open to the others.
function dropTaken(verdicts) {
  const sure = verdicts.filter(({ isSure, readings }) => isSure && isTelling(readings[0]));
  const taken = new Set(sure.flatMap(({ readings }) => claimsOf(readings[0]).map(({ id }) => id)));
  for (const verdict of verdicts.filter(({ isSure }) => !isSure)) {
    const isFree = (reading) => !claimsOf(reading).some(({ id }) => taken.has(id));
    const left = verdict.readings.filter(isFree);
    if (left.length === verdict.readings.length) continue;
    const wasQuoted = verdict.readings.some((it) => it.isQuoted && !isFree(it) && it.score >= left[0]?.score);
    Object.assign(verdict, { readings: left, isSure: !wasQuoted && standsOut(left) });
  }
}

function suggestionsOf({ readings, isSure }) {
  const [best] = readings;
  // A quoted number speaks for itself: what merely resembles it, or has its amount, would only distract.
  const isShown = (it) =>
    it === best || (best.score - it.score < (best.isQuoted && !it.isQuoted ? LEAD : HOPELESS) && !isSure);
  return readings
    .filter(isShown)
    .slice(0, MOST_SUGGESTIONS)
    .map((reading, at) => {
      const suggestion = { documentIds: [], sure: isSure && at === 0, reasons: reading.reasons.filter(Boolean) };
      for (const name of PLAN) if (reading[name] !== undefined) suggestion[name] = reading[name];
      return suggestion;
    });
}

// From each line's readings, best first, to its suggestions. The lines are judged together.
export function judge(readingsOfLines) {
  const verdicts = readingsOfLines.map((readings) => ({ readings, isSure: standsOut(readings) }));
  doubtContested(verdicts);
  dropTaken(verdicts);
  doubtContested(verdicts);
  return verdicts.map(suggestionsOf);
}
