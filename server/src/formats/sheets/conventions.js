import { decimalsOf } from '#domain/money.js';
import { orderShownBy } from './dates.js';
import { markShownBy, unwrapNumber } from './numbers.js';

const textsIn = ({ rows }, { index }) => rows.map(({ cells }) => cells[index]).filter((it) => it && it.trim);

function shownBy(texts, read) {
  const shown = new Set(texts.map(read));
  shown.delete(undefined);
  shown.delete('either');
  return [...shown];
}

// A column's own values decide. Where they are silent the user's answer does, and then the file's other columns.
function settle(table, columns, read, answer, otherwise) {
  const shown = columns.map((column) => shownBy(textsIn(table, column), read));
  const inFile = [...new Set(shown.flat())];
  columns.forEach((column, at) => {
    const [own] = shown[at].length === 1 ? shown[at] : [];
    const usual = inFile.length === 0 ? otherwise?.(column) : undefined;
    column.convention = own ?? answer ?? (inFile.length === 1 ? inFile[0] : usual);
  });
}

// Gives each column of numbers its decimal mark, and each column of dates its order, where they can be known.
export function settleConventions(table, { fields }, { decimalMark, dateOrder, currency }) {
  const holding = (...types) => table.columns.filter(({ field }) => types.includes(fields[field]?.type));

  function usualMark(column) {
    if (table.isOurs) return table.delimiter === ';' ? 'comma' : 'point';
    const open = textsIn(table, column).filter((it) => markShownBy(it) === 'either');
    const hasOnly = (mark) => open.every((it) => it.includes(mark));
    // "1,200" is 1200 between commas, unless the currency has three decimals. A count has no decimals at all.
    if (table.delimiter === ',' && decimalsOf(currency) < 3 && hasOnly(',')) return 'point';
    if (fields[column.field].type !== 'count' || open.every((it) => /000$/.test(it))) return undefined;
    if (hasOnly(',')) return 'point';
    return hasOnly('.') ? 'comma' : undefined;
  }

  settle(table, holding('money', 'count', 'percent'), markShownBy, decimalMark, usualMark);
  settle(table, holding('date'), orderShownBy, dateOrder);
  for (const column of holding('money')) {
    column.signs = new Set(textsIn(table, column).flatMap((it) => unwrapNumber(it).sign ?? []));
  }
  // A spreadsheet holds 19% as 0.19, also beside rates that have a name.
  for (const column of holding('percent')) {
    const isFraction = ({ cells }) => /^(0([.,]\d+)?|\D*)$/.test(cells[column.index] ?? '');
    column.holdsFractions = !table.isOurs && table.rows.every(isFraction);
  }
}
