import { roleAllows } from '#domain/permissions.js';
import { clientSchema } from '#domain/schemas/clients.js';
import { checkInput } from '#domain/validation.js';
import { countOf, filtered } from '#server/db/queries.js';
import { conflict, forbidden, invalid } from '#server/errors.js';
import { addToClientTotals, CLIENT_TOTALS, clientColumnsOf, refreshLastContact } from '../crm/index.js';
import { repointMessages } from '../notifications/index.js';
import { showClientCard } from '../overview/index.js';
import { renameRecordsOf } from './rename.js';
import { mergedDetails } from './details.js';
import { CLIENT_RECORDS } from './records.js';
import { repointRecords } from './repoint.js';

async function recordsOf(ctx, { id }) {
  const found = [];
  for (const { table, column, where, name, area } of CLIENT_RECORDS) {
    const count = await countOf(filtered(ctx.db.selectFrom(table), { [column]: id, ...where }));
    if (count > 0) found.push({ name, area, count });
  }
  return found;
}

async function planMerge(ctx, { id, duplicateId }) {
  const client = await ctx.db.find('clients', id);
  const duplicate = await ctx.db.find('clients', duplicateId, 'duplicateId');
  if (id === duplicateId) throw invalid({ duplicateId: 'crm:mergeWithItself' });
  ctx.demand('crm', 'edit');
  const sundry = [client, duplicate].find(({ isSundry }) => isSundry);
  if (sundry) throw conflict('expenses:standsForMany', { name: sundry.name });
  const records = await recordsOf(ctx, duplicate);
  // The duplicate's portal users will see the kept client's records, so those count as moved too.
  const opensPortal = records.some(({ name }) => name === 'portalUsers' || name === 'invites');
  const touched = [...records, ...(opensPortal ? await recordsOf(ctx, client) : [])];
  // The role's own grid decides, as records move even while their module is switched off.
  if (!touched.every(({ area }) => roleAllows(ctx.role, area, 'edit'))) throw forbidden('crm:mergeNeedsMore');
  const details = mergedDetails(client, duplicate, ctx.workspace);
  if (checkInput(clientSchema, details).problems) throw conflict('crm:tooMuchToMerge');
  return { client, duplicate, details, records };
}

export async function previewMerge(ctx, input) {
  const { client, duplicate, details, records } = await planMerge(ctx, input);
  const balance = ctx.can('invoices') ? client.balance + duplicate.balance : undefined;
  return { client: { ...details, balance }, duplicate, records: records.filter(({ area }) => ctx.can(area)) };
}

const placeOf = ({ id }) => ({ id, link: `/clients/${id}` });

export async function mergeClients(ctx, input) {
  const { client, duplicate, details } = await planMerge(ctx, input);
  await renameRecordsOf(ctx, { id: duplicate.id, name: client.name });
  await repointRecords(ctx, duplicate.id, client.id);
  await repointMessages(ctx, placeOf(duplicate), placeOf(client));
  const merged = await ctx.db.update('clients', client, clientColumnsOf(details, client));
  await addToClientTotals(ctx, client.id, Object.fromEntries(CLIENT_TOTALS.map((name) => [name, duplicate[name]])));
  await refreshLastContact(ctx, client.id);
  await ctx.db.remove('clients', duplicate.id);
  ctx.audit('merge', 'client', merged, { before: client, label: `${duplicate.name} → ${client.name}` });
  ctx.audit('delete', 'client', duplicate);
  await ctx.publish('client.merged', merged, { duplicate });
  // Their sockets are in the duplicate's room, and join the right one on reconnecting.
  ctx.disconnect(`client:${duplicate.id}`);
  return showClientCard(ctx, client);
}
