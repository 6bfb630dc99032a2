import { ownedBy, requiredText } from '../tables.js';

// A row of `users` becomes one membership of an account. An account takes its user's id, so reset links stay good.
export async function up({ db, globalTable, index, addColumn }) {
  const columns = {
    id: requiredText(),
    createdAt: requiredText(),
    email: requiredText(),
    passwordHash: requiredText(),
  };
  await globalTable('accounts', columns);
  await index('accounts', ['email'], { unique: true });
  // A row without a password is what a deleted owner leaves behind until their workspace is purged.
  const withPassword = (query) => query.where('passwordHash', '<>', '');
  const names = Object.keys(columns);
  await db
    .insertInto('accounts')
    .columns(names)
    .expression(withPassword(db.selectFrom('users').select(names)))
    .execute();

  await addColumn('users', 'accountId', ownedBy('accounts', { nullable: true }));
  await withPassword(db.updateTable('users').set((eb) => ({ accountId: eb.ref('id') }))).execute();
  await index('users', ['accountId', 'workspaceId'], { unique: true });
  await db.schema.dropIndex('users_email').execute();
  await db.schema.alterTable('users').dropColumn('passwordHash').execute();
}
