import { sql } from 'kysely';
import { daysFrom, expressionOf, lowerAtoZ } from '#server/db/queries.js';
import { holdsText } from '#server/db/search.js';

// The words in which a subject is declared. docs/developing/assistant.md describes a declaration.
const measure = (unit) => (value, options) => ({
  unit,
  of: typeof value === 'function' ? value : () => expressionOf(value),
  ...options,
});

export const money = measure('money');
export const quantity = measure('quantity');
export const days = measure('days');
export const hours = measure('hours');
export const percent = measure('percent');

// Money that is asked for in its own currency too, where a plan is about only one.
export const eitherMoney = (base, own) =>
  money((_ctx, plan) => expressionOf(plan?.inOwnCurrency ? own : base), { hasOwnCurrency: true });

// The time between two of a record's dates. Only records in `state` have both, and `cues` are the words that ask for it.
export const duration = (unit, start, end, options) =>
  measure(unit)((ctx) => sql`${sql.lit(unit === 'hours' ? 24 : 1)} * ${daysFrom(start, end)(ctx)}`, {
    averaged: true,
    ...options,
  });

export const dayOfInstant = (column) => sql`substr(${sql.ref(column)}, 1, 10)`;

export const IN_CURRENCIES = {
  states: { foreign: { where: (ctx) => sql`currency <> ${ctx.workspace.currency}` } },
  groups: { currency: { column: 'currency', label: (_ctx, code) => code } },
  refs: { currency: 'currency' },
};

export const day = (column, options) => ({ column, ...options });
export const instant = (column, options) => ({ column, isInstant: true, ...options });

export const state = (where, options) => ({ where: typeof where === 'function' ? where : () => where, ...options });

// States of one column, which exclude each other.
export const statesOf = (column, values, options) =>
  Object.fromEntries(
    values.map((value) => [value, state(sql`${sql.ref(column)} = ${sql.lit(value)}`, { family: column, ...options })]),
  );

// A column of the row that a foreign key points at.
export const lookUp = (table, column, key) =>
  sql`(select ${sql.ref(column)} from ${sql.table(table)} as other where other.id = ${sql.ref(key)})`;

// That a word of the column starts with the text, so that "rent" is not found in "current".
// The databases ignore the case of A to Z only.
export const mentions = (column, text) =>
  holdsText(sql`lower(' ' || replace(${sql.ref(column)}, ${'\n'}, ' '))`, ` ${lowerAtoZ(text)}`);

export const livesIn = (place) =>
  sql`(${sql.join(
    ['address', 'postcode', 'city', 'region'].map((column) => mentions(column, place)),
    sql` or `,
  )})`;

// References to a client: by name, by tag or by a place in the address.
export function clientRefs(column) {
  const among = (ctx, condition) =>
    sql`${sql.ref(column)} in ${ctx.db.selectFrom('clients').select('id').where(condition)}`;
  return {
    client: column,
    tag: (ctx, tag) => among(ctx, holdsText(sql`"tagKeys"`, `\n${tag}\n`)),
    place: (ctx, text) => among(ctx, livesIn(text)),
  };
}

export const details = (...parts) => parts.filter(Boolean).join(' · ');
