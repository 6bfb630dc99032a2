import { COSTS, JOINERS } from '../vocabulary/trades.js';
import { has, is } from './clues.js';
import { cluesOf } from './lexicon.js';
import { claim, wordsOf } from './tokens.js';

// "What did we charge for travel?" is about lines of invoices.
export const isOfSales = (clues) =>
  (has(clues, 'noun.revenue noun.proposals verb.sell verb.earn verb.quote verb.invoice side.sales') ||
    (has(clues, 'we') && has(clues, 'of.price'))) &&
  !has(clues, 'side.purchases noun.expenses noun.suppliers verb.spend versus share');

// A category's whole name holds words that mean something else alone: "Tools and equipment", "Bank and payment fees".
export async function claimCategories({ tokens, finder }) {
  const fits = (word, token) => word === token?.word || (JOINERS.has(word) && JOINERS.has(token?.word));
  for (const match of await finder.categories()) {
    const words = wordsOf(match.name);
    const first = tokens.findIndex((_, at) => words.every((word, step) => fits(word, tokens[at + step])));
    if (first >= 0 && words.length > 1) claim(tokens, { first, last: first + words.length - 1, matches: [match] });
  }
}

// A strange word may be a word of a category's name, or another word for a usual one: "rent", "ads", "Werbekosten".
// Where no bill has that category, it is left to be looked for in the wording of lines.
export async function claimCosts({ tokens, lexicon, finder }) {
  const clues = cluesOf(lexicon, tokens);
  const categories = isOfSales(clues) ? [] : await finder.categories();
  const holds = ({ name }, at) =>
    wordsOf(name).some((it) => it.length > 3 && [it, `${it}s`].includes(tokens[at]?.word));
  for (const { first } of clues.filter((it) => is(it, 'unknown outlay') && it.first === it.last)) {
    const [match, other] = categories.filter((it) => holds(it, first) || COSTS[it.id]?.test(tokens[first].word));
    if (!match || other || tokens[first].name) continue;
    if (!((await finder.isInUse(match)) ?? !has(clues, 'noun'))) continue;
    // "Phone and software", "bank fees"
    const reach = (step) => {
      const at = first + (JOINERS.has(tokens[first + step]?.word) ? 2 * step : step);
      return holds(match, at) && !tokens[at].name ? at : first;
    };
    claim(tokens, { first: reach(-1), last: reach(1), matches: [match] });
  }
}
