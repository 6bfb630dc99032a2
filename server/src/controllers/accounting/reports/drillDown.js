import { sql } from 'kysely';
import { typesBookedOn } from '#domain/documents.js';
import { IS_BOOKED } from './lineTotals.js';

const hasLine = (condition) =>
  sql`exists (select 1 from "documentLines" as lines where lines."documentId" = documents.id and ${condition})`;

// Narrows a list of documents to those behind a figure of a report.
export const behindFigure = (query, { booked, itemId, withoutItem, taxRate }) =>
  query
    .$if(Boolean(booked), (it) => it.where(IS_BOOKED).where('type', 'in', typesBookedOn(booked)))
    .$if(Boolean(itemId), (it) =>
      it.where(sql`id in (select "documentId" from "documentLines" where "itemId" = ${itemId})`),
    )
    .$if(Boolean(withoutItem), (it) => it.where(hasLine(sql`lines."itemId" is null`)))
    .$if(taxRate !== undefined, (it) => it.where(hasLine(sql`lines."taxRate" = ${taxRate}`)));
