import { areaOf } from '#domain/documents.js';
import { notify } from '../../notifications/index.js';
import { formatsIn } from '../formatsIn.js';
import { isShownToClient } from './clientShapes.js';

const EVENTS = { viewed: 'documentViewed', accepted: 'proposalAccepted', declined: 'proposalDeclined' };

const valuesOf = (ctx, document) => (language) => {
  const { type, number, total, partyName, answeredBy, declineReason: reason } = document;
  const { t, money } = formatsIn(ctx, language, { currency: document.currency });
  const facts = { number, answeredBy, reason, total: money(total), type: t(`terms:type.${type}`) };
  return { client: { name: partyName }, proposal: facts, document: facts };
};

// An answer is news for everyone who works with proposals. A mere look is news only for the document's author.
export function tellStaff(ctx, document, what) {
  const { id, createdById } = document;
  const audience = { area: areaOf(document), userIds: what === 'viewed' && createdById ? [createdById] : undefined };
  return notify(ctx, { event: EVENTS[what], values: valuesOf(ctx, document), link: `/documents/${id}`, ...audience });
}

export async function tellPortalUsers(ctx, issued) {
  if (!isShownToClient(issued)) return;
  const news = { event: 'documentIssued', values: valuesOf(ctx, issued), link: `/my-documents/${issued.id}` };
  await notify(ctx, { ...news, clientId: issued.partyId });
}
