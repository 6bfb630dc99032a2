import { sql, SqliteAdapter } from 'kysely';
import { v7 as newId } from 'uuid';
import { LIMITS } from '#domain/limits.js';
import { merged } from '#domain/merged.js';
import { conflict, notFound } from '../errors.js';
import { foreignKeysOf } from './foreignKeys.js';
import { runPrecompiled } from './precompiled.js';
import { filtered } from './queries.js';
import { bytesOf } from './rowBytes.js';
import { analyzeChangedTables } from './sqliteStatistics.js';

export { newId };

const [FEW_ROWS, ROWS_PER_INSERT] = [4, 200];
// Each count of ids is a statement of its own.
const FEW_IDS = 10;
const FOREIGN_KEY_ERRORS = ['SQLITE_CONSTRAINT_FOREIGNKEY', '23503'];

const sums = (table, amounts, values) =>
  Object.fromEntries(Object.keys(amounts).map((name) => [name, sql`${sql.ref(`${table}.${name}`)} + ${values[name]}`]));

// A total that is past the limit already may still come down.
const refusingTooLarge =
  (amounts) =>
  ([totals]) => {
    const hasPassed = ([name, total]) =>
      Math.abs(total) > LIMITS.total && Math.sign(total) === Math.sign(amounts[name]);
    if (totals && Object.entries(totals).some(hasPassed)) throw conflict('errors:totalTooLarge');
  };

// A database handle that reaches one workspace only. Join by foreign key: those cannot leave the workspace either.
export class ScopedDb {
  #db;
  #workspaceId;
  #now;
  // What this handle has added, for the workspace's storage limit.
  bytesWritten = 0;

  constructor(db, workspaceId, now) {
    [this.#db, this.#workspaceId, this.#now] = [db, workspaceId, now];
  }

  #narrow(query, table) {
    const column = table === 'workspaces' ? 'id' : 'workspaceId';
    return query.where(`${table.split(' as ').at(-1)}.${column}`, '=', this.#workspaceId);
  }

  selectFrom(table) {
    return this.#narrow(this.#db.selectFrom(table), table);
  }

  // Selects from the rows of another query, which was made by this handle and so is scoped already.
  selectFromQuery(query, alias) {
    return this.#db.selectFrom(query.as(alias));
  }

  updateTable(table) {
    return this.#narrow(this.#db.updateTable(table), table);
  }

  deleteFrom(table) {
    return this.#narrow(this.#db.deleteFrom(table), table);
  }

  // A Kysely insert, for `onConflict` and `returning`.
  insertInto(table, values) {
    this.bytesWritten += bytesOf(values);
    return this.#db.insertInto(table).values({ ...values, workspaceId: this.#workspaceId });
  }

  // Runs a query that is built once for each `name` and set of keys. `build(db, values)` is as in precompiled.js.
  #cached(name, values, build, check) {
    const scoped = (slots, workspaceId) => build(new ScopedDb(this.#db, workspaceId), slots);
    return runPrecompiled(this.#db, name, values, scoped, this.#workspaceId, check);
  }

  async insert(table, row) {
    this.bytesWritten += bytesOf(row);
    await this.#cached(`insert ${table}`, row, (db, values) => db.insertInto(table, values));
  }

  async insertMany(table, rows) {
    // One at a time, the statement is built already. That is quicker always on SQLite, and for a few rows on PostgreSQL.
    if (rows.length <= FEW_ROWS || this.#db.getExecutor().adapter instanceof SqliteAdapter) {
      for (const row of rows) await this.insert(table, row);
      return;
    }
    await this.insertTogether(table, rows);
  }

  // Many rows a statement. SQLite's search index is written out after each statement, so there too this is quicker.
  async insertTogether(table, rows) {
    for (const row of rows) this.bytesWritten += bytesOf(row);
    for (let start = 0; start < rows.length; start += ROWS_PER_INSERT) {
      const chunk = rows.slice(start, start + ROWS_PER_INSERT);
      await this.#db
        .insertInto(table)
        .values(chunk.map((row) => ({ ...row, workspaceId: this.#workspaceId })))
        .execute();
    }
  }

  // For a transaction that adds rows by the thousand. The database would go on taking the workspace for nearly empty,
  // and read all of its rows for each lookup.
  async refreshStatistics(tables) {
    if (this.#db.getExecutor().adapter instanceof SqliteAdapter) return analyzeChangedTables((step) => step(this.#db));
    const columns = tables.map((table) => sql`${sql.table(table)} ("workspaceId")`);
    await sql`analyze (skip_locked) ${sql.join(columns)}`.execute(this.#db);
  }

  // Adds a record, with its id and creation time, and answers with the whole row.
  async create(table, fields) {
    const row = { id: newId(), createdAt: this.#now, ...fields };
    this.bytesWritten += bytesOf(row);
    return (await this.#cached(`create ${table}`, row, (db, values) => db.insertInto(table, values).returningAll()))[0];
  }

  async get(table, id) {
    const build = (db, values) => db.selectFrom(table).selectAll().where('id', '=', values.id);
    return (await this.#cached(`get ${table}`, { id: id ?? null }, build))[0];
  }

  // These columns of the records that exist, in any order.
  getMany(table, ids, columns) {
    const select = (db, wanted) => db.selectFrom(table).select(columns).where('id', 'in', wanted);
    if (ids.length > FEW_IDS) return select(this, ids).execute();
    return this.#cached(`many ${table} ${columns}`, { ...ids }, (db, slots) => select(db, Object.values(slots)));
  }

  // The rows whose columns equal these values, none of which may be null. Whole, unless `columns` are named.
  rowsWith(table, values, orderBy, columns) {
    if (Object.values(values).some((value) => value == null)) throw new Error(`A value is missing to read ${table} by`);
    return this.#cached(`rows ${table} ${orderBy} ${columns}`, values, (db, slots) =>
      filtered(db.selectFrom(table), slots)
        .$call((it) => (columns ? it.select(columns) : it.selectAll()))
        .$if(Boolean(orderBy), (it) => it.orderBy(orderBy)),
    );
  }

  // `field` names the input that the id came from.
  async find(table, id, field) {
    const row = await this.get(table, id);
    if (!row) throw notFound(field);
    return row;
  }

  // Changes a row that was just read. A `version` among the changes is the one that the caller last saw.
  async update(table, row, { version, ...changes }) {
    if (version !== undefined && version !== row.version) throw conflict('errors:staleVersion');
    this.bytesWritten += bytesOf(changes);
    const build = (db, { id, ...values }) => db.updateTable(table).set(values).where('id', '=', id).returningAll();
    const [updated] = await this.#cached(
      `update ${table}`,
      merged(changes, { id: row.id, version: row.version && row.version + 1 }),
      build,
    );
    if (!updated) throw notFound();
    return updated;
  }

  // Takes one id or a list of them, as does removeUnlessUsed.
  remove(table, id) {
    return this.deleteFrom(table)
      .where('id', Array.isArray(id) ? 'in' : '=', id)
      .execute();
  }

  // Answers false, and changes nothing, if another record points at this one.
  async removeUnlessUsed(table, id) {
    await sql`savepoint removal`.execute(this.#db);
    try {
      await this.remove(table, id);
      return true;
    } catch (error) {
      if (!FOREIGN_KEY_ERRORS.includes(error.code)) throw error;
      await sql`rollback to savepoint removal`.execute(this.#db);
      return false;
    } finally {
      await sql`release savepoint removal`.execute(this.#db);
    }
  }

  // The columns that point at this table, as { child, field }.
  async keysTo(table) {
    const dialect = this.#db.getExecutor().adapter instanceof SqliteAdapter ? 'sqlite' : 'postgres';
    return (await foreignKeysOf({ dialect, reader: this.#db })).filter(({ parent }) => parent === table);
  }

  #addTo(table, key, amounts, initial, check) {
    const keyColumns = ['workspaceId', ...Object.keys(key)];
    const build = (db, slots) =>
      db
        .insertInto(table, slots)
        .onConflict((clash) => clash.columns(keyColumns).doUpdateSet(sums(table, amounts, slots)))
        .returning(Object.keys(amounts));
    return this.#cached(`accumulate ${table} ${Object.keys(amounts)}`, merged(key, amounts, initial), build, check);
  }

  // Adds `amounts` to the row with this key, making the row with `initial` too if it is new.
  accumulate(table, key, amounts, initial) {
    return this.#addTo(table, key, amounts, initial, refusingTooLarge(amounts));
  }

  // The same for adding one to a counter, whose new value it answers.
  async countUp(table, key, column, initial) {
    return (await this.#addTo(table, key, { [column]: 1 }, initial))[0][column];
  }

  increment(table, id, amounts) {
    const build = (db, values) =>
      db
        .updateTable(table)
        .set(sums(table, amounts, values))
        .where('id', '=', values.id)
        .returning(Object.keys(amounts));
    return this.#cached(`increment ${table}`, merged(amounts, { id }), build, refusingTooLarge(amounts));
  }
}
