import { sql } from 'kysely';
import { typesBookedOn } from '#domain/documents.js';
import { between, filtered, total } from '#server/db/queries.js';
import { BOOKED_AMOUNT, BOOKED_TAX, CATEGORY, euSupplies, IS_BOOKED, signed, VAT_ID } from '../../books/index.js';

// A figure by item or by tax rate counts only some of a document's lines.
const lineFiltersOf = ({ itemId, withoutItem, taxRate }) =>
  [
    itemId && sql`lines."itemId" = ${itemId}`,
    withoutItem && sql`lines."itemId" is null`,
    taxRate !== undefined && sql`lines."taxRate" = ${taxRate}`,
  ].filter(Boolean);

const fromLines = (value, filters) =>
  sql`(select ${value} from "documentLines" as lines
    where lines."documentId" = documents.id and ${sql.join(filters, sql` and `)})`;

function taxOf(taxKey) {
  const [taxId, rate, category] = taxKey.split(':');
  return { taxId, taxRate: Number(rate), category };
}

// The rows of tax that make up the figure, if it is read from those.
function taxRowsOf(ctx, { basis, booked, taxKey, taxRate, euCategory, from, to }) {
  const tax = taxKey ? taxOf(taxKey) : { category: euCategory };
  if (basis === 'cash') {
    return between(filtered(ctx.db.selectFrom('cashShares'), { side: booked, taxRate, ...tax }), 'date', from, to);
  }
  return (taxKey || euCategory) && filtered(ctx.db.selectFrom('bookedTaxes'), tax);
}

const ofThisDocument = (taxRows) => taxRows.whereRef('documentId', '=', 'documents.id');

const euSalesTo = (ctx, { vatId = '', euCategory, from, to }) =>
  euSupplies(ctx, { from, to }).select('documentId').where('category', '=', euCategory).where(VAT_ID, '=', vatId);

// A reversed payment leaves shares that cancel out.
const paidIn = (shares) =>
  shares
    .select('documentId')
    .groupBy('documentId')
    .having(sql`sum(base) <> 0 or sum(tax) <> 0 or sum(expensed) <> 0`);

// Narrows a list of documents to those behind a figure of a report.
export function behindFigure(ctx, documents, figure) {
  const query = figure.categoryId ? documents.where(CATEGORY, '=', figure.categoryId) : documents;
  const [{ booked, itemId, taxKey, euCategory, from, to }, filters] = [figure, lineFiltersOf(figure)];
  const taxRows = taxRowsOf(ctx, figure);
  if (figure.basis === 'cash') return query.where((eb) => eb.exists(paidIn(ofThisDocument(taxRows))));
  return between(query, 'issueDate', from, to)
    .$if(Boolean(booked), (it) => it.where(IS_BOOKED).where('type', 'in', typesBookedOn(booked)))
    .$if(Boolean(itemId), (it) =>
      it.where(sql`id in (select "documentId" from "documentLines" where "itemId" = ${itemId})`),
    )
    .$if(Boolean(taxKey), (it) => it.where((eb) => eb.exists(ofThisDocument(taxRows).select('documentId'))))
    .$if(Boolean(euCategory), (it) => it.where('id', 'in', euSalesTo(ctx, figure)))
    .$if(Boolean(figure.ofExpensedTax), (it) => it.where('taxExpense', '<>', 0))
    .$if(filters.length > 0, (it) => it.where(sql`exists ${fromLines(sql`1`, filters)}`));
}

// The column `amount`: what each document adds to the figure.
export function shareOf(ctx, figure) {
  const [{ ofTax, ofExpensedTax, basis }, filters] = [figure, lineFiltersOf(figure)];
  const taxRows = taxRowsOf(ctx, figure);
  if (taxRows) {
    const beforeTax = figure.taxKey || figure.euCategory ? 'base' : sql`net + expensed`;
    const share = ofThisDocument(taxRows).select(
      total(ofExpensedTax ? 'expensed' : ofTax ? 'tax' : beforeTax).as('sum'),
    );
    return (basis === 'cash' ? share : signed(share)).as('amount');
  }
  if (ofExpensedTax) return signed(sql`"baseTaxExpense"`).as('amount');
  if (filters.length) return signed(fromLines(total(ofTax ? BOOKED_TAX : BOOKED_AMOUNT), filters)).as('amount');
  // Tax that cannot be recovered counts as an expense, and not as tax.
  return signed(ofTax ? sql`("baseTaxTotal" - "baseTaxExpense")` : sql`("baseSubtotal" + "baseTaxExpense")`).as(
    'amount',
  );
}
