import { page } from '#server/db/queries.js';
import { EXCHANGE_GAIN, exchangeEntries } from '../books/index.js';
import { BILLED, lookUp } from './cash.js';

// One page of exchange gains and losses. `exchangeGain` adds up to that of profit and loss.
export function exchangeRegisterOf(ctx, { from, to, ...paging }) {
  const query = exchangeEntries(ctx, { from, to })
    .select(['id', 'date', 'side', 'kind', ...BILLED, EXCHANGE_GAIN.as('exchangeGain')])
    .select([
      lookUp('clients', 'name', 'partyId').as('partyName'),
      lookUp('documents', 'number', 'documentId').as('number'),
    ]);
  return page(query, paging, ['date', 'id']);
}
