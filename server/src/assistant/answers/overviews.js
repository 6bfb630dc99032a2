import { addDays } from '#domain/dates.js';
import { whole } from '../query/calendar.js';
import { areasOf, mayViewAll, planOf } from '../query/plan.js';
import { SUBJECTS } from '../query/subjects/index.js';
import { fieldOf } from './clientFields.js';
import { counted } from './outcome.js';
import { answerPlan, rowOfPart } from './queries.js';
import { periodName, say } from './reading.js';

const DUE_SOON_DAYS = 7;
const LINKS_PER_LINE = 3;

// Runs each line that the role may view.
async function linesOf(ctx, declared) {
  const allowed = Object.entries(declared)
    .filter(([, parts]) => parts && parts.subject in SUBJECTS)
    .map(([name, parts]) => ({ name, plan: planOf(parts) }))
    .filter(({ plan }) => mayViewAll(ctx, areasOf(plan)));
  const lines = await Promise.all(allowed.map(async (line) => ({ ...line, answer: await answerPlan(ctx, line.plan) })));
  return { lines, areas: allowed.flatMap(({ plan }) => areasOf(plan)) };
}

function presented(ctx, lines) {
  const rows = lines.map(({ name, plan, answer }) => {
    const [top] = answer.result.rows;
    const row = rowOfPart(say(ctx, `line.${name}`), answer);
    if (plan.limit === 1)
      return { ...row, type: top.type, id: top.id, href: undefined, figure: top.figure, detail: top.detail };
    return { ...row, detail: answer.figure && row.count ? counted(ctx, plan.subject, row.count) : undefined };
  });
  return {
    view: 'lines',
    summary: rows
      .map(
        ({ label, figure, detail }) => `${label}: ${[figure, detail].filter(Boolean).join(', ').replace(/\.$/, '')}.`,
      )
      .join(' '),
    links: lines.flatMap(({ answer }) => answer.result.rows.slice(0, LINKS_PER_LINE)),
    rows,
  };
}

const hasSome = ({ answer }) => answer.result.count !== 0;

export async function answerAttention(ctx) {
  const dueSoon = [{ date: 'due', to: addDays(ctx.today, DUE_SOON_DAYS) }];
  const { lines, areas } = await linesOf(ctx, {
    overdue: { subject: 'invoices', states: ['overdue'] },
    followUps: { subject: 'followUps', states: ['due'] },
    inquiries: { subject: 'inquiries', states: ['new'] },
    urgentTickets: { subject: 'tickets', states: ['open', 'urgent'] },
    toInvoice: { subject: 'proposals', states: ['toInvoice'] },
    expiring: { subject: 'proposals', states: ['expiring'] },
    billsDue: { subject: 'bills', states: ['unpaid'], periods: dueSoon },
    drafts: { subject: 'invoices', states: ['draft'] },
    lowStock: { subject: 'items', states: ['lowStock'] },
  });
  const { rows, ...rest } = presented(ctx, lines.filter(hasSome));
  const asking = lines.filter(hasSome).map(({ name }, at) => ({ ...rows[at], question: say(ctx, `ask.${name}`) }));
  return {
    ...rest,
    areas,
    headline: say(ctx, rows.length ? 'attention.some' : 'attention.none'),
    result: { rows: asking },
  };
}

export async function answerOverview(ctx, { period = whole(ctx.today, 'month') }) {
  const during = (subject, date) => ({ subject, periods: [{ ...period, date }] });
  const { lines, areas } = await linesOf(ctx, {
    revenue: during('revenue', 'issued'),
    expenses: during('expenses', 'issued'),
    collected: during('collected', 'paid'),
    unpaid: { subject: 'invoices', states: ['unpaid'] },
    overdue: { subject: 'invoices', states: ['overdue'] },
    openProposals: { subject: 'proposals', states: ['awaiting'] },
  });
  if (lines.length === 0) return null;
  const { rows, ...rest } = presented(ctx, lines);
  const reading = [periodName(ctx, period), say(ctx, 'note.overview')];
  return {
    ...rest,
    areas,
    reading,
    period,
    headline: say(ctx, 'stands.firm', { period: periodName(ctx, period) }),
    result: { amount: lines[0].name === 'revenue' ? rows[0].amount : undefined, rows },
  };
}

export async function answerBrief(ctx, { client, field }) {
  const refs = [{ kind: 'client', id: client.id, name: client.name, area: client.area }];
  const [sells, buys] = [client.partyKind !== 'supplier', client.partyKind !== 'customer'];
  const latest = (by) => ({ order: { by, direction: 'desc' }, limit: 1 });
  const { lines, areas } = await linesOf(ctx, {
    unpaid: sells && { subject: 'invoices', states: ['unpaid'], refs },
    overdue: sells && { subject: 'invoices', states: ['overdue'], refs },
    revenueEver: sells && { subject: 'revenue', refs },
    lastPayment: sells && { subject: 'payments', refs, ...latest('paid') },
    openProposals: sells && { subject: 'proposals', states: ['awaiting'], refs },
    payable: buys && { subject: 'bills', states: ['unpaid'], refs },
    expensesEver: buys && { subject: 'expenses', refs },
    lastContact: { subject: 'interactions', states: ['contact'], refs, ...latest('dated') },
    nextFollowUp: { subject: 'followUps', refs, limit: 1 },
    inquiries: { subject: 'inquiries', states: ['new'], refs },
    openTickets: { subject: 'tickets', states: ['open'], refs },
  });
  const { rows, links, ...rest } = presented(
    ctx,
    lines.filter((line) => hasSome(line) || line.name === 'unpaid'),
  );
  const record = ctx.can('crm') && (await ctx.db.find('clients', client.id));
  const reach = record && (await fieldOf(ctx, record, field));
  const card = record ? [{ type: 'client', id: client.id, label: client.name, detail: reach || undefined }] : [];
  const known = { areas: [...areas, client.area] };
  if (field)
    return {
      ...known,
      headline: `${client.name}: ${reach || say(ctx, 'notOnFile')}`,
      view: 'list',
      result: { rows: card },
    };
  const owed = lines.find(({ name }) => name === 'unpaid' || name === 'payable')?.answer.result;
  return {
    ...rest,
    ...known,
    headline: say(ctx, 'stands.client', { name: client.name }),
    links: [...card, ...links],
    result: { amount: owed?.amount, rows: [...card, ...rows] },
  };
}
