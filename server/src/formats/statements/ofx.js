import { allAt, textAt, textsAt } from '../xml.js';
import { dayOf, demanded, joined, minorOf, unreadable } from './values.js';

const TAG = /<(\/?)([A-Za-z][\w.]{0,40})\s?(\/?)>|<!\[CDATA\[([^]{0,2000}?)\]\]>|<!--[^]{0,2000}?-->/g;
const ESCAPES = { amp: '&', lt: '<', gt: '>', quot: '"', apos: "'", nbsp: ' ' };
// The elements that hold others and that we read. What lies between them is flattened.
const GROUP = /^((CC)?STMTRS|STMTTRNP?|(BANK|CC)ACCT(FROM|TO)|(LEDGER|AVAIL)BAL|(ORIG)?CURRENCY|PAYEE)$/;
const MONEY_OUT = /^(DEBIT|CHECK|FEE|SRVCHG|ATM|POS|PAYMENT|DIRECTDEBIT)$/i;

const unescaped = (text) =>
  text.replace(/&(#\d{1,5}|#x[\da-f]{1,4}|[a-z]{2,4});/gi, (whole, name) =>
    name[0] === '#' ? String.fromCodePoint(Number(name.replace('#', '0'))) : (ESCAPES[name] ?? whole),
  );

// Version 1 is SGML that closes only some of its elements, and banks leave "&" and "<" unescaped in both versions.
// An XML parser refuses such files, so a value is simply the text up to the next tag.
function treeOf(text) {
  const open = [{ node: {} }];
  let [leaf, end] = [null, 0];
  for (const { 0: whole, 1: isEnd, 2: tag, 3: isEmpty, 4: literal, index } of text.matchAll(TAG)) {
    if (leaf) leaf.text += unescaped(text.slice(end, index)) + (literal ?? '');
    end = index + whole.length;
    if (!tag) continue;
    if (leaf) open.at(-1).node[leaf.name] ??= leaf.text.trim();
    const name = tag.toUpperCase();
    leaf = isEnd || isEmpty || GROUP.test(name) ? null : { name, text: '' };
    if (isEmpty || !GROUP.test(name)) continue;
    const depth = open.findIndex((it) => it.name === name);
    if (depth > 0) open.length = depth;
    if (isEnd) continue;
    const node = {};
    (open.at(-1).node[name] ??= []).push(node);
    open.push({ name, node });
  }
  if (open.length > 1) throw unreadable('cutShort');
  return open[0].node;
}

function lineOf(entry, currency) {
  const [date, amount] = [textAt(entry, 'DTPOSTED', 'DTUSER'), textAt(entry, 'TRNAMT')];
  return {
    date: demanded(dayOf(date), date),
    amount: demanded(minorOf(amount, currency), amount),
    counterparty: textAt(entry, 'EXTDNAME', 'NAME', 'PAYEE.NAME'),
    counterpartyAccount: textAt(entry, 'BANKACCTTO.ACCTID', 'CCACCTTO.ACCTID'),
    text: joined(textsAt(entry, 'MEMO', 'CHECKNUM', 'REFNUM').filter((it) => !/^0+$/.test(it))),
    bankId: textAt(entry, 'FITID'),
  };
}

function statementOf(statement, currency) {
  const entries = allAt(statement, 'STMTTRN');
  const lines = entries.map((entry) => lineOf(entry, currency));
  // A few banks write no signs, and leave the direction to the type.
  const types = entries.map((entry) => textAt(entry, 'TRNTYPE') ?? '');
  if (lines.every(({ amount }) => amount >= 0) && types.some((type) => /^DEBIT$/i.test(type))) {
    for (const [at, line] of lines.entries()) if (MONEY_OUT.test(types[at])) line.amount *= -1;
  }
  const date = dayOf(textAt(statement, 'LEDGERBAL.DTASOF'));
  const amount = minorOf(textAt(statement, 'LEDGERBAL.BALAMT'), currency);
  return {
    account: textAt(statement, 'BANKACCTFROM.ACCTID', 'CCACCTFROM.ACCTID'),
    currency: textAt(statement, 'CURDEF', 'STMTTRN.CURRENCY.CURSYM')?.toUpperCase(),
    closing: date && amount !== undefined ? { date, amount } : undefined,
    lines,
  };
}

export function readOfx(text, { currency }) {
  const root = treeOf(text);
  const statements = [...allAt(root, 'STMTRS'), ...allAt(root, 'CCSTMTRS')];
  return { source: 'ofx', statements: statements.map((it) => statementOf(it, currency)) };
}
