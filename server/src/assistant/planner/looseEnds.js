import { FIGURE_NOUNS, is, nameOf, rewriteAll } from './clues.js';
import { withoutPlural } from './tokens.js';

const SEARCHABLE = 'noun.inquiries noun.interactions noun.tickets';
const AGES = [30, 31, 60, 61, 90, 120];
const DOCUMENTS = 'noun.invoices noun.proposals';

// Invoices go out to clients, goods are sold, and money goes to suppliers.
function goingOut(has) {
  if (has(DOCUMENTS)) return ['verb.issue'];
  return has('name noun.items') && has('ask.count') ? ['verb.sell'] : ['verb.pay', 'side.purchases'];
}

// One negation may cover two states: "except drafts and void ones", "not accepted or declined".
const withSharedNegation = (clues) =>
  clues.map((clue, at) => {
    const negation = clues.slice(0, at - 1).findLast((it) => !is(it, 'is'));
    const joinsStates = is(clue, 'and or') && is(clues[at - 1], 'is verb.pay') && is(clues[at + 1], 'is verb.pay');
    const isShared = joinsStates && (is(negation, 'except') || (is(negation, 'not') && is(clue, 'or')));
    return isShared ? { ...clue, tag: 'not' } : clue;
  });

// "Notes from the last call" are what was written on the call, and no entries of their own.
function withoutOwnNotes(clues) {
  const notes = clues.find((clue) => is(clue, 'is.note'));
  const rest = clues.filter((clue) => clue.first !== notes?.first);
  const entry = notes && rest.find((clue) => is(clue, 'noun.interactions noun.followUps'));
  if (!entry) return clues;
  const [from, to] = [notes.first, entry.first].sort((a, b) => a - b);
  const between = clues.filter(({ first }) => from < first && first < to);
  return between.every((it) => is(it, 'from on for in our they name period last rank number is')) ? rest : clues;
}

// "Do we make more from products or services?" is one breakdown. "The best product or service" is one ranking.
function withKinds(clues) {
  const [product, service] = ['is.product', 'is.service'].map((tag) => clues.find((it) => is(it, tag)));
  if (!product || !service || product.singular !== service.singular) return clues;
  const own = clues.filter(({ first }) => first === product.first || first === service.first);
  const isRanking = product.singular && clues.some((it) => is(it, 'rank'));
  const links = isRanking ? 'and or' : 'and or versus cmp degree rank.most rank.best between per by share soft.one';
  return clues.flatMap((clue) => {
    if (clue === product) return { ...clue, tag: isRanking ? 'noun.items' : 'group.kind' };
    return own.includes(clue) || is(clue, links) ? [] : clue;
  });
}

// "How much do we make a month?" and "in a month, on average"
function asAverage(clue, clues, { tokens }) {
  const unit = /^(day|week|month|quarter|year)$/.exec(tokens[clue.last].word)?.[0];
  const isRate =
    is(clue, 'unit') || (clue.within && clues.some((it) => is(it, 'ask.average')) && !clues.some((it) => is(it, 'is')));
  return unit && isRate && tokens[clue.last - 1]?.word === 'a' && ['ask.average', `group.${unit}`];
}

function meaningRules(clues, has, { question, tokens, today, isOfHaving }) {
  const isOfClients =
    has(
      'is verb.owe verb.contact verb.buy verb.spend verb.invoice rank.best noun.revenue noun.invoices noun.interactions noun.proposals noun.tickets',
    ) || clues.some((clue) => clue.matches?.every(({ kind }) => kind === 'client'));
  const chased = (has('noun.proposals') && 'pending') || (has('noun.inquiries') && 'new') || 'overdue';

  const takesAPerson = 'verb.contact verb.pay verb.invoice verb.owe verb.quote verb.sell with to from for';
  return [
    // "Sales in June, no, July" corrects itself.
    [
      ['period name', 'no follow', 'in for?', 'period name'],
      (wrong, link, _, right) =>
        wrong.tag === right.tag &&
        /^(no|nein|ne+|i|wait|sorry|perdon|pardon|enfin|rather)$/.test(tokens[link.first].word) &&
        right,
    ],
    // "Who is on this week?"
    [
      ['on in', 'on?'],
      (_, __, { before, after }) =>
        is(before, 'who') && is(after, 'period now') && !has('noun verb is') && { tag: 'verb.work' },
    ],
    // "How long do they take?" can only be to pay.
    [
      ['howLong'],
      () =>
        has('they name soft.he') &&
        has('verb.get ask.average soft.takes') &&
        !has('noun is verb.reply of') && { tag: 'of.daysToPay' },
    ],
    // Whom to chase this week does not depend on when they fell due.
    [['period'], ({ value }) => has('chase') && value.from <= today && today <= value.to && { tag: 'soft' }],
    // Whoever has "ever been late" may have paid since.
    [
      ['is.overdue'],
      ({ first }, { before }) =>
        (clues.some((it) => is(it, 'ever') && /^(ever|jemals|vez)$/.test(tokens[it.last].word)) &&
          !has('rank') && { tag: 'is.everLate' }) ||
        (is(before, 'no') && tokens[first - 1].word === 'been' && { tag: 'is.paidLate' }),
    ],
    // A verb in two parts is one: "was kommt heute rein".
    [['verb.collect'], (verb) => clues.some((it) => is(it, verb.tag) && it.last < verb.first) && { tag: 'soft' }],
    [['attention'], ({ tag }) => tag === 'attention.urgent' && has('noun name') && { tag: 'is.urgent' }],
    // "How often do they say yes?"
    [['ask.count', 'soft.often'], () => has('is.accepted is.won') && !has('name') && { tag: 'of.winRate' }],
    [['is.accepted is.won'], () => has('soft.often') && has('ask.count') && !has('name') && { tag: 'soft' }],
    [['soft.busy'], () => has('noun') && !has(FIGURE_NOUNS) && { tag: 'of.often' }],
    // A job or a deal is won as a proposal, and paid as an invoice.
    [
      ['noun.invoices noun.proposals', 'soft.job'],
      (noun) => ({
        ...noun,
        tag:
          (has('is.won is.lost verb.quote') && 'noun.proposals') ||
          (has('verb.invoice verb.pay') && 'noun.invoices') ||
          noun.tag,
      }),
    ],
    // Without its cedilla, "ça" is the turnover.
    [['noun.revenue'], ({ first }) => tokens[first].typed.toLowerCase() === 'ça' && { tag: 'that' }],
    // "Those lamps" points at nothing earlier.
    [['those'], (_, { after }) => after?.matches?.[0].kind === 'item' && { tag: 'soft' }],
    // Debts "over 90" are that many days old.
    [
      ['threshold'],
      ({ limits, isMoney }) =>
        !isMoney &&
        has('is.unpaid is.overdue') &&
        limits.every(([, it]) => AGES.includes(it)) && { tag: 'days', limits },
    ],
    // Money that is sent is paid.
    [['verb.issue'], () => has('money') && !has('noun.invoices noun.proposals noun.returns') && { tag: 'verb.pay' }],
    [['others'], () => has('they') && { tag: 'soft' }],
    // "What was left as profit?", "how much did we give back in credit notes?"
    [['of.balance'], () => has('noun.profit') && { tag: 'soft' }],
    [['noun.refunds'], () => has('noun.returns') && !has('and or versus') && { tag: 'soft' }],
    // "Are there calls today?" is not about any time ago.
    [['ago'], (_, { before }) => !before && { tag: 'soft' }],
    [['chase'], () => ({ tag: `is.${chased}` })],
    [['noun.accounts', 'soft.orClient'], (account) => isOfClients && { ...account, tag: 'noun.clients' }],
    // "Not assigned to anyone" asks for nobody's name, as "has anyone paid?" does.
    [
      ['who.any'],
      (anyone, { before, after }) => {
        const earlier = clues.slice(0, clues.indexOf(anyone));
        const isObject = is(before, 'to from for by with not no') || earlier.some((it) => is(it, 'noun'));
        return isObject && { tag: is(after, 'who that with') ? 'beyond' : 'soft.somebody' };
      },
    ],
    // "Who starts next month?" may be about a new job.
    [['soft.starts'], () => !has('noun.shifts') && !clues.some((it) => it.value?.unit === 'day') && { tag: 'beyond' }],
    [['soft.cash'], () => has('is.card is.cheque is.bank is.stripe is.paypal') && { tag: 'is.cash' }],
    // "Do we have 20 shelves?" and "enough shelves" are answered by how many there are.
    [
      ['number enough', 'in for?'],
      (_, __, { after }) =>
        (isOfHaving || has('enough noun.stock is.inStock')) &&
        after?.matches?.[0].kind === 'item' &&
        !has('rank') && { tag: 'ask.count' },
    ],
    [
      ['verb.owe'],
      ({ first }) =>
        has('noun.followUps is.lowStock verb.work') && /^m[uü]ss/i.test(tokens[first].typed) && { tag: 'soft' },
    ],
    // In German, what one "must" do stands at the end.
    [
      ['verb.pay'],
      (pay) =>
        clues.some((it) => is(it, 'verb.owe') && it.last < pay.first && /^m[uü]ss/i.test(tokens[it.first].typed)) && {
          tag: 'is.due',
        },
    ],
    // "Did we sell most in July or in August?"
    [
      ['rank.most rank.least'],
      () =>
        has('or') &&
        ['period', 'name'].some((tag) => clues.filter((it) => is(it, tag)).length === 2) && { tag: 'versus' },
    ],
    // "The number of" a client is for calling them.
    [
      ['ask.count hash', 'from for?'],
      ({ first }, _, { after }) =>
        tokens[first].word.startsWith('num') &&
        after?.matches?.every(({ kind }) => kind === 'client') &&
        !has('noun verb is of period') && { tag: 'field.phone' },
    ],
    [['group.kind'], () => has('ask.count') && !has('verb noun.revenue') && { tag: 'beyond' }],
    // "Which was higher?" does not say of what.
    [
      ['degree'],
      (more) => ({ tag: has('or versus') ? 'versus' : has('noun verb who is') ? `rank.${nameOf(more)}` : 'beyond' }),
    ],
    // "Cash in 4 weeks" is not what came in.
    [['verb.collect'], ({ last }, { after }) => tokens[last].word === 'in' && after?.bare && { tag: 'beyond' }],
    // "Will we run out of money?"
    [['future'], () => has('noun.cashAhead') && { tag: 'soft' }],
    [['them'], (_, { before }) => ({ tag: is(before, takesAPerson) ? 'they' : 'those' })],
    [
      ['when', 'soft.day?'],
      (_, day) => has('rank.most rank.best rank.least') && { tag: day ? 'group.day' : 'group.month' },
    ],
    // A chart is by month, unless the question says by what.
    [['chart'], () => ({ tag: has('group per by') ? 'soft' : 'group.month' })],
    // "For each of the last three months"
    [['per'], (_, { after }) => after?.rolling && { tag: `group.${after.rolling.unit}` }],
    [['per'], (_, { after }) => !after && has('and') && { tag: 'soft' }],
    // "More than last month" sets no limit, but compares.
    [
      ['cmp.> cmp.<', 'in?'],
      (more, _, { after }) => more.last > more.first && is(after, 'period name we') && !has('old') && { tag: 'versus' },
    ],
    [['is.outOfStock is.lowStock'], () => has('noun.proposals') && { tag: 'is.expiring' }],
    [
      ['ask.count'],
      (_, { after }) =>
        is(after, 'of.tax money noun.profit soft.cash') && !has('noun.invoices noun.payments') && { tag: 'ask.sum' },
    ],
    [['between'], () => has('soft.difference') && { tag: 'soft' }],
    [['until'], (_, { after }) => is(after, 'is') && { tag: 'soft' }],
    [['money', 'in'], () => !has('noun verb name is soft.cash') && { tag: 'verb.collect' }],
    // "Old invoices" does not say how old.
    [['old'], (_, { after }) => is(after, 'noun is') && !has('days rank') && { tag: 'beyond' }],
    [['unit.day', 'is.overdue'], (unit) => !unit.singular && { tag: 'of.daysOverdue' }],
    [['share'], () => has('versus') && { tag: 'soft' }],
    [['last past'], () => ({ tag: 'rank.newest' })],
    [['soft.date'], (_, { before }) => is(before, 'no not') && { tag: 'beyond' }],
    [['soft.byDue'], () => has('noun.revenue noun.expenses') && { tag: 'beyond' }],
    [['furthest'], () => ({ tag: has('is.due is.expiring') ? 'rank.newest' : 'rank.longest' })],
    [['rank.longest'], () => has('is.expiring') && { tag: 'rank.newest' }],
    [['next'], ({ last }, { after }) => ({ tag: after && tokens[last + 1].opensClause ? 'soft' : 'rank.next' })],
    [['since'], (_, { after }) => (!after || is(after, 'days when')) && { tag: 'soft' }],
    // "What have they ordered before?"
    [['before'], (_, { before, after }) => is(before, 'verb') && !after && { tag: 'ever' }],
    // "Small invoices" says how small only beside a limit.
    [['size'], () => ({ tag: has('threshold') ? 'soft' : 'beyond' })],
    [['this'], () => ({ tag: 'soft' })],
    [['or', 'not'], (_, __, { after }) => !after && { tag: 'soft' }],
    [['yesNo'], (_, { before }) => before && !is(before, 'and follow') && { tag: 'soft' }],
    // "No, last year" corrects the question before.
    [['no not'], ({ last }, { before }) => !before && question[tokens[last].end] === ',' && { tag: 'follow' }],
    [['only', 'number'], (_, { value }, { before }) => before && { tag: 'threshold', limits: [['=', value]] }],
    // "Clients who only bought lamps" bought nothing else.
    [['only'], (_, { before }) => is(before, 'who that with verb') && has('who noun.clients') && { tag: 'beyond' }],
  ];
}

function searchRules(has, { question, tokens }) {
  const text = (...words) => {
    const span = words.filter((clue) => clue?.tag);
    const typed = question.slice(tokens[span[0].first].start, tokens[span.at(-1).last].end);
    const isText = span.every((clue) => !clue.matches?.some(({ kind }) => kind !== 'item'));
    return isText && { tag: 'text', value: withoutPlural(typed) };
  };
  // An inquiry may be from somebody who is not yet a client.
  const isSender = ({ first }) => has('noun.inquiries') && /^\p{Lu}/u.test(tokens[first].typed);
  return [
    [['from', 'unknown', 'unknown?', 'unknown?'], (_, ...words) => isSender(words[0]) && text(...words)],
    [['about', 'unknown outlay name', 'unknown?', 'unknown?'], (_, ...words) => has(SEARCHABLE) && text(...words)],
  ];
}

// "Redwood paid yet?" asks whether, though it starts like a statement.
function withImpliedWhether(clues, { question, tokens }) {
  const [first, second] = clues.filter((it) => !is(it, 'follow and to'));
  const asks = /\?|\b(yet|schon|ya|d[eé]j[aà])(?!\p{L})/iu.test(question) || clues.some((it) => is(it, 'soft.fully'));
  const isPlain = clues.every(
    (it) => is(it, 'verb.pay us soft follow and tense') || it === first || tokens[it.first].word === 'a',
  );
  return asks && isPlain && is(first, 'name they unknown') && is(second, 'verb.pay us')
    ? [{ ...first, tag: 'yesNo', matches: undefined }, ...clues]
    : clues;
}

// Words whose meaning depends on the rest: "last" ranks records where it names no period, an "account" may be a
// client's, and what follows "about" is text to search for.
export function withLooseEnds(clues, setting) {
  const has = (tags) => clues.some((clue) => is(clue, tags));
  const tagsOf = (clue) => (is(clue, 'wentOut') && goingOut(has)) || asAverage(clue, clues, setting);
  const plain = withKinds(withoutOwnNotes(clues)).flatMap((clue) =>
    tagsOf(clue) ? tagsOf(clue).map((tag) => ({ ...clue, tag })) : clue,
  );
  const rules = [...meaningRules(clues, has, setting), ...searchRules(has, setting)];
  return withImpliedWhether(withSharedNegation(rewriteAll(plain, rules)), setting);
}
