const WE = '{we|i}';

// How owners put things in conversation, beyond the names that the app gives them.
export const spoken = {
  filler: `right then, by the look of it, off the top of your head, for reference, just checking, on {our|my} side,
    {can|could} you {remind|show} me, in dollars, dollar wise, money wise, {that|which} ${WE} have, anyways,
    {is|does} {that|it} {look|seem} right, there s, on the go, kicking around, hanging around`,
  'noun.invoices': 'job(s)',
  'verb.issue': `${WE} {ve|have} done`,
  'rank.best group.month': 'the most {in|for} {a|one|a single} month',
  'noun.revenue rank.best group.month': `the most ${WE} {ve|have} [ever] {invoiced|billed|made|sold} in {a|one|a single} month`,
  brief: `[all] [our|my] dealings [with], {full|whole|complete} {picture|story} {on|for|with}, where are ${WE} [at] with`,
  'they soft.one': '{that|this} {guy|lot|firm|account|vendor}, {those|these} {guys|people}',
  'soft.it soft.one': '{that|this} {quote|proposal|estimate|bill}',
  those: '{of|from} {this|that} {amount|total|figure}, {out of|of} {it|this}, of which, out of {that|those|these|them}',
  'ask.sum those': 'what {does|do} {that|those|they} {come to|add up to|total}',
  'verb.collect side.sales': `${WE} actually {get|got|receive|received|collect|collected}`,
  'is.unpaid': `{haven t|havent|hasn t|hasnt|not} [been] {collected|settled} yet, out on invoices, {waiting|chasing} on money`,
  'is.pending': `{haven t|havent|not} heard back [on|about|from], {haven t|havent|hasn t|hasnt} {replied|responded|come back} [to us|to me]`,
  'is.lowStock': `{getting|running} {thin|down}, close to running out, {need|needs} {replacing|refilling}`,
  'noun.expenses': 'spend total, running costs, business costs',
  'noun.writeOffs': '{write|wrote|written} {anything|any|something} off',
  'no is.paidLate': 'always {pay|pays|paid} [us|me] on time',
  'noun.followUps':
    '{calls|call} to {make|return}, {people|clients|customers} to {call|ring}, calls {do|should} {i|we} [need to|have to] make',
  'is.accepted': 'say yes [to], go ahead with, went for',
  'is.declined': 'say no [to]',
  'is.won': '{turn|turned} into {jobs|work|business|sales|orders}',
  'not is.assigned': '{nobody|no one} [has|is] {picked up|taken|working on|assigned to|owns}',
  'rank.biggest noun.expenses group.category': '{biggest|largest|main} {cost|outgoing|expense category}',
  'of.daysOverdue': 'how {late|overdue|far overdue}',
};
