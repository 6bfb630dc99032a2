import { CURRENCIES } from '#domain/money.js';
import { keyOf, listed } from './words.js';

const LONGEST_HEADING = 100;
const SAMPLED_ROWS = 200;
// What a match costs when the heading had to be shortened, or fits only a pattern. The cheapest wins.
const [WITHOUT_REMARK, WITHOUT_OWNER, BY_PATTERN, BY_CONTENT] = [0.5, 1000, 2000, 3000];
const REMARK = new RegExp(`\\(.*?\\)|\\[.*?\\]|(\\bin )?(\\b(${CURRENCIES.join('|')}|[Ee]uros?)\\b|\\p{Sc})`, 'gu');

const patternOf = (heading) => new RegExp(`^${heading.split('*').map(keyOf).join('.*')}$`);

// Answers a function from a heading to { field, cost, group }, or to undefined. See vocabulary/clients.js.
export function matcherOf({ fields, owners }) {
  const [exact, patterns] = [new Map(), []];
  for (const [field, { headings, groups = [''] }] of Object.entries(fields)) {
    const prefixes = groups.flatMap((names, group) => names.split(',').map((prefix) => [prefix, group]));
    for (const [prefix, group] of prefixes) {
      listed(headings).forEach((heading, cost) => {
        const key = keyOf(`${prefix} ${heading}`);
        if (heading.includes('*')) patterns.push([patternOf(heading), { field, group, cost: BY_PATTERN + cost }]);
        else if (!exact.has(key)) exact.set(key, { field, group, cost });
      });
    }
  }
  const owner = listed(owners)
    .map(keyOf)
    .sort((a, b) => b.length - a.length)
    .join('|');
  const [ownerFirst, ownerLast] = [new RegExp(`^(${owner})`), new RegExp(`(${owner})$`)];

  return (heading) => {
    if (typeof heading !== 'string' || heading.length > LONGEST_HEADING) return undefined;
    const [whole, bare] = [keyOf(heading), keyOf(heading.replace(REMARK, ' '))];
    const readings = [
      [whole, 0],
      [bare, WITHOUT_REMARK],
      [bare.replace(ownerFirst, ''), WITHOUT_OWNER],
      [bare.replace(ownerLast, ''), WITHOUT_OWNER],
    ];
    const [key, extra] = readings.find(([it]) => exact.has(it)) ?? [];
    if (key) return { ...exact.get(key), cost: exact.get(key).cost + extra };
    return patterns.find(([pattern]) => pattern.test(bare))?.[1];
  };
}

// How much a row looks like headings: the number of fields that it names outright.
export const scoreOf = (match, cells) =>
  new Set(cells.map(match).flatMap((it) => (it?.cost < BY_PATTERN ? [it.field] : []))).size;

const mostlyFit = (values, pattern) =>
  values.filter((it) => pattern.test(String(it).slice(0, LONGEST_HEADING))).length > values.length / 2;

function guess({ fields }, found, values) {
  const { looks, unless } = fields[found?.field] ?? {};
  const isDoubtful = found?.cost >= BY_PATTERN;
  if (found && !(isDoubtful && ((looks && !mostlyFit(values, looks)) || (unless && mostlyFit(values, unless))))) {
    return found;
  }
  const field = Object.keys(fields).find((it) => fields[it].tells && mostlyFit(values, fields[it].looks));
  return field && !found ? { field, group: 0, cost: BY_CONTENT } : undefined;
}

// A field that takes one value keeps its best column that is not empty.
function dropRivals({ fields }, columns) {
  for (const [field, { several, addsUp }] of Object.entries(fields)) {
    const rivals = columns.filter((it) => it.field === field);
    const [best, ...others] = rivals.sort((a, b) => !a.values.length - !b.values.length || a.cost - b.cost);
    const isKept = ({ cost }) => (several && cost < BY_PATTERN) || (addsUp && cost === best.cost && cost >= BY_PATTERN);
    for (const column of others) if (!isKept(column)) column.field = undefined;
  }
}

// Each column with its field. `chosen` is the user's own matching: a field or nothing for each column in turn.
export function matchColumns(kind, match, headings, rows, chosen) {
  const columns = headings.map((heading, index) => {
    const values = [];
    for (let at = 0; at < rows.length && values.length < SAMPLED_ROWS; at += 1) {
      if ((rows[at].cells[index] ?? '') !== '') values.push(rows[at].cells[index]);
    }
    const found = guess(kind, match(heading), values);
    return { index, heading, key: keyOf(heading), values, group: 0, cost: BY_CONTENT, ...found };
  });
  kind.reconsider?.(columns);
  dropRivals(kind, columns);
  if (chosen) for (const column of columns) column.field = chosen[column.index] || undefined;
  return columns;
}
