import { isCalendarDate } from '#domain/dates.js';
import { isReturn, STATUSES, TYPE_NAMES } from '#domain/documents.js';

export const DATE_FILTERS = ['from', 'to', 'dueFrom', 'dueTo'];
const SHOWN_OTHERWISE = ['type', 'status', 'unpaid', 'overdue', 'writtenOff', 'q', 'sort', 'direction', 'record'];

// These are flags to the server, and statuses to people.
const FLAGS = ['overdue', 'unpaid', 'writtenOff'];

export function statusesOf(type) {
  if (type === 'proposal') return ['draft', 'sent', 'accepted', 'declined', 'void'];
  if (type && isReturn({ type })) return ['draft', 'sent', 'void'];
  return ['unpaid', 'overdue', 'draft', 'paid', 'writtenOff', 'void'];
}

// Reads a link's query. Whatever else it holds goes to the server as it is, which ignores what it does not know.
export function filtersFrom(params) {
  const isUsable = ([name, value]) =>
    value && !SHOWN_OTHERWISE.includes(name) && (!DATE_FILTERS.includes(name) || isCalendarDate(value));
  const status = FLAGS.find((flag) => params[flag] === 'true') ?? params.status;
  return {
    type: TYPE_NAMES.includes(params.type) ? params.type : '',
    status: [...FLAGS, ...STATUSES].includes(status) ? status : '',
    narrowing: Object.fromEntries(Object.entries(params).filter(isUsable)),
  };
}

export const queryOf = ({ type, status, narrowing }) => ({
  ...narrowing,
  type,
  ...(FLAGS.includes(status) ? { [status]: true } : { status }),
  ...(status === 'paid' && { writtenOff: false }),
});

// The changes that turn the address from one set of filters to the next.
export const addressChanges = (before, { type, status, narrowing }) => ({
  ...Object.fromEntries([...FLAGS, ...Object.keys(before.narrowing)].map((name) => [name, null])),
  ...narrowing,
  type,
  status,
});
