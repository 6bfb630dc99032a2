import { wordsOf } from './words.js';

const TAX = '(sales tax|tax|taxes?|vat|gst|hst|iva|impuestos?|tva|mwst|mw st|ust|steuer)';
const INCLUDED = `(in[ck]l?|including|in[ck]lusive)( ${TAX})?|(with|con|mit) ${TAX}|iva inclu\\w+`;
const EXCLUDED = `(ex[ck]l?|excluding|exclusive|zzgl)( ${TAX})?|(ex|before|without|sin|hors|ohne) ${TAX}`;

// How a heading's words say that an amount is with or without tax.
export const TAX_WORDS = {
  with: new RegExp(`\\b(gross|ttc|pvp|${INCLUDED})\\b|brutto`),
  without: new RegExp(`\\b(net|neto|ht|${EXCLUDED})\\b|netto`),
};

// What the words of a rate's name say about it, where it gives no percentage. The first that fits counts.
const RATE_NAMES = {
  zero: new RegExp(
    `\\b(exempt\\w*|exent[oa]s?|exoner\\w+|zero|cero|nil|none|free|out (of )?scope|outside|bas excluded|reverse charge|` +
      `(non|not|no|nicht) (taxable|taxed|sujet[oa]|soumis|assujetti|applicable|steuerbar)|(no|sin|sans|ohne|keine) ${TAX})\\b|` +
      `frei|^(nontaxable|non|no|nein|false|z|e)$`,
  ),
  reduced: /reduc|redui|ermassigt|intermediaire/,
  usual: /^(taxable|tax|yes|si|oui|ja|true|s|parent)$|standard|normal|general|regel/,
};

export const rateNamed = (name) => Object.keys(RATE_NAMES).find((it) => RATE_NAMES[it].test(wordsOf(name)));
