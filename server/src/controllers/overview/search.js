import { DOCUMENT_AREAS } from '#domain/documents.js';
import { listDocuments } from '../invoicing/index.js';
import { listClients, listInquiries } from '../crm/index.js';
import { listTickets } from '../helpdesk/index.js';
import { listEmployees, listShifts } from '../hr/index.js';
import { listItems } from '../inventory/index.js';
import { listByReference } from '../payments/index.js';

const RESULTS_PER_GROUP = 5;

async function currentOrArchivedClients(ctx, input) {
  const current = await listClients(ctx, input);
  return current.items.length > 0 ? current : listClients(ctx, { ...input, archived: true });
}

// What Home's search covers. A module joins it with one more declaration:
//   areas   the role needs view on one of them
//   list    the module's own list, so that both find the same records
//   result  turns a record into { title; subtitle, amount }
const SOURCES = {
  clients: {
    areas: ['crm'],
    list: currentOrArchivedClients,
    result: ({ name, company, email, phone }) => ({ title: name, subtitle: company || email || phone }),
  },
  documents: {
    areas: DOCUMENT_AREAS,
    list: listDocuments,
    result: (document) => ({
      title: document.number ?? document.partyName,
      subtitle: document.partyName,
      amount: document.total,
      currency: document.currency,
      document,
    }),
  },
  payments: {
    areas: ['invoices', 'purchases'],
    list: listByReference,
    result: ({ reference, partyName, amount, currency }) => ({
      title: reference,
      subtitle: partyName,
      amount,
      currency,
    }),
  },
  inquiries: {
    areas: ['crm'],
    list: listInquiries,
    result: ({ subject, clientName, senderName }) => ({ title: subject, subtitle: clientName ?? senderName }),
  },
  items: {
    areas: ['inventory'],
    list: listItems,
    result: ({ name, sku, price }) => ({ title: name, subtitle: sku, amount: price }),
  },
  tickets: {
    areas: ['helpdesk'],
    list: listTickets,
    result: ({ subject, clientName }) => ({ title: subject, subtitle: clientName }),
  },
  employees: {
    areas: ['hr'],
    list: listEmployees,
    result: ({ name, jobTitle }) => ({ title: name, subtitle: jobTitle }),
  },
  shifts: {
    areas: ['hr'],
    list: (ctx, input) => listShifts(ctx, { ...input, from: ctx.today }),
    result: ({ employeeName, employeeId, start, end }) => ({ title: employeeName, employeeId, start, end }),
  },
};

export const SEARCH_GROUPS = Object.keys(SOURCES);

// The first few of each group, or a whole page of one.
export async function search(ctx, { q, group, limit = group ? 50 : RESULTS_PER_GROUP, cursor }) {
  const groups = [];
  for (const [name, { areas, list, result }] of Object.entries(SOURCES)) {
    if ((group && group !== name) || !areas.some((area) => ctx.can(area))) continue;
    const { items, nextCursor } = await list(ctx, { q, limit, cursor: group && cursor });
    groups.push({ nextCursor, items: items.map((record) => ({ group: name, id: record.id, ...result(record) })) });
  }
  return {
    items: groups.flatMap(({ items, nextCursor }) => items.map((item) => ({ ...item, hasMore: Boolean(nextCursor) }))),
    nextCursor: (group && groups[0]?.nextCursor) ?? null,
  };
}
