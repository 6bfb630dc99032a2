import { sql } from 'kysely';

// The vocabulary of migrations. A column is (table, name, types) → table, so that one line can also add its constraint.
const TYPES = {
  sqlite: { text: 'text', integer: 'integer', decimal: 'real', json: 'json_text' },
  // The C collation sorts as SQLite does.
  postgres: { text: 'text collate "C"', integer: 'bigint', decimal: 'double precision', json: 'json' },
};

const column =
  (type, { nullable = false, initial, refine = (it) => it } = {}) =>
  (table, name, dialect) =>
    table.addColumn(name, sql.raw(TYPES[dialect][type] ?? type), (definition) => {
      let it = nullable ? definition : definition.notNull();
      if (initial !== undefined) it = it.defaultTo(initial);
      if (type === 'integer' && dialect === 'sqlite') it = it.check(sql`typeof(${sql.ref(name)}) <> 'real'`);
      return refine(it);
    });

export const text = (initial = '') => column('text', { initial });
export const requiredText = () => column('text');
export const optionalText = () => column('text', { nullable: true });
export const integer = (initial = 0) => column('integer', { initial });
export const optionalInteger = () => column('integer', { nullable: true });
export const decimal = (initial = 0) => column('decimal', { initial });
export const optionalDecimal = () => column('decimal', { nullable: true });
export const flag = (initial = false) => column('boolean', { initial });
export const json = (initial) => column('json', { nullable: !initial, initial: initial && JSON.stringify(initial) });

const keyTo = (target, onDelete, nullable) =>
  column('text', { nullable, refine: (it) => it.references(`${target}.id`).onDelete(onDelete) });

// Deleting an account blanks these, which is what anonymises its history.
export const user = () => keyTo('users', 'set null', true);
export const ownedBy = (target, { nullable = false } = {}) => keyTo(target, 'cascade', nullable);

// The workspace is part of the key, so a row cannot point into another workspace.
export const reference =
  (target, { nullable = false, onDelete = 'no action' } = {}) =>
  (table, name, dialect) =>
    column('text', { nullable })(table, name, dialect).addForeignKeyConstraint(
      `${name}_key`,
      [name, 'workspaceId'],
      target,
      ['id', 'workspaceId'],
      (key) => key.onDelete(onDelete),
    );
export const optionalReference = (target) => reference(target, { nullable: true });
export const parent = (target) => reference(target, { onDelete: 'cascade' });

export function schemaBuilder(db, dialect) {
  async function globalTable(name, columns, { key = ['id'], checks = {} } = {}) {
    let table = db.schema.createTable(name).addPrimaryKeyConstraint(`${name}_key`, key);
    for (const [columnName, add] of Object.entries(columns)) table = add(table, columnName, dialect);
    for (const [label, check] of Object.entries(checks)) table = table.addCheckConstraint(label, sql.raw(check));
    await table.execute();
  }

  // Without `key`, rows are records with an id and a creation time.
  function table(name, columns, { key, checks } = {}) {
    const identity = key ? {} : { id: requiredText(), createdAt: requiredText() };
    const all = { workspaceId: ownedBy('workspaces'), ...identity, ...columns };
    return globalTable(name, all, { key: key ?? ['id', 'workspaceId'], checks });
  }

  function index(tableName, columns, { unique = false, where, name = columns.join('_') } = {}) {
    let builder = db.schema.createIndex(`${tableName}_${name}`.replaceAll('workspaceId', 'ws')).on(tableName);
    if (unique) builder = builder.unique();
    if (where) builder = builder.where(sql.raw(where));
    return builder.columns(columns).execute();
  }

  const addColumn = (tableName, name, add) => add(db.schema.alterTable(tableName), name, dialect).execute();

  return { db, dialect, globalTable, table, index, addColumn };
}
