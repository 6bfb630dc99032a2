// A cue is a set of tags that points at a subject: "verb.pay ~future !tense.past". All of its terms must hold.
//   a|b  either, and the subject accounts for it     ~a  present, and left to be read as a condition
//   ?a   accounted for if present                    !a  absent
// The first term is what the question is about. Tags that start with "asks." are traits of the whole question.
const ROLES = { '~': 'sees', '?': 'may', '!': 'lacks' };

function termOf(text) {
  const role = ROLES[text[0]] ?? 'takes';
  return { role, tags: (role === 'takes' ? text : text.slice(1)).replaceAll('|', ' ') };
}

const cue = (strength) => (terms, gives) => ({ strength, terms: terms.trim().split(/\s+/).map(termOf), gives });

export const STRENGTH = { named: 30, implied: 20, hinted: 10, guessed: 0 };
export const named = cue(STRENGTH.named);
export const implied = cue(STRENGTH.implied);
export const hinted = cue(STRENGTH.hinted);
// Offered as a reading, and never answered unasked.
export const guessed = cue(STRENGTH.guessed);

export const PARTIES = 'who|noun.clients|noun.suppliers';
export const ITEM = 'name.item|name.wording|noun.items';
export const TRADE = 'verb.sell|verb.buy|verb.spend|verb.earn|verb.invoice';
export const FIGURES = 'noun.revenue|noun.expenses';
export const PAY = 'verb.pay|verb.collect';
export const OWING = 'verb.owe|is.unpaid|is.overdue|is.due';

// The same words for a subject of sales and its twin among purchases.
export const onBothSides = (sales, purchases, cues) => ({
  [sales]: { side: 'sales', twin: purchases, cues },
  [purchases]: { side: 'purchases', twin: sales, cues },
});
