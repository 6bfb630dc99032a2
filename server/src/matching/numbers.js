import { fold } from '#domain/text.js';
import { eachInTurns } from '../formats/slices.js';
import { addTo } from './lists.js';
import { NUMBER } from './weights.js';

const CUE =
  /(inv|invoices?|bills?|rechnung(en|s)?|\b(re|rg|rech|rn|fa|fac|fra)|fact|factur[aes]*|factuur)(n[or]|num(ber|mer|ero)|s)?$/;
// Numbers that are something else: an order's, a customer's, a date or an IBAN.
const OTHER_CUE =
  /\b(order|po|cust(omer)?|client|acc(ount|t)?|kd|kunden?|auftrag|cheque|check|card|tel)(n[or]|num(ber|mer))?$/;
const NO_NUMBER = /\b\d\d?([./])\d\d?\1(20)?\d\d\b|\b[a-z]{2}\d\d[a-z]{0,4}\d{10,}\b|\b\d+\.\d\d\b(?![-./]?\d)/g;
const RUN = /\d+/g;
const UNQUOTED = { weight: 0 };
const MOST_RUNS = 60;
const LONGEST_NUMBER = 24;

const lettersOf = (text) => text.replace(/[^a-z]/g, '');
const unpadded = (digits) => digits.replace(/^0+(?=\d)/, '');
const squashed = (text) => text.replace(/[^a-z\d]/g, '');

// "RE-2027-0042" has the prefix "re", the digits "20270042", the value "2027.42" and the serial "42".
function shapeOf(number) {
  const text = /^[ -~]*$/.test(number) ? number.toLowerCase() : fold(number);
  const runs = text.match(RUN) ?? [];
  const start = text.search(/\d/);
  return {
    prefix: lettersOf(text.slice(0, start)),
    whole: /[a-z]/.test(text.slice(start)) ? squashed(text) : undefined,
    digits: runs.join(''),
    value: runs.map(unpadded).join('.'),
    serial: runs.length > 1 ? unpadded(runs.at(-1)) : undefined,
  };
}

const keysOf = ({ digits, value, serial }) => (serial ? [value, digits, serial] : digits ? [value] : []);

// Prepares a record that goes by these `numbers`. It is looked up by its `keys`, which a text's `keys` may hold.
export function withShapes(record) {
  record.shapes = (record.numbers ?? []).filter(Boolean).map(shapeOf);
  record.keys = record.shapes.flatMap(keysOf);
  return record;
}

// Each run of digits, alone and with the next two, as a bank may break a number anywhere.
export function numbersIn(typed) {
  const text = fold(typed)
    .replace(/(?<=\d|inv[- ]?)o+(?=[\do]*\d)|(?<=\d\d)o+\b|(?<=[- ])o+(?=\d\d)/g, (it) => '0'.repeat(it.length))
    .replace(NO_NUMBER, (it, _mark, _century, at, all) =>
      CUE.test(lettersOf(all.slice(0, at).slice(-12))) ? it : ' | ',
    );
  const runs = [...text.matchAll(RUN)].slice(0, MOST_RUNS);
  const numbers = [];
  let inList = '';
  runs.forEach((run, first) => {
    const gap = text.slice(first ? runs[first - 1].index + runs[first - 1][0].length : 0, run.index);
    const words = gap.replace(/[^a-z]+$/, '').replace(/[^a-z]+(?=(n[or]|num[a-z]*)$)/, '');
    // In "INV 12, 13 and 14" the prefix holds for all three.
    const isListed = /^\s*([,+&;/]|and|und|et|y|u\.)?\s*$/.test(gap) && first > 0;
    const before = isListed ? inList : words.slice(-30);
    inList = before;
    const [letters, isOther] = [lettersOf(before), OTHER_CUE.test(before)];
    const isCued = CUE.test(before) || gap.trimEnd().endsWith('#');
    const parts = [];
    for (let last = first; last < Math.min(runs.length, first + 3); last += 1) {
      const between = last > first && text.slice(runs[last - 1].index + runs[last - 1][0].length, runs[last].index);
      if (between && !/^([-/._ ]{1,3}|[a-z]{1,3})$/.test(between)) break;
      parts.push(runs[last][0]);
      const [digits, value] = [parts.join(''), parts.map(unpadded).join('.')];
      numbers.push({ first, last, isListed, before: letters, isCued, isOther, digits, value });
    }
  });
  const likely = numbers.filter(({ digits }) => digits.length <= LONGEST_NUMBER);
  const keys = new Set(likely.flatMap(({ digits, value }) => [value, digits, unpadded(digits)]));
  return { numbers: likely, keys: [...keys], squashed: squashed(text) };
}

// One digit wrong, missing or added, or two swapped.
function isSlipOf(a, b) {
  if (Math.abs(a.length - b.length) > 1 || Math.max(a.length, b.length) < 3) return false;
  let at = 0;
  while (at < a.length && a[at] === b[at]) at += 1;
  if (a.length !== b.length)
    return a.length > b.length ? a.slice(at + 1) === b.slice(at) : a.slice(at) === b.slice(at + 1);
  const isSwapped = a[at] === b[at + 1] && a[at + 1] === b[at] && a.slice(at + 2) === b.slice(at + 2);
  return isSwapped || a.slice(at + 1) === b.slice(at + 1);
}

function weightOf(number, shape, text) {
  const { digits, value } = number;
  const hasPrefix = shape.prefix !== '' && number.before.endsWith(shape.prefix);
  const isNamed = (hasPrefix || number.isCued) && !number.isOther;
  const isSame = digits === shape.digits;
  if (isSame && shape.whole) return text.squashed.includes(shape.whole) ? NUMBER.quoted : NUMBER.weak;
  if (isSame && isNamed && (hasPrefix || !shape.prefix) && !number.isListed) return NUMBER.quoted;
  if (number.isOther) return 0;
  if (isSame || value === shape.value) {
    if (isNamed && (isSame || !number.isListed)) return NUMBER.loose;
    return isSame && digits.length >= 4 && !/^20[2-4]\d$/.test(digits) ? NUMBER.bare : NUMBER.weak;
  }
  if (shape.serial && value === shape.serial) return isNamed && !number.isListed ? NUMBER.bare : NUMBER.weak;
  if (isSlipOf(digits, shape.digits) || (isNamed && isSlipOf(value, shape.value)))
    return isNamed ? NUMBER.mistyped : digits.length >= 4 ? NUMBER.similar : 0;
  return isNamed && digits.length >= 2 && shape.digits.startsWith(digits) ? NUMBER.cutShort : 0;
}

// How well a line's text names a record that goes by these numbers, and with which of its own numbers.
export function quoteOf(text, shapes) {
  let best = UNQUOTED;
  for (const shape of shapes) {
    for (const number of text.numbers) {
      const weight = weightOf(number, shape, text);
      if (weight > best.weight) best = { weight, number };
    }
  }
  return best;
}

// Answers a function from a text to the records whose number is in it, with or without its zeros.
export async function numberIndex(records) {
  const index = new Map();
  await eachInTurns(records, (record) => record.keys.forEach((key) => addTo(index, key, record)));
  return ({ keys }) => new Set(keys.flatMap((key) => index.get(key) ?? []));
}
