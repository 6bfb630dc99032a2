import { areaOf, DOCUMENT_TYPES } from '#domain/documents.js';
import { formatDate } from '#domain/dates.js';
import { toBase } from '#domain/exchange.js';
import { nameKeyOf } from '#domain/firmNames.js';
import { LIMITS } from '#domain/limits.js';
import { fold } from '#domain/text.js';
import { prefixOn } from '#domain/numbering.js';
import {
  addToOwedTotals,
  changeNumbering,
  createOpenInvoices,
  debtOf,
  listNumbering,
  removeUnusedInvoices,
} from '../../invoicing/index.js';
import { postingDate } from '../../books/index.js';
import { createClients, removeUnusedClients } from '../../crm/index.js';
import { partyFinder } from './parties.js';
import { typedRates } from './rates.js';

async function invoicesNumbered(ctx, type, numbers) {
  const query = ctx.db.selectFrom('documents').select(['number', 'partyId', 'parties', 'partyName', 'issueDate']);
  const found = await query.where('type', '=', type).where('number', 'in', numbers).execute();
  return new Map(found.map((it) => [it.number, it]));
}

// Two suppliers may well use the same number.
const withSupplier = ({ number, party }) => `${number} (${party})`;

// The client may have been renamed or merged since, but an issued invoice keeps how it named them.
function isSameInvoice(stored, invoice, party) {
  if (stored?.issueDate !== invoice.issueDate) return false;
  const { name, company } = stored.parties?.party ?? {};
  const names = [stored.partyName, name, company].filter(Boolean).map(nameKeyOf);
  return stored.partyId === party?.id || names.includes(nameKeyOf(invoice.party));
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
    return { prefixes: Object.fromEntries(items.map(({ type, prefix }) => [type, prefixOn(prefix, ctx.today)])) };
  },

  open(ctx, report, facts) {
    const { type } = facts;
    const isBill = DOCUMENT_TYPES[type].side === 'purchases';
    const [parties, taken, debts] = [partyFinder(ctx), new Set(), []];
    const rates = typedRates(ctx, facts.rates);
    const summary = Object.assign(report.summary, { totalOwed: 0, newClients: 0, rates: rates.needed });

    function accept(row, invoice, stored) {
      if (invoice.runsIntoAddress) {
        const name = parties.nameStarting(invoice);
        if (!name) return report.error(row, 'unknownRecipient', { name: invoice.party });
        invoice.party = name;
      }
      const { party, isUnclear } = parties.find(invoice);
      const numbers = isBill ? [invoice.number, withSupplier(invoice)] : [invoice.number];
      if (numbers.some((it) => isSameInvoice(stored.get(it), invoice, party))) {
        return report.skip(row, 'exists', { name: invoice.number });
      }
      postingDate(ctx, 'import', invoice.issueDate);
      const number = numbers.find((it) => !stored.has(it) && !taken.has(it));
      if (!number) return report.error(row, 'numberTaken', invoice);
      if (isUnclear) return report.error(row, 'severalClients', { name: invoice.party });
      // Tools write a rate either way round, so the file's own is not read.
      const { currency = ctx.workspace.currency } = invoice;
      const terms = { currency, exchangeRate: invoice.currency ? rates.of(currency) : 1 };
      if (!terms.exchangeRate) return report.error(row, 'noRate', { currency });
      const owed = toBase(invoice.balance, terms, ctx.workspace.currency);
      if (owed > LIMITS.amount || summary.totalOwed + owed > LIMITS.total) return report.error(row, 'sumTooLarge');

      const newParty = {
        name: invoice.party,
        email: invoice.email,
        currency: invoice.currency,
        kind: isBill ? 'supplier' : 'customer',
      };
      if (!party) parties.add(newParty);
      else if (fold(party.name) !== fold(invoice.party))
        report.notice(row, 'takenForClient', { value: invoice.party, name: party.name });
      taken.add(number);
      summary.newClients += party ? 0 : 1;
      summary.totalOwed += owed;
      return Object.assign(invoice, {
        exchangeRate: terms.exchangeRate,
        number,
        supplierNumber: isBill ? invoice.number : '',
        party: party ?? newParty,
      });
    }

    return {
      async sift(records) {
        const invoices = records.map(({ values }) => values);
        const numbers = invoices.flatMap((it) => (isBill ? [it.number, withSupplier(it)] : it.number));
        const stored = await invoicesNumbered(ctx, type, numbers);
        await parties.load(invoices);
        return records.filter(({ row, values }) => accept(row, values, stored));
      },
      describe: ({ number, party, issueDate, balance, currency }) => ({
        title: party.name,
        detail: `${number} · ${formatDate(issueDate, ctx.language)}`,
        amount: balance,
        currency,
      }),
      async save(invoices) {
        const missing = [...new Set(invoices.map(({ party }) => party))].filter(({ id }) => !id);
        const made = await createClients(ctx, missing);
        missing.forEach((party, at) => Object.assign(party, made[at]));
        const documents = await createOpenInvoices(ctx, type, invoices, { pauseReminders: !isBill && !facts.remind });
        debts.push(...documents.map(debtOf));
        return { client: made, document: documents };
      },
      async close() {
        await addToOwedTotals(ctx, debts);
        await continueNumbering(ctx, facts);
        await rates.rememberNew();
      },
    };
  },

  undo: { document: removeUnusedInvoices },
  undoIfUnused: { client: removeUnusedClients },
};
