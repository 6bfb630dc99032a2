import { AREA_OF_SIDE, sideOf } from '#domain/documents.js';
import { comesAsXml } from '#domain/eInvoices.js';
import { usesCurrencies } from '#domain/exchange.js';
import { LIMITS } from '#domain/limits.js';
import { entryName, reportTitle, taxCategoryName } from '#domain/reportTable.js';
import { countOf, page } from '#server/db/queries.js';
import { choiceNamer, columnsOf } from '#server/formats/columns.js';
import { csvOf, csvStyleOf, everyPage } from '#server/formats/csv.js';
import { safeName } from '#server/formats/zip.js';
import { tooLarge } from '#server/errors.js';
import { fields } from '#server/pipeline/shapes.js';
import {
  adjustmentsOf,
  cashMovements,
  cashRegisterOf,
  costRegisterOf,
  euSales,
  exchangeRegisterOf,
  issuedIn,
  registerOf,
  reportCsv,
} from '../reports/index.js';
import { clientsEInvoice } from '../eInvoices/index.js';
import { bankLinesBetween, listOtherMoney, otherMoneyCsvRow } from '../banking/index.js';
import { documentPdf } from '../invoicing/index.js';
import { uploadIdOf } from '../workspace/index.js';
import { pdfEntry, sendArchive, uploadEntry } from './archive.js';

const SIDES = Object.keys(AREA_OF_SIDE);

const registerShape = (side) => ({
  ...fields('string', `issueDate number ${side === 'purchases' ? 'supplierNumber' : ''} type status partyName`),
  ...fields('string', 'vatId taxNumber taxRate'),
  ...fields('integer', 'subtotal taxTotal total'),
  dueDate: 'date',
  ...fields('string', 'taxName category'),
  ...fields('integer', `taxedAmount ${side === 'purchases' ? 'expensedTax' : ''}`),
  ...fields('string', 'billedIn exchangeRate'),
  billedTotal: 'integer',
});

const CASH_REGISTER = {
  ...fields('string', 'date kind number type partyName taxName taxRate category'),
  ...fields('integer', 'taxedAmount subtotal taxTotal expensedTax total'),
};

const taxRow = (row, t) => ({ ...row, category: taxCategoryName(row.category, t) });
const cashRow = (row, t) => ({ ...taxRow(row, t), kind: entryName(row, row.side, t) });

// Every other amount in these files is in the workspace's currency.
const BILLED = { billedIn: 'string', billedAmount: 'integer' };

const PAYMENTS = {
  ...fields('string', 'date kind partyName number method bankAccountName providerRef reference'),
  ...fields('integer', 'moneyIn moneyOut'),
  ...BILLED,
};

const EXCHANGE = { ...fields('string', 'date kind partyName number'), ...BILLED, exchangeGain: 'integer' };

const entryRow = (entry, t) => ({ ...entry, kind: entryName(entry, entry.side, t) });

function paymentRow({ amount, ...entry }, t) {
  const received = entry.side === 'sales' ? amount : -amount;
  return { ...entry, kind: entryName(entry, entry.side, t), [received > 0 ? 'moneyIn' : 'moneyOut']: Math.abs(amount) };
}

const ADJUSTMENTS = { ...fields('string', 'date kind partyName number note'), amount: 'integer' };

const adjustmentRow = (entry, t) => ({ ...entry, kind: t(`exports:adjustment.${entry.side}.${entry.kind}`) });

const COSTS = {
  ...fields('string', 'issueDate number partyName description categoryName'),
  ...fields('integer', 'amount total'),
};
const BANK_LINES = {
  ...fields('string', 'date bankAccountName counterparty text'),
  amount: 'integer',
  ...fields('boolean', 'explained setAside'),
};
const OTHER_MONEY = { ...fields('string', 'date kind bankAccountName note'), amount: 'integer' };

async function* tables(ctx, { from, to, basis, decimalMark }) {
  const nameChoices = choiceNamer(ctx.t);
  function listed(shape, read, rowOf = (row) => row) {
    const readNamed = async (cursor) => {
      const { items, nextCursor } = await read({ from, to, cursor, limit: LIMITS.pageSize });
      return { items: items.map((row) => nameChoices(rowOf(row, ctx.t))), nextCursor };
    };
    return csvOf(columnsOf(shape, ctx.t, ctx.workspace), everyPage(readNamed), csvStyleOf(ctx, { decimalMark }));
  }
  const file = (key, content) => ({ name: `${ctx.t(key)}.csv`, content });

  for (const side of SIDES) {
    const register = listed(registerShape(side), (input) => registerOf(ctx, side, input), taxRow);
    yield file(`exports:file.${side}`, register);
  }
  const payments = listed(PAYMENTS, (input) => cashMovements(ctx, input), paymentRow);
  yield file('exports:file.payments', payments);
  const adjustments = listed(ADJUSTMENTS, (input) => adjustmentsOf(ctx, input), adjustmentRow);
  yield file('exports:file.adjustments', adjustments);
  yield file(
    'reports:expenses.title',
    listed(COSTS, (input) => costRegisterOf(ctx, input)),
  );
  if (ctx.can('banking')) {
    yield file(
      'exports:file.bankLines',
      listed(BANK_LINES, (input) => bankLinesBetween(ctx, input)),
    );
    yield file(
      'exports:file.otherMoney',
      listed(OTHER_MONEY, (input) => listOtherMoney(ctx, input), otherMoneyCsvRow),
    );
  }
  if (usesCurrencies(ctx.workspace)) {
    yield file(
      'exports:file.exchange',
      listed(EXCHANGE, (input) => exchangeRegisterOf(ctx, input), entryRow),
    );
  }
  const asOf = to < ctx.today ? to : undefined;
  async function report(name, basis) {
    const content = await reportCsv(ctx, name, { from, to, asOf, basis, decimalMark });
    return { name: `${reportTitle(name, { basis }, ctx.t)}.csv`, content };
  }
  for (const name of ['profit', 'tax', 'receivables', 'payables']) yield await report(name);
  if ((await euSales(ctx, { from, to, limit: 1 })).count > 0) yield await report('euSales');
  if (basis !== 'cash') return;
  for (const name of ['profit', 'tax']) yield await report(name, basis);
  yield file(
    'reports:cashRegister',
    listed(CASH_REGISTER, (input) => cashRegisterOf(ctx, input), cashRow),
  );
}

// Each document as we print it, and beside it the original where that is another file: our XML, or the supplier's bill.
async function* printouts(ctx, period) {
  const read = (cursor) => page(issuedIn(ctx, SIDES, period).selectAll(), { cursor }, ['issueDate', 'id']);
  for await (const documents of everyPage(read)) {
    for (const document of documents) {
      const folder = `${ctx.t(`exports:file.${sideOf(document)}`)}/${ctx.t(`terms:types.${document.type}`)}`;
      const name = `${folder}/${safeName(document.number)}`;
      yield await pdfEntry(ctx, name, () => documentPdf(ctx, document));
      if (comesAsXml(document)) yield { name: `${name}.xml`, content: (await clientsEInvoice(ctx, document)).body };
      const attached = document.attachmentUrl && (await ctx.db.get('uploads', uploadIdOf(document.attachmentUrl)));
      if (attached) yield uploadEntry(ctx, attached, `${name} ${safeName(attached.name)}`);
    }
  }
}

export async function exportPeriod(ctx, { pdfs = true, ...input }) {
  ctx.demand('purchases', 'view');
  if (pdfs && (await countOf(issuedIn(ctx, SIDES, input))) > LIMITS.pdfsInArchive) {
    throw tooLarge('exports:tooManyPdfs', { most: LIMITS.pdfsInArchive });
  }
  async function* entries() {
    yield* tables(ctx, input);
    if (pdfs) yield* printouts(ctx, input);
  }
  return sendArchive(ctx, { recordType: 'books', module: 'invoices' }, entries(), input);
}
