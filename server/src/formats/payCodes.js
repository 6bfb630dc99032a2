import { isQRIBAN, isSEPACountry } from 'ibantools';
import { correction, generate, mode } from 'lean-qr';
import { toPngBuffer } from 'lean-qr/extras/node_export';
import { calculateQRReferenceChecksum } from 'swissqrbill/utils';
import { toMajorText } from '#domain/money.js';

const MOST = 999_999_999_99;
const SWISS = ['CH', 'LI'];
const NOT_SWISS_TEXT = /[^\u0020-\u007e\u00a0-\u017f\u0218-\u021b€]/gu;

// One line, cut between characters.
const fitted = (text, most) => [...text.replace(/[\s\p{Cc}]+/gu, ' ').trim()].slice(0, most).join('');

// The European Payments Council's code for a credit transfer. It holds 331 bytes, so a long name is what gives way.
function epcText({ creditor, iban, bic, amount, number }) {
  const textWith = (name) =>
    ['BCD', '002', '1', 'SCT', bic, name, iban, `EUR${toMajorText(amount, 'EUR')}`, '', '', fitted(number, 140)].join(
      '\n',
    );
  return [70, 35].map((most) => textWith(fitted(creditor.name, most))).find((text) => Buffer.byteLength(text) <= 331);
}

// A QR-bill wants each part of an address on its own.
function swissParty({ name, address, postcode, city, country }) {
  if (!(address && postcode && city && country)) return undefined;
  const text = (it, most) => fitted(it.normalize(), most).replace(NOT_SWISS_TEXT, '.');
  const lines = address.split('\n').map((line) => line.trim());
  const line = lines.find((it) => /\d/.test(it)) ?? lines[0];
  const [, street = line, house = ''] = /^(.*\S)\s+(\d\S{0,15})$/.exec(line) ?? [];
  const place = { address: text(street, 70), ...(house && { buildingNumber: text(house, 16) }) };
  return { name: text(name, 70), ...place, zip: text(postcode, 16), city: text(city, 35), country };
}

// A QR-IBAN must have a reference, here the digits of the invoice's number. The number itself is the message.
function swissBill({ creditor, debtor, iban, amount, currency, number }) {
  const [from, to] = [swissParty(debtor), swissParty(creditor)];
  const digits = number.replace(/\D/g, '').slice(-26).padStart(26, '0');
  return (
    to && {
      ...{ currency, amount: Number(toMajorText(amount, currency)), message: number.replace(NOT_SWISS_TEXT, '.') },
      creditor: { ...to, account: iban },
      ...(from && { debtor: from }),
      ...(isQRIBAN(iban) && { reference: digits + calculateQRReferenceChecksum(digits) }),
    }
  );
}

// Answers { swiss } with a QR-bill's data, { epc } with a code's text, or nothing where neither can pay this.
export function payCodeFor(transfer) {
  const { creditor, iban, amount, currency } = transfer;
  if (!iban || !(amount > 0 && amount <= MOST)) return undefined;
  const bank = iban.slice(0, 2);
  const isSwiss = SWISS.includes(creditor.country) && SWISS.includes(bank) && ['CHF', 'EUR'].includes(currency);
  const swiss = isSwiss && swissBill(transfer);
  if (swiss) return { swiss };
  const epc = currency === 'EUR' && isSEPACountry(bank) && !isQRIBAN(iban) && epcText(transfer);
  return epc ? { epc } : undefined;
}

// As plain bytes at level M, which is what banking apps expect.
export const epcModules = (text) =>
  generate(mode.bytes(Buffer.from(text)), { minCorrectionLevel: correction.M, maxCorrectionLevel: correction.M });

export const epcPng = (text) =>
  Buffer.from(toPngBuffer(epcModules(text), { on: [0, 0, 0], off: [255, 255, 255], scale: 8, pad: 4 }));
