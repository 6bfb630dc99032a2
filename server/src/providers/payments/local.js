import { refundReport } from './reports.js';

// A provider that moves no money: its checkout is a page of our own, on which a person picks the outcome.
// No setting turns it on. Tests and the demo add it in code, as `providers.local`.
export const createLocalPayments = () => ({
  stepOf: () => 1,
  connect: (_secrets, { publicUrl }) => ({
    start: async ({ id }) => ({ ref: `local_${id}`, url: `${publicUrl}/p/checkout/${id}/local` }),
    inspect: async ({ status }) => ({ status }),
    close: async () => ({ status: 'expired' }),
    refund: async (_payment, { id, amount }) =>
      refundReport({ ref: `local_${id}`, ourId: id, amount, status: 'succeeded' }),
    listRefunds: async () => [],
    listChargebacks: async () => [],
  }),
});
