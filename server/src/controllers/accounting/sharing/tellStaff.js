import { areaOf } from '#domain/documents.js';
import { formatMoney } from '#domain/money.js';
import { translator } from '#server/config/translate.js';
import { notify } from '../../notifications/index.js';

const EVENTS = { viewed: 'documentViewed', accepted: 'proposalAccepted', declined: 'proposalDeclined' };

// An answer is news for everyone who works with proposals. A mere look is news only for the document's author.
export function tellStaff(ctx, document, what) {
  const { id, type, number, total, partyName, answeredBy, declineReason: reason, createdById } = document;
  function values(language) {
    const facts = { number, answeredBy, reason, total: formatMoney(total, ctx.workspace.currency, language) };
    const typeName = translator(language)(`terms:type.${type}`);
    return { client: { name: partyName }, proposal: facts, document: { ...facts, type: typeName } };
  }
  const userIds = what === 'viewed' && createdById ? [createdById] : undefined;
  return notify(ctx, { event: EVENTS[what], values, link: `/documents/${id}`, area: areaOf(document), userIds });
}
