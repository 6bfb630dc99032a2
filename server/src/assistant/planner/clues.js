// A clue is a phrase of the question, tagged with its meaning: "noun.invoices", "is.overdue", "period".
// Tags are asked for by name or by kind, and several with a space between: is(clue, 'noun verb.owe').
export const is = (clue, tags) =>
  Boolean(clue) && tags.split(' ').some((tag) => clue.tag === tag || clue.tag.startsWith(`${tag}.`));

export const FIGURE_NOUNS = 'noun.revenue noun.expenses noun.profit noun.cashFlow';

export const has = (list, tags) => list.some((clue) => is(clue, tags));
export const without = (list, tags) => list.filter((clue) => !is(clue, tags));

export const nameOf = (clue) => clue?.tag.slice(clue.tag.indexOf('.') + 1);

// These shape a sentence, but change no answer by being left over.
const GLUE = 'to from by for in on with about and that our';
const HARMLESS = `${GLUE} we us they those which when money now ever follow only tense yesNo side ask.list old many soft`;

// Replaces each run of clues that fits `pattern` with what `build` makes of it, unless that is nothing.
// A step that ends in "?" is optional, and `build` gets undefined for it.
function rewrite(clues, pattern, build) {
  const result = [];
  for (let at = 0; at < clues.length;) {
    let end = at;
    const taken = pattern.map((step) => (is(clues[end], step.replace('?', '')) ? clues[end++] : undefined));
    const fits = end > at && taken.every((clue, step) => clue || pattern[step].endsWith('?'));
    const made = fits && build(...taken, { before: result.at(-1), after: clues[end] });
    result.push(made ? { ...made, first: clues[at].first, last: clues[end - 1].last } : clues[at]);
    at = made ? end : at + 1;
  }
  return result;
}

export const rewriteAll = (clues, rules) => rules.reduce((it, [pattern, build]) => rewrite(it, pattern, build), clues);

// The clues of one question while a plan is made of them. Each that the plan accounts for is taken.
export class Clues {
  #taken = new Set();

  constructor(list) {
    this.list = list;
  }

  all(tags) {
    return this.list.filter((clue) => is(clue, tags) && !this.#taken.has(clue));
  }

  find(tags) {
    return this.all(tags)[0];
  }

  // Whether the question has it at all, taken or not.
  has(tags) {
    return this.list.some((clue) => is(clue, tags));
  }

  use(clue) {
    this.#taken.add(clue);
    return clue;
  }

  take(tags) {
    return this.use(this.find(tags));
  }

  takeAll(tags) {
    return this.all(tags).map((clue) => this.use(clue));
  }

  // The nearest clue after this one, passing over those with the tags in `skip`.
  after(clue, skip = '') {
    return this.list.slice(this.list.indexOf(clue) + 1).find((it) => !is(it, `side soft.ofAll ${skip}`));
  }

  before(clue, skip = '') {
    return this.list.slice(0, this.list.indexOf(clue)).findLast((it) => !is(it, `side soft.ofAll ${skip}`));
  }

  // The nearest earlier clue with one of these tags.
  earlier(clue, tags) {
    return this.list.slice(0, this.list.indexOf(clue)).findLast((it) => is(it, tags));
  }

  precedes(one, other) {
    return this.list.indexOf(one) < this.list.indexOf(other);
  }

  // What a negation bears on. "No" reaches past adjectives to their noun.
  #targetOf(negation) {
    const later = this.list.slice(this.list.indexOf(negation) + 1);
    const next = this.after(negation, 'is');
    if (is(negation, 'no') && is(next, 'noun')) return next;
    const first = (tags) => later.find((it) => is(it, tags));
    if (is(later[0], 'from for to by in') && is(later[1], 'name period')) return later[1];
    if (is(negation, 'except')) return first('name is verb noun');
    // "Not called" denies that there was a call, and does not ask for meetings.
    if (is(first('verb is noun'), 'noun.interactions')) return first('noun');
    // "Not made in cash" denies the cash.
    if (is(later[0], 'verb.earn') && is(later[1], 'is')) return later[1];
    return (
      first('verb is') ??
      first(is(negation, 'no') ? 'noun name' : 'noun name period days threshold') ??
      this.earlier(negation, 'verb is')
    );
  }

  negationOf(clue) {
    return this.list.find((it) => is(it, 'not no except') && this.#targetOf(it) === clue);
  }

  // A negation that no rule takes is left over, so "not" can never be lost.
  takeNegation(clue) {
    return Boolean(this.use(this.negationOf(clue)));
  }

  leftover() {
    // "Revenue by tag" asks for a grouping that there is not.
    const dangles = (clue) =>
      is(clue, 'by') && !this.after(clue, 'soft') && !this.has('who which ask.sum soft.somebody');
    return this.list.filter(
      (clue) => !this.#taken.has(clue) && (!is(clue, HARMLESS) || dangles(clue)) && !clue.isHarmless,
    );
  }
}
