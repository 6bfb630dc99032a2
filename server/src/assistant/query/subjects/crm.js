import { sql } from 'kysely';
import { formatDate, todayIn } from '#domain/dates.js';
import { listWith } from './lists.js';
import {
  clientRefs,
  day,
  dayOfInstant,
  details,
  duration,
  instant,
  lookUp,
  money,
  percent,
  state,
  statesOf,
} from './parts.js';

const EXCERPT_LENGTH = 160;
const excerpt = (column) => sql`substr(${column}, 1, ${sql.lit(EXCERPT_LENGTH)})`.as('excerpt');

export const dayOf = (ctx, at) => formatDate(todayIn(ctx.workspace.timeZone, at), ctx.language);

const partiesOf = (kind, area, credit) => ({
  areas: ['crm'],
  from: (ctx) => ctx.db.selectFrom('clients').where('kind', 'in', [kind, 'both']),
  usual: sql`not archived`,
  measures: { credit: money(credit, { areas: [area], state: 'inCredit' }) },
  unmeasured: true,
  dates: { added: instant('createdAt') },
  states: {
    archived: state(sql`archived`, { alone: true }),
    hasEmail: state(sql`email <> ''`),
    hasPhone: state(sql`phone <> ''`),
    hasAddress: state(sql`(address <> '' or city <> '')`),
    assigned: state(sql`"ownerId" is not null`),
    mine: state((ctx) => sql`"ownerId" = ${ctx.user.id}`),
    inCredit: state(sql`${sql.ref(credit)} > 0`, { areas: [area], measure: 'credit' }),
  },
  means: { active: '', current: '' },
  refs: clientRefs('id'),
  lists: 'client',
  order: { column: 'sortName', direction: 'asc' },
  row: {
    columns: ['id', 'name', 'company', 'email'],
    present: (_ctx, { id, name, company, email }) => ({
      type: 'client',
      id,
      label: name,
      detail: details(company !== name && company, email),
    }),
  },
  seeAll: listWith('/clients', { all: { view: `${kind}s` } }),
});

const SOURCES = { byPhone: 'phone', byEmail: 'email', byReferral: 'referral', byForm: 'form', byPortal: 'portal' };
const sourceName = (ctx, source) =>
  ctx.t(
    `assistant:${source === 'staff' ? 'other' : `state.${Object.keys(SOURCES).find((it) => SOURCES[it] === source)}`}`,
  );

const PROPOSED_ON = sql`(select "issueDate" from documents
  where documents.id = inquiries."proposalId" and documents.status <> 'draft')`;

const inquiries = {
  areas: ['crm'],
  from: (ctx) => ctx.db.selectFrom('inquiries'),
  usual: sql`coalesce(outcome, '') <> 'spam'`,
  measures: {
    winRate: percent(sql`case when outcome = 'won' then 100 else 0 end`, { averaged: true, state: 'wonOrLost' }),
    daysToProposal: duration('days', dayOfInstant('createdAt'), PROPOSED_ON, {
      state: 'quoted',
      areas: ['proposals'],
      cues: 'noun.proposals verb.quote is.quoted',
    }),
    hoursToReply: duration('hours', 'createdAt', 'firstReplyAt', { state: 'replied', cues: 'is.handled verb.reply' }),
  },
  unmeasured: true,
  dates: { received: instant('createdAt') },
  who: null,
  states: {
    ...statesOf('status', ['new', 'handled']),
    ...statesOf('outcome', ['won', 'lost']),
    ...statesOf('outcome', ['spam'], { alone: true }),
    wonOrLost: state(sql`outcome in ('won', 'lost')`),
    quoted: state(sql`${PROPOSED_ON} is not null`, { areas: ['proposals'] }),
    replied: state(sql`"firstReplyAt" is not null`),
    ...Object.fromEntries(
      Object.entries(SOURCES).map(([name, source]) => [name, state(sql`source = ${source}`, { family: 'source' })]),
    ),
    assigned: state(sql`"assigneeId" is not null`),
    mine: state((ctx) => sql`"assigneeId" = ${ctx.user.id}`),
  },
  means: {
    open: 'new',
    unpaid: 'new',
    pending: 'new',
    active: 'new',
    '!handled': 'new',
    closed: 'handled',
    done: 'handled',
  },
  refs: { ...clientRefs('clientId'), user: 'assigneeId' },
  groups: {
    status: { column: 'status', label: (ctx, status) => ctx.t(`assistant:state.${status}`) },
    source: { column: 'source', label: sourceName },
  },
  searchable: true,
  row: {
    columns: [
      ...['id', 'subject', 'status', 'createdAt', 'senderName'],
      lookUp('clients', 'name', 'inquiries.clientId').as('clientName'),
    ],
    present: (ctx, row) => ({
      type: 'inquiry',
      id: row.id,
      label: row.subject,
      detail: details(
        row.clientName ?? row.senderName,
        dayOf(ctx, row.createdAt),
        ctx.t(`assistant:state.${row.status}`),
      ),
    }),
  },
  seeAll: listWith('/inquiries', { all: {}, new: { view: 'new' } }),
};

const interactions = {
  areas: ['crm'],
  from: (ctx) => ctx.db.selectFrom('interactions'),
  dates: { dated: instant('at', { looksAhead: 'whenAsked' }) },
  states: {
    ...statesOf('type', ['call', 'meeting', 'email', 'note']),
    contact: state(sql`"isContact"`),
    promise: state(sql`"promiseStatus" = 'open'`),
    brokenPromise: state(sql`"promiseStatus" = 'broken'`),
  },
  means: { byPhone: 'call', byEmail: 'email' },
  refs: { ...clientRefs('clientId'), user: 'byUserId' },
  groups: { type: { column: 'type', label: (ctx, type) => ctx.t(`assistant:state.${type}`) } },
  searchable: true,
  row: {
    columns: [
      ...['clientId', 'type', 'at', excerpt(sql`note`)],
      lookUp('clients', 'name', 'interactions.clientId').as('clientName'),
    ],
    present: (ctx, row) => ({
      type: 'client',
      id: row.clientId,
      label: row.clientName,
      detail: details(dayOf(ctx, row.at), ctx.t(`assistant:state.${row.type}`), row.excerpt),
    }),
  },
};

const followUps = {
  areas: ['crm'],
  from: (ctx) => ctx.db.selectFrom('followUps'),
  usual: sql`not done`,
  usualNote: 'notDone',
  who: null,
  dates: { due: day('dueDate', { looksAhead: true }) },
  states: {
    done: state(sql`done`, { alone: true }),
    due: state((ctx) => sql`"dueDate" <= ${ctx.today}`),
    overdue: state((ctx) => sql`"dueDate" < ${ctx.today}`),
    assigned: state(sql`"assigneeId" is not null`),
    mine: state((ctx) => sql`"assigneeId" = ${ctx.user.id}`),
  },
  means: { open: '', unpaid: '', pending: '', active: '', '!done': '', closed: 'done' },
  refs: { ...clientRefs('clientId'), user: 'assigneeId' },
  order: { by: 'due', direction: 'asc' },
  seeAll: listWith('/follow-ups', { all: {} }),
  row: {
    columns: [
      ...['clientId', 'dueDate', excerpt(lookUp('interactions', 'note', 'followUps.interactionId'))],
      lookUp('clients', 'name', 'followUps.clientId').as('clientName'),
    ],
    present: (ctx, row) => ({
      type: 'client',
      id: row.clientId,
      label: row.clientName,
      detail: details(ctx.t('assistant:on.due', { date: formatDate(row.dueDate, ctx.language) }), row.excerpt),
    }),
  },
};

export const CRM_SUBJECTS = {
  clients: partiesOf('customer', 'invoices', 'credit'),
  suppliers: partiesOf('supplier', 'purchases', 'supplierCredit'),
  inquiries,
  interactions,
  followUps,
};
