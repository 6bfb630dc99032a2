import { addSeconds } from '#domain/dates.js';
import { LIMITS } from '#domain/limits.js';
import { page } from '#server/db/queries.js';
import { newId } from '#server/db/scope.js';
import { chipsOf } from '#server/assistant/answers/chips.js';
import { say } from '#server/assistant/answers/reading.js';
import { mayViewAll } from '#server/assistant/query/plan.js';

const FOLLOW_UP_SECONDS = 30 * 60;

const ownMessages = (ctx) => ctx.db.selectFrom('assistantMessages').where('userId', '=', ctx.user.id);

// An answer is shown again only while the role may still view all that it drew on.
export function presentMessage(ctx, { id, createdAt, question, areas, answer, context }, { isLatest } = {}) {
  const withheld = {
    kind: 'withheld',
    headline: say(ctx, 'withheld'),
    text: say(ctx, 'withheld'),
    links: [],
    result: null,
  };
  if (!mayViewAll(ctx, areas)) return { id, at: createdAt, question, ...withheld };
  // Only the latest answer can be changed, so only it has chips.
  const [plan, other] = (isLatest && answer.kind === 'answer' && answer.plan && context.plans) || [];
  return {
    id,
    at: createdAt,
    question,
    ...answer,
    chips: plan && !other && !answer.plan.beside ? chipsOf(ctx, plan) : undefined,
  };
}

export async function listMessages(ctx, input) {
  const query = ownMessages(ctx).select(['id', 'createdAt', 'question', 'areas', 'answer', 'context']);
  const { items, nextCursor } = await page(query, input, ['id'], 'desc');
  return {
    items: items.map((message, at) => presentMessage(ctx, message, { isLatest: at === 0 && !input.cursor })),
    nextCursor,
  };
}

// The last exchange, if it is recent enough for a follow-up to lean on.
export async function lastExchange(ctx) {
  if (ctx.actor.apiKey) return undefined;
  const last = await ownMessages(ctx).selectAll().orderBy('id', 'desc').limit(1).executeTakeFirst();
  return last?.createdAt > addSeconds(ctx.now, -FOLLOW_UP_SECONDS) && mayViewAll(ctx, last.areas) ? last : undefined;
}

// A script's questions stay out of its maker's history.
export function saveMessage(ctx, message) {
  if (ctx.actor.apiKey) return { ...message, id: newId(), createdAt: ctx.now };
  return ctx.transact(async (tx) => {
    const oldestKept = ownMessages(tx)
      .select('id')
      .orderBy('id', 'desc')
      .limit(1)
      .offset(LIMITS.assistantHistory - 2);
    await tx.db
      .deleteFrom('assistantMessages')
      .where('userId', '=', ctx.user.id)
      .where('id', '<', oldestKept)
      .execute();
    return tx.db.create('assistantMessages', { ...message, userId: ctx.user.id });
  });
}

export const clearMessages = (ctx) =>
  ctx.db.deleteFrom('assistantMessages').where('userId', '=', ctx.user.id).execute();
