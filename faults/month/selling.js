import assert from 'node:assert/strict';
import { act, addProposal, linkTo, visit } from '../../server/test/support/proposals.js';
import { addDraft, line } from '../../server/test/support/records.js';

const SIGNATURE = [[10, 20, 300, 200, 590, 40]];

export async function signing({ owner, client, withFault }) {
  const lines = [line(1, 50_000, 19, { packageName: 'Basic' }), line(1, 80_000, 19, { packageName: 'Full' })];
  const offer = () => addProposal(owner, lines, { partyId: client.id, depositPercent: 25 });
  const inPerson = await offer();
  await act(owner, inPerson, 'accept', { name: 'Buyer', signature: SIGNATURE, lineIds: [inPerson.lines[1].id] });
  await act(owner, inPerson, 'convert');

  // A browser sends no key, so a repeat is told that the proposal has its answer.
  const shared = await offer();
  const { pathname } = new URL(await linkTo(owner, shared));
  const form = { intent: 'accept', name: 'Buyer', shownTotal: shared.total, signature: JSON.stringify(SIGNATURE) };
  const { status } = await withFault((url) => visit(url + pathname, { ...form, lineIds: shared.lines[0].id }));
  assert.ok([303, 409].includes(status), `signing answered ${status}`);
}

export async function sending({ owner, client, mailbox }) {
  await owner.put('/mailbox', mailbox.account);
  const { id } = await addDraft(owner, [line(1, 700, 19)], { partyId: client.id });
  await owner.post(`/documents/${id}/details`, { party: { city: 'Potsdam' } });
  await owner.post(`/documents/${id}/send`);
  await owner.post(`/documents/${id}/shared`);
  await owner.post(`/documents/${id}/email`, {});
  await owner.post('/reports/statement/email', { partyId: client.id });
}
