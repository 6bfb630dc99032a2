// Durations, colleagues, currencies, instalments and the owner's own money.
export const further = {
  howLong: `how {long|many days}, how many hours [does|did] it {take|takes}, time {to|from|between|taken|it takes}, days {from|between},
    turnaround [time], lead time, how {long|quickly|fast|soon} after`,
  'howLong verb.reply': '[first] {response|reply} time(s)',
  'howLong is.resolved': '{resolution|fix|closing} time(s)',
  'howLong is.accepted': '{acceptance|approval} time(s), sales cycle',
  'of.daysToPay': '{between|from} [the|an] {invoice|invoicing} {and|to} {payment|getting paid|being paid}',
  'noun.proposals verb.issue': 'get [a|the] {quote|proposal|estimate} out',
  'verb.reply':
    'answer, reply [to], respond [to], {get|come} back to [us|me|them], decide, make up their mind(s), hear back',
  'is.quoted': `{turn|turned|converted|convert|made} {into|to} [a] {quote|quotes|proposal|proposals}, {became|become|led to|resulted in} [a] {quote|quotes|proposal|proposals}`,
  'group.user': `assignee(s), agent(s), person, sales{person|man|woman|people}, sales {person|people}, rep(s), user(s), author, creator,
    who {made|created|raised|wrote|issued|sent} them`,
  'is.mine': `assigned to me, mine, myself, personally, by me, my own`,
  'group.currency': 'currenc(y/ies)',
  'is.foreign': `{foreign|other|another|different|a different} currenc(y/ies), foreign`,
  'is.split': '[in|by] {instalment|installment}(s), [on] [a] payment plan(s)',
  ...Object.fromEntries(
    ['week', 'month', 'quarter', 'year'].map((unit) => [`unit.${unit} beforeLast`, `[the] ${unit} before last`]),
  ),
  'is.drawings': `[owner|owner s|owners] drawing(s), {take|took|taken|draw|drew|drawn} out [of the business] [for myself], {pay|paid} myself, withdrawn, drawn`,
  'is.taxPaid': `{tax|vat} payment(s), {pay|paid} [to] the {tax office|taxman|tax man|irs|government}, {pay|paid} [to] hmrc, {tax|vat} [have we|have i|did we|did i] {paid|pay|handed} over`,
  'is.loanRepaid': 'loan repayment(s), {repaid|repay|paid off} [on] [the|our|my] loan(s)',
  'is.loanReceived': 'borrow, borrowed',
};
