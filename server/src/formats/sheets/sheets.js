import { stripVTControlCharacters } from 'node:util';
import Papa from 'papaparse';
import readWorkbook from 'read-excel-file/universal';
import { LIMITS } from '#domain/limits.js';
import { Refusal, tooLarge } from '#server/errors.js';
import { CARD_HEADINGS, isVCard, rowsOfCards } from '../vCards/read.js';
import { MOST_ROWS, TITLE_ROWS, tooManyRows } from './bounds.js';
import { decodeText } from './encoding.js';
import { boundedWorkbook } from './workbook.js';

const ROWS_OF_A_SPREADSHEET = 2 ** 20;
// The first wins a tie, and a comma is the likeliest to be part of a value.
const DELIMITERS = ['\t', ';', '|', ','];
// Some tools save a web page, RTF or a PDF under a spreadsheet's name.
const MARKUP = /^\s*(<|\{\\rtf|%PDF-)/;
const CONTROL_CHARACTERS = /(?![\s\x80-\x9f])\p{Cc}/gu;

// Text may have a stray control character. Pictures and old workbooks are full of them.
function isBinary(text) {
  const start = text.slice(0, 1000);
  return start.match(CONTROL_CHARACTERS)?.length > 1 + start.length / 50;
}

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

// A row for each card, numbered as the cards are.
function readCards(bytes, encoding) {
  // Some programs fold a line in the middle of a letter.
  const whole = bytes.toString('latin1').replace(/\r?\n[ \t](?=[\x80-\xbf])/g, '');
  const { text, ...coding } = decodeText(Buffer.from(whole, 'latin1'), encoding);
  const rows = [];
  let number = 0;
  addRow(rows, number, CARD_HEADINGS);
  for (const cells of rowsOfCards(text)) addRow(rows, (number += 1), cells);
  return [{ name: '', coding, rows }];
}

function readText(bytes, { encoding, pickHeadings, hasStrayQuotes }) {
  const { text: raw, ...coding } = decodeText(bytes, encoding);
  if (isVCard(raw)) return readCards(bytes, encoding);
  // What a command printed into a file may have a terminal's colour codes, with semicolons in them.
  const decoded = stripVTControlCharacters(raw);
  if (isBinary(decoded) || MARKUP.test(decoded)) throw unreadable('notASheet');
  const text = decoded.replace(/\r\n?/g, '\n');
  // The parser is shown the headings, as titles and decimal commas would mislead it about the delimiter.
  const { delimiter } = Papa.parse(pickHeadings(text.split('\n', TITLE_ROWS)), { delimitersToGuess: DELIMITERS }).meta;
  const rows = [];
  let number = 0;
  function step({ data, errors }) {
    number += 1;
    // A bare quotation mark inside a cell does no harm while the row ends where it should.
    const isHarmless = ({ code }) => hasStrayQuotes && code === 'InvalidQuotes' && !data.join().includes('\n');
    if (!errors.every(isHarmless)) throw unreadable('brokenQuotes', { row: number });
    addRow(rows, number, data);
  }
  Papa.parse(text, { delimiter, newline: '\n', fastMode: false, step });
  return [{ name: '', delimiter, coding, rows }];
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

// [{ name, delimiter, coding, rows: [{ number, cells, width }] }]. A workbook's cells may be numbers, dates and booleans.
export async function readSheets(bytes, options) {
  const isZip = bytes.toString('latin1', 0, 4) === 'PK\x03\x04';
  const sheets = isZip ? await readSheetsOfWorkbook(bytes) : readText(bytes, options);
  const filled = sheets.filter(({ rows }) => rows.length);
  if (filled.length === 0) throw unreadable('emptyFile');
  return filled;
}
