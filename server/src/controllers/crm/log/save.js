import { addSeconds } from '#domain/dates.js';
import { searchTextOf } from '#domain/text.js';
import { dropBrokenPromiseFollowUp, planFollowUp } from './followUps.js';
import { refreshLastContact } from './lastContact.js';
import { promiseColumnsOf } from './promises.js';
import { showInteraction } from './read.js';

// A phone's clock may run ahead of ours.
const CLOCK_SLACK_SECONDS = 600;

const columnsOf = (ctx, { type, note, at }) => ({
  type,
  note,
  at,
  searchText: searchTextOf(note),
  isContact: type !== 'note' && at <= addSeconds(ctx.now, CLOCK_SLACK_SECONDS),
});

export async function logInteraction(ctx, { id: clientId, ...input }) {
  const client = await ctx.db.find('clients', clientId);
  const interaction = await ctx.db.create('interactions', {
    clientId,
    byUserId: ctx.user.id,
    ...columnsOf(ctx, { ...input, at: input.at ?? ctx.now }),
    ...(await promiseColumnsOf(ctx, client, input)),
  });
  await planFollowUp(ctx, interaction, input);
  await refreshLastContact(ctx, clientId);
  ctx.audit('create', 'interaction', interaction, { label: client.name, module: 'crm' });
  return showInteraction(ctx, interaction);
}

export async function updateInteraction(ctx, input) {
  const before = await ctx.db.find('interactions', input.id);
  const client = await ctx.db.find('clients', before.clientId);
  const interaction = await ctx.db.update('interactions', before, {
    version: input.version,
    ...columnsOf(ctx, { ...before, ...input, at: input.at ?? before.at }),
    ...(await promiseColumnsOf(ctx, client, input, before)),
  });
  await planFollowUp(ctx, interaction, input);
  await dropBrokenPromiseFollowUp(ctx, interaction);
  await refreshLastContact(ctx, client.id);
  ctx.audit('edit', 'interaction', interaction, { before, label: client.name, module: 'crm' });
  return showInteraction(ctx, interaction);
}

export async function deleteInteraction(ctx, { id }) {
  const interaction = await ctx.db.find('interactions', id);
  const client = await ctx.db.find('clients', interaction.clientId);
  await ctx.db.remove('interactions', id);
  await refreshLastContact(ctx, client.id);
  ctx.audit('delete', 'interaction', interaction, { label: client.name });
}
