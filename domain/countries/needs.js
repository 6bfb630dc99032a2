import { canBeEInvoice, eInvoiceNeeds, formatFor } from '../eInvoices.js';
import { rulesOf } from './presets.js';

// What a need's `when` may say. Each gets its value and the facts: { firm, party, document, taxes }.
const CONDITIONS = {
  registered: (wanted, { firm }) => firm.taxRegistered === wanted,
  // In the country's own currency. In another, the need always applies.
  totalAbove: (amount, { firm, document }) => firm.currency !== rulesOf(firm).currency || document.total > amount,
  categories: (wanted, { taxes }) => taxes.some(({ category }) => wanted.includes(category)),
  // An address that was typed as one text has its town in it.
  addressInParts: (side, facts) => !/[\n,]/.test(facts[side].address),
};

const BUYER_OWES_THE_TAX = { categories: ['reverseCharge', 'intraEu'] };
const EVERYWHERE = ['firm.vatId', 'party.vatId'].map((field) => ({ field, when: BUYER_OWES_THE_TAX }));

// Each answers the needs that it has of a firm's sales invoices and credit notes.
const SOURCES = [
  () => EVERYWHERE,
  ({ firm }) => rulesOf(firm).needs,
  (facts) => eInvoiceNeeds(formatFor(facts.firm, facts.party), facts),
];

const SIDES = ['firm', 'party', 'document'];

// The needs that apply and are not met, each as the fields of which one is enough: [['firm.vatId', 'firm.taxNumber']].
export function unmetNeeds(needs, facts) {
  const valueAt = (path) => path.split('.').reduce((record, name) => record[name], facts);
  const applies = ({ when = {} }) => Object.entries(when).every(([name, value]) => CONDITIONS[name](value, facts));
  const unmet = needs
    .filter(applies)
    .map(({ field, or = [], holds = Boolean }) => ({ fields: [field, ...or], holds }))
    .filter(({ fields, holds }) => !fields.map(valueAt).some((value) => value && holds(value)))
    .map(({ fields }) => fields);
  // The strictest comes first, and a field is asked for once.
  const asked = [];
  for (const fields of [...unmet].sort((a, b) => a.length - b.length)) {
    if (!asked.flat().some((field) => fields.includes(field))) asked.push(fields);
  }
  const sideOf = ([field]) => SIDES.indexOf(field.split('.')[0]);
  return unmet.filter((fields) => asked.includes(fields)).sort((a, b) => sideOf(a) - sideOf(b));
}

export function missingDetails(facts) {
  if (!canBeEInvoice(facts.document)) return [];
  return unmetNeeds(
    SOURCES.flatMap((needsOf) => needsOf(facts)),
    facts,
  );
}
