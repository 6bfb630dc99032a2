import { isSearchIndex } from './search.js';

export const UNDO_TABLES = ['unfinishedWork', 'undoSteps'];
const STEPS_AT_ONCE = 1000;

const quoted = (name) => `"${name}"`;
const each = (names, write, between = ', ') => names.map((name) => write(quoted(name))).join(between);
const isGiven = (name) => `${name} = ?`;

// For each kind of change: the values that are kept of the row, and the statement that takes it back with them.
const CHANGES = {
  insert: {
    kept: ({ key }) => each(key, (name) => `new.${name}`),
    undo: ({ table, key }) => `delete from ${table} where ${each(key, isGiven, ' and ')}`,
  },
  update: {
    kept: ({ columns, key }) => `${each(columns, (name) => `old.${name}`)}, ${each(key, (name) => `new.${name}`)}`,
    undo: ({ table, columns, key }) =>
      `update ${table} set ${each(columns, isGiven)} where ${each(key, isGiven, ' and ')}`,
  },
  delete: {
    kept: ({ columns }) => each(columns, (name) => `old.${name}`),
    undo: ({ table, columns }) =>
      `insert into ${table} (${each(columns, String)}) values (${each(columns, () => '?')})`,
  },
};

// The search indexes follow their tables by themselves.
function tablesOf({ handle }) {
  const names = handle.prepare(`select name from sqlite_schema where type = 'table' and name not like 'sqlite%'`);
  const describe = (name) => {
    const columns = handle.pragma(`table_info(${quoted(name)})`);
    const namesOf = (some) => some.map((it) => it.name);
    return [name, { table: quoted(name), columns: namesOf(columns), key: namesOf(columns.filter(({ pk }) => pk)) }];
  };
  const isLogged = (name) => !isSearchIndex(name) && !UNDO_TABLES.includes(name);
  return new Map(
    names
      .pluck()
      .all()
      .filter(isLogged)
      .map(describe)
      .filter(([, { key }]) => key.length),
  );
}

// From here on, each change through this connection also stores how to take it back, in the same transaction.
// Answers the id that the steps are stored under, which is in `unfinishedWork` until the caller finishes it.
export function startLogging(connection) {
  const { handle, run } = connection;
  const [{ id }] = run('insert into "unfinishedWork" default values returning id').rows;
  // SQLite's own JSON may round a fraction.
  handle.function('packed', { varargs: true }, (...values) => JSON.stringify(values));
  for (const [name, about] of tablesOf(connection)) {
    for (const [change, { kept }] of Object.entries(CHANGES)) {
      handle.exec(`create temp trigger "${name}_${change}" after ${change} on ${about.table} begin
        insert into "undoSteps" (work, "table", change, "values")
          values (${id}, '${name}', '${change}', packed(${kept(about)}));
      end`);
    }
  }
  return id;
}

export const finish = (run, id) => run('delete from "unfinishedWork" where id = ?', [id]);

export function unfinishedWork({ run }) {
  const hasLog = run(`select 1 from sqlite_schema where name = 'unfinishedWork'`).rows.length > 0;
  return hasLog ? run('select id from "unfinishedWork"').rows.map(({ id }) => id) : [];
}

// Answers a function that takes back the latest few steps, and says whether any were left. It can be cut off anywhere.
export function undoer(connection, id) {
  const [{ handle, run }, tables] = [connection, tablesOf(connection)];
  // What a foreign key did is in the log as well, and rows return one at a time.
  handle.pragma('foreign_keys = off');
  const latest = `select * from "undoSteps" where work = ? order by id desc limit ${STEPS_AT_ONCE}`;
  return handle.transaction(() => {
    const steps = run(latest, [id]).rows;
    for (const { table, change, values } of steps) run(CHANGES[change].undo(tables.get(table)), JSON.parse(values));
    if (steps.length) run('delete from "undoSteps" where work = ? and id >= ?', [id, steps.at(-1).id]);
    else finish(run, id);
    return steps.length > 0;
  }).immediate;
}

// Deletes a few steps of work that has finished, and says whether there were any.
export const forgetSomeSteps = ({ run }) =>
  run(`delete from "undoSteps" where id in (
    select id from "undoSteps" where work not in (select id from "unfinishedWork") limit ${5 * STEPS_AT_ONCE})`)
    .numAffectedRows > 0;
