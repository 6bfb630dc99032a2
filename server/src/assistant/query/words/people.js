import { guessed, hinted, implied, named, onBothSides } from './cues.js';

export const PEOPLE_WORDS = {
  ...onBothSides('clients', 'suppliers', [
    implied('~of.credit ?noun.clients|noun.suppliers'),
    implied('verb.add ~who !noun'),
    hinted('noun.clients|noun.suppliers'),
    named('noun.clients is.won ~is.new'),
    hinted('~name.tag'),
  ]),
  inquiries: { cues: [named('noun.inquiries'), hinted('~is.spam'), guessed('~is.new|is.handled|is.lost')] },
  interactions: { cues: [named('noun.interactions'), implied('verb.contact', { states: ['contact'] })] },
  followUps: { cues: [named('noun.followUps')] },
  tickets: {
    cues: [
      named('noun.tickets'),
      hinted('~is.urgent|is.high|is.resolved|is.assigned'),
      guessed('~is.open|is.closed|is.pending'),
    ],
  },
  employees: { cues: [implied('noun.employees'), implied('verb.hire'), hinted('~name.employee')] },
  shifts: {
    cues: [
      named('noun.shifts'),
      implied('verb.work'),
      implied('verb.work ~noun.employees ~period|now|of.hours'),
      implied('~of.hours ~name.employee|noun.employees|who ?noun.employees !verb.sell|verb.invoice|name.item'),
      implied('~name.employee ~period|rank.next !noun|verb|is'),
      hinted('~of.hours ~period ?upcoming !verb|name|noun'),
      hinted('~who ~asks.onADay !noun|verb|is|name|rank|of|ask'),
    ],
  },
};
