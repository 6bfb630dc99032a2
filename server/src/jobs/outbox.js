// Each kind of attachment, as (ctx, attachment) → { fileName, body }. They are made at sending, outside any transaction.
const ATTACHMENTS = {};

export default { name: 'outbox', schedule: '*/15 * * * * *', chore: async () => ATTACHMENTS };
