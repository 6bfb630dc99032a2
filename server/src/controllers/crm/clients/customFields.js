import { CUSTOM_KEYS } from '#domain/customFields.js';
import { fold } from '#domain/text.js';
import { conflict, invalid, notFound } from '#server/errors.js';
import { searchColumnsOf } from './searchColumns.js';

const definedNow = async (ctx) => (await ctx.db.find('workspaces', ctx.workspace.id)).clientFields;

async function store(ctx, clientFields, action, { key, label }) {
  if (clientFields.some((it) => it.key !== key && fold(it.label) === fold(label))) {
    throw conflict('crm:customField.taken', {}, 'label');
  }
  await ctx.db.updateTable('workspaces').set({ clientFields }).execute();
  ctx.audit(action, 'clientField', { id: key }, { label });
}

function fieldAmong(fields, id) {
  const field = fields.find(({ key }) => key === id);
  if (!field) throw notFound();
  return field;
}

export const listClientFields = async (ctx) => ({ fields: await definedNow(ctx) });

export async function addClientField(ctx, { label, isPrinted = false }) {
  const fields = await definedNow(ctx);
  const key = CUSTOM_KEYS.find((it) => !fields.some((field) => field.key === it));
  if (!key) throw conflict('crm:customField.noneLeft', { most: CUSTOM_KEYS.length });
  const field = { key, label, isPrinted };
  await store(ctx, [...fields, field], 'create', field);
  return field;
}

export async function changeClientField(ctx, { id, ...changes }) {
  const fields = await definedNow(ctx);
  const field = Object.assign(fieldAmong(fields, id), changes);
  await store(ctx, fields, 'edit', field);
  return field;
}

// Its values go with it, or the next field would inherit them.
export async function deleteClientField(ctx, { id }) {
  const fields = await definedNow(ctx);
  const field = fieldAmong(fields, id);
  await store(
    ctx,
    fields.filter((it) => it !== field),
    'delete',
    field,
  );
  for (const client of await ctx.db.selectFrom('clients').selectAll().where(id, '<>', '').execute()) {
    await ctx.db.update('clients', client, { [id]: '', ...searchColumnsOf({ ...client, [id]: '' }) });
  }
}

export function checkCustomValues({ workspace }, values) {
  const unknown = CUSTOM_KEYS.find((key) => values[key] && !workspace.clientFields.some((it) => it.key === key));
  if (unknown) throw invalid({ [unknown]: 'crm:customField.unknown' });
}
