import { LANGUAGES } from '#domain/languages.js';
import { LIMITS } from '#domain/limits.js';
import { fold } from '#domain/text.js';
import { translator } from '#server/config/translate.js';
import { invalid } from '#server/errors.js';
import { TITLE_ROWS, tooManyRows } from './bounds.js';
import { matchColumns, matcherOf, scoreOf } from './headings.js';
import { shorten, textOf } from './row.js';
import { readSheets } from './sheets.js';

const SUM = '(grand |sub|sous-|zwischen|gesamt)?(totals?|totaux|totale?s?|summe|sum|suma|gesamt)';
const TOTAL = new RegExp(`^${SUM}( general| ht| ttc)? ?(:|\\(?\\d.*)?$`);
const SUBTOTAL = new RegExp(`^${SUM} (for|fur|pour|para) |^percentage of total$`);
const TOTAL_OF = new RegExp(`^${SUM} (for )?(?<caption>.+)`);
const RULED_LINE = /^[-=_*`\s]*$/;
const PRINTED_AT =
  /\d{4}.*\d:\d\d|^(generated|exported|printed|page|seite|erstellt|genere|generado)\b.*\d|^(accrual|cash) basis/;

function best(candidates, scoreOfOne) {
  const scores = candidates.map(scoreOfOne);
  return candidates[scores.indexOf(Math.max(...scores))];
}

const filledOf = (cells) => cells.filter((cell) => cell !== '');
export const LOOKS_LIKE_EMAIL = /^\S+@\S+\.\S+$/;

const labelOf = (cell) => (typeof cell === 'string' ? fold(cell.slice(0, 200)) : '');
const isEmail = (cell) => LOOKS_LIKE_EMAIL.test(labelOf(cell));

// Between rows that name as many fields, the wider one is the headings and the other a title.
const likelihood = (match, cells) => {
  const filled = filledOf(cells);
  return (filled.some(isEmail) ? 0 : scoreOf(match, filled) * 10) + Math.min(filled.length, 2);
};

// A file may have no headings, and its first record must not be taken for them.
const isRecord = (match, { cells }) =>
  cells.some(isEmail) ||
  (scoreOf(match, cells) === 0 && filledOf(cells).some((it) => !/\p{L}/u.test(textOf(it)) && it !== '#'));

const isOurExport = (headings) =>
  headings.includes('id') &&
  LANGUAGES.some((language) =>
    ['name', 'kind', 'archived'].every((key) => headings.includes(translator(language)(`exports:column.${key}`))),
  );

const isFigure = (cell) => !/\p{L}{4}|@/u.test(cell);

function closesGroup({ cells }, captions) {
  const [first, ...others] = filledOf(cells);
  return captions.has(TOTAL_OF.exec(labelOf(first))?.groups.caption) && others.length > 0 && others.every(isFigure);
}

function isTotal({ cells }, isAtEnd) {
  const [first, ...others] = filledOf(cells);
  const label = labelOf(first);
  if (SUBTOTAL.test(label)) return true;
  if (isAtEnd && others.length === 0 && PRINTED_AT.test(label)) return true;
  // Among the records, "Total" may be a client and "Total 10W-40" an item.
  const isName = !isAtEnd && cells[0] !== '' && /^total$|\d/.test(label);
  return TOTAL.test(label) && others.every(isFigure) && !isName;
}

// A report closes with totals and a time stamp, and may repeat its titles and headings on each page.
function splitOffFurniture(rows, above, { mayBeGrouped }) {
  const repeated = new Set(above.map(({ cells }) => cells.join('\n')));
  const alone = rows.filter(({ cells }) => mayBeGrouped && filledOf(cells).length === 1);
  const captions = new Set(alone.map(({ cells }) => labelOf(cells.at(-1))));
  const [records, totals] = [[], []];
  for (const row of rows.toReversed()) {
    const text = row.cells.join('\n');
    if (repeated.has(text) || RULED_LINE.test(text) || (captions.size && closesGroup(row, captions))) continue;
    (isTotal(row, records.length === 0) ? totals : records).push(row);
  }
  return { rows: records.reverse(), totals: totals.reverse() };
}

// The sheet that holds this kind of record: its columns with their fields, and the rows under its headings.
export async function readTable(bytes, kind, { sheet: wanted, columns: chosen, encoding }) {
  const match = matcherOf(kind);
  const pickHeadings = (lines) => best(lines, (line) => likelihood(match, line.split(/[,;\t|]/, LIMITS.importColumns)));
  const sheets = (await readSheets(bytes, { encoding, pickHeadings, hasStrayQuotes: kind.hasStrayQuotes })).map(
    (sheet) => {
      const top = sheet.rows.slice(0, TITLE_ROWS);
      const header = best(top, ({ cells }) => likelihood(match, cells));
      if (!isRecord(match, header) && !kind.isRecord?.(header.cells))
        return { ...sheet, header, start: top.indexOf(header) + 1 };
      const width = Math.max(...top.map(({ cells }) => cells.length));
      return { ...sheet, header: { number: top[0].number, cells: Array(width).fill(''), width }, start: 0 };
    },
  );
  const sheet = sheets.find(({ name }) => name === wanted) ?? best(sheets, (it) => scoreOf(match, it.header.cells));
  const headings = sheet.header.cells.map(String);
  const isOurs = isOurExport(headings);
  const below = sheet.rows.slice(sheet.start);
  const { rows, totals } = isOurs
    ? { rows: below, totals: [] }
    : splitOffFurniture(below, sheet.rows.slice(0, sheet.start), kind);
  if (rows.length > LIMITS.importRows) throw tooManyRows();
  return {
    sheet: sheet.name,
    sheets: sheets.map(({ name }) => name),
    delimiter: sheet.delimiter,
    ...sheet.coding,
    headerRow: sheet.header.number,
    width: sheet.header.width,
    columns: matchColumns(kind, match, headings, rows, chosen),
    isOurs,
    titles: sheet.rows.slice(0, Math.max(0, sheet.start - 1)),
    rows,
    totals,
  };
}

export function chosenColumns(kind, columns) {
  const chosen = columns?.split(',');
  if (chosen?.some((field) => field && !Object.hasOwn(kind.fields, field))) throw invalid({ columns: 'choice' });
  return chosen;
}

export function columnsByField(columns) {
  const byField = {};
  for (const column of columns.toSorted((a, b) => a.group - b.group || a.cost - b.cost)) {
    if (column.field) (byField[column.field] ??= []).push(column);
  }
  return byField;
}

// How a table was read, for a preview.
export const layoutOf = (table) => ({
  sheet: table.sheet,
  sheets: table.sheets,
  encoding: table.encoding,
  encodings: table.encodings,
  headerRow: table.headerRow,
  columns: table.columns.map(({ heading, field = null, values }) => ({
    heading: shorten(heading),
    field,
    example: shorten(textOf(values[0])),
  })),
});
