import { allAt, parseXml, textAt, textsAt } from '../xml.js';
import { dayOf, demanded, joined, minorOf, unreadable } from './values.js';

const KINDS = {
  'camt.052': 'BkToCstmrAcctRpt.Rpt',
  'camt.053': 'BkToCstmrStmt.Stmt',
  'camt.054': 'BkToCstmrDbtCdtNtfctn.Ntfctn',
};
const REMITTANCE = ['Ustrd', 'Strd.CdtrRefInf.Ref', 'Strd.RfrdDocInf.Nb', 'Strd.AddtlRmtInf'];
const NO_REFERENCE = /^(NOTPROVIDED|NONREF)$/i;

const isDebit = (node) => textAt(node, 'CdtDbtInd') === 'DBIT';
const dayAt = (node, ...names) => textAt(node, ...names.flatMap((name) => [`${name}.Dt`, `${name}.DtTm`]));
const accountAt = (node, path) => textAt(node, `${path}.Id.IBAN`, `${path}.Id.Othr.Id`, `${path}.Id.PrtryAcct.Id`);
const nameAt = (detail, role) => textAt(detail, `RltdPties.${role}.Nm`, `RltdPties.${role}.Pty.Nm`);

function amountOf(node, currency) {
  const text = textAt(node, 'Amt');
  return demanded(minorOf(text, currency), text) * (isDebit(node) ? -1 : 1);
}

// Money that comes back keeps the roles of the payment that it undoes.
function roleOfOther(entry, detail) {
  const [usual, opposite] = isDebit(entry) ? ['Cdtr', 'Dbtr'] : ['Dbtr', 'Cdtr'];
  const isReturn = textAt(entry, 'RvslInd') === 'true' || allAt(detail, 'RtrInf').length > 0;
  return isReturn && nameAt(detail, opposite) ? opposite : usual;
}

function describe(entry, detail) {
  const role = roleOfOther(entry, detail);
  const texts = textsAt(detail, ...REMITTANCE.map((it) => `RmtInf.${it}`), 'Refs.EndToEndId', 'RtrInf.AddtlInf');
  return {
    name: nameAt(detail, role),
    account: accountAt(detail, `RltdPties.${role}Acct`),
    texts: [...texts, nameAt(detail, `Ultmt${role}`), textAt(detail, 'AddtlTxInf')].filter(
      (it) => !NO_REFERENCE.test(it),
    ),
  };
}

// A batch is one line at the entry's amount, as its details need not add up to that.
function lineOf(entry, madeAt, currency) {
  const details = allAt(entry, 'NtryDtls.TxDtls').map((detail) => describe(entry, detail));
  const only = new Set(details.map(({ name }) => name)).size === 1 ? details[0] : undefined;
  const date = dayAt(entry, 'BookgDt', 'ValDt') ?? madeAt;
  return {
    date: demanded(dayOf(date), date),
    amount: amountOf(entry, currency),
    counterparty: only?.name,
    counterpartyAccount: only?.account,
    text: joined([...details.flatMap((it) => [only ? '' : it.name, ...it.texts]), textAt(entry, 'AddtlNtryInf')]),
    bankId: textsAt(entry, 'AcctSvcrRef', 'NtryDtls.TxDtls.Refs.AcctSvcrRef').find((it) => !NO_REFERENCE.test(it)),
  };
}

function statementOf(statement, sentAt, currency) {
  const entries = allAt(statement, 'Ntry');
  const booked = entries.filter((entry) => (textAt(entry, 'Sts', 'Sts.Cd') ?? 'BOOK') === 'BOOK');
  const stated = textAt(statement, 'Ntry.Amt.@Ccy', 'Acct.Ccy', 'Bal.Amt.@Ccy');
  function balanceOf(code) {
    const isWanted = (it) => code.test(textAt(it, 'Tp.CdOrPrtry.Cd', 'Tp.Cd')) && textAt(it, 'Amt.@Ccy') === stated;
    const balance = allAt(statement, 'Bal').findLast(isWanted);
    const date = dayOf(dayAt(balance, 'Dt'));
    return date && { date, amount: amountOf(balance, currency) };
  }
  return {
    account: accountAt(statement, 'Acct'),
    currency: stated,
    opening: balanceOf(/^(OPBD|PRCD)$/),
    closing: balanceOf(/^CLBD$/),
    pending: entries.length - booked.length,
    lines: booked.map((entry) => lineOf(entry, textAt(statement, 'CreDtTm') ?? sentAt, currency)),
  };
}

export function readCamt(text, { currency }) {
  const [root] = Object.values(parseXml(text));
  // Some banks send the document inside an envelope, and version 1 has its number in the name.
  const [document] = [...allAt(root, 'Document'), root];
  for (const [source, path] of Object.entries(KINDS)) {
    const [name, part] = path.split('.');
    const [message] = [name, `${name}V01`].flatMap((it) => allAt(document, it));
    if (!message) continue;
    const sentAt = textAt(message, 'GrpHdr.CreDtTm');
    return { source, statements: allAt(message, part).map((it) => statementOf(it, sentAt, currency)) };
  }
  throw unreadable('notAStatement');
}
