import { joined } from './values.js';

const NUMBERED = /^\d{0,4}([?~<>^])\d\d/;
const SEPA_TAG = /(EREF|KREF|MREF|CRED|DEBT|SVWZ|ABWA|ABWE|IBAN|BIC)\+(NOTPROVIDED)?/g;
const CODES =
  'TRTP|IBAN|BIC|NAME|REMI|EREF|MARF|CSID|ORDP|BENM|CNTP|ADDR|ISDT|PURP|RTRN|PREF|ULT[BCD]|ID|OCMT|CHGS|ACCW';
const CODED = new RegExp(`/(${CODES})(?=/)`);
const LINE_WIDTH = 65;
const SUBFIELD_WIDTH = 27;

// A piece that fills its width was cut in mid-word.
const unwrapped = (pieces, width) => pieces.map((it) => (it.length === width ? it : `${it} `)).join('');

// German and Polish banks: ?00 the kind, ?20 to ?29 and ?60 to ?63 the purpose, ?31 or ?38 the account, ?32 the name.
function numbered(text, mark) {
  const pieces = text.split(new RegExp(`[${mark === '^' ? '\\^' : mark}](?=\\d\\d)`)).slice(1);
  const of = (codes) => pieces.filter((it) => codes.test(it)).map((it) => it.slice(2));
  return {
    text: joined([unwrapped(of(/^(2\d|6[0-3])/), SUBFIELD_WIDTH).replace(SEPA_TAG, ' '), ...of(/^00/)]),
    counterparty: unwrapped(of(/^3[23]/), SUBFIELD_WIDTH),
    counterpartyAccount: of(/^38/)[0] ?? of(/^31/)[0],
  };
}

// Dutch banks and SWIFT: /NAME/…/REMI/…, or /CNTP/account/bank/name/town/.
function coded(text) {
  const [before, ...pieces] = text.split(CODED);
  const values = {};
  for (let at = 0; at < pieces.length; at += 2) values[pieces[at]] ||= pieces[at + 1].slice(1).replace(/\/+$/, '');
  const [account, , name] = values.CNTP?.split('/') ?? [];
  const purpose = values.REMI?.replace(/^(USTD|STRD)\/(CUR|ISO)?\//, '');
  return {
    text: joined([before, purpose, values.EREF?.replace('NOTPROVIDED', ''), values.RTRN, values.TRTP]),
    counterparty: values.NAME ?? name ?? values.ORDP ?? values.BENM,
    counterpartyAccount: values.IBAN ?? account,
  };
}

// Field 86, whose layout each country's banks agree among themselves.
export function detailsOf(rows) {
  const whole = rows.join('');
  const mark = NUMBERED.exec(whole)?.[1];
  if (mark) return numbered(whole, mark);
  return CODED.test(whole) ? coded(whole) : { text: unwrapped(rows, LINE_WIDTH) };
}
