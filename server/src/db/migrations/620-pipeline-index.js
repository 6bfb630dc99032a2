// Holds all that the pipeline's figures read, so that they never pass through the invoices.
export async function up({ index }) {
  const columns = ['workspaceId', 'type', 'issueDate', 'id', 'status', 'dueDate', 'viewedAt', 'baseTotal'];
  await index('documents', columns, { name: 'pipeline', where: `type = 'proposal'` });
}
