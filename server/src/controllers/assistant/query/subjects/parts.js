import { sql } from 'kysely';

// The words in which a subject is declared. docs/assistant.md describes a declaration.
const expressionOf = (value) => (typeof value === 'string' ? sql.ref(value) : value);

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

export const day = (column, options) => ({ column, ...options });
export const instant = (column, options) => ({ column, isInstant: true, ...options });

export const state = (where, options) => ({ where: typeof where === 'function' ? where : () => where, ...options });

// States of one column, which exclude each other.
export const statesOf = (column, values, options) =>
  Object.fromEntries(
    values.map((value) => [value, state(sql`${sql.ref(column)} = ${sql.lit(value)}`, { family: column, ...options })]),
  );

// The two databases share no date arithmetic.
export const daysFrom = (start, end) => (ctx) =>
  ctx.config.databaseUrl
    ? sql`extract(epoch from cast(${sql.ref(end)} as timestamp) - cast(${sql.ref(start)} as timestamp)) / 86400`
    : sql`(julianday(${sql.ref(end)}) - julianday(${sql.ref(start)}))`;

// A column of the row that a foreign key points at.
export const lookUp = (table, column, key) =>
  sql`(select ${sql.ref(column)} from ${sql.table(table)} as other where other.id = ${sql.ref(key)})`;

// References to a client, by name or by tag.
export const clientRefs = (column) => ({
  client: column,
  tag: (ctx, tag) => {
    const pattern = `%\n${tag.replace(/[\\%_]/g, '\\$&')}\n%`;
    const tagged = ctx.db.selectFrom('clients').where(sql`"tagKeys" like ${pattern} escape '\\'`);
    return sql`${sql.ref(column)} in ${tagged.select('id')}`;
  },
});

export const details = (...parts) => parts.filter(Boolean).join(' · ');
