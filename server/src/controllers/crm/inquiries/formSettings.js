import { randomBytes } from 'node:crypto';

const NOT_SET_UP = { enabled: false, introduction: '' };

export const formOf = async (ctx) =>
  (await ctx.db.selectFrom('inquiryForms').selectAll().executeTakeFirst()) ?? NOT_SET_UP;

const present = (ctx, form) => ({ ...form, url: form.enabled ? `${ctx.config.publicUrl}/p/ask/${form.token}` : null });

export const showInquiryForm = async (ctx) => present(ctx, await formOf(ctx));

export async function setUpInquiryForm(ctx, { renewLink, ...changes }) {
  const before = await formOf(ctx);
  const token = (!renewLink && before.token) || randomBytes(12).toString('base64url');
  const form = await ctx.db
    .insertInto('inquiryForms', { ...before, ...changes, token })
    .onConflict((clash) => clash.column('workspaceId').doUpdateSet({ ...changes, token }))
    .returningAll()
    .executeTakeFirst();
  ctx.audit('edit', 'inquiryForm', form, { before });
  return present(ctx, form);
}

export const locateInquiryForm = (db, { token }) =>
  db
    .selectFrom('inquiryForms')
    .select('workspaceId')
    .where('token', '=', token)
    .where('enabled', '=', true)
    .executeTakeFirst();
