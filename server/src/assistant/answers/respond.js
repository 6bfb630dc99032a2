import { areaOf } from '#domain/documents.js';
import { is } from '../planner/clues.js';
import { DIRECTORIES, mayView } from '../query/directories.js';
import { areasOf, mayViewAll } from '../query/plan.js';
import { writtenPlan } from '../query/schema.js';
import { SUBJECTS } from '../query/subjects/index.js';
import { answerDocument } from './document.js';
import { answerOrder } from './forms.js';
import { answerFromGuide } from './guide.js';
import { answerAttention, answerBrief, answerOverview } from './overviews.js';
import { answerPlans } from './queries.js';
import { labelOfPlan, periodName, say } from './reading.js';
import { nearReadings } from './readings.js';
import { suggestionsFor } from './suggestions.js';

const MOST_CHOICES = 8;
const MOST_WORDS_QUOTED = 4;

const withoutData = (ctx, kind, headline, subject) => ({
  kind,
  headline,
  examples: suggestionsFor(ctx, 3, subject),
  result: null,
});

// It is the same whatever the workspace holds, and whether or not a name in the question exists.
const refusal = (ctx) => withoutData(ctx, 'refused', say(ctx, 'refused'));

export function choice(ctx, typed, matches, isDescribed) {
  const shown = matches.toSorted((a, b) => a.name.localeCompare(b.name)).slice(0, MOST_CHOICES);
  const isCut = matches.length > shown.length || matches.some((match) => match.isAmongMany);
  const names = shown.map(({ name }) => name).join(', ');
  const opens = ({ kind }) => DIRECTORIES[kind]?.link && mayView(ctx, DIRECTORIES[kind].area);
  return {
    kind: 'choice',
    headline: [say(ctx, isDescribed ? 'chooseDescribed' : 'choose', { typed }), isCut && say(ctx, 'chooseMore')]
      .filter(Boolean)
      .join(' '),
    summary: `${names}.`,
    choices: shown.map(({ id, name, detail }) => ({ id, label: name, detail })),
    links: shown.filter(opens).map(({ kind, id, name }) => ({ type: DIRECTORIES[kind].link, id, label: name })),
    areas: shown.map(({ area }) => area),
    result: null,
  };
}

function notUnderstood(ctx, meaning, question) {
  const { leftover, partial, isTorn } = meaning;
  const near = nearReadings(ctx, meaning);
  const offering = (key, values) => ({ kind: 'unclear', headline: say(ctx, key, values), ...near, result: null });
  if (isTorn && near.suggestions.length) return offering('near.torn');
  const unknown = leftover.filter((clue) => is(clue, 'unknown beyond outlay typed'));
  const words = [...new Set((unknown.length ? unknown : leftover).map(({ typed }) => typed))].slice(
    0,
    MOST_WORDS_QUOTED,
  );
  const isQuotable = words.length > 0 && words.every((word) => question.includes(word)) && (partial || unknown.length);
  const quoted = words.map((word) => say(ctx, 'quoted', { word })).join(', ');
  const isName = unknown.length > 0 && unknown.every((clue) => clue.isProper && is(clue, 'unknown'));
  if (near.suggestions.length)
    return offering(isQuotable ? `near.${isName ? 'name' : 'words'}` : 'near.all', { words: quoted });
  const key = isQuotable ? `unclear.${isName ? 'name' : 'words'}` : 'unclear.all';
  return withoutData(ctx, 'unclear', say(ctx, key, { words: quoted }), partial?.subject);
}

// The areas that a question is about, as far as it was understood.
export function areasAskedAbout(meaning) {
  const { intent, plans, document, pending, field, client, near } = meaning;
  const partial = meaning.partial ?? near?.[0]?.plans?.[0];
  if (pending) return areasAskedAbout(pending);
  if (intent === 'document') return [areaOf(document)];
  if (intent === 'brief') return [field ? 'crm' : client.area];
  if (plans) return plans.flatMap(areasOf);
  return partial ? SUBJECTS[partial.subject].areas : [];
}

const ANSWERS = {
  async query(ctx, meaning) {
    return { ...(await answerPlans(ctx, meaning)), plan: writtenPlan(meaning), ...nearReadings(ctx, meaning, 1) };
  },
  guide: answerFromGuide,
  document: answerDocument,
  async brief(ctx, meaning) {
    const [answer, { suggestions, areas }] = [await answerBrief(ctx, meaning), nearReadings(ctx, meaning, 1)];
    return { ...answer, suggestions, areas: [...(answer.areas ?? []), ...areas] };
  },
  attention: answerAttention,
  overview: async (ctx, meaning) => (await answerOverview(ctx, meaning)) ?? refusal(ctx),
  write: async (...request) => ({ kind: 'order', ...(await answerOrder(...request)) }),
  compose: (ctx) => withoutData(ctx, 'unclear', say(ctx, 'needsModel'), 'invoices'),
  choose: (ctx, meaning) => ({
    ...choice(ctx, meaning.name.typed, meaning.matches, meaning.name.isDescribed),
    suggestions: nearReadings(ctx, meaning, MOST_CHOICES).suggestions,
  }),
  help: (ctx) => ({ ...withoutData(ctx, 'help', say(ctx, 'help')), examples: suggestionsFor(ctx, 6) }),
  refused: refusal,
  unclear: notUnderstood,
};

// What stands in the history for a plan that was run without a question.
export function questionFor(ctx, { plans, client, document, period, question }) {
  if (plans) return plans.map((plan) => labelOfPlan(ctx, plan)).join(' | ');
  if (client || document) return say(ctx, 'briefOn', { name: client?.name ?? document.typed });
  return question || (period ? periodName(ctx, period) : say(ctx, 'ask.attention'));
}

// The answer to what the planner made of a question, with the areas that it draws on.
export async function respond(ctx, meaning, question) {
  const asked = areasAskedAbout(meaning);
  if (!mayViewAll(ctx, asked)) return { ...refusal(ctx), areas: [] };
  const answer = await ANSWERS[meaning.intent](ctx, meaning, question);
  const reading = meaning.aside
    ? [...(answer.reading ?? []), say(ctx, 'aside', { text: meaning.aside })]
    : answer.reading;
  return { kind: 'answer', ...answer, reading, areas: [...(answer.result ? asked : []), ...(answer.areas ?? [])] };
}
