import { dayNumberOf, groupedBy } from './lists.js';
import { quoteOf } from './numbers.js';
import { AMOUNT, isKnown, isQuoted } from './weights.js';

// A cheque may reach the bank weeks after it was recorded, and a transfer be recorded weeks late.
export const DAYS = { close: 4, usual: 10, most: 45, returned: 70 };
const RETURN_WORDS =
  /\b(return(ed)?|unpaid|bounced|dishonou?red|reject(ed)?|reversal|recall(ed)?|nsf|rue?ck(last|buch|ue?berw|gabe|scheck)\w*|retoure?|storn\w+|rejet|impaye|devolucion|devuelto)\b/;

function evidenceFor(movement, { text, payers }) {
  const number = quoteOf(text, movement.shapes).weight;
  const { weight: payer, reason } = movement.partyId ? payers.of(movement.partyId) : { weight: 0 };
  const reasons = [isQuoted(number) && 'number', reason];
  return {
    weight: number + payer,
    payer,
    reasons,
    isQuoted: isQuoted(number),
    isNamed: isQuoted(number) || isKnown(payer),
  };
}

const about = ({ id, partyId, accountId, documentIds = [] }) => ({
  ...{ partyId, accountId, documentIds, movementIds: [id], fit: 'exact' },
  claims: [{ id, room: 1, amount: 1 }],
});

// Money that is in the books already, and waits for its line.
export function recordedReader(movements) {
  const ofAmount = groupedBy(movements, ({ amount }) => amount);
  return (known) =>
    (ofAmount.get(known.line.amount) ?? []).flatMap((movement) => {
      const late = dayNumberOf(known.line.date) - dayNumberOf(movement.date);
      const { weight, reasons, isNamed, isQuoted } = evidenceFor(movement, known);
      if (!isQuoted && Math.abs(late) > DAYS.most) return [];
      const [isClose, isUsual] = [DAYS.close, DAYS.usual].map((most) => Math.abs(late) <= most);
      const isUnopposed = weight >= 0 && movement.isInAccount && !(movement.partyId && known.line.counterparty);
      return {
        ...{ kind: 'recorded', ...about(movement), isQuoted },
        score: weight + AMOUNT.exact + (isClose ? 3 : isUsual ? 1 : -1) - Math.abs(late) / 1000,
        reasons: [...reasons, 'exact', isClose && 'date'],
        isConvincing: isNamed ? isUsual || isQuoted : isClose && isUnopposed,
      };
    });
}

// A payment that the bank took back, or that came back to us.
export function returnReader(payments) {
  const ofAmount = groupedBy(payments, ({ amount }) => -amount);
  return (known) => {
    const saysSo = RETURN_WORDS.test(known.words);
    return (ofAmount.get(known.line.amount) ?? []).flatMap((payment) => {
      const late = dayNumberOf(known.line.date) - dayNumberOf(payment.date);
      const { weight, reasons, isNamed, isQuoted } = evidenceFor(payment, known);
      if (late < 0 || late > DAYS.returned || !(saysSo || isNamed)) return [];
      return {
        ...{ kind: 'returned', ...about(payment), isQuoted },
        score: weight + AMOUNT.exact + (saysSo ? 2 : -4),
        reasons: [saysSo && 'returnWords', ...reasons, 'exact'],
        isConvincing: saysSo && isNamed,
      };
    });
  };
}
