import { FIGURES, guessed, hinted, implied, ITEM, named, onBothSides, OWING, PARTIES, PAY, TRADE } from './cues.js';

const UNPAID = { states: ['unpaid'] };

const invoices = [
  named('noun.invoices'),
  named(`~of.daysToPay ?noun.invoices ?verb.pay|verb.get`),
  named('~howLong ~verb.pay ?noun.invoices !not|no|rank.newest'),
  named(`~group.age ?noun.invoices|noun.clients|noun.suppliers`, UNPAID),
  named(`noun.payments ~${OWING}|upcoming|is.everLate`),
  named(`${FIGURES} ~${PAY} ~asks.denied ?${TRADE}`),
  named(`${TRADE}|${FIGURES} ${PAY} ~asks.partOfSales ~ask.sum !asks.denied`, { measure: 'paid', datedBy: 'issued' }),
  named('noun.invoices verb.pay ~yesNo ~name.client ~asks.oneInvoice !period|rank|ever|not|is|number', UNPAID),
  named('noun.payments verb.pay ~soft.fully ~name.client', UNPAID),
  named('verb.pay ~yesNo ~name.costs !ask', { datedBy: 'issued' }),
  implied('~verb.owe !of.tax'),
  implied(`${PAY} ~soft.fully ~${PARTIES} !asks.denied`, { ...UNPAID, without: true }),
  implied(`${PAY} ~asks.expected`, { ...UNPAID, datedBy: 'due' }),
  implied(`${PAY} ~yesNo ~name.client !period|days|rank|ever`, UNPAID),
  implied(`~is.due ${PAY} ~side.purchases`, UNPAID),
  implied(`~${PAY} ~asks.denied|${OWING}`),
  implied('~of.daysOverdue'),
  implied('verb.pay ~asks.howWell', { measure: 'daysToPay' }),
  implied(`~of.balance ~${PARTIES}|name.client|rank !noun.accounts`),
  hinted(
    '~is.unpaid|is.overdue|is.due|is.notDue|is.partiallyPaid|is.paidLate|is.everLate|is.paidOnTime|is.void|is.deposit|is.split !of.tax',
  ),
  hinted('~is.open ~ask.sum|of.balance|name.client'),
  hinted('~is.pending !name.item'),
  hinted('~is.pending ~money|of.balance'),
  // "Anyone over 90 days" speaks as an ageing report does.
  hinted(`~asks.ageing ~${PARTIES}|ask.sum !old|is|verb`),
  guessed('~is.open|is.pending|is.draft|of.balance|name.client', UNPAID),
  guessed(`~${PARTIES} ~rank.worst`, { states: ['overdue'] }),
];

const earned = [
  named(`${FIGURES} ?${TRADE}|verb.get`),
  named(`noun.invoices ~soft.orFigure ?${TRADE}|${FIGURES} !rank|ask.average|ask.count|is|threshold`),
  named(`~of.tax ?${TRADE}|${FIGURES}|${PAY}|verb.get !noun.invoices|asks.netTax|asks.taxPaid`),
  named(`~of.tax ~asks.taxPaid ?${PAY}`),
  implied('of.cost|of.price ~name.costs'),
  named(`verb.spend|noun.expenses ~which ~asks.onWhat ~asks.byUs !${PARTIES}|name|ask.sum|unit`, {
    groupBy: 'category',
  }),
  implied(`${TRADE} ?${TRADE}`),
  hinted(`~is.inactive ~${PARTIES}`),
  hinted(`~rank.best|rank.biggest|rank.most|rank.smallest ~${PARTIES}`),
  hinted('~name.client of.worth'),
  hinted('~rank.best|rank.worst|rank.biggest ~unit'),
  hinted('~soft.compared'),
  hinted('~name.costs !is|noun|verb|they'),

  guessed(`~${PARTIES}|name.client|name.costs|period|money`),
];

const cash = [
  named('verb.spend|noun.expenses ~is.card|is.cheque|is.cash|is.bank|is.bankDebit|is.paypal'),
  named(`${PAY} ${FIGURES} !asks.denied|asks.partOfSales`),
  named(`${PAY} noun.invoices ~asks.cashOnInvoices`),
  named(`noun.payments ~ask.sum ?${PAY}|verb.get|verb.earn|verb.issue !ask.count|ask.average|rank|threshold|${OWING}`),
  implied(`${PAY} ?verb.get|verb.earn !asks.denied|asks.expected|asks.howWell`),
  implied(`${PAY} ~no ?verb.get|verb.earn`),
  implied(`verb.get ~ask.sum|money !${ITEM}`),
  implied('verb.get ~we ~period !noun|name|is|who'),
  guessed('~money|soft.cash|verb.earn'),
];

const payments = [
  named('noun.payments'),
  // A transfer that involves somebody else is a payment.
  named('noun.transfers ~verb.collect|verb.get|name.client|noun.clients|noun.suppliers', { states: ['bank'] }),
  implied(`${PAY} ~soft.how ?rank.most|who|noun.clients !ask|versus`, { groupBy: 'method' }),
  implied(`${PAY} ~yesNo who !no|not|rank|threshold`),
  hinted('~is.failed|is.stripe|is.paypal|is.bankDebit|is.card|is.cheque'),
  hinted('~is.cash|is.bank ~period|soft.compared'),
];

export const MONEY_WORDS = {
  ...onBothSides('invoices', 'bills', invoices),
  ...onBothSides('revenue', 'expenses', earned),
  ...onBothSides('collected', 'paidOut', cash),
  ...onBothSides('payments', 'paymentsOut', payments),
  ...onBothSides('creditNotes', 'purchaseReturns', [named(`noun.returns !asks.units`)]),
  ...onBothSides('owedThen', 'owingThen', [
    named('verb.owe|is.unpaid ~asks.ofThen ?asOf|of.balance|verb.owe|is.unpaid !of.tax'),
    named('of.balance ~name.client asOf'),
  ]),
  ...onBothSides('salesTaxes', 'purchaseTaxes', [
    named(`~of.tax ~name.tax|group.rate ?${TRADE}|${FIGURES}|${PAY} !asks.netTax`),
  ]),
  taxesDue: {
    cues: [
      named(`~of.tax ~asks.netTax ?verb.owe|is.due|of.net|noun.revenue|${TRADE}|${PAY}|verb.get`),
      guessed(`~of.tax ?${TRADE}|${PAY}`),
    ],
  },
  otherMoney: {
    cues: [
      named(`~is.drawings|is.taxPaid|is.loanRepaid|is.loanReceived ?${PAY}|verb.get|of.tax`),
      named(`of.tax ~asks.taxPaid ?${PAY}`, { states: ['taxPaid'] }),
    ],
  },
  bankLines: {
    cues: [named('noun.bankLines ?noun.accounts'), implied('~is.unexplained ?noun.accounts|noun.payments')],
  },
  cashAhead: {
    cues: [
      named('noun.cashAhead ?noun.accounts|soft.cash|asOf'),
      named('noun.accounts|noun.cashFlow|soft.cash ~asks.expected ?of.balance|asOf|noun.accounts'),
    ],
  },
  proposals: {
    cues: [
      named('noun.proposals'),
      named('~of.winRate ?noun.proposals'),
      implied('verb.quote'),
      implied('~is.accepted|is.declined'),
      hinted('~is.expired|is.expiring|is.toInvoice|is.won|is.pending'),
      guessed('~is.open|is.lost'),
    ],
  },
  documents: { cues: [named('noun.documents'), hinted('~is.draft')] },
  profit: { cues: [named(`noun.profit ?${TRADE}|verb.get`), guessed('verb.earn|of.net')] },
  cashFlow: { cues: [named('noun.cashFlow ?verb.earn|verb.get')] },
  refunds: { side: 'sales', cues: [named('noun.refunds')] },
  writeOffs: { side: 'sales', cues: [named('noun.writeOffs'), named('noun.writeOffs noun.invoices !ask.count')] },
  transfers: { cues: [named('noun.transfers')] },
  accounts: {
    cues: [
      named('noun.accounts'),
      hinted('~name.account|of.balance|soft.cash'),
      hinted('is.cash|is.bank !period'),
      guessed('~money'),
    ],
  },
};
