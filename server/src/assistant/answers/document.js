import { formatDate } from '#domain/dates.js';
import { nameOfUser } from '#server/controllers/crm/index.js';
import { areaOf, formatNumber, isInvoice, isIssued } from '#domain/documents.js';
import { formatDecimal } from '#domain/money.js';
import { prefixOn } from '#domain/numbering.js';
import { linesOf } from '#server/controllers/books/index.js';
import { MOST_ROWS } from '../query/plan.js';
import { DOCUMENT_ROW, standingOf } from '../query/subjects/documents.js';
import { say } from './reading.js';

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
export async function answerDocument(ctx, { document: wanted, figure, asksAuthor }) {
  const areas = [areaOf(wanted)];
  const document = await documentNumbered(ctx, wanted);
  if (!document) return { areas, headline: say(ctx, 'document.unknown', { number: wanted.typed }), result: null };

  const money = (minor) => ctx.money(minor, document.currency);
  const isOwed = isInvoice(document) && isIssued(document);
  const amount = figure === 'balance' && !isOwed ? 0 : document[figure];
  const date = (key, value) => say(ctx, `on.${key}`, { date: formatDate(value, ctx.language) });
  const facts = [
    standingOf(ctx, document),
    say(ctx, 'figure.total', { figure: money(document.total) }),
    figure === 'taxTotal' && say(ctx, 'figure.tax', { figure: money(amount) }),
    figure === 'subtotal' && say(ctx, 'figure.net', { figure: money(amount) }),
    isOwed && say(ctx, 'figure.paid', { figure: money(document.paidAmount) }),
    document.writtenOff > 0 && say(ctx, 'figure.writtenOff', { figure: money(document.writtenOff) }),
    isOwed && say(ctx, 'figure.balance', { figure: money(document.balance) }),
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
    result: { amount, count: 1, rows: [row, ...lineRows] },
  };
}
