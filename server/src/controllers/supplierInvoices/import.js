import { createHash } from 'node:crypto';
import { sumOf } from '#domain/money.js';
import { BLANK_LINE, copyOfTax, recoversTax, unnamedTax } from '#domain/pricing/index.js';
import { translator } from '#server/config/translate.js';
import { conflict } from '#server/errors.js';
import { billLinesOf } from '#server/formats/eInvoices/read/billLines.js';
import { sundrySupplier } from '../expenses/index.js';
import * as invoicing from '../invoicing/index.js';
import { savedTaxes, storeFile } from '../workspace/index.js';
import { bookedDepositsOf, deductionsOf } from './deposits.js';
import { billNamedIn } from './namedBill.js';
import { readFile } from './readFile.js';
import { termsFor } from './rate.js';
import { changeOfAccount, supplierFor } from './supplier.js';

async function linesFor(ctx, stated, t) {
  const words = Object.fromEntries(
    ['whole', 'difference', 'allowance', 'charge'].map((name) => [name, t(`eInvoices:line.${name}`)]),
  );
  const saved = await savedTaxes(ctx);
  return billLinesOf(stated, words).map(({ rate, category, ...line }) => {
    // The firm's own exemption is not its supplier's.
    const own = category !== 'exempt' && saved.find((tax) => tax.rate === rate && tax.category === category);
    const tax = own ? copyOfTax(own) : { ...unnamedTax(rate, recoversTax(ctx.workspace)), category };
    return { ...BLANK_LINE, ...line, kind: 'stated', taxes: [{ ...tax, amount: line.tax }] };
  });
}

function fieldsOf({ isCredit, number, issueDate, dueDate, serviceFrom, serviceTo, orderReference }) {
  return {
    type: isCredit ? 'purchaseReturn' : 'purchaseInvoice',
    ...{ supplierNumber: number, orderReference, issueDate, serviceFrom, taxRounding: 'total' },
    dueDate: dueDate < issueDate ? issueDate : dueDate,
    serviceTo: serviceTo >= serviceFrom ? serviceTo : null,
  };
}

async function draftFrom(ctx, stated, { attachmentUrl, exchangeRate }) {
  const supplier = await supplierFor(ctx, stated.seller);
  const bill = await billNamedIn(ctx, supplier.id, stated);
  const terms =
    bill && !exchangeRate
      ? { currency: bill.currency, exchangeRate: bill.exchangeRate }
      : await termsFor(ctx, stated, exchangeRate);
  const fields = { ...terms, attachmentUrl, categoryId: bill?.categoryId ?? null };
  const accountChange = await changeOfAccount(ctx, supplier, stated.payment.accounts);
  const [t, deposits] = [translator(ctx.workspace.defaultLanguage), await bookedDepositsOf(ctx, supplier, stated)];
  const draft = await invoicing.insertDraft(ctx, supplier, { ...fieldsOf(stated), ...fields }, [
    ...(await linesFor(ctx, stated, t)),
    ...(await deductionsOf(ctx, deposits, t)),
  ]);
  await invoicing.warnOfDuplicates(ctx, draft);
  if (accountChange) ctx.warn('eInvoices:ibanChanged', accountChange);
  const deduction = { deducted: sumOf(deposits, 'total'), depositIds: deposits.map(({ id }) => id) };
  return { draft, accountChange, accounts: stated.payment.accounts, stated: { ...stated, ...deduction } };
}

async function emptyDraft(ctx, description, fields) {
  const [party, type] = [await sundrySupplier(ctx), 'purchaseInvoice'];
  const lines = await invoicing.prepareLines(ctx, { type, party }, [{ description, qty: 1, unitPrice: 0 }]);
  ctx.warn('eInvoices:plainPdf');
  return { draft: await invoicing.insertDraft(ctx, party, { type, ...fields }, lines), accounts: [] };
}

async function madeFromSameFile(ctx, digest) {
  const ids = ctx.db.selectFrom('receivedEInvoices').select('documentId').where('digest', '=', digest);
  const live = ctx.db.selectFrom('documents').selectAll().where('id', 'in', ids).where('status', '<>', 'void');
  const document = await live.executeTakeFirst();
  if (!document) return undefined;
  // Somebody else may have entered it.
  if (ctx.user && !ctx.can('purchases')) throw conflict('eInvoices:sameFile.duplicateDocument');
  ctx.warn('eInvoices:sameFile.duplicateDocument');
  return { ...(await invoicing.presentDocument(ctx, document)), isRepeat: true };
}

// Makes a draft bill or purchase return from a UBL or CII file, or a PDF. Call it outside a transaction.
// The same bytes again answer the first document. A plain PDF gives an empty bill, or null with `onlyEInvoices`.
export async function importEInvoice(ctx, { bytes, name, exchangeRate, onlyEInvoices }) {
  const { stated, isPdf } = await readFile(ctx, bytes);
  if (!stated && onlyEInvoices) return null;
  const digest = createHash('sha256').update(bytes).digest('hex');
  const file = { bytes, name, type: isPdf ? 'application/pdf' : 'application/xml', area: 'purchases' };
  return (
    (await madeFromSameFile(ctx, digest)) ??
    storeFile(ctx, file, async (tx, { url: attachmentUrl, name: storedName }) => {
      const repeat = await madeFromSameFile(tx, digest);
      if (repeat) return repeat;
      const { draft, ...about } = await (stated
        ? draftFrom(tx, stated, { attachmentUrl, exchangeRate })
        : emptyDraft(tx, storedName, { attachmentUrl }));
      await tx.db.insertInto('receivedEInvoices', { documentId: draft.id, digest, stated, ...about }).execute();
      return { ...draft, isPlain: !stated };
    })
  );
}

export function importUploadedEInvoice(ctx, { exchangeRate }) {
  const { buffer: bytes, originalname: name } = ctx.request.file;
  return importEInvoice(ctx, { bytes, name, exchangeRate });
}
