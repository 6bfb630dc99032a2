import { customFactsOf } from '#domain/customFields.js';
import { formatFor } from '#domain/eInvoices.js';
import { FIRM_FIELDS, PARTY_FIELDS } from '#domain/letterhead.js';

const pickFrom = (record, names) => Object.fromEntries(names.map((name) => [name, record[name]]));

// Both sides as a printout names them: frozen once the document is issued, and current until then.
export async function partiesOf(ctx, document) {
  if (document.parties) return document.parties;
  return partiesWith(ctx, await ctx.db.find('clients', document.partyId));
}

export function partiesWith(ctx, party) {
  const printed = ctx.workspace.clientFields.filter(({ isPrinted }) => isPrinted);
  return {
    language: party.language ?? ctx.workspace.defaultLanguage,
    eInvoiceFormat: formatFor(ctx.workspace, party),
    firm: pickFrom(ctx.workspace, FIRM_FIELDS),
    party: pickFrom(party, PARTY_FIELDS),
    ...(printed.length > 0 && { customFacts: customFactsOf(party, printed) }),
  };
}
