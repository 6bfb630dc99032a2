import { integer, json, optionalDecimal, requiredText, text } from '../tables.js';

export async function up({ table, index }) {
  await table('savedProposals', {
    name: requiredText(),
    sortName: requiredText(),
    total: integer(),
    validDays: integer(),
    depositPercent: optionalDecimal(),
    introduction: text(),
    terms: text(),
    notes: text(),
    lines: json([]),
  });
  await index('savedProposals', ['workspaceId', 'sortName'], { unique: true });

  await index('documents', ['workspaceId', 'type', 'status', 'issueDate', 'id', 'dueDate', 'viewedAt'], {
    name: 'unanswered',
    where: "type = 'proposal' and status = 'sent'",
  });
}
