import { is } from './clues.js';

const PAYER_VERBS = 'verb.owe verb.pay verb.spend verb.buy';
const PARTY = 'name.client noun.clients noun.suppliers they soft.somebody';

// Whether the firm itself does what the verb says. Undefined when the question names nobody who does.
function weAct(clues, verb) {
  // In "we have been paid", somebody else pays.
  const isPassive = clues.list.some((clue) => is(clue, 'soft.passive us') && clue.first === verb.first);
  if (is(clues.earlier(verb, 'we that who'), 'we')) return !isPassive;
  const next = clues.after(verb, 'money noun.invoices period');
  if (is(next, 'to') && is(clues.after(next, 'our'), PARTY)) return true;
  if (clues.has('us') || (is(next, 'by from') && is(clues.after(next, 'our no'), 'name.client soft.somebody')))
    return false;
  return clues.earlier(verb, `who ${PARTY}`) ? false : undefined;
}

function sideByVerb(clues, partyKind) {
  const verb = clues.find(PAYER_VERBS);
  if (verb) {
    const we = weAct(clues, verb);
    if (we) return 'purchases';
    if (clues.has('us') || (we === false && partyKind !== 'supplier')) return 'sales';
    const isOurs = is(verb, 'verb.spend verb.buy') && we === undefined && partyKind !== 'customer';
    return isOurs && !clues.has('noun.clients') ? 'purchases' : undefined;
  }
  const seller = clues.find('verb.invoice verb.sell verb.issue');
  if (clues.has('noun.payments')) {
    const made = clues.find('verb.earn verb.issue');
    const to = clues.all('to').some((it) => is(clues.after(it), 'name.client soft.somebody'));
    return (made && weAct(clues, made)) || (to && partyKind !== 'customer') ? 'purchases' : undefined;
  }
  if (seller && is(clues.after(seller, 'to'), 'us')) return 'purchases';
  if (seller && is(clues.earlier(seller, 'we that'), 'we')) return 'sales';
  if (clues.has('verb.earn verb.sell verb.collect') && !clues.has('noun name they those')) return 'sales';
  const received = clues.find('verb.collect verb.get');
  const isOfInvoices = clues.has('noun.invoices') && !clues.has('ask.sum is');
  return received && isOfInvoices && partyKind !== 'customer' && (partyKind || weAct(clues, received) !== false)
    ? 'purchases'
    : undefined;
}

// "Sales" or "purchases": who owes whom, and whose invoices are meant.
export function sideOf(clues, usual = 'sales') {
  const partyKind = clues.find('name.client')?.match.partyKind;
  // A customer's purchases are the firm's sales.
  if (partyKind === 'customer' && clues.has('soft.orFigure')) return 'sales';
  if (clues.has('side.sales noun.revenue noun.proposals')) return 'sales';
  if (clues.has('side.purchases noun.expenses noun.suppliers name.costs')) return 'purchases';
  // "Are we late with anything?"
  if (clues.all('is.overdue').some((it) => /^(we|i) (late|behind|overdue|in)/i.test(`${it.follows} ${it.typed}`)))
    return 'purchases';
  const byVerb = sideByVerb(clues, partyKind);
  if (byVerb) return byVerb;
  if (partyKind === 'supplier') return 'purchases';
  return clues.has('side.usuallyPurchases') && partyKind !== 'customer' && !clues.has('noun.clients')
    ? 'purchases'
    : partyKind === 'customer'
      ? 'sales'
      : usual;
}
