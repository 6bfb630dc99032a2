import { json, ownedBy, requiredText } from '../tables.js';

export async function up({ table, index }) {
  // A question with its answer. `areas` are those that the answer drew on, and `context` is what a follow-up builds on.
  await table('assistantMessages', {
    userId: ownedBy('users'),
    question: requiredText(),
    areas: json([]),
    context: json({}),
    answer: json({}),
  });
  await index('assistantMessages', ['userId', 'workspaceId', 'id']);
}
