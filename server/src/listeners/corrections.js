import { isInvoice } from '#domain/documents.js';
import { carryOverPassing } from '../controllers/expenses/index.js';
import { carryOverTerms, replacedDocumentOf } from '../controllers/invoicing/index.js';

export default {
  // Not before it is issued, as deleting the draft would take these with it.
  async 'document.issued'(ctx, copy) {
    const original = copy.sourceDocId && isInvoice(copy) && (await replacedDocumentOf(ctx, copy));
    if (!original) return;
    await carryOverTerms(ctx, original, copy);
    await carryOverPassing(ctx, original, copy);
  },
};
