import { sql } from 'kysely';
import { typesBookedOn } from '#domain/documents.js';
import { IS_BOOKED, signed } from '../../books/index.js';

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

function fromTax(value, taxKey) {
  const [taxId, rate, category] = taxKey.split(':');
  return sql`(select ${value} from "bookedTaxes" as taxes where taxes."documentId" = documents.id
    and "taxId" = ${taxId} and "taxRate" = ${Number(rate)} and category = ${category})`;
}

// Narrows a list of documents to those behind a figure of a report.
export function behindFigure(query, figure) {
  const [{ booked, itemId, taxKey }, filters] = [figure, lineFiltersOf(figure)];
  return query
    .$if(Boolean(booked), (it) => it.where(IS_BOOKED).where('type', 'in', typesBookedOn(booked)))
    .$if(Boolean(itemId), (it) =>
      it.where(sql`id in (select "documentId" from "documentLines" where "itemId" = ${itemId})`),
    )
    .$if(Boolean(taxKey), (it) => it.where(sql`exists ${fromTax(sql`1`, taxKey)}`))
    .$if(filters.length > 0, (it) => it.where(sql`exists ${fromLines(sql`1`, filters)}`));
}

// The column `amount`: what each document adds to the figure.
export function shareOf(figure) {
  const [{ ofTax, taxKey }, filters] = [figure, lineFiltersOf(figure)];
  if (taxKey) return signed(fromTax(ofTax ? sql`tax` : sql`base`, taxKey)).as('amount');
  if (filters.length) return signed(fromLines(ofTax ? sql`sum(tax)` : sql`sum(amount)`, filters)).as('amount');
  // Tax that cannot be recovered counts as an expense, and not as tax.
  return signed(ofTax ? sql`("taxTotal" - "taxExpense")` : sql`(subtotal + "taxExpense")`).as('amount');
}
