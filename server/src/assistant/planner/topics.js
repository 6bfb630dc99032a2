import { SUBJECTS } from '../query/subjects/index.js';
import { is, nameOf } from './clues.js';

// A noun or verb that means one subject for sales and another for purchases.
const BY_SIDE = {
  invoices: ['invoices', 'bills'],
  returns: ['creditNotes', 'purchaseReturns'],
  payments: ['payments', 'paymentsOut'],
  earned: ['revenue', 'expenses'],
  cash: ['collected', 'paidOut'],
  lines: ['sold', 'bought'],
  parties: ['clients', 'suppliers'],
};

const DIRECTORY_NOUNS = 'noun.clients noun.suppliers noun.items noun.warehouses noun.accounts noun.employees';
export const FIGURE_NOUNS = 'noun.revenue noun.expenses noun.profit noun.cashFlow';
const TRADE = 'noun.revenue noun.expenses verb.sell verb.buy verb.spend verb.earn verb.invoice';
const OWING = 'verb.owe is.unpaid is.overdue is.due';
const ITEM = 'name.item name.wording noun.items';

// The noun that names records to list, such as invoices or tickets.
const recordNounOf = (clues) =>
  clues.all('noun').find((clue) => !is(clue, `${DIRECTORY_NOUNS} ${FIGURE_NOUNS} noun.stock`));

const asksOneRecord = (clues) => clues.has('when rank.newest rank.oldest');
const hasHead = (clues) => clues.has('who noun.clients noun.suppliers');

function byTax(clues, side) {
  if (!clues.has('of.tax') || clues.has(`noun.invoices noun.proposals noun.returns ${ITEM}`)) return null;
  const isNet = clues.takeAll('verb.owe is.due of.net').length > 0;
  clues.takeAll(`${TRADE} verb.pay verb.collect verb.get`);
  return isNet ? 'profit' : BY_SIDE.earned[side];
}

function byLines(clues, side) {
  const spendsOn = clues.has('verb.spend noun.expenses') && is(clues.list.at(-1), 'on');
  const asksWhat =
    clues.has('which') &&
    (clues.has('verb.sell verb.buy') || spendsOn) &&
    !hasHead(clues) &&
    !clues.has('ask.sum unit');
  const ranksItems =
    clues.has('noun.items') &&
    clues.has('rank.best rank.worst') &&
    !clues.has('noun.stock is.inStock') &&
    clues.all('of').every((it) => is(it, 'of.qty'));
  // "How much consulting did we do in May" has no verb of its own.
  const didItem =
    ['name.item', 'we', 'tense.past', 'period'].every((tag) => clues.has(tag)) &&
    clues.has('ask') &&
    !clues.has('noun.stock is of.cost of.price');
  const tradesItems = didItem || (clues.has(`${ITEM} of.qty`) && clues.has(TRADE));
  if (recordNounOf(clues) || !(asksWhat || ranksItems || tradesItems)) return null;
  const verb = clues.find('verb') ?? clues.find('noun.revenue');
  const isCatalogue =
    (clues.has('soft.offered') && clues.has('noun.items') && !clues.has('period rank name per by')) ||
    (clues.has('name.item') && is(clues.list.at(-1), 'for') && !clues.has('ask.average tense.past')) ||
    (clues.has('rank') && clues.has('of.price') && !clues.has('period tense.past'));
  clues.takeAll(TRADE);
  if (isCatalogue) return null;
  if (clues.has('name.item') && asksOneRecord(clues) && !clues.has('unit group per'))
    return { subject: BY_SIDE.invoices[side], anchor: verb };
  return { subject: BY_SIDE.lines[side], anchor: verb, groupBy: asksWhat && !clues.has(ITEM) ? 'item' : undefined };
}

function byRecordNoun(clues, side) {
  const noun = clues.find('noun.writeOffs') ?? recordNounOf(clues);
  if (!noun) return null;
  // These are kept for sales only.
  if (side && is(noun, 'noun.refunds noun.writeOffs')) return null;
  clues.use(noun);
  if (is(noun, 'noun.writeOffs') && !clues.has('ask.count')) clues.take('noun.invoices');
  // A transfer that involves somebody else is a payment.
  if (is(noun, 'noun.transfers') && clues.has('verb.collect verb.get name.client noun.clients noun.suppliers'))
    return { subject: BY_SIDE.payments[side], states: ['bank'], anchor: noun };
  if (clues.has('soft.orFigure') && !clues.has('rank ask.average ask.count is threshold')) {
    clues.takeAll(TRADE);
    return { subject: BY_SIDE.earned[side], anchor: noun };
  }
  const name = nameOf(noun);
  const pay = clues.find('verb.pay verb.collect');
  const asksCash = pay && clues.has('ask.sum') && clues.precedes(pay, noun) && clues.after(pay) !== noun;
  if (name === 'invoices' && asksCash && !clues.negationOf(pay)) return byVerb(clues, side);
  if (name === 'payments' && clues.has(`${OWING} upcoming`)) return { subject: BY_SIDE.invoices[side], anchor: noun };
  if (
    name === 'payments' &&
    clues.has('ask.sum') &&
    !clues.has('ask.count ask.average rank is.pending is.failed threshold')
  ) {
    clues.takeAll('verb.pay verb.collect verb.get verb.earn verb.issue');
    return { subject: BY_SIDE.cash[side], anchor: noun };
  }
  return { subject: BY_SIDE[name]?.[side] ?? name, anchor: noun };
}

// A figure gives way to its records when the question counts them, ranks them or narrows them by state.
function figureOrRecords(clues, figure, anchor) {
  // "Who paid last" asks for one payment, and not for all that its payer has ever paid.
  const asksWhoWasLast = clues.has('rank.newest rank.oldest') && !clues.has('number');
  // "Did we make over 5,000?" is answered by the figure.
  if (clues.has('yesNo') && is(anchor, 'noun verb.earn verb.spend') && !hasHead(clues) && !clues.has('unit'))
    clues.takeAll('threshold');
  const isGrouped = (hasHead(clues) && !asksWhoWasLast) || clues.has('unit group per');
  const asksRecords =
    clues.all('is').some((clue) => !(nameOf(clue) in SUBJECTS[figure].states) && !is(clue, 'is.inactive')) ||
    (clues.has('ask.count') && !hasHead(clues)) ||
    (is(anchor, 'verb.pay') && clues.has('number') && !clues.has('rank')) ||
    (!isGrouped &&
      (clues.has('rank.biggest rank.smallest rank.best rank.sorted threshold') ||
        asksOneRecord(clues) ||
        (clues.has('ask.average') && is(anchor, 'verb.pay'))));
  return { subject: (asksRecords && SUBJECTS[figure].records) || figure, anchor };
}

function byFigureNoun(clues) {
  const noun = clues.take(FIGURE_NOUNS);
  if (!noun) return null;
  const cash = is(noun, 'noun.revenue noun.expenses') && clues.find('verb.collect verb.pay');
  // How much of March's sales has been paid is not what was collected in March.
  if (cash && clues.has('soft.passive') && clues.earlier(cash, 'period')) return nameOf(noun);
  if (cash && !clues.negationOf(cash)) {
    return figureOrRecords(clues, BY_SIDE.cash[Number(is(noun, 'noun.expenses'))], clues.use(cash));
  }
  clues.takeAll('verb.earn verb.get verb.sell verb.spend verb.invoice verb.buy');
  return cash ? SUBJECTS[nameOf(noun)].records : figureOrRecords(clues, nameOf(noun), noun);
}

function byVerb(clues, side) {
  const verb = clues.find('verb.owe') ?? clues.find('verb.pay verb.collect') ?? clues.find('verb');
  const invoices = BY_SIDE.invoices[side];
  if (clues.has('is.accepted is.declined')) return 'proposals';
  if (is(verb, 'verb.owe')) return { subject: invoices, anchor: verb };
  if (is(verb, 'verb.pay verb.collect')) {
    if (clues.has('soft.fully') && hasHead(clues) && !clues.negationOf(verb)) {
      return { subject: invoices, states: ['unpaid'], without: true, anchor: clues.use(verb) };
    }
    if (clues.has('soft.how') && !clues.has('ask versus')) {
      clues.takeAll('rank.most who noun.clients');
      return { subject: BY_SIDE.payments[side], groupBy: 'method', anchor: clues.use(verb) };
    }
    const isExpected =
      clues.has('future') ||
      (clues.has('soft.ongoing') && !clues.has('tense.past')) ||
      clues.all('period').some((it) => it.isAhead);
    if (isExpected) return { subject: invoices, states: ['unpaid'], dueOnly: true, anchor: clues.use(verb) };
    const asksWhether = clues.has('yesNo') && clues.has('name.client') && !clues.has('period days rank');
    if (asksWhether) return { subject: invoices, states: ['unpaid'], anchor: clues.use(verb) };
    if (is(clues.negationOf(verb), 'not') || clues.has(OWING)) return invoices;
    clues.takeAll('verb.get verb.earn');
    // "Has anyone paid?" is answered by the payments themselves.
    if (clues.has('yesNo') && !clues.has('no rank threshold') && clues.take('who'))
      return { subject: BY_SIDE.payments[side], anchor: clues.use(verb) };
    return figureOrRecords(clues, BY_SIDE.cash[side], clues.use(verb));
  }
  if (is(verb, 'verb.get') && clues.has('ask.sum money') && !clues.has(ITEM)) {
    return figureOrRecords(clues, 'collected', clues.use(verb));
  }
  if (is(verb, TRADE)) return figureOrRecords(clues, BY_SIDE.earned[side], clues.takeAll(TRADE)[0]);
  if (is(verb, 'verb.add') && clues.has('who') && !clues.has('noun'))
    return { subject: 'clients', anchor: clues.use(verb) };
  const subject = { contact: 'interactions', quote: 'proposals', work: 'shifts', hire: 'employees' }[nameOf(verb)];
  const noun = subject === 'employees' && clues.take('noun.employees');
  return subject && { subject, anchor: noun || clues.use(verb) };
}

function byStock(clues) {
  if (!clues.has(`${ITEM} noun.stock name.warehouse noun.warehouses`) && !(clues.has('of.price') && clues.has('rank')))
    return null;
  if (!clues.has(`${ITEM} noun.stock name.warehouse is of ask.sum rank`))
    return clues.take('noun.warehouses') && 'warehouses';
  const anchor = clues.take('noun.items');
  const isStock = clues.takeAll('noun.stock').length > 0;
  const subject = clues.has('name.warehouse noun.warehouses where') ? 'stockLevels' : 'items';
  return { subject, anchor, isStock, groupBy: clues.take('where') && 'warehouse' };
}

// With no noun, "what is overdue" means the first subject that can be so.
function byState(clues, side) {
  const names = clues.all('is').map(nameOf);
  const knows = (subject) => names.every((name) => name in SUBJECTS[subject].states || name in SUBJECTS[subject].means);
  if (names.length === 0 || (hasHead(clues) && (knows('clients') || clues.has('is.new')))) return null;
  if (clues.has('is.inactive')) return hasHead(clues) && BY_SIDE.earned[side];
  if (names.join() === 'draft') return 'documents';
  // "How much did we lose" may be about money as well as about proposals.
  if (names.join() === 'lost') return null;
  if (clues.has('is.cash is.bank') && !clues.has('period')) return clues.take('is.cash is.bank') && 'accounts';
  if (
    names.every((name) => ['new', 'open', 'closed', 'active', 'done', 'mine'].includes(name)) &&
    !clues.has('ask.sum of.balance') &&
    !(clues.has('is.open') && clues.has('name.client'))
  )
    return null;
  return [BY_SIDE.invoices[side], 'items', 'proposals', BY_SIDE.payments[side], 'tickets', 'interactions'].find(
    (subject) => subject in SUBJECTS && knows(subject),
  );
}

function byMeasure(clues, side) {
  if (clues.has('of.daysToPay'))
    return (clues.take('noun.invoices'), clues.takeAll('verb.pay verb.get'), BY_SIDE.invoices[side]);
  if (clues.has('of.daysOverdue')) return { subject: BY_SIDE.invoices[side], anchor: clues.take('noun.invoices') };
  if (clues.has('of.winRate'))
    return clues.take('noun.inquiries') ? 'inquiries' : (clues.take('noun.proposals'), 'proposals');
  if (clues.has('group.age'))
    return (
      clues.takeAll('noun.invoices noun.clients noun.suppliers'),
      { subject: BY_SIDE.invoices[side], states: ['unpaid'] }
    );
  return null;
}

function byDirectory(clues, side) {
  if (clues.has('of.credit'))
    return { subject: BY_SIDE.parties[side], anchor: clues.take('noun.clients noun.suppliers') };
  if (
    clues.has('of.balance') &&
    (hasHead(clues) || clues.has('name.client') || (clues.has('rank') && !clues.has('noun.accounts')))
  )
    return BY_SIDE.invoices[side];
  if (hasHead(clues) && clues.has('rank.best rank.biggest rank.most rank.smallest rank.worst'))
    return BY_SIDE.earned[side];
  if (clues.has('name.client') && clues.take('of.worth')) return BY_SIDE.earned[side];
  // "How much is 30 to 60 days" and "anyone over 90 days" speak as an ageing report does.
  const days = clues.find('days');
  if (
    days &&
    !days.within &&
    !days.bare &&
    !days.ago &&
    (hasHead(clues) || clues.has('ask.sum')) &&
    !clues.has('old is verb')
  )
    return BY_SIDE.invoices[side];
  const noun = clues.take(DIRECTORY_NOUNS);
  if (noun) return { subject: nameOf(noun), anchor: noun };
  if (clues.has('name.account of.balance soft.cash')) return 'accounts';
  if (clues.has('name.tag')) return 'clients';
  if (clues.has('name.employee')) return 'employees';
  const comparesTimes = clues.has('rank.best rank.worst rank.biggest') && clues.has('unit');
  return comparesTimes || clues.has('soft.compared') ? 'revenue' : null;
}

const RULES = [byMeasure, byTax, byLines, byRecordNoun, byFigureNoun, byVerb, byStock, byState, byDirectory];

// What the question is about: { subject; anchor, states, groupBy }, where the anchor is the clue that says so.
export function topicOf(clues, side) {
  for (const rule of RULES) {
    const found = rule(clues, Number(side === 'purchases'));
    const topic = typeof found === 'string' ? { subject: found } : found;
    // How often something happens is a count of records, which a figure does not have.
    const records = clues.has('of.often soft.times') && SUBJECTS[topic?.subject]?.records;
    if (topic) return topic.subject in SUBJECTS ? { ...topic, subject: records || topic.subject } : null;
  }
  return null;
}
