import { unmetNeeds } from '#domain/countries/needs.js';
import { canBeEInvoice, comesAsXml, eInvoiceNeeds, FORMAT_NAMES } from '#domain/eInvoices.js';
import { toMajorText } from '#domain/money.js';
import { nameOf } from '#domain/numbering.js';
import { isDeduction, taxesOf } from '#domain/pricing/index.js';
import { translator } from '#server/config/translate.js';
import { conflict, notFound, Refusal } from '#server/errors.js';
import { obstaclesIn, recordOf, writeEInvoice } from '#server/formats/eInvoices/write/index.js';
import { linesOf } from '../books/index.js';
import * as invoicing from '../invoicing/index.js';

// The invoice that it credits or replaces, or else the deposits that it deducts.
async function earlierInvoicesOf(ctx, document, lines) {
  const source = document.sourceDocId && (await ctx.db.get('documents', document.sourceDocId));
  if (source?.type === 'salesInvoice') return { earlier: [source], replaces: document.type === source.type };
  const deducted = lines.filter(isDeduction).map((line) => line.sourceLineId);
  if (deducted.length === 0) return { earlier: [] };
  const ids = ctx.db.selectFrom('documentLines').select('documentId').where('id', 'in', deducted);
  return { earlier: await ctx.db.selectFrom('documents').selectAll().where('id', 'in', ids).orderBy('id').execute() };
}

const homeTaxOf = (document, currency) =>
  document.currency === currency ? undefined : { currency, amount: toMajorText(document.baseTaxTotal, currency) };

async function currentRecordOf(ctx, { document, lines, parties }) {
  const items = await invoicing.itemsOn(ctx, lines);
  return recordOf({
    document,
    homeTax: homeTaxOf(document, ctx.workspace.currency),
    ...{ lines, parties, t: translator(parties.language) },
    ...(await earlierInvoicesOf(ctx, document, lines)),
    isProduct: ({ itemId }) => items.get(itemId)?.kind === 'product',
  });
}

function refuse(ctx, format, problems) {
  const named = Object.values(problems).map(({ key, params }) => ctx.t(key, params));
  const params = { format: FORMAT_NAMES[format], problems: named.join(' ') };
  throw new Refusal(409, 'eInvoices:incomplete', { params, problems });
}

function missingIn(ctx, { document, lines, parties }, format) {
  const facts = { ...parties, document, taxes: taxesOf(lines) };
  const problemOf = (paths) => {
    const details = paths.map((path) => ctx.t(`eInvoices:detail.${path.split('.')[1]}`)).join(ctx.t('eInvoices:or'));
    return [paths[0], { key: `eInvoices:missing.${paths[0].split('.')[0]}`, params: { details } }];
  };
  return unmetNeeds(eInvoiceNeeds(format, facts), facts).map(problemOf);
}

// Refuses, with all that is wrong, a document that would not be valid in this format.
async function validRecordOf(ctx, document, format, issuedRecord) {
  const source = {
    document,
    lines: await linesOf(ctx, document.id),
    parties: await invoicing.partiesOf(ctx, document),
  };
  const record = issuedRecord || (await currentRecordOf(ctx, source));
  const obstacles = Object.entries(obstaclesIn(record, format));
  const problems = [
    ...missingIn(ctx, source, format),
    ...obstacles.map(([field, reason]) => [field, { key: `eInvoices:obstacle.${reason}` }]),
  ];
  return problems.length > 0 ? refuse(ctx, format, Object.fromEntries(problems)) : record;
}

// Runs as a document is issued, and stops that if the e-invoice would be invalid.
export async function freezeEInvoice(ctx, document) {
  const format = canBeEInvoice(document) && document.parties.eInvoiceFormat;
  if (!format) return;
  const record = await validRecordOf(ctx, document, format);
  await ctx.db.insertInto('issuedEInvoices', { documentId: document.id, record }).execute();
}

// Credit that is applied as it is sent counts as paid beforehand, or the client's software would pay the whole.
export async function statePrepaid(ctx, document) {
  const issued = await invoicing.issuedRecordOf(ctx, document);
  if (!issued) return;
  const [prepaid, due] = [document.total - document.balance, document.balance].map((it) =>
    toMajorText(it, document.currency),
  );
  const record = { ...issued, totals: { ...issued.totals, prepaid, due } };
  await ctx.db.updateTable('issuedEInvoices').set({ record }).where('documentId', '=', document.id).execute();
}

export async function demandValidEInvoice(ctx, draft) {
  const format = ctx.workspace.eInvoicing && (await invoicing.partiesOf(ctx, draft)).eInvoiceFormat;
  if (format) await validRecordOf(ctx, draft, format);
}

async function fileOf(ctx, document, wanted) {
  const issuedIn = document.parties?.eInvoiceFormat;
  const format = wanted ?? (await invoicing.partiesOf(ctx, document)).eInvoiceFormat ?? 'facturx';
  const issued = await invoicing.issuedRecordOf(ctx, document);
  const record = issued && format === issuedIn ? issued : await validRecordOf(ctx, document, format, issued);
  return {
    body: Buffer.from(writeEInvoice(record, format)),
    type: 'application/xml',
    fileName: `${nameOf(document, ctx.t).replace(/[^\p{L}\d._-]+/gu, '-')}-${format}.xml`,
  };
}

export async function showEInvoice(ctx, { id, format }) {
  const document = await invoicing.findDocument(ctx, id);
  if (!canBeEInvoice(document) || document.imported) throw conflict('eInvoices:notOurs');
  return fileOf(ctx, document, format);
}

// For a client, whose document the caller has looked up.
export const clientsEInvoice = (ctx, document) =>
  comesAsXml(document) ? fileOf(ctx, document) : Promise.reject(notFound());

export const attachEInvoice = async (ctx, { id }) => fileOf(ctx, await ctx.db.find('documents', id));
