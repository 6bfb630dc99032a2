const WE = '{we|i}';
const KIND = {
  'noun.invoices': 'invoice',
  'noun.proposals': '{proposal|quote|estimate}',
  'noun.clients': '{client|customer}',
  'noun.suppliers': 'supplier',
  'noun.items': '{product|item}',
  'noun.tickets': 'ticket',
};

// Orders, which count only at the start of a question. The longer phrases are look-alikes that order nothing.
export const openers = {
  'do.create': `create, add,
    {make|raise|generate|write|prepare|draft|start|issue|build|open|do|log|book|schedule|set up|draw up|put together} [me|up] {a|an|new|another},
    {make|prepare|raise|generate} {invoice|quote}, register, enter, set up, new bill,
    {put through|knock up|whip up|cut|type up} {a|an}`,
  ...Object.fromEntries(
    Object.entries(KIND).map(([tag, noun]) => [`do.create ${tag}`, `{new|make|prepare|raise|generate} ${noun}`]),
  ),
  'do.change': `delete, remove, erase, void, cancel, mark, send, resend, email, update, edit, modify, change, rename,
    set, pay, record, refund, convert, duplicate, copy, archive, merge, assign, close, approve, accept, decline,
    reject, transfer, move, adjust, increase, decrease, reduce, raise, lower, apply, write off, remind, chase, import,
    wipe, drop, reopen, fire, invite, charge, correct, fix, clear, reply, put, order more, note that, remind me to,
    export, download, upload, print off, forward, reverse, undo, restore, reassign, reschedule, snooze, nudge, notify,
    finali{s|z}e, write down, get rid of, scrap, bin, trash, push, extend, postpone, delay, defer, shorten, bump,
    {bring|pull} forward, backdate, redate, switch, swap, replace, amend, alter, revise, renew, reissue, unarchive,
    unassign, escalate, resolve, settle, waive, attach, allocate, reset, deactivate, disable, enable, pause, resume,
    knock, tick off, {complete|finish|shift|issue|credit|discount|tag|flag|stop} {the|my|it}`,
  'do.create noun.invoices soft': `${WE} {want|need|would like|d like|have} to {invoice|bill}`,
  'do.compose': `{draft|write|compose|word|prepare} [me|up] [a|an] [short|polite|friendly|firm|nice|quick|gentle] [payment|overdue|follow up|thank you] {reminder|email|message|letter|note}`,
  'is.void noun.invoices': 'void invoices',
  'ask.list': `send me, remind me, ${WE} need to know`,
  'soft.among': 'any, {is|are} any',
  'which soft.among': 'which {is|has|do}',
  'which soft.among soft.plural': 'which {are|have}',
  'which tense.past soft.among': 'which {was|did}',
  'which tense.past soft.among soft.plural': 'which were',
  'ask.sum noun.refunds': 'refund {total|amount}',
  'noun.refunds': 'refund {for|to}',
  // "Are all invoices paid?" is answered by those that are not.
  not: '{are|is|have|has} {all|everything}',
  'field.email': 'email {for|of}',
  versus: '{change|increase|decrease} in',
  yesNo: `has, have, is, are, does, whether, if, {is|are|has|have|does}{n t|nt}, {don t|dont} {we|i} have,
    {is|are} there no, do {we|i} have no`,
  'yesNo tense.past': 'did, was, were, {did|was|were}{n t|nt}',
  follow: '[no|sorry] i {meant|mean}, {make that|try}, now do, and also, switch to',
  'soft.how': 'how {do|does}',
  'soft.how tense.past': 'how did',
  'which soft.ofAll': 'which of {our|my|the}',
  'noun.transfers': 'transfer {history|list|total}',
  'noun.payments': 'pay history',
  attention: 'to do',
};

// The opening words of a remark that explains why a question is asked.
export const asides = {
  afterPause: `i {m|am|ve|have|got|was|ll|will|think|forgot|can t|cant|don t|dont|need to|want to|just}, im, ive,
    we {re|are|ve|have|just},
    {my|our|the} {accountant|boss|bookkeeper|partner|wife|husband|auditor|manager|bank|board|owner|cfo|ceo}, sorry,
    apologies, hope, just {got|had|been|trying|about|back}, before {i|we}, {it s|its|this is} for,
    [i] need {it|this|that} for, trying to, getting ready, preparing, prepping, doing, heading, about to, thinking,
    planning, time to, {one|another} [more|last|other] {thing|question}, {quick|last|silly|dumb|random} {one|question},
    for {my|the|our} {accountant|board|bank|auditor|meeting}, no rush, when you {get|have} a`,
  anywhere: `because, so [that] {i|we} {can|know|could}, as i {m|am|need}, for {my|the|our} {accountant|board|auditor},
    before {i|we} {call|ring|meet|see|go|email|talk|speak|send}`,
};
