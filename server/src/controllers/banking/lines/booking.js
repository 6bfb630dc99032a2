import { conflict } from '#server/errors.js';
import { entriesWhere } from '../../books/index.js';
import { createExpense } from '../../expenses/index.js';
import { changePaymentAccount } from '../../payments/index.js';
import { movementsOf, movementsWithIds, signedCash } from './recorded.js';

const LONGEST_REFERENCE = 140;

// Collects what explains one line: the `parts` that add up to it, and what was `made` for it and goes with an undo.
export class Booking {
  parts = [];
  made = [];

  constructor(ctx, line) {
    Object.assign(this, { ctx, line });
    const wording = (line.text || line.counterparty).slice(0, LONGEST_REFERENCE).toWellFormed();
    this.details = { date: line.date, bankAccountId: line.bankAccountId, method: 'bank', reference: wording };
  }

  async addCash(filters) {
    const entries = entriesWhere(this.ctx, { ...filters, bankAccountId: this.line.bankAccountId });
    for (const entry of await entries.select(['id', 'side', 'cash']).where('cash', '<>', 0).execute())
      this.parts.push({ recordId: entry.id, amount: signedCash(entry) });
  }

  addRecord(type, { id }, amount = this.line.amount) {
    this.made.push({ type, id });
    this.parts.push({ recordId: id, amount });
  }

  async addExpense(expense) {
    const { id, paymentId } = await createExpense(this.ctx, { ...this.details, ...expense });
    this.made.push({ type: 'expense', id });
    await this.addCash({ paymentId });
    return id;
  }

  // The same fee may be in the books already, typed by hand or left from an earlier explanation of this line.
  async addFee(total, description, bankAccountId = this.line.bankAccountId) {
    if (!total) return;
    const { date } = this.line;
    const sameDay =
      bankAccountId === this.line.bankAccountId
        ? await movementsOf(this.ctx, bankAccountId, { from: date, to: date })
        : [];
    const earlier = sameDay.find(
      (it) => it.amount === -total && it.categoryId === 'fees' && it.isInAccount && !it.isLinked,
    );
    if (earlier) this.parts.push(...earlier.parts);
    else await this.addExpense({ total, description, bankAccountId, categoryId: 'fees' });
  }

  async findMovements(ids, isUsable) {
    const movements = await movementsWithIds(this.ctx, this.line.bankAccountId, [...new Set(ids)]);
    if (!movements.every((it) => it && isUsable(it))) throw conflict('statements:changedSince');
    for (const { area } of movements) this.ctx.demand(area, 'edit');
    return movements;
  }

  // A payment that named no account turns out to have gone through this one.
  async link(movements) {
    for (const { parts, isInAccount, isElsewhere } of movements) {
      this.parts.push(...parts.map((it) => (isElsewhere ? { ...it, amount: 0 } : it)));
      const [{ paymentId: id }] = parts;
      if (isInAccount || isElsewhere || this.made.some((it) => it.id === id)) continue;
      await changePaymentAccount(this.ctx, { id, bankAccountId: this.line.bankAccountId });
      this.made.push({ type: 'filing', id });
    }
  }
}
