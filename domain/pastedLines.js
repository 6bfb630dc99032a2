import { parseAmount, parseDecimal } from './money.js';

// A spreadsheet quotes a cell that holds a tab, a line break or a quote.
const CELL = /(?:"((?:[^"]|"")*)"|([^\t\r\n]*))(\t|\r?\n|$)/gy;

function rowsOf(text) {
  const rows = [[]];
  for (const [, quoted, plain, end] of text.matchAll(CELL)) {
    rows.at(-1).push((quoted?.replaceAll('""', '"') ?? plain).trim());
    if (!end) break;
    if (end !== '\t') rows.push([]);
  }
  return rows.filter((cells) => cells.some(Boolean));
}

const SHORT_FORMS = { 2: ['description', 'unitPrice'], 3: ['description', 'qty', 'unitPrice'] };
const GRID_ORDER = ['description', 'qty', 'unit', 'unitPrice', 'discount', 'taxRate'];

// The lines in cells that were copied from a spreadsheet. A blank cell is left out, and a number that cannot be read
// is undefined, so that the editor asks for it. A first row with no digit is taken for headings.
export function pastedLines(text, { currency, locale }) {
  const rows = rowsOf(text);
  const names = SHORT_FORMS[rows[0]?.length] ?? GRID_ORDER;
  const decimal = (cell) => parseDecimal(cell.replace(/\s*%$/, ''), locale).value;
  const readers = { description: String, unit: String, unitPrice: (cell) => parseAmount(cell, currency, locale).value };
  const hasHeadings = rows.length > 1 && rows[0].every((cell) => cell && !/\d/.test(cell));
  return rows.slice(hasHeadings ? 1 : 0).map((cells) => {
    const filled = names.map((name, at) => [name, cells[at]]).filter(([, cell]) => cell);
    return Object.fromEntries(filled.map(([name, cell]) => [name, (readers[name] ?? decimal)(cell)]));
  });
}
