import { isCalendarDate } from '#domain/dates.js';
import { LIMITS } from '#domain/limits.js';
import { fromMajorText } from '#domain/money.js';
import { Refusal } from '#server/errors.js';
import { parseNumber } from '../sheets/numbers.js';
import { shorten } from '../sheets/row.js';

export const unreadable = (key, params) => new Refusal(400, `statements:file.${key}`, { params });

// The banks' own formats have no thousands separators, so a lone mark is the decimal one.
export function minorOf(text = '', currency) {
  const number = text.replace(/^([-+]?)[.,]/, '$10.').replace(/[.,]$/, '');
  const { value } = parseNumber(number, /,\d+$/.test(number) ? 'comma' : 'point');
  const amount = value && fromMajorText(value, currency);
  return Math.abs(amount) <= LIMITS.amount ? amount : undefined;
}

export function dayOf(text = '') {
  const date = /^(\d{4})-?(\d\d)-?(\d\d)/.exec(text)?.slice(1).join('-');
  return date && isCalendarDate(date) ? date : undefined;
}

// A statement with a line missing would mislead, so one that a bank's own program wrote is read whole or not at all.
export function demanded(value, text = '') {
  if (value === undefined) throw unreadable('badEntry', { value: shorten(text) });
  return value;
}

export const joined = (texts) => [...new Set(texts.map((it) => it?.trim()).filter(Boolean))].join(' ');
