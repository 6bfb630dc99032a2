import { Clues, is, nameOf } from './clues.js';

const DOCUMENT_NOUNS = 'noun.invoices noun.proposals noun.returns noun.documents';
const TYPES = {
  invoices: ['salesInvoice', 'purchaseInvoice'],
  proposals: ['proposal', 'proposal'],
  returns: ['salesReturn', 'purchaseReturn'],
};
const ABOUT_A_DOCUMENT = `${DOCUMENT_NOUNS} noun.clients noun.suppliers noun.items noun.payments verb is of ask who brief group.status not or name.client unit.day rank.longest field versus howLong`;

export const documentTypeOf = (clues, noun) =>
  TYPES[nameOf(noun)]?.[Number(clues.has('side.purchases side.usuallyPurchases noun.suppliers'))];

// "Invoice Harbour 500 for repairs" is an order, though it has no verb of its own.
function isOrderToInvoice(clues) {
  const [first, second] = clues.list.filter((clue) => !is(clue, 'side and'));
  return (
    is(first, 'noun.invoices noun.proposals') &&
    first.singular &&
    is(second, 'name they those') &&
    clues.has('number name.item') &&
    (first.first <= 1 || is(clues.list[0], 'and')) &&
    !clues.has('ask which period rank')
  );
}

// "Harbour paid 189 today" tells of something that is not recorded yet. It asks nothing.
function isStatement(clues, { question }) {
  const [first] = clues.list.filter((it) => !is(it, 'side period tense and'));
  const isAsked =
    question.includes('?') || clues.has('ask which who when yesNo rank not no versus threshold per those');
  const isDone = clues.has('verb is.accepted is.declined is.call is.meeting is.promise') && !clues.has('verb.owe');
  const isOfPaying = clues.has('verb.pay verb.get') && !clues.has('ever');
  const tellsHow = is(first, 'name') && clues.has('soft.it is.cash is.cheque is.card is.bank');
  const isOfOne =
    clues.all('number year').some((it) => !it.isHarmless && (it.isMoney || is(it, 'number'))) ||
    clues.has('document') ||
    first?.isNews ||
    (isOfPaying && !clues.has('period') && (is(first, 'they') || tellsHow)) ||
    clues.all('noun.invoices noun.proposals').some((it) => it.singular) ||
    (clues.has('name.client name.costs they') && clues.all('period').some(({ value }) => value.unit === 'day'));
  const opens =
    is(first, 'name.client we us they') ||
    (is(first, 'verb only') && (clues.has('number') || (isOfPaying && clues.has('name') && !clues.has('to by from'))));
  return !isAsked && opens && isDone && isOfOne;
}

export function orderIn(list, setting) {
  const clues = new Clues(list);
  const isHowTo =
    clues.has('soft.how') && clues.has('is.card is.bank is.stripe is.paypal is.bankDebit') && !clues.has('tense.past');
  if (clues.has('howTo') || isHowTo) return { intent: 'guide', question: setting.question };
  if (!clues.has('do') && isStatement(clues, setting))
    return { intent: 'write', creates: !clues.has('is.accepted is.declined noun.interactions') };
  if (!clues.has('do') && !isOrderToInvoice(clues)) return null;
  if (clues.has('do.compose')) return { intent: 'compose' };
  // A verb with nothing to do it to is no order.
  if (!clues.has('noun name document they those that soft.it unknown beyond outlay is verb field number')) return null;
  return { intent: 'write', creates: !clues.has('do.change') };
}

function aboutDocument(clues) {
  const [document, other] = clues.takeAll('document');
  if (!document || other) return null;
  const asks = (tags) => clues.has(tags);
  const asksBalance =
    asks('verb.owe is.unpaid of.balance is.overdue is.open is.inStock') || (asks('is.due') && !asks('when soft.date'));
  const asksPaid = asks('verb.pay verb.collect noun.payments') && asks('ask.sum') && !asks('not');
  const figure =
    (asksBalance && 'balance') ||
    (asksPaid && 'paidAmount') ||
    (asks('of.tax') && 'taxTotal') ||
    (asks('of.net') && 'subtotal');
  clues.takeAll(ABOUT_A_DOCUMENT);
  return {
    intent: 'document',
    document,
    figure: figure || 'total',
    asksAuthor: asks('who') && asks('verb.add verb.earn verb.issue'),
  };
}

function aboutClient(clues) {
  const name = clues.take('name.client');
  const asksSince = clues.has('noun.clients') && clues.take('howLong');
  const field = clues.take('field') ?? (asksSince && { tag: 'field.added' });
  clues.takeAll('brief attention who field group.status');
  if (field) clues.takeAll('howLong verb.get those');
  if (is(field, 'field.address')) clues.take('where');
  if (clues.find('noun.clients noun.suppliers')?.singular) clues.take('noun.clients noun.suppliers');
  // "Harbour's email" is an address. "Emails with Harbour" are in the log.
  const isAddress = clues.find('noun.interactions')?.singular && clues.has('is.email') && !clues.has('rank when');
  if (isAddress) clues.takeAll('noun.interactions is.email');
  return (
    name &&
    !is(field, 'field.job field.manager') && {
      intent: 'brief',
      client: name.match,
      field: (isAddress && 'email') || (field && nameOf(field)) || (clues.take('where') && 'address'),
    }
  );
}

function overview(clues, { today }) {
  const includesToday = ({ value }) => value.from <= today && today <= value.to && ['day', 'week'].includes(value.unit);
  if (clues.takeAll('attention').length) {
    clues
      .all('period')
      .filter(includesToday)
      .forEach((clue) => clues.use(clue));
    clues.takeAll('brief is.urgent rank.oldest');
    return { intent: 'attention' };
  }
  const isOnlyPeriod =
    clues.has('period') && clues.leftover().length === 1 && !clues.find('period').isAhead && !clues.has('when');
  if (clues.takeAll('brief').length || isOnlyPeriod) return { intent: 'overview', period: clues.take('period')?.value };
  return clues.takeAll('help').length > 0 && { intent: 'help' };
}

// Questions that are not a plan over one subject. As with a plan, every word must be accounted for.
export function intentOf(list, setting) {
  for (const read of [aboutDocument, aboutClient, overview]) {
    const clues = new Clues(list);
    const found = read(clues, setting);
    if (found && clues.leftover().length === 0) return found;
  }
  return null;
}
