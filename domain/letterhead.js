import { friendlyFormatIBAN } from 'ibantools';
import { ADDRESS_PARTS, addressText } from './countries/address.js';
import { officialNameIn } from './countries/presets.js';
import { isCalendarDate } from './dates.js';
import { isUnpaid, titleKeyOf } from './documents.js';
import { taxReasonsOf } from './pricing/index.js';

// How the two parties and the small print read, in a PDF, on a shared page and in the app.

export const NUMBER_FIELDS = ['vatId', 'taxNumber', 'registerNumber'];
const OF_BOTH = ['name', ...ADDRESS_PARTS, 'email', 'phone', ...NUMBER_FIELDS, 'electronicAddress'];

// What an issued document keeps of each.
export const FIRM_FIELDS = [
  ...OF_BOTH,
  ...NUMBER_FIELDS.map((field) => `${field}Label`),
  ...'legalName logoUrl paymentInstructions paperSize iban bic invoiceTitle invoiceWording footer'.split(' '),
  'brandColor',
  'pdfLayout',
];
export const PARTY_FIELDS = [...OF_BOTH, 'company', 'buyerReference'];

// The firm's own names for these numbers are its country's, so they do not fit a party abroad.
export function numberLabelOf(field, party, firm, t) {
  const isAtHome = !party.country || party.country === firm.country;
  return (isAtHome && firm[`${field}Label`]) || t(`letterhead:${field}`);
}

const numbered = (field, party, firm, t, language) =>
  party[field] && `${officialNameIn(language, firm.country, numberLabelOf(field, party, firm, t))} ${party[field]}`;

// The lines under each name, of which the first is its `postal` address, if it has one.
export function detailsOf({ firm, party = {} }, { t, language }) {
  const postal = {
    firm: addressText(firm, { home: party.country ?? firm.country, language }),
    party: addressText(party, { home: firm.country, language }),
  };
  const linesOf = (side, address, fields) =>
    [address, side.email, side.phone, ...fields.map((field) => numbered(field, side, firm, t, language))].filter(
      Boolean,
    );
  return {
    postal,
    firm: linesOf(firm, postal.firm, ['vatId', 'taxNumber']),
    party: linesOf(party, postal.party, NUMBER_FIELDS),
  };
}

const bankOf = ({ iban, bic }) => [iban && `IBAN ${friendlyFormatIBAN(iban)}`, bic && `BIC ${bic}`].filter(Boolean);

// An invoice that is still to be paid names today's account, in case the firm has changed banks since.
export const bankNamedOn = (document, firm, workspace) => (firm.iban && isUnpaid(document) ? workspace : firm);

export function footerOf(firm, t, bank = firm) {
  const numbers = [numbered('registerNumber', firm, firm, t), ...bankOf(bank)].filter(Boolean).join(' · ');
  return [firm.footer, numbers].filter(Boolean).join('\n');
}

export function howToPay({ paymentInstructions, iban, bic }) {
  const namesAccount = !iban || paymentInstructions.replace(/\s/g, '').toUpperCase().includes(iban);
  return [paymentInstructions, !namesAccount && bankOf({ iban, bic }).join(' · ')].filter(Boolean).join('\n');
}

export const titleOf = (document, firm, t) =>
  (document.type === 'salesInvoice' && firm.invoiceTitle) || t(titleKeyOf(document));

export const standingWordingOf = ({ type }, firm) => (type === 'salesInvoice' && firm.invoiceWording) || '';

// Each tax's wording, and then what the firm prints on every invoice.
export const wordingOf = (document, lines, firm) =>
  [...taxReasonsOf(lines), standingWordingOf(document, firm)].filter(Boolean).join('\n');

// [label, value], or nothing.
export function serviceFact({ serviceFrom, serviceTo }, { t, date }) {
  if (!isCalendarDate(serviceFrom)) return undefined;
  if (!isCalendarDate(serviceTo) || serviceTo === serviceFrom) return [t('letterhead:serviceDate'), date(serviceFrom)];
  const unbroken = (day) => date(day).replaceAll(' ', '\u00a0');
  return [t('letterhead:servicePeriod'), `${unbroken(serviceFrom)} – ${unbroken(serviceTo)}`];
}
