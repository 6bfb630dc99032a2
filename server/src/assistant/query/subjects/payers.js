import { usualDaysToPay } from '#server/controllers/payments/index.js';
import { clientRefs, days, lookUp } from './parts.js';

const clientIn = ({ refs }) => refs.find(({ kind, excluded }) => kind === 'client' && !excluded);

// "Usually pays in" of a client's card, for every client at once.
export const payers = {
  areas: ['invoices'],
  from: (ctx, plan) => ctx.db.selectFromQuery(usualDaysToPay(ctx, clientIn(plan)?.id), 'payers'),
  isDerived: true,
  measures: { daysToPay: days('usualDays', { unsummed: true }) },
  note: 'usualDays',
  refs: clientRefs('id'),
  lists: 'client',
  order: { by: 'daysToPay', direction: 'desc' },
  row: {
    columns: ['id', lookUp('clients', 'name', 'payers.id').as('name')],
    present: (ctx, { id, name }) => ({ ...(ctx.can('crm') && { type: 'client', id }), label: name }),
  },
};
