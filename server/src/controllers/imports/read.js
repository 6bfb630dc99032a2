import { translator } from '#server/config/translate.js';
import { clients } from './kinds/clients.js';
import { invoices } from './kinds/invoices.js';
import { items } from './kinds/items.js';
import { settleConventions } from '#server/formats/sheets/conventions.js';
import { bad, isSignOf, Row, shorten, textOf, Verdict } from '#server/formats/sheets/row.js';
import { chosenColumns, columnsByField, layoutOf, readTable } from '#server/formats/sheets/table.js';

const KINDS = { clients, items, invoices };
const RECORDS_PER_BATCH = 50;

// The firm's own fields are found by their names, before any of the usual ones.
function withCustomFields(kind, customFields = []) {
  const own = customFields.map(({ key, label }) => [key, { label, headings: label.replace(/[,*]/g, ' ') }]);
  return own.length ? { ...kind, fields: { ...Object.fromEntries(own), ...kind.fields } } : kind;
}

function readRecords(kind, file) {
  const found = { records: [], errors: [], skips: [], notices: [] };
  const tell = (list, row, { key, params }) =>
    found[list].push({ row, message: file.t(`imports:row.${key}`, { replace: params ?? {} }) });
  const reader = kind.readerFor(file);
  for (const rows of reader.group(file.rows.map((row) => new Row(file, row)))) {
    const [{ number }] = rows;
    try {
      if (rows.some(({ cells }) => cells.length > file.width)) throw bad('tooManyCells');
      const misreading = rows.map((row) => row.misreading()).find(Boolean);
      if (misreading) throw misreading;
      found.records.push({ row: number, ...reader.read(rows[0], rows) });
      for (const row of rows) for (const notice of row.notices) tell('notices', row.number, notice);
    } catch (verdict) {
      if (!(verdict instanceof Verdict)) throw verdict;
      tell(verdict.outcome, number, verdict);
    }
  }
  for (const { number, cells } of file.totals) {
    tell('notices', number, { key: 'total', params: { value: shorten(textOf(cells.find((it) => it !== ''))) } });
  }
  for (const { heading, signs = [] } of file.columns) {
    const [sign, another] = signs;
    const params = { column: heading, value: sign, currency: file.currency };
    if (sign && !another && !isSignOf(file.currency, sign))
      tell('notices', file.headerRow, { key: 'otherSign', params });
  }
  return { ...found, facts: reader.facts };
}

// Batches of JSON, which the main thread takes in one at a time and so is never held up.
const inBatches = (list) =>
  Array.from({ length: Math.ceil(list.length / RECORDS_PER_BATCH) }, (_, at) =>
    JSON.stringify(list.slice(at * RECORDS_PER_BATCH, (at + 1) * RECORDS_PER_BATCH)),
  );

// All that can be known of a file without the database.
export async function readImport({ bytes, kind: name, language, options, ...firm }) {
  const [kind, t] = [withCustomFields(KINDS[name], options.customFields), translator(language)];
  const table = await readTable(bytes, kind, { ...options, columns: chosenColumns(kind, options.columns) });
  const file = { ...table, ...firm, t, options, byField: columnsByField(table.columns), questions: {} };
  const label = (field) => kind.fields[field]?.label ?? t(`imports:field.${field}`);
  const missing = kind.needs(file).flatMap((fields) => (fields.some((it) => file.byField[it]) ? [] : label(fields[0])));
  settleConventions(file, kind, { ...options, currency: firm.currency });
  const { records = [], errors = [], skips = [], notices = [], facts } = missing.length ? {} : readRecords(kind, file);
  // A misread heading loses its column.
  const headings = table.columns.map(({ heading }) => heading);
  new Row(file, { number: table.headerRow, cells: headings }).misreading();
  return {
    batches: {
      records: inBatches(records),
      errors: inBatches(errors),
      skips: inBatches(skips),
      notices: inBatches(notices),
    },
    count: records.length,
    facts,
    layout: {
      ...layoutOf(table),
      fields: Object.keys(kind.fields).map((value) => ({ value, label: label(value) })),
      missing,
      questions: Object.values(file.questions),
    },
  };
}
