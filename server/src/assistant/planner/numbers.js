import Big from 'big.js';
import { daysBetween } from '#domain/dates.js';
import { LIMITS } from '#domain/limits.js';
import { readNumber } from '#domain/numbers.js';
import { moved } from '../query/calendar.js';
import { inCurrency } from '../query/directories.js';
import { is, nameOf, rewriteAll } from './clues.js';

const MOST_UNITS_OF_TIME = 3000;

export const isSpan = (number) =>
  Number.isInteger(number.value) && number.value <= MOST_UNITS_OF_TIME && !number.isMoney;

function numberRules({ question, tokens, language, today, currency, decimals }) {
  const year = Number(today.slice(0, 4));
  const looksLikeYear = ({ value, isMoney, first }) =>
    !isMoney && value >= year - 15 && value <= year + 5 && /^(\d{4}|twenty)$/.test(tokens[first].word);
  const typed = ({ first }) => {
    const { text } = readNumber(tokens[first].typed, language, Math.max(2, decimals));
    // "3m" may be millions or months.
    const isCutShort = tokens[first + 1]?.word === 'm';
    return text && !isCutShort && Number(text) <= LIMITS.quantity * 100 && { tag: 'number', value: Number(text) };
  };
  return [
    [['count'], (word) => ({ tag: 'number', value: Number(nameOf(word)), isHarmless: nameOf(word) === '1' })],
    [['typed.number'], typed],
    [
      ['number', 'scale'],
      ({ value }, scale) => value < 1e5 && { tag: 'number', value: Number(Big(value).times(nameOf(scale))) },
    ],
    [['scale'], (scale) => tokens[scale.first].word.length > 2 && { tag: 'number', value: Number(nameOf(scale)) }],
    // "Two hundred fifty one" is added up in two steps.
    ...[0, 1].map(() => [
      ['number', 'number'],
      (high, low) =>
        tokens[high.last].type === 'word' &&
        tokens[low.first].type === 'word' &&
        high.value % (low.value < 10 ? 10 : 100) === 0 &&
        low.value < high.value && { tag: 'number', value: high.value + low.value },
    ]),
    [['currency', 'number'], (_, number) => ({ ...number, isMoney: true })],
    [['number', 'currency'], (number) => ({ ...number, isMoney: true })],
    // "Sept '26" and "FY26"
    [
      ['number'],
      ({ first, value }) =>
        /(?:['’]|\bfy ?)\d\d$/i.test(question.slice(0, tokens[first].end)) && { tag: 'year', value: 2000 + value },
    ],
    // "In euros" is harmless to a workspace that counts in them, but its code sets them apart from others.
    [
      ['currency'],
      (word, { before }) =>
        currency.includes(nameOf(word)) &&
        !(is(before, 'in') && tokens[word.first].word === currency.toLowerCase()) && { tag: 'money' },
    ],
    [['currency'], (word) => nameOf(word).length === 3 && { tag: 'name.currency', match: inCurrency(nameOf(word)) }],
    [
      ['number'],
      (number, { before, after }) =>
        looksLikeYear(number) && !is(before, 'cmp hash prefix') && !is(after, 'orBeyond') && { ...number, tag: 'year' },
    ],
  ];
}

// Amounts become "threshold" clues and lengths of time "days" clues, each with a list of [operator, value].
function thresholdRules({ today }) {
  const length = (number, unit) => -daysBetween(today, moved(today, nameOf(unit), -(number?.value ?? 1)));
  const days = (op, number, unit, more) =>
    (number ? isSpan(number) : unit.singular !== undefined) && {
      tag: 'days',
      limits: [[op, length(number, unit)]],
      ...more,
    };
  const range = (tag, low, high) => ({
    tag,
    limits: [
      ['>=', Math.min(low, high)],
      ['<=', Math.max(low, high)],
    ],
  });
  const threshold = (op, { value, isMoney }) => ({ tag: 'threshold', limits: [[op, value]], isMoney });
  const isRelative = ({ before, after }) => is(before, 'last past next ago which rank') || is(after, 'ago');
  return [
    // "Owed past 90 days" is not "owed in the past 90 days".
    [
      ['past'],
      ({ last }, { before }) =>
        is(before, 'verb.owe is.unpaid is.overdue who.any') && last === before.last + 1 && { tag: 'cmp.>' },
    ],
    [['degree'], (more, { after }) => is(after, 'number') && { tag: is(more, 'degree.most') ? 'cmp.>' : 'cmp.<' }],
    [
      ['between from?', 'number', 'and to', 'number', 'unit'],
      (_, low, __, high, unit) => isSpan(low) && isSpan(high) && range('days', length(low, unit), length(high, unit)),
    ],
    [
      ['between from?', 'number', 'and to', 'number'],
      (start, low, link, high, { after }) =>
        (is(start, 'between') || is(link, 'to')) &&
        !is(after, 'month ordinal') &&
        range('threshold', low.value, high.value),
    ],
    [
      ['ago in?', 'cmp', 'number?', 'unit', 'ago?'],
      (lead, cmp, number, unit, ago) =>
        days(nameOf(cmp), number, unit, { ago: is(lead, 'ago') || Boolean(ago), ahead: is(lead, 'in') }),
    ],
    [['number', 'orBeyond', 'unit'], (number, beyond, unit) => days(nameOf(beyond), number, unit)],
    [['number?', 'unit', 'orBeyond'], (number, unit, beyond) => days(nameOf(beyond), number, unit)],
    [['within', 'number?', 'unit'], (_, number, unit) => days('<=', number, unit, { within: true })],
    [['in', 'number', 'unit'], (_, number, unit) => days('<=', number, unit, { within: true })],
    [['number', 'unit'], (number, unit, around) => !isRelative(around) && days('>=', number, unit, { bare: true })],
    // "500 and over"
    [
      ['number', 'and', 'cmp'],
      (number, _, cmp, { after }) => !is(after, 'number') && threshold(`${nameOf(cmp)[0]}=`, number),
    ],
    [['cmp', 'number'], (cmp, number) => threshold(nameOf(cmp), number)],
    [['number', 'orBeyond'], (number, beyond) => threshold(nameOf(beyond), number)],
  ];
}

export const withNumbers = (clues, setting) => rewriteAll(clues, numberRules(setting));
export const withThresholds = (clues, setting) => rewriteAll(clues, thresholdRules(setting));
