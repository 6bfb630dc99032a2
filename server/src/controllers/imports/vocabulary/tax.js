const TAX = '(sales tax|tax|taxes?|vat|gst|hst|iva|impuestos?|tva|mwst|mw st|ust|steuer)';
const INCLUDED = `(in[ck]l?|including|in[ck]lusive)( ${TAX})?|(with|con|mit) ${TAX}|iva inclu\\w+`;
const EXCLUDED = `(ex[ck]l?|excluding|exclusive|zzgl)( ${TAX})?|(ex|before|without|sin|hors|ohne) ${TAX}`;

// How a heading's words say that an amount is with or without tax.
export const TAX_WORDS = {
  with: new RegExp(`\\b(gross|ttc|pvp|${INCLUDED})\\b|brutto`),
  without: new RegExp(`\\b(net|neto|ht|${EXCLUDED})\\b|netto`),
};
