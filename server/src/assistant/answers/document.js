import { formatDate } from '#domain/dates.js';
import { nameOfUser } from '#server/controllers/crm/index.js';
import { areaOf, daysOverdue, formatNumber, isInvoice, isIssued } from '#domain/documents.js';
import { formatDecimal } from '#domain/money.js';
import { prefixOn } from '#domain/numbering.js';
import { linesOf } from '#server/controllers/books/index.js';
import { MOST_ROWS } from '../query/plan.js';
import { DOCUMENT_ROW, standingOf } from '../query/subjects/documents.js';
import { say } from './reading.js';

const FIGURE_NAMES = {
  total: 'total',
  subtotal: 'net',
  taxTotal: 'tax',
  paidAmount: 'paid',
  writtenOff: 'writtenOff',
  balance: 'balance',
};

// "Invoice 12" is looked for under the workspace's own prefix, and as the bare number of an imported one.
export async function documentNumbered(ctx, { type, id, prefix, serial }) {
  if (id) return ctx.db.get('documents', id);
  const counter = await ctx.db
    .selectFrom('documentCounters')
    .select('prefix')
    .where('type', '=', type)
    .executeTakeFirst();
  const prefixes = [prefix, counter?.prefix].filter((it) => it !== undefined);
  const numbers = [...prefixes.map((it) => formatNumber(prefixOn(it, ctx.today), serial)), String(serial)];
  const found = await ctx.db
    .selectFrom('documents')
    .selectAll()
    .where('type', '=', type)
    .where('number', 'in', numbers)
    .execute();
  return found.find(({ number }) => number === numbers[0]) ?? found[0];
}

// How one document stands. The caller has checked that its type may be viewed.
export async function answerDocument(ctx, { document: wanted, figure: asked, asksAuthor }) {
  const areas = [areaOf(wanted)];
  const document = await documentNumbered(ctx, wanted);
  if (!document) return { areas, headline: say(ctx, 'document.unknown', { number: wanted.typed }), result: null };

  const money = (minor) => ctx.money(minor, document.currency);
  const isOwed = isInvoice(document) && isIssued(document);
  // Only an invoice has a balance.
  const figure = asked === 'balance' && !isInvoice(document) ? 'total' : asked;
  const amount = figure === 'balance' && !isOwed ? 0 : document[figure];
  const stated = (name) => say(ctx, `figure.${FIGURE_NAMES[name]}`, { figure: money(document[name]) });
  const shown = ['total', ...(isOwed ? ['paidAmount', document.writtenOff > 0 && 'writtenOff', 'balance'] : [])];
  const leads = figure !== 'total' && (isOwed || figure !== 'balance');
  const date = (key, value) => say(ctx, `on.${key}`, { date: formatDate(value, ctx.language) });
  const facts = [
    leads && stated(figure),
    standingOf(ctx, document),
    ...shown.filter((name) => name && !(leads && name === figure)).map(stated),
    date('issued', document.issueDate),
    isInvoice(document) && date('due', document.dueDate),
    document.type === 'proposal' && date('expires', document.dueDate),
    document.paidOn && date('paid', document.paidOn),
    asksAuthor && document.createdById && say(ctx, 'createdBy', { name: await nameOfUser(ctx, document.createdById) }),
  ];
  const { party, ...own } = DOCUMENT_ROW.present(ctx, document);
  const row = { ...own, amount, figure: money(amount) };
  const lines = (await linesOf(ctx, document.id)).filter((line) => !line.optional || line.selected).slice(0, MOST_ROWS);
  const lineRows = lines.map(({ description, qty, unitPrice, amount: own }) => ({
    label: description.slice(0, 120),
    detail: `${formatDecimal(qty, ctx.language)} × ${money(unitPrice)}`,
    amount: own,
    figure: money(own),
  }));
  return {
    areas,
    headline: `${row.label}: ${facts.filter(Boolean).join(', ')}.`,
    subjectParty: party,
    view: 'list',
    result: { amount, days: daysOverdue(document, ctx.today) || undefined, count: 1, rows: [row, ...lineRows] },
  };
}
