import { isUnpaid } from '#domain/documents.js';
import { partsWorth } from '#domain/exchange.js';
import { sumOf } from '#domain/money.js';
import { conflict, invalid } from '#server/errors.js';
import { changeDocument } from '../../books/index.js';
import { presentDocument } from './find.js';
import { recordEvent } from './history.js';

function checkPlan(ctx, invoice, instalments) {
  instalments.forEach(({ dueDate }, index) => {
    const path = `instalments[${index}].dueDate`;
    if (dueDate < invoice.issueDate) throw invalid({ [path]: 'beforeIssueDate' });
    if (dueDate <= instalments[index - 1]?.dueDate) throw invalid({ [path]: 'documents:instalments.inOrder' });
  });
  if (sumOf(instalments, 'amount') === invoice.balance) return;
  throw invalid({
    instalments: {
      key: 'documents:instalments.mustAddUp',
      params: { balance: ctx.money(invoice.balance, invoice.currency) },
    },
  });
}

// Splits what is still owed. With no instalments it is one sum again, due when the first open one was.
export async function splitInvoice(ctx, { id, version, instalments }) {
  const before = await ctx.db.find('documents', id);
  if (before.type !== 'salesInvoice' || !isUnpaid(before)) throw conflict('documents:instalments.notSplittable');
  const hasInstalments = instalments.length > 0;
  if (hasInstalments) checkPlan(ctx, before, instalments);

  await ctx.db.deleteFrom('instalments').where('documentId', '=', id).execute();
  const worthOf = partsWorth({ amount: before.balance, baseAmount: before.baseBalance });
  const valued = instalments.map((it) => ({ ...it, baseAmount: worthOf(it.amount) }));
  const rowOf = (instalment, index) => ({
    ...instalment,
    documentId: id,
    later: sumOf(instalments.slice(index + 1), 'amount'),
    baseLater: sumOf(valued.slice(index + 1), 'baseAmount'),
    isFirst: index === 0,
  });
  await ctx.db.insertMany('instalments', valued.map(rowOf));
  const after = await changeDocument(ctx, before, {
    version,
    hasInstalments,
    dueDate: (instalments[0] ?? before).dueDate,
  });
  await recordEvent(ctx, after, hasInstalments ? 'split' : 'splitRemoved');
  ctx.audit('edit', 'document', after, { before });
  if (after.dueDate !== before.dueDate) await ctx.publish('document.dueDateChanged', after);
  return presentDocument(ctx, after);
}
