import { isVatId } from './countries/identifiers.js';

export const E_INVOICE_FORMATS = ['facturx', 'xrechnung', 'peppol'];
export const FORMAT_NAMES = { facturx: 'Factur-X / ZUGFeRD', xrechnung: 'XRechnung', peppol: 'Peppol BIS 3' };

export const canBeEInvoice = ({ type }) => type === 'salesInvoice' || type === 'salesReturn';

export const formatFor = (firm, party) => (firm.eInvoicing ? (party.eInvoiceFormat ?? 'facturx') : undefined);

// The format that a document was issued in, if any. A void one is no longer handed out for software to book.
export function issuedFormatOf(document) {
  const stands = canBeEInvoice(document) && !document.imported && !['draft', 'void'].includes(document.status);
  return (stands && document.parties?.eInvoiceFormat) || null;
}

// Factur-X is inside the PDF. The others are a file beside it.
export const comesAsXml = (document) => ['xrechnung', 'peppol'].includes(issuedFormatOf(document));

// The address schemes that Peppol routes to.
const SCHEMES = `0002 0007 0009 0060 0088 0096 0097 0106 0130 0135 0142 0151 0158 0183 0184 0188 0190 0191 0192 0195
  0196 0198 0199 0200 0201 0204 0208 0209 0210 0211 0216 0218 0221 0225 0230 0235 0240 0242 0244 0245 0246 0248 9910
  9913 9914 9915 9918 9919 9920 9922 9923 9924 9925 9926 9927 9928 9929 9930 9931 9932 9933 9934 9935 9936 9937 9938
  9939 9940 9941 9942 9943 9944 9945 9946 9947 9948 9949 9950 9951 9952 9953 9957 9959`.split(/\s+/);

const isGln = (id) => [...id].reverse().reduce((sum, digit, at) => sum + digit * (at % 2 ? 3 : 1), 0) % 10 === 0;
const ID_CHECKS = {
  '0007': (id) => isVatId(`SE${id}01`),
  '0088': (id) => /^\d{13}$/.test(id) && isGln(id),
  '0184': (id) => /^(DK)?\d{8}$/.test(id),
  '0208': (id) => /^\d{10}$/.test(id) && isVatId(`BE${id}`),
};

// "9930:DE123456789" as { scheme, id }, or nothing if no e-invoice could carry it.
export function endpointOf(electronicAddress) {
  const [, scheme, id] = /^(\w+):(.+)$/.exec(electronicAddress ?? '') ?? [];
  const isKnown = scheme === 'EM' || (SCHEMES.includes(scheme) && (ID_CHECKS[scheme]?.(id) ?? true));
  return isKnown ? { scheme, id } : undefined;
}

const isOnPeppol = (text) => SCHEMES.includes(endpointOf(text)?.scheme);
const each = (fields, more) => fields.split(' ').map((field) => ({ field, ...more }));
const ADDRESSES = ['firm.electronicAddress', 'party.electronicAddress'];

const STANDARD = [
  { field: 'firm.country' },
  { field: 'firm.vatId', or: ['firm.taxNumber'] },
  { field: 'firm.vatId', when: { categories: ['reverseCharge', 'intraEu', 'export'] } },
  { field: 'party.vatId', when: { categories: ['reverseCharge', 'intraEu'] } },
];
const GERMAN = each(
  'firm.postcode firm.city firm.email firm.phone firm.iban party.postcode party.city party.buyerReference',
);
const XRECHNUNG = [
  ...GERMAN,
  { field: 'party.email', or: ['party.electronicAddress'], holds: (text) => !text.includes(':') || endpointOf(text) },
];
const PEPPOL = [
  ...ADDRESSES.map((field) => ({ field, holds: isOnPeppol })),
  { field: 'party.buyerReference', or: ['document.orderReference'] },
];
// What Peppol adds for sellers in a country, and for their clients at home.
const PEPPOL_IN = {
  DE: { atHome: GERMAN },
  NL: {
    always: each('firm.address firm.postcode firm.city firm.iban'),
    atHome: each('party.address party.postcode party.city'),
  },
};

// The needs, as countries/needs.js reads them, without which a file in this format is invalid.
export function eInvoiceNeeds(format, { firm, party }) {
  if (!format) return [];
  if (format !== 'peppol') return [...STANDARD, ...(format === 'xrechnung' ? XRECHNUNG : [])];
  const { always = [], atHome = [] } = PEPPOL_IN[firm.country] ?? {};
  return [...STANDARD, ...PEPPOL, ...always, ...((party.country ?? firm.country) === firm.country ? atHome : [])];
}
