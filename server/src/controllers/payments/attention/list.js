import { countOf, page } from '#server/db/queries.js';

export function listProblems(ctx, input) {
  const problems = ctx.db
    .selectFrom('moneyProblems')
    .innerJoin('documents', 'documents.id', 'moneyProblems.documentId')
    .leftJoin('payments', 'payments.id', 'moneyProblems.paymentId')
    .leftJoin('refunds', 'refunds.id', 'moneyProblems.refundId')
    .selectAll('moneyProblems')
    .select(['documents.number', 'documents.partyId', 'documents.partyName', 'documents.balance', 'documents.unpaid'])
    .select((eb) => eb.fn.coalesce('payments.method', 'moneyProblems.provider').as('method'))
    .select(['refunds.kind as refundKind', 'documents.currency']);
  return page(problems, input, ['moneyProblems.id'], 'desc');
}

export const countProblems = async (ctx) => ({ count: await countOf(ctx.db.selectFrom('moneyProblems')) });

export async function dismissProblem(ctx, { id }) {
  const problem = await ctx.db.find('moneyProblems', id);
  const { number } = await ctx.db.find('documents', problem.documentId);
  await ctx.db.remove('moneyProblems', id);
  ctx.audit('delete', 'moneyProblem', problem, { label: number, changes: { kind: [problem.kind, null] } });
}
