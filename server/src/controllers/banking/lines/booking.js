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

  constructor(ctx, line, date) {
    Object.assign(this, { ctx, line: { ...line, date }, days: { from: line.date, to: date } });
    const wording = (line.text || line.counterparty).slice(0, LONGEST_REFERENCE).toWellFormed();
    this.details = { date, bankAccountId: line.bankAccountId, method: 'bank', reference: wording };
  }

  // Cash in another account adds nothing to the line, but the line still opens again when it goes.
  async addCash(filters) {
    const entries = entriesWhere(this.ctx, filters).select(['id', 'side', 'cash', 'bankAccountId']);
    for (const entry of await entries.where('cash', '<>', 0).execute()) {
      const amount = entry.bankAccountId === this.line.bankAccountId ? signedCash(entry) : 0;
      this.parts.push({ recordId: entry.id, amount });
    }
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

  // What is about to be booked may be there already, typed by hand or left from an earlier explanation of this line.
  // Answers whether it was, and is now a part of the line.
  async reuse(fits, accountId = this.line.bankAccountId) {
    const { bankAccountId } = this.line;
    for (const movement of await movementsOf(this.ctx, accountId, this.days)) {
      if (!movement.isInAccount || !fits(movement)) continue;
      if ((await this.ctx.db.rowsWith('bankLineParts', { recordId: movement.id, bankAccountId })).length) continue;
      this.parts.push(...movement.parts.map((it) => (accountId === bankAccountId ? it : { ...it, amount: 0 })));
      return true;
    }
    return false;
  }

  async addFee(total, description, bankAccountId = this.line.bankAccountId) {
    if (!total || (await this.reuse((it) => it.amount === -total && it.categoryId === 'fees', bankAccountId))) return;
    await this.addExpense({ total, description, bankAccountId, categoryId: 'fees' });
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
