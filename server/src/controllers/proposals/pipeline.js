import { sql } from 'kysely';
import { STAGES, winRateOf } from '#domain/proposals.js';
import { total } from '#server/db/queries.js';
import { DOCUMENT_TABLE, pageOfDocuments, searchDocuments, SUMMARY_COLUMNS } from '../invoicing/index.js';

// A final invoice that is still a draft has billed nobody.
export const IS_INVOICED = sql`exists (select 1 from documents billed where billed."proposalId" = documents.id
  and billed."workspaceId" = documents."workspaceId" and not billed."isDeposit" and billed.status not in ('draft', 'void'))`;

const STATUS_AT = { viewed: 'sent', expired: 'sent', invoiced: 'accepted' };

const stageOn = (today) => sql`case
  when status = 'accepted' and ${IS_INVOICED} then 'invoiced'
  when status = 'sent' and "dueDate" < ${today} then 'expired'
  when status = 'sent' and "viewedAt" is not null then 'viewed'
  else status end`;

// A replaced proposal is void, so a deal that was revised is won or lost once.
const proposalsIn = (ctx, { from, to, q }) =>
  searchDocuments(ctx, { type: 'proposal', from, to, q }).where('status', '<>', 'void');

export async function showPipeline(ctx, period) {
  const rows = await proposalsIn(ctx, period)
    .select([stageOn(ctx.today).as('stage'), sql`count(*)`.as('count'), total('baseTotal').as('value')])
    .groupBy('stage')
    .execute();
  const stages = STAGES.map((stage) => rows.find((row) => row.stage === stage) ?? { stage, count: 0, value: 0 });
  return { stages, winRate: winRateOf(Object.fromEntries(stages.map(({ stage, count }) => [stage, count]))) };
}

export const PIPELINE_TABLE = { ...DOCUMENT_TABLE, sums: { total: total('baseTotal') } };

export async function listProposalsAtStage(ctx, input) {
  const { stage } = input;
  // Literals, as SQLite uses the index of unanswered proposals only when it sees the condition itself.
  const isAtStage = (it) =>
    it.where(
      sql`type = 'proposal' and status = ${sql.lit(STATUS_AT[stage] ?? stage)} and ${stageOn(ctx.today)} = ${stage}`,
    );
  const query = proposalsIn(ctx, input).$if(Boolean(stage), isAtStage);
  return pageOfDocuments(ctx, query.select(SUMMARY_COLUMNS), input, PIPELINE_TABLE);
}
