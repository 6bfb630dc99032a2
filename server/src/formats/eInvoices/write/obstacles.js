import Big from 'big.js';
import { E_INVOICE_FORMATS } from '#domain/eInvoices.js';
import { decimalsOf } from '#domain/money.js';
import { TYPE_CODES } from '../codes.js';

const CREDIT_NAMES_INVOICE = { FR: E_INVOICE_FORMATS, NL: ['peppol'] };

// The standard lets a tax differ from its base times its rate by less than 1, and takes a rate below a half for none.
function isTaxOff({ base, rate = 0, amount }) {
  const expected = Big(base).times(rate).div(100).round(2);
  return rate < 0.5 ? Big(amount).abs().gte(0.5) : Big(amount).abs().minus(expected.abs()).abs().gte(1);
}

// What no added detail can mend, as { field: reason }.
export function obstaclesIn({ currency, homeTax, taxes, typeCode, seller, earlier }, format) {
  const needsInvoice = typeCode === TYPE_CODES.creditNote && CREDIT_NAMES_INVOICE[seller.country]?.includes(format);
  const found = [
    [currency, homeTax?.currency].some((it) => decimalsOf(it) > 2) && ['currency', 'threeDecimals'],
    taxes.some(isTaxOff) && ['lines', 'taxRounding'],
    taxes.length > 1 && taxes.some(({ category }) => category === 'O') && ['lines', 'mixedOutOfScope'],
    needsInvoice && earlier.length === 0 && ['sourceDocId', 'creditWithoutInvoice'],
  ];
  return Object.fromEntries(found.filter(Boolean));
}
