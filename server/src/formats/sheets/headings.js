import { CURRENCIES } from '#domain/money.js';
import { TAX_WORDS } from './taxWords.js';
import { textOf } from './row.js';
import { keyOf, keyOfWords, listed, wordsOf } from './words.js';

const LONGEST_HEADING = 100;
const SAMPLED_ROWS = 200;
// What a match costs when the heading had to be shortened, or fits only a pattern. The cheapest wins.
const [WITHOUT_REMARK, BY_TAX, WITHOUT_OWNER, BY_PATTERN, BY_CONTENT] = [0.5, 400, 1000, 2000, 3000];
const REMARK = new RegExp(`\\(.*?\\)|\\[.*?\\]|(\\bin )?(\\b(${CURRENCIES.join('|')}|[Ee]uros?)\\b|\\p{Sc})`, 'gu');
const IN_CENTS = /\b(cents?|pence|centimes|centimos|centavos)\b/;
const OF_A_COLLEAGUE = /\b(owner|manager|rep|salesperson|by|assigned|responsable|betreuer)\b/;

const patternOf = (heading) => new RegExp(`^${heading.split('*').map(keyOf).join('.*')}$`);

function buildMatcher({ fields, owners }) {
  const [exact, patterns] = [new Map(), []];
  for (const [field, { headings, groups = [''] }] of Object.entries(fields)) {
    const remarks = groups.flatMap((names, group) => names.split(',').map((remark) => [wordsOf(remark), group]));
    listed(headings).forEach((heading, cost) => {
      const words = wordsOf(heading);
      for (const [remark, group] of remarks) {
        const keys = [`${remark}${words}`, `${words}${remark}`].map(keyOfWords);
        if (heading.includes('*')) patterns.push([patternOf(heading), { field, group, cost: BY_PATTERN + cost }]);
        else for (const key of keys) if (!exact.has(key)) exact.set(key, { field, group, cost });
      }
    });
  }
  const owner = listed(owners)
    .map(keyOf)
    .sort((a, b) => b.length - a.length)
    .join('|');
  const [ownerFirst, ownerLast] = [new RegExp(`^(${owner})`), new RegExp(`(${owner})$`)];

  return (heading) => {
    if (typeof heading !== 'string' || heading.length > LONGEST_HEADING) return undefined;
    const words = wordsOf(heading.replace(REMARK, ' '));
    const [whole, bare] = [keyOf(heading), keyOf(words)];
    const readings = [
      [whole, 0],
      [bare, WITHOUT_REMARK],
      [keyOf(words.replace(TAX_WORDS.with, ' ').replace(TAX_WORDS.without, ' ')), WITHOUT_REMARK, 'money'],
      [bare.replace(ownerFirst, ''), WITHOUT_OWNER],
      [bare.replace(ownerLast, ''), WITHOUT_OWNER],
    ];
    const [key, extra] =
      readings.find(([it, , type]) => exact.has(it) && (!type || fields[exact.get(it).field].type === type)) ?? [];
    if (key) return { ...exact.get(key), cost: exact.get(key).cost + extra };
    return patterns.find(([pattern]) => pattern.test(bare))?.[1];
  };
}

const matchers = new WeakMap();

// Answers a function from a heading to { field, cost, group }, or to undefined. See vocabulary/clients.js.
// It is kept, as building it takes longer than reading a small file.
export function matcherOf(kind) {
  if (!matchers.has(kind)) matchers.set(kind, buildMatcher(kind));
  return matchers.get(kind);
}

// How much a row looks like headings: the number of fields that it names outright.
export const scoreOf = (match, cells) =>
  new Set(cells.map(match).flatMap((it) => (it?.cost < BY_PATTERN ? [it.field] : []))).size;

export const holdsOnly = ({ values }, pattern) =>
  values.length > 0 && values.every((it) => pattern.test(textOf(it).slice(0, LONGEST_HEADING)));

const mostlyFit = (values, pattern) =>
  values.filter((it) => pattern.test(String(it).slice(0, LONGEST_HEADING))).length > values.length / 2;

function guess({ fields }, found, words, values) {
  const { looks, unless, neverWith } = fields[found?.field] ?? {};
  if (neverWith?.test(words)) return undefined;
  const isDoubtful = found?.cost >= BY_PATTERN;
  if (found && !(isDoubtful && ((looks && !mostlyFit(values, looks)) || (unless && mostlyFit(values, unless))))) {
    return found;
  }
  const field = Object.keys(fields).find((it) => fields[it].tells && mostlyFit(values, fields[it].looks));
  return field && !found && !OF_A_COLLEAGUE.test(words) ? { field, group: 0, cost: BY_CONTENT } : undefined;
}

// A field that takes one value keeps its best column that is not empty.
function dropRivals({ fields }, columns) {
  for (const [field, { several, addsUp, tax }] of Object.entries(fields)) {
    const rivals = columns.filter((it) => it.field === field);
    const misfit = (column) => (tax && column.tax ? (column.tax === tax ? -1 : 1) * BY_TAX : 0) + column.cost;
    const [best, ...others] = rivals.sort((a, b) => !a.values.length - !b.values.length || misfit(a) - misfit(b));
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
    const words = wordsOf(heading.slice(0, LONGEST_HEADING));
    const tax = Object.keys(TAX_WORDS).findLast((it) => TAX_WORDS[it].test(words));
    const found = guess(kind, match(heading), words, values);
    return {
      index,
      heading,
      key: keyOf(words),
      tax,
      isInCents: IN_CENTS.test(words),
      values,
      group: 0,
      cost: BY_CONTENT,
      ...found,
    };
  });
  kind.reconsider?.(columns);
  dropRivals(kind, columns);
  if (chosen) for (const column of columns) column.field = chosen[column.index] || undefined;
  return columns;
}
