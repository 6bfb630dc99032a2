import { searchTextOf } from '#domain/text.js';

// Writes a note by nobody in the client's log, with a follow-up that is due today. Answers the note's id.
export async function noteToFollowUp(ctx, client, { note, assigneeId }) {
  const [clientId, searchText] = [client.id, searchTextOf(note)];
  const { id } = await ctx.db.create('interactions', { clientId, type: 'note', at: ctx.now, note, searchText });
  await ctx.db.create('followUps', {
    clientId,
    interactionId: id,
    assigneeId: assigneeId ?? client.ownerId,
    dueDate: ctx.today,
  });
  return id;
}

export async function finishFollowUpOf(ctx, interactionId) {
  for (const followUp of await ctx.db.rowsWith('followUps', { interactionId })) {
    if (!followUp.done) await ctx.db.update('followUps', followUp, { done: true });
  }
}
