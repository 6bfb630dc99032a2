import { sql } from 'kysely';

const FOREIGN_KEYS = {
  sqlite: sql`select tables.name as child, keys."from" as field, keys."table" as parent
    from sqlite_schema as tables, pragma_foreign_key_list(tables.name) as keys
    where tables.type = 'table' and keys.seq = 0`,
  postgres: sql`select child.relname as child, attname as field, parent.relname as parent from pg_constraint
    join pg_class as child on child.oid = conrelid
    join pg_class as parent on parent.oid = confrelid
    join pg_attribute on attrelid = conrelid and attnum = conkey[1]
    where contype = 'f' and connamespace = current_schema()::regnamespace`,
};

// Rows of { child, field, parent }, by the first column of each foreign key.
export const foreignKeysOf = async ({ dialect, reader }) => (await FOREIGN_KEYS[dialect].execute(reader)).rows;
