import { serviceFromOf } from '#domain/countries/presets.js';
import { isReturn, titleKeyOf } from '#domain/documents.js';
import { endpointOf } from '#domain/eInvoices.js';
import { wordingOf } from '#domain/letterhead.js';
import { isDeduction } from '#domain/pricing/index.js';
import { TYPE_CODES } from '../codes.js';
import { figuresOf } from './figures.js';

// A country's register of firms, the wording that it wants as coded notes, and whether it asks what kind of sale this is.
const NATIONAL = {
  BE: { register: { scheme: '0208', digits: /[01]\d{9}/ } },
  NL: { register: { scheme: '0106', digits: /\d{8}/, isOnlyKind: true } },
  FR: {
    register: { scheme: '0002', digits: /\d{9}/, alsoIn: 'taxNumber' },
    subjects: { PMD: /pénalit/i, PMT: /recouvrement/i, AAB: /escompte/i },
    statesBillingMode: true,
  },
};

function legalIdOf(side, country) {
  const { scheme, digits, alsoIn, isOnlyKind } = NATIONAL[country]?.register ?? {};
  const id = digits?.exec([side.registerNumber, side[alsoIn]].join().replace(/[\s.]/g, ''))?.[0];
  const isSound = id && endpointOf(`${scheme}:${id}`);
  return isSound ? { scheme, id } : { id: isOnlyKind ? '' : side.registerNumber };
}

// A VAT ID starts with its country, which a British or Canadian number leaves out.
const prefixed = (vatId, country) => (!vatId || /^[A-Z]{2}/.test(vatId) ? vatId : country + vatId);

function partyOf(side, name, country, isOutOfScope) {
  const [street, ...moreStreet] = (side.address ?? '').split(/\s*[\r\n]\s*/);
  const { postcode, city, region, email, phone } = side;
  return {
    ...{ name, street, moreStreet: moreStreet.join(', '), postcode, city, region, country, email, phone },
    contact: side.name,
    // What is outside VAT may name no VAT ID.
    vatId: isOutOfScope ? '' : prefixed(side.vatId, country),
    legalId: legalIdOf(side, country),
    endpoint: endpointOf(side.electronicAddress) ?? endpointOf(`EM:${email ?? ''}`),
  };
}

function notesOf(document, lines, firm, t) {
  const { status, introduction, notes, terms, deliveryAddress } = document;
  const sentences = (firm.invoiceWording ?? '').split(/(?<=\.)\s+|\n/);
  const coded = Object.entries(NATIONAL[firm.country]?.subjects ?? {}).map(([subject, sign]) => ({
    subject,
    text: sentences.filter((sentence) => sign.test(sentence)).join(' '),
  }));
  const texts = [
    status === 'draft' && t('terms:status.draft'),
    ...[introduction, wordingOf(document, lines, firm), notes, terms],
    deliveryAddress && `${t('letterhead:deliveryAddress')}: ${deliveryAddress}`,
  ];
  return [...texts.map((text) => ({ text })), { subject: 'REG', text: firm.footer }, ...coded].filter((it) => it.text);
}

// B for goods, S for services and M for both; 4 after a deposit.
function billingModeOf(lines, isProduct) {
  const sold = lines.filter((line) => line.taxes.length > 0 && !isDeduction(line));
  return (sold.every(isProduct) ? 'B' : sold.some(isProduct) ? 'M' : 'S') + (lines.some(isDeduction) ? 4 : 1);
}

function typeCodeOf(document, replaces) {
  if (isReturn(document)) return TYPE_CODES.creditNote;
  return TYPE_CODES[document.isDeposit ? 'deposit' : replaces ? 'correction' : 'invoice'];
}

function supplyOf(document, firm, buyer, crossesBorder) {
  const [from, to] = [serviceFromOf(document, firm), document.serviceTo];
  return {
    ...(from && to && to !== from
      ? { period: { from, to } }
      : { deliveryDate: from ?? (crossesBorder && document.issueDate) }),
    deliveredTo: crossesBorder && buyer,
  };
}

// The one mapping of a sales invoice or credit note to EN 16931, as plain data with amounts in major units.
// `earlier` are the invoices that it credits, replaces or deducts. `homeTax` is { currency, amount } in a foreign currency.
export function recordOf({ document, lines, parties: { firm, party }, earlier, replaces, homeTax, isProduct, t }) {
  const figures = figuresOf(document, lines);
  const has = (code) => figures.taxes.some(({ category }) => category === code);
  const seller = partyOf(firm, firm.legalName || firm.name, firm.country, has('O'));
  const buyer = partyOf(party, party.company || party.name, party.country ?? firm.country, has('O'));
  const number = document.number ?? t('terms:status.draft');
  const isOwed = !isReturn(document);
  return {
    ...{ number, issueDate: document.issueDate, dueDate: isOwed && document.dueDate },
    typeCode: typeCodeOf(document, replaces),
    billingMode: NATIONAL[firm.country]?.statesBillingMode && billingModeOf(lines, isProduct),
    ...{ currency: document.currency, homeTax },
    notes: notesOf(document, lines, firm, t),
    ...{ buyerReference: party.buyerReference, orderReference: document.orderReference },
    earlier: earlier.map(({ number, issueDate }) => ({ number, issueDate })),
    seller: { ...seller, taxNumber: firm.taxNumber, id: seller.vatId ? '' : firm.taxNumber || firm.vatId },
    buyer,
    ...supplyOf(document, firm, buyer, has('K')),
    payment: {
      ...(isOwed && firm.iban ? { means: '30', iban: firm.iban, bic: firm.bic, reference: number } : { means: '1' }),
      // XRechnung reads a line that starts with # as a cash discount.
      terms: isOwed ? firm.paymentInstructions?.replace(/^[\s#]+/gm, '') : t(titleKeyOf(document)),
    },
    discountReason: t('pdf:column.discount'),
    ...figures,
  };
}
