import { fileForm } from '../support/caller.js';
import { addAccepted, addProposal, linkTo } from '../support/proposals.js';
import { line } from '../support/records.js';

export async function seed(owner, { client }) {
  const lines = [line(1, 1000, 20), line(1, 500, 20, { optional: true })];
  const files = [await owner.post('/uploads', fileForm('text', 'plan.txt'))];
  const openProposal = await addProposal(owner, lines, { partyId: client.id, files });
  const acceptedProposal = await addAccepted(owner, lines, { partyId: client.id });
  const savedProposal = await owner.post('/saved-proposals', { name: 'Usual', documentId: openProposal.id });
  const proposalToken = (await linkTo(owner, openProposal)).split('/').at(-1);
  return { proposalToken, openProposal, acceptedProposal, savedProposal };
}

export const open = (it) => ({ id: it.openProposal.id });
export const acceptance = (it) => ({ ...open(it), name: 'Sample', lineIds: [it.openProposal.lines[1].id] });
const accepted = (it) => ({ id: it.acceptedProposal.id });
const saved = (it) => ({ id: it.savedProposal.id });
const period = { from: '2027-01-01', to: '2027-12-31' };

export const routes = {
  'POST /documents/:id/accept': ['proposals:edit', acceptance],
  'POST /documents/:id/decline': ['proposals:edit', (it) => ({ ...open(it), name: 'Sample', reason: 'Too dear' })],
  'POST /documents/:id/revise': ['proposals:edit', open],
  'POST /documents/:id/convert': ['invoices:create', accepted],
  'POST /documents/:id/deposit': ['invoices:create', (it) => ({ ...accepted(it), percent: 30 })],
  'GET /documents/:id/job': ['proposals:view', accepted],
  'POST /documents/:id/share-link': ['invoices:edit proposals:edit', open],
  'DELETE /documents/:id/share-link': ['invoices:edit proposals:edit', accepted],
  'GET /pipeline': ['proposals:view', () => period],
  'GET /pipeline/proposals': ['proposals:view', () => ({ ...period, stage: 'sent' })],
  'GET /saved-proposals': ['proposals:view', () => ({ q: 'usual' })],
  'POST /saved-proposals': ['proposals:create', (it) => ({ name: 'Another', documentId: it.openProposal.id })],
  'GET /saved-proposals/:id': ['proposals:view', saved],
  'DELETE /saved-proposals/:id': ['proposals:delete', saved],
};
