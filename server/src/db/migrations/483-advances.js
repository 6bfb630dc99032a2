export async function up({ index }) {
  await index('payments', ['workspaceId', 'partyId', 'at', 'id'], { name: 'advances', where: '"documentId" is null' });
}
