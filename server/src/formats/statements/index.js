import iconv from 'iconv-lite';
import { LIMITS } from '#domain/limits.js';
import { tooManyRows } from '../sheets/bounds.js';
import { decodeText } from '../sheets/encoding.js';
import { unpack } from '../sheets/workbook.js';
import { readCamt } from './camt.js';
import { readMt940 } from './mt940.js';
import { readOfx } from './ofx.js';
import { readSheet } from './sheet.js';
import { unreadable } from './values.js';
import { Refusal } from '#server/errors.js';

const HEAD_BYTES = 8000;
const DECLARED_PAGE = /(?:encoding=["']|CHARSET:\s*)(?!utf)([\w-]+)/i;
const READERS = [
  [/<OFX[\s>]/i, readOfx],
  [/^\s*<[^]*(BkToCstmr|<!ENTITY)/, readCamt],
  [/(^|@@|\{4:):(25|6[01][FM]?):/m, readMt940],
];

const isZip = (bytes) => bytes.toString('latin1', 0, 4) === 'PK\x03\x04';
const tidy = (text, most) =>
  (text ?? '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .slice(0, most)
    .toWellFormed();

// Answers nothing for a file in none of the banks' own formats.
function readBankFormat(bytes, options) {
  const { text, encoding } = decodeText(bytes, options.encoding);
  const head = text.slice(0, HEAD_BYTES);
  const [, read] = READERS.find(([sign]) => sign.test(head)) ?? [];
  // Many files that name a code page are in Unicode all the same.
  const page = options.encoding || encoding.startsWith('UTF') ? undefined : DECLARED_PAGE.exec(head)?.[1];
  return read?.(page && iconv.encodingExists(page) ? iconv.decode(bytes, page) : text, options);
}

function filesIn(bytes) {
  try {
    const files = Object.entries(unpack(bytes, /^(?!__MACOSX).*(?<!\/|\.pdf)$/i)).sort(([a], [b]) => (a < b ? -1 : 1));
    return new Map(files.map(([name, it]) => [name, Buffer.from(it.buffer, it.byteOffset, it.length)]));
  } catch (error) {
    throw error instanceof Refusal ? error : unreadable('notAStatement');
  }
}

async function readFiles(bytes, options) {
  if (!isZip(bytes)) return [readBankFormat(bytes, options) ?? (await readSheet(bytes, options))];
  if (bytes.includes('xl/workbook')) return [await readSheet(bytes, options)];
  const files = filesIn(bytes);
  const read = [...files.values()].flatMap((file) => readBankFormat(file, options) ?? []);
  return read.length || files.size !== 1 ? read : [await readSheet([...files.values()][0], options)];
}

const tidyLine = ({ row, date, amount, text, counterparty, counterpartyAccount, bankId }) => ({
  row,
  date,
  amount,
  text: tidy(text, LIMITS.description),
  counterparty: tidy(counterparty, LIMITS.name),
  counterpartyAccount: tidy(counterpartyAccount, 60).replaceAll(' ', '').toUpperCase(),
  bankId: tidy(bankId, LIMITS.name),
});

// One entry for each file, of which a ZIP may hold several: { source, statements: [{ account, currency, opening,
// closing, pending, lines }] }. A sheet adds its table, questions and errors. Amounts are in minor units of
// `options.currency`, and money in is positive.
export async function readStatements(bytes, options) {
  const files = await readFiles(bytes, options).catch((error) => {
    throw error.code === 'notASheet' ? unreadable('notAStatement') : error;
  });
  const statements = files.flatMap((file) => file.statements);
  if (statements.length === 0 && !files[0]?.table) throw unreadable('notAStatement');
  if (statements.reduce((count, { lines }) => count + lines.length, 0) > LIMITS.importRows) throw tooManyRows();
  for (const statement of statements) {
    statement.account = tidy(statement.account, 60);
    statement.lines = statement.lines.filter(({ amount }) => amount !== 0).map(tidyLine);
  }
  return files;
}
