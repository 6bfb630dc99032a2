import { howToPay } from '#domain/letterhead.js';
import { canSendMail } from '../notifications/index.js';

const firstOf = (query) => query.select('id').limit(1).executeTakeFirst();

const invoicesThatAre = (ctx, ...statuses) =>
  ctx.db.selectFrom('documents').where('type', '=', 'salesInvoice').where('status', 'in', statuses);

// A firm may do without these, so they never keep the steps on Home.
async function settingsSteps(ctx) {
  if (!ctx.can('settings', 'edit')) return [];
  const hasWay = howToPay(ctx.workspace) || (await firstOf(ctx.db.selectFrom('paymentConnections')));
  // A country with no national rate brings only its exemptions, which leave the firm's own rate still to be entered.
  const usable = (eb) => eb.or([eb('rate', '>', 0), eb('isDefault', '=', true)]);
  const saysNone = ctx.workspace.country && !ctx.workspace.taxRegistered;
  return [
    { name: 'tax', done: Boolean(saysNone || (await firstOf(ctx.db.selectFrom('taxRates').where(usable)))) },
    { name: 'payWay', done: Boolean(hasWay) },
    ctx.role.isOwner && { name: 'mail', done: canSendMail(ctx) },
  ].filter(Boolean);
}

// The way to a first paid invoice: the steps that this user may take, or none once they are all done or hidden.
// `documentId` is the invoice that an open step continues with.
export async function listFirstSteps(ctx) {
  const user = ctx.db.selectFrom('users').where('id', '=', ctx.user.id);
  if (await firstOf(user.where('firstStepsHiddenAt', 'is not', null))) return { steps: [] };

  const paid = await firstOf(invoicesThatAre(ctx, 'paid', 'partiallyPaid').where('paidAmount', '>', 0));
  const unpaid = !paid && (await firstOf(invoicesThatAre(ctx, 'sent', 'partiallyPaid')));
  const draft = !paid && !unpaid && (await firstOf(invoicesThatAre(ctx, 'draft')));
  const client = paid || (await firstOf(ctx.db.selectFrom('clients').where('kind', '<>', 'supplier')));
  const maySend = ctx.can('invoices', 'edit');
  const steps = [
    ctx.can('settings', 'edit') && { name: 'firm', done: Boolean(ctx.workspace.address) },
    ctx.can('crm', 'create') && { name: 'client', done: Boolean(client) },
    maySend && { name: 'invoice', done: Boolean(paid || unpaid), documentId: draft?.id },
    maySend && { name: 'payment', done: Boolean(paid), documentId: unpaid?.id },
  ].filter(Boolean);
  if (steps.every(({ done }) => done)) return { steps: [] };
  return { steps: steps.toSpliced(1, 0, ...(await settingsSteps(ctx))) };
}

export async function hideFirstSteps(ctx) {
  await ctx.db.updateTable('users').set({ firstStepsHiddenAt: ctx.now }).where('id', '=', ctx.user.id).execute();
}
