import { linkTo } from '../support/proposals.js';
import { acceptance, open } from './proposals.js';

export async function seed(owner, { client, invoice }) {
  const portalInvite = await owner.post('/invites', { email: 'guest@example.com', clientId: client.id });
  return { portalInvite, shareToken: (await linkTo(owner, invoice)).split('/').at(-1) };
}

const invoice = (it) => ({ id: it.invoice.id });
const file = (it) => ({ fileId: it.openProposal.files[0].id });
const link = (it) => ({ token: it.shareToken });

export const routes = {
  'GET /portal/invoices': ['portal', () => ({ q: 'inv', unpaid: true })],
  'GET /portal/proposals': ['portal', () => ({ status: 'sent' })],
  'GET /portal/documents/:id': ['portal', invoice],
  'GET /portal/documents/:id/pdf': ['portal', invoice],
  'GET /portal/documents/:id/files/:fileId': ['portal', (it) => ({ ...open(it), ...file(it) })],
  'POST /portal/documents/:id/accept': ['portal', acceptance],
  'POST /portal/documents/:id/decline': ['portal', (it) => ({ ...open(it), reason: 'Too dear' })],
  'POST /portal/documents/:id/payment-link': ['portal', (it) => ({ ...invoice(it), provider: 'stripe', amount: 100 })],
  'GET /portal/account': ['portal'],
  'GET /portal/receipts': ['portal', () => ({ limit: 10 })],
  'GET /portal/receipts/:id/pdf': ['portal', (it) => ({ id: it.payment.id })],
  'GET /portal/statement.pdf': ['portal', () => ({ from: '2027-01-01' })],
  'GET /portal/statement': ['portal', () => ({ from: '2027-01-01' })],

  'GET /clients/:id/portal-access': ['crm:view settings:view', (it) => ({ id: it.client.id })],
  'DELETE /clients/:id/portal-access/:accessId': [
    'crm:edit settings:delete inPerson',
    (it) => ({ id: it.client.id, accessId: it.portalInvite.id }),
  ],

  'GET /p/d/:token': ['visitor', link],
  'POST /p/d/:token': ['visitor', (it) => ({ ...link(it), intent: 'pay', provider: 'stripe', amount: '1.00' })],
  'GET /p/d/:token/return': ['visitor', link],
  'GET /p/d/:token/pdf': ['visitor', link],
  'GET /p/d/:token/files/:fileId': ['visitor', (it) => ({ token: it.proposalToken, ...file(it) })],
  'GET /p/d/:token/logo': ['visitor', link],
};
