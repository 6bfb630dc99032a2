import { sql } from 'kysely';
import { v7 as newId } from 'uuid';
import { conflict, notFound } from '../pipeline/errors.js';

export { newId };

const ROWS_PER_INSERT = 200;
const FOREIGN_KEY_ERRORS = ['SQLITE_CONSTRAINT_FOREIGNKEY', '23503'];

// A database handle that reaches one workspace only. Join by foreign key: those cannot leave the workspace either.
export class ScopedDb {
  #db;
  #workspaceId;
  #now;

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
    return this.#db.insertInto(table).values({ ...values, workspaceId: this.#workspaceId });
  }

  // The rows must all have the same keys.
  async insertMany(table, rows) {
    for (let start = 0; start < rows.length; start += ROWS_PER_INSERT) {
      const chunk = rows
        .slice(start, start + ROWS_PER_INSERT)
        .map((row) => ({ ...row, workspaceId: this.#workspaceId }));
      await this.#db.insertInto(table).values(chunk).execute();
    }
  }

  // Adds a record, with its id and creation time, and answers with the whole row.
  create(table, values) {
    return this.insertInto(table, { id: newId(), createdAt: this.#now, ...values })
      .returningAll()
      .executeTakeFirstOrThrow();
  }

  get(table, id) {
    return this.selectFrom(table).selectAll().where('id', '=', id).executeTakeFirst();
  }

  // `field` names the input that the id came from.
  async find(table, id, field) {
    const row = await this.get(table, id);
    if (!row) throw notFound(field);
    return row;
  }

  // Changes a row that was just read. A `version` among the changes is the one that the caller last saw.
  update(table, row, { version, id: _id, ...changes }) {
    if (version !== undefined && version !== row.version) throw conflict('errors:staleVersion');
    return this.updateTable(table)
      .set('version' in row ? { ...changes, version: row.version + 1 } : changes)
      .where('id', '=', row.id)
      .returningAll()
      .executeTakeFirstOrThrow();
  }

  remove(table, id) {
    return this.deleteFrom(table).where('id', '=', id).execute();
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

  // Adds `amounts` to the row with this key, making the row if it is new.
  accumulate(table, key, amounts) {
    const sums = Object.keys(amounts).map((name) => [name, sql`${sql.ref(`${table}.${name}`)} + ${amounts[name]}`]);
    return this.insertInto(table, { ...key, ...amounts })
      .onConflict((clash) => clash.columns(['workspaceId', ...Object.keys(key)]).doUpdateSet(Object.fromEntries(sums)))
      .execute();
  }

  increment(table, id, amounts) {
    const sums = Object.keys(amounts).map((name) => [name, sql`${sql.ref(name)} + ${amounts[name]}`]);
    return this.updateTable(table).set(Object.fromEntries(sums)).where('id', '=', id).execute();
  }
}
