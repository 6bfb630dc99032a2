import { searchTextOf } from '#domain/text.js';
import { invalid } from '#server/errors.js';
import { notify } from '../../notifications/index.js';
import { checkColleague, stillWorksIn } from '../colleagues.js';
import { refreshLastContact } from '../log/lastContact.js';
import { clientWhoSent } from './knownSender.js';
import { outcomeOnMoving } from './outcome.js';
import { showInquiry } from './read.js';

const inquirySearchText = ({ subject, senderName, senderCompany, senderEmail, senderPhone, body }, client) =>
  searchTextOf(subject, client?.name, senderName, senderCompany, senderEmail, senderPhone, body);

export async function reindexInquiriesOf(ctx, client) {
  for (const inquiry of await ctx.db.selectFrom('inquiries').selectAll().where('clientId', '=', client.id).execute()) {
    const searchText = inquirySearchText(inquiry, client);
    await ctx.db.updateTable('inquiries').set({ searchText }).where('id', '=', inquiry.id).execute();
  }
}

function tellStaff(ctx, event, inquiry) {
  const name = inquiry.senderName || inquiry.senderCompany || inquiry.senderEmail;
  return notify(ctx, {
    event,
    values: { sender: { name }, inquiry: { subject: inquiry.subject } },
    link: `/inquiries/${inquiry.id}`,
    area: 'crm',
    ...(inquiry.assigneeId && { userIds: [inquiry.assigneeId] }),
  });
}

// Every inquiry comes in here, from staff, the portal or the public form. A known client's goes to their owner.
export async function receiveInquiry(ctx, input) {
  const client = await (input.clientId
    ? ctx.db.find('clients', input.clientId, 'clientId')
    : clientWhoSent(ctx, input));
  const hasOwner = await stillWorksIn(ctx, client?.ownerId, 'crm');
  const values = {
    ...input,
    clientId: client?.id ?? null,
    senderName: input.senderName || (client?.name ?? ''),
    assigneeId: input.assigneeId ?? (hasOwner ? client.ownerId : null),
    byUserId: ctx.user?.id ?? null,
  };
  const inquiry = await ctx.db.create('inquiries', { ...values, searchText: inquirySearchText(values, client) });
  ctx.audit('create', 'inquiry', inquiry, { module: 'crm' });
  await ctx.publish('inquiry.received', inquiry);
  if (ctx.user?.kind !== 'staff') await tellStaff(ctx, 'inquiryReceived', inquiry);
  else if (inquiry.assigneeId) await tellStaff(ctx, 'inquiryAssigned', inquiry);
  return inquiry;
}

export async function createInquiry(ctx, input) {
  await checkColleague(ctx, input, 'assigneeId');
  const inquiry = await receiveInquiry(ctx, input);
  return ctx.can('crm') ? showInquiry(ctx, inquiry) : inquiry;
}

// An outcome makes an inquiry handled, and making it new again takes its outcome away.
function stateOf(before, changes) {
  if (changes.status === 'new' && changes.outcome) throw invalid({ outcome: 'crm:outcomeNeedsHandled' });
  if (changes.status === 'new') return { outcome: null, lostReason: '' };
  const { status, outcome, lostReason } = { ...before, ...changes };
  if (outcome === 'lost' && !lostReason) throw invalid({ lostReason: 'required' });
  return { status: outcome ? 'handled' : status, lostReason: outcome === 'lost' ? lostReason : '' };
}

export async function changeInquiry(ctx, before, changes) {
  const next = { ...before, ...changes };
  const searchText = inquirySearchText(next, next.clientId && (await ctx.db.find('clients', next.clientId)));
  const inquiry = await ctx.db.update('inquiries', before, { ...changes, ...stateOf(before, changes), searchText });
  if (inquiry.clientId !== before.clientId) {
    for (const id of [before.clientId, inquiry.clientId].filter(Boolean)) await refreshLastContact(ctx, id);
  }
  ctx.audit('edit', 'inquiry', inquiry, { before, module: 'crm' });
  return inquiry;
}

export async function updateInquiry(ctx, changes) {
  const before = await ctx.db.find('inquiries', changes.id);
  if (changes.clientId) await ctx.db.find('clients', changes.clientId, 'clientId');
  // Moving it would show one client's words in another's portal.
  if (before.source === 'portal' && changes.clientId !== undefined && changes.clientId !== before.clientId) {
    throw invalid({ clientId: 'crm:portalInquiryStays' });
  }
  if (changes.source && ['portal', 'form'].includes(before.source)) throw invalid({ source: 'crm:sourceStays' });
  await checkColleague(ctx, changes, 'assigneeId', before);
  const moved = changes.status === 'new' ? {} : await outcomeOnMoving(ctx, before, changes.clientId);
  const inquiry = await changeInquiry(ctx, before, { ...moved, ...changes });
  if (inquiry.assigneeId && inquiry.assigneeId !== before.assigneeId) await tellStaff(ctx, 'inquiryAssigned', inquiry);
  return showInquiry(ctx, inquiry);
}

export async function deleteInquiry(ctx, { id }) {
  const inquiry = await ctx.db.find('inquiries', id);
  await ctx.db.remove('inquiries', id);
  if (inquiry.clientId) await refreshLastContact(ctx, inquiry.clientId);
  ctx.audit('delete', 'inquiry', inquiry);
}
