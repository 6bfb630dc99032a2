import { unzipSync, zipSync } from 'fflate';
import Papa from 'papaparse';
import readWorkbook from 'read-excel-file/universal';
import { LIMITS } from '#domain/limits.js';
import { Refusal, tooLarge } from '#server/pipeline/errors.js';
import { decode } from './decode.js';

// How far down the headings may be. Titles, totals and footers are allowed for on top of the limit of rows.
export const TITLE_ROWS = 50;
const MOST_ROWS = LIMITS.importRows + 2 * TITLE_ROWS;
const ROWS_OF_A_SPREADSHEET = 2 ** 20;
const MOST_CELLS = 30_000_000;
// The first wins a tie, and a comma is the likeliest to be part of a value.
const DELIMITERS = ['\t', ';', '|', ','];
// Some tools save a web page or RTF under a spreadsheet's name.
const MARKUP = /^\s*(<|\{\\rtf)/;

export const tooManyRows = () => tooLarge('imports:file.tooManyRows', { most: LIMITS.importRows });
const unreadable = (key, params) => new Refusal(400, `imports:file.${key}`, { params });

// A row keeps the number that a spreadsheet shows beside it. Empty rows are dropped.
function addRow(rows, number, values) {
  const cells = values.map((value) => (typeof value === 'string' ? value.trim() : (value ?? '')));
  cells.length = cells.findLastIndex((cell) => cell !== '') + 1;
  if (cells.length > LIMITS.importColumns)
    throw tooLarge('imports:file.tooManyColumns', { most: LIMITS.importColumns });
  if (cells.length) rows.push({ number, cells, width: values.length });
  if (rows.length > MOST_ROWS || number > ROWS_OF_A_SPREADSHEET) throw tooManyRows();
}

function readText(decoded, pickHeadings) {
  if (decoded === null || MARKUP.test(decoded)) throw unreadable('notASheet');
  const text = decoded.replace(/\r\n?/g, '\n');
  // The parser is shown the headings, as titles and decimal commas would mislead it about the delimiter.
  const { delimiter } = Papa.parse(pickHeadings(text.split('\n', TITLE_ROWS)), { delimitersToGuess: DELIMITERS }).meta;
  const rows = [];
  let number = 0;
  function step({ data, errors }) {
    number += 1;
    if (errors.length) throw unreadable('brokenQuotes', { row: number });
    addRow(rows, number, data);
  }
  Papa.parse(text, { delimiter, newline: '\n', fastMode: false, step });
  return [{ name: '', delimiter, rows }];
}

// Looking at where the cells are takes a moment. Reading them takes seconds, and fills in all the space between.
function demandModestSheet(xml) {
  let [rows, lastRow, lastColumn] = [0, 0, 0];
  for (const [, letters, row] of xml.matchAll(/<c r="([A-Z]{1,3})(\d{1,9})"[^<>/]*>/g)) {
    if (Number(row) > lastRow) [rows, lastRow] = [rows + 1, Number(row)];
    if (letters.length > 1)
      lastColumn = Math.max(
        lastColumn,
        [...letters].reduce((sum, it) => sum * 26 + it.charCodeAt(0) - 64, 0),
      );
    if (rows > MOST_ROWS) throw tooManyRows();
  }
  if (lastRow > ROWS_OF_A_SPREADSHEET || lastRow * lastColumn > MOST_CELLS) throw tooLarge('imports:file.tooManyCells');
}

// Packed again from no more than the sizes that it declares, so a workbook cannot unpack to more than was checked.
function boundedWorkbook(bytes) {
  let unpacked = 0;
  function filter({ name, originalSize }) {
    const isRead = /\.(xml|rels)$/.test(name);
    if (isRead) unpacked += originalSize;
    if (unpacked <= LIMITS.importUnpackedBytes) return isRead;
    throw tooLarge('imports:file.unpacksTooLarge', { megabytes: LIMITS.importUnpackedBytes / 2 ** 20 });
  }
  const parts = unzipSync(bytes, { filter });
  for (const [name, part] of Object.entries(parts)) {
    const xml = Buffer.from(part.buffer, part.byteOffset, part.length).toString('latin1');
    demandModestSheet(xml);
    // The reader takes a failed formula for an empty cell, which would pass for an amount of 0.
    if (xml.includes(' t="e"')) parts[name] = Buffer.from(xml.replaceAll(' t="e"', ' t="str"'), 'latin1');
  }
  return zipSync(parts, { level: 0 }).buffer;
}

async function readSheetsOfWorkbook(bytes) {
  try {
    return (await readWorkbook(boundedWorkbook(bytes))).map(({ sheet, data }) => {
      const rows = [];
      data.forEach((values, index) => addRow(rows, index + 1, values));
      return { name: sheet, rows };
    });
  } catch (error) {
    throw error instanceof Refusal ? error : unreadable('notASheet');
  }
}

// [{ name, delimiter, rows: [{ number, cells, width }] }]. A workbook's cells may be numbers, dates and booleans.
export async function readSheets(bytes, { region, pickHeadings }) {
  const isZip = bytes.toString('latin1', 0, 4) === 'PK\x03\x04';
  const sheets = isZip ? await readSheetsOfWorkbook(bytes) : readText(decode(bytes, region), pickHeadings);
  const filled = sheets.filter(({ rows }) => rows.length);
  if (filled.length === 0) throw unreadable('emptyFile');
  return filled;
}
