import { areaOf, DOCUMENT_TYPES } from '#domain/documents.js';
import { formatDate } from '#domain/dates.js';
import { LIMITS } from '#domain/limits.js';
import { fold } from '#domain/text.js';
import {
  addToOwedTotals,
  changeNumbering,
  createOpenInvoices,
  listNumbering,
  removeUnusedInvoices,
} from '../../accounting/index.js';
import { createClients, removeUnusedClients } from '../../crm/index.js';
import { knownClients } from './clients.js';

const MOST_WORDS_IN_A_NAME = 12;

async function invoicesNumbered(ctx, type, numbers) {
  const query = ctx.db.selectFrom('documents').select(['number', 'partyName', 'issueDate', 'imported']);
  const found = await query.where('type', '=', type).where('number', 'in', numbers).execute();
  return new Map(found.map((it) => [it.number, it]));
}

// Two suppliers may well use the same number.
const withSupplier = ({ number, party }) => `${number} (${party})`;

// Where a name runs into its address, it may end after any word. The longest comes first.
function namesIn({ party, runsIntoAddress }) {
  if (!runsIntoAddress) return [party];
  const words = party.split(/\s+/, MOST_WORDS_IN_A_NAME);
  return words.map((_, dropped) =>
    words
      .slice(0, words.length - dropped)
      .join(' ')
      .replace(/,$/, ''),
  );
}

function partyOf(known, { party: name, email }) {
  const namesakes = known.named(name);
  const active = namesakes.filter(({ archived }) => !archived);
  const candidates = active.length ? active : namesakes;
  if (candidates.length < 2) return { party: candidates[0] };
  const party = email && candidates.find((it) => fold(it.email ?? '') === fold(email));
  return { party, isUnclear: !party };
}

async function continueNumbering(ctx, { type, lastSerial }) {
  const { nextSerial } = (await listNumbering(ctx)).items.find((it) => it.type === type);
  if (lastSerial >= nextSerial) await changeNumbering(ctx, { type, nextSerial: lastSerial + 1 });
}

export const invoiceStore = {
  area: areaOf,
  tables: ['clients', 'documents', 'documentLines'],

  async optionsFor(ctx) {
    const { items } = await listNumbering(ctx);
    return { prefixes: Object.fromEntries(items.map(({ type, prefix }) => [type, prefix])) };
  },

  open(ctx, report, facts) {
    const { type } = facts;
    const isBill = DOCUMENT_TYPES[type].side === 'purchases';
    const [known, taken, debts] = [knownClients(ctx), new Set(), []];
    const summary = Object.assign(report.summary, { totalOwed: 0, newClients: 0 });

    function accept(row, invoice, stored) {
      if (invoice.runsIntoAddress) {
        const name = namesIn(invoice).find((it) => known.named(it).length);
        if (!name) return report.error(row, 'unknownRecipient', { name: invoice.party });
        invoice.party = name;
      }
      const isThis = (it) => it && fold(it.partyName) === fold(invoice.party) && it.issueDate === invoice.issueDate;
      const numbers = isBill ? [invoice.number, withSupplier(invoice)] : [invoice.number];
      // A client may have been renamed or merged since the last run.
      const isRenamed = (it) => !isBill && it?.imported && it.issueDate === invoice.issueDate;
      if (numbers.some((it) => isThis(stored.get(it)) || isRenamed(stored.get(it)))) {
        return report.skip(row, 'exists', { name: invoice.number });
      }
      const number = numbers.find((it) => !stored.has(it) && !taken.has(it));
      if (!number) return report.error(row, 'numberTaken', invoice);
      const { party, isUnclear } = partyOf(known, invoice);
      if (isUnclear) return report.error(row, 'severalClients', { name: invoice.party });
      if (summary.totalOwed + invoice.balance > LIMITS.amount * 100) return report.error(row, 'sumTooLarge');

      const newParty = { name: invoice.party, email: invoice.email, kind: isBill ? 'supplier' : 'customer' };
      if (!party) known.add(newParty);
      taken.add(number);
      summary.newClients += party ? 0 : 1;
      summary.totalOwed += invoice.balance;
      return Object.assign(invoice, { number, supplierNumber: isBill ? invoice.number : '', party: party ?? newParty });
    }

    return {
      async sift(records) {
        const invoices = records.map(({ values }) => values);
        const numbers = invoices.flatMap((it) => (isBill ? [it.number, withSupplier(it)] : it.number));
        const stored = await invoicesNumbered(ctx, type, numbers);
        await known.load(invoices.flatMap(namesIn));
        return records.filter(({ row, values }) => accept(row, values, stored));
      },
      describe: ({ number, party, issueDate, balance }) => ({
        title: party.name,
        detail: `${number} · ${formatDate(issueDate, ctx.language)}`,
        amount: balance,
      }),
      async save(invoices) {
        const missing = [...new Set(invoices.map(({ party }) => party))].filter(({ id }) => !id);
        const made = await createClients(ctx, missing);
        missing.forEach((party, at) => Object.assign(party, made[at]));
        const documents = await createOpenInvoices(ctx, type, invoices);
        debts.push(...documents.map(({ issueDate, partyId, balance }) => ({ issueDate, partyId, balance })));
        return { client: made, document: documents };
      },
      async close() {
        await addToOwedTotals(ctx, type, debts);
        await continueNumbering(ctx, facts);
      },
    };
  },

  undo: { document: removeUnusedInvoices },
  undoIfUnused: { client: removeUnusedClients },
};
