import { vCardOf } from '#server/formats/vCards/write.js';

export async function showVCard(ctx, { id }) {
  const client = await ctx.db.find('clients', id);
  return { body: await vCardOf(client), type: 'text/vcard; charset=utf-8', fileName: `${client.name}.vcf` };
}
