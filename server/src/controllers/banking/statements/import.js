import { LIMITS } from '#domain/limits.js';
import { sumOf } from '#domain/money.js';
import { searchTextOf } from '#domain/text.js';
import { newId } from '#server/db/scope.js';
import { Refusal } from '#server/errors.js';
import { forRows, inTurns } from '#server/formats/slices.js';
import { payerKeyOf } from '#server/matching/index.js';
import { fileNameOf, readingInTurns } from '#server/workers/files.js';
import { findActive } from '../../workspace/index.js';
import { noteSureMatches } from '../lines/suggestions.js';
import { chooseStatements, plainNumber } from './choose.js';
import { newLines } from './overlap.js';
import { compareClosing } from './standing.js';

const PREVIEWED = 20;
// Starting a worker takes longer than reading a file of this size.
const SMALL_FILE_BYTES = 200_000;

const readInWorker = readingInTurns(new URL('readWorker.js', import.meta.url));

async function readUpload(ctx, options) {
  const { request, language, workspace } = ctx;
  const task = { ...options, bytes: request.file.buffer, language, currency: workspace.currency };
  const isSmall = task.bytes.length <= SMALL_FILE_BYTES && task.bytes.toString('latin1', 0, 2) !== 'PK';
  return isSmall ? (await import('./readWorker.js')).readStatementFile(task) : readInWorker(ctx, task);
}

const latestClosing = (statements) =>
  statements.reduce((latest, { closing }) => (closing && !(latest?.date > closing.date) ? closing : latest), undefined);

// What came in, for the sign 1, or went out, for -1.
const moved = (lines, sign) =>
  Math.abs(
    sumOf(
      lines.filter(({ amount }) => amount * sign > 0),
      'amount',
    ),
  );

async function store(ctx, bankAccountId, lines, { account, closing }) {
  const days = lines.map(({ date }) => date).sort();
  const statement = await ctx.db.create('bankStatements', {
    ...{ bankAccountId, fileName: fileNameOf(ctx.request.file), accountNumber: plainNumber(account) },
    ...{ count: lines.length, firstDate: days[0], lastDate: days.at(-1) },
    ...{ closingDate: closing?.date, closingBalance: closing?.amount },
  });
  const rowOf = ({ date, amount, text, counterparty, counterpartyAccount, source, bankId }) => ({
    id: newId(),
    createdAt: ctx.now,
    bankAccountId,
    statementId: statement.id,
    date,
    amount,
    text,
    counterparty,
    counterpartyAccount,
    source,
    bankId,
    payerKey: payerKeyOf({ counterparty, text }),
    searchText: searchTextOf(text, counterparty),
  });
  for await (const slice of inTurns(lines)) await ctx.db.insertTogether('bankLines', slice.map(rowOf));
  ctx.audit('import', 'bankStatement', statement, { label: statement.fileName });
  return statement.id;
}

// Nothing is stored while a question is open, as half a statement would mislead.
export async function importStatement(ctx, { id: bankAccountId, dryRun = false, account: wanted, ...options }) {
  await findActive(ctx, 'bankAccounts', bankAccountId);
  const { statements: all, problems, layout } = await readUpload(ctx, options);
  if (layout.missing.length && !dryRun) throw new Refusal(400, 'imports:row.missingColumns', problems[0]);
  const { accounts, account, isOpen, statements, doubts } = await chooseStatements(ctx, bankAccountId, all, wanted);
  const say = (key, params = {}) => ctx.t(key, { replace: params });
  const errors = problems
    .slice(0, LIMITS.importErrors)
    .map(({ row, key, params }) => ({ row, message: say(`imports:row.${key}`, params) }));
  const questions = [...layout.questions, ...(isOpen ? [{ name: 'account' }] : [])];
  if (isOpen) errors.unshift({ message: say('statements:whichAccount') });
  const lines = questions.length
    ? []
    : statements.flatMap(({ lines: own, source, file }) => own.map((line) => Object.assign(line, { source, file })));
  const closing = questions.length ? undefined : latestClosing(statements);

  async function work(tx) {
    const fresh = await newLines(tx, bankAccountId, lines);
    const comparison = closing && (await compareClosing(tx, bankAccountId, closing, fresh));
    const id = dryRun || fresh.length === 0 ? null : await store(tx, bankAccountId, fresh, { account, closing });
    return {
      ...{ ...layout, id, accounts, account, questions, errors, failed: problems.length },
      ...{ moneyIn: moved(fresh, 1), moneyOut: moved(fresh, -1) },
      ...{ created: fresh.length, skipped: lines.length - fresh.length, preview: fresh.slice(0, PREVIEWED) },
      notices: doubts.map(([key, params]) => ({ message: say(`statements:notice.${key}`, params) })),
      closing: comparison,
    };
  }
  const outcome = await (dryRun ? work(ctx) : ctx.conclude(work, forRows(lines.length)));
  if (outcome.id) await noteSureMatches(ctx);
  return outcome;
}
