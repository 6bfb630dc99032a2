export async function clearLines(ctx, ids) {
  await ctx.db.deleteFrom('bankLineParts').where('lineId', 'in', ids).execute();
  const unexplained = {
    explained: false,
    setAside: false,
    bookedOn: null,
    explainedAt: null,
    explanation: null,
    partyId: null,
  };
  await ctx.db.updateTable('bankLines').set(unexplained).where('id', 'in', ids).execute();
}

// When a part of an explanation leaves the account, its line is open again. The other parts stay in the books.
export async function releaseLinesOf(ctx, { id }) {
  const parts = await ctx.db.rowsWith('bankLineParts', { recordId: id });
  if (parts.length)
    await clearLines(
      ctx,
      parts.map(({ lineId }) => lineId),
    );
}
