// A client who is archived, or only a supplier, has no portal. Its users keep their accounts, outside the workspace.
export async function up({ db }) {
  const closed = db
    .selectFrom('clients')
    .select('id')
    .where((eb) => eb.or([eb.ref('archived'), eb('kind', '=', 'supplier')]));
  const removedFrom = db.selectFrom('workspaces').select('name').whereRef('workspaces.id', '=', 'users.workspaceId');
  await db.deleteFrom('invites').where('clientId', 'in', closed).execute();
  await db
    .updateTable('users')
    .set({ workspaceId: null, kind: 'staff', status: 'active', roleId: null, clientId: null, removedFrom })
    .where('clientId', 'in', closed)
    .execute();
}
