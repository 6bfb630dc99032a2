import { titleKeyOf } from './documents.js';

const YEAR = /\{YYYY\}|\{YY\}/g;

export const isYearly = (prefix) => prefix.search(YEAR) >= 0;

export const prefixOn = (prefix, date) => prefix.replace(YEAR, (mark) => date.slice(mark === '{YY}' ? 2 : 0, 4));

// A yearly number depends on the issue date, which a draft can still change.
export const isNumberedAtIssue = ({ prefix, numberAtIssue }) => numberAtIssue || isYearly(prefix);

// A type counts on one running counter, and on one for each year. This is where `prefix` would go on counting today.
export function nextSerialUnder(prefix, { prefix: current, nextSerial, nextSerials }, today) {
  const own = nextSerials[isYearly(prefix) ? 'yearly' : 'running'];
  // "RE-2027-" and "RE-{YYYY}-" are one series this year.
  return prefixOn(prefix, today) === prefixOn(current, today) ? Math.max(own, nextSerial) : own;
}

// What to call a document that may have no number yet.
export const nameOf = (document, t) => document.number ?? t(titleKeyOf(document));
