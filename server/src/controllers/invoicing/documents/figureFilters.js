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

// Narrows a list of documents to those behind a figure of a report.
export function behindFigure(query, figure) {
  const [{ booked, itemId }, filters] = [figure, lineFiltersOf(figure)];
  return query
    .$if(Boolean(booked), (it) => it.where(IS_BOOKED).where('type', 'in', typesBookedOn(booked)))
    .$if(Boolean(itemId), (it) =>
      it.where(sql`id in (select "documentId" from "documentLines" where "itemId" = ${itemId})`),
    )
    .$if(filters.length > 0, (it) => it.where(sql`exists ${fromLines(sql`1`, filters)}`));
}

// The column `amount`: what each document adds to the figure.
export function shareOf(figure) {
  const filters = lineFiltersOf(figure);
  const [ofLines, whole] = figure.ofTax ? [sql`sum(tax)`, sql`"taxTotal"`] : [sql`sum(amount)`, sql`subtotal`];
  return signed(filters.length ? fromLines(ofLines, filters) : whole).as('amount');
}
