import { areaOf } from '#domain/documents.js';
import { page } from '#server/db/queries.js';
import { refreshLastContact } from '../crm/index.js';
import { removeUploads } from '../workspace/index.js';

const RECORDS = {
  documents: { column: 'documentId', areaOf },
  inquiries: { column: 'inquiryId', areaOf: () => 'crm' },
  tickets: { column: 'ticketId', areaOf: () => 'helpdesk' },
};

async function withFiles(ctx, mails) {
  const ids = mails.map(({ id }) => id);
  const uploads = ctx.db.selectFrom('uploads').selectAll().where('mailId', 'in', ids).orderBy('id');
  const files = (ids.length ? await uploads.execute() : []).map((it) => ({ ...it, url: `/api/uploads/${it.id}` }));
  return mails.map((mail) => ({ ...mail, files: files.filter(({ mailId }) => mailId === mail.id) }));
}

export const listMails =
  (table) =>
  async (ctx, { id, ...paging }) => {
    const { column, areaOf } = RECORDS[table];
    ctx.demand(areaOf(await ctx.db.find(table, id)));
    const mails = ctx.db.selectFrom('receivedMails').selectAll().where(column, '=', id);
    const { items, nextCursor } = await page(mails, paging, ['at', 'id'], 'desc');
    return { items: await withFiles(ctx, items), nextCursor };
  };

export async function showMail(ctx, { id }) {
  const mail = await ctx.db.find('receivedMails', id);
  ctx.demand(mail.area);
  return (await withFiles(ctx, [mail]))[0];
}

// Only the copy goes. The mailbox keeps the mail.
export async function deleteMail(ctx, { id }) {
  const mail = await showMail(ctx, { id });
  await ctx.db.remove('receivedMails', id);
  await removeUploads(
    ctx,
    mail.files.map((file) => file.id),
  );
  const clientId = mail.clientId ?? (await ctx.db.get('inquiries', mail.inquiryId))?.clientId;
  if (clientId) await refreshLastContact(ctx, clientId);
  ctx.audit('delete', 'email', mail, { label: mail.address });
}
