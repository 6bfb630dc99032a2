import { missingDetails } from '#domain/countries/needs.js';
import { depositAskedFor, summaryOf } from '#domain/pricing/index.js';
import { conflict } from '#server/errors.js';
import { linesOf } from '../../books/index.js';
import { updateClient } from '../../crm/index.js';
import { saveWorkspace } from '../../workspace/index.js';
import { updateDocument } from './drafts.js';
import { findDraft, presentDocument } from './find.js';

// A proposal's deposit is invoiced as the client accepts, when nobody is there to be asked.
function invoiceBehind(draft, lines) {
  const total = draft.type === 'proposal' && depositAskedFor({ ...draft, lines });
  return total ? { ...draft, type: 'salesInvoice', total } : draft;
}

export async function missingDetailsOf(ctx, draft) {
  const [party, lines] = [await ctx.db.find('clients', draft.partyId), await linesOf(ctx, draft.id)];
  const document = invoiceBehind(draft, lines);
  return missingDetails({ firm: ctx.workspace, party, document, taxes: summaryOf(lines).taxes });
}

// Takes only what the draft lacks. So whoever may send it can complete its client, but overwrites nothing.
export async function fillInDetails(ctx, { id, version, ...given }) {
  const draft = await findDraft(ctx, id);
  if (version && version !== draft.version) throw conflict('errors:staleVersion');
  const missing = (await missingDetailsOf(ctx, draft)).flat();
  const [firm, party, document] = ['firm', 'party', 'document'].map((side) => {
    const wanted = Object.entries(given[side] ?? {}).filter(([name, it]) => it && missing.includes(`${side}.${name}`));
    return wanted.length > 0 && Object.fromEntries(wanted);
  });
  if (firm) {
    ctx.demand('settings', 'edit');
    await saveWorkspace(ctx, firm);
  }
  if (party) await updateClient(ctx, { ...party, id: draft.partyId });
  return document ? updateDocument(ctx, { ...document, id, version }) : presentDocument(ctx, draft);
}
