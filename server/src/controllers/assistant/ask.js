import { say } from '#server/assistant/answers/reading.js';
import { respond } from '#server/assistant/answers/respond.js';
import { suggestionsFor } from '#server/assistant/answers/suggestions.js';
import { lastExchange, presentMessage, saveMessage } from './history.js';
import { askModel } from '#server/assistant/model/converse.js';
import { lexiconOf } from '#server/assistant/planner/lexicon.js';
import { understand } from '#server/assistant/planner/understand.js';
import { SUBJECTS } from '#server/assistant/query/subjects/index.js';

const SUGGESTED = 6;

const distinct = (list, keyOf) => list.filter((entry, at) => list.findIndex((it) => keyOf(it) === keyOf(entry)) === at);

// `text` and `links` say the whole answer to a caller who draws none of its parts.
function published(ctx, { summary, links, ...answer }) {
  const reading = answer.reading?.length > 0 && say(ctx, 'readAs', { reading: answer.reading.join(' · ') });
  const records = (links ?? answer.result?.rows ?? []).filter((row) => row.id);
  return {
    ...answer,
    text: [answer.headline, summary, reading].filter(Boolean).join(' '),
    links: distinct(records, ({ id }) => id).map(({ type, id, label }) => ({ type, id, label })),
  };
}

// What the next question may lean on. A question that was not understood leaves the earlier context standing.
function contextAfter(meaning, answer, earlier) {
  if (answer.kind === 'choice' && meaning.name) return { clues: meaning.clues, isChoice: true };
  if (meaning.intent === 'document')
    return { clues: earlier?.document?.id ? earlier.clues : [], document: meaning.document };
  if (meaning.intent === 'query') {
    const [{ documentType: type, lists }, rows = []] = [SUBJECTS[meaning.plans[0].subject], answer.result?.rows];
    const isOneDocument = type && rows.length === 1 && rows[0].type === 'document';
    const isOneParty =
      (meaning.plans[0].groupBy ?? lists) === 'client' && rows.length === 1 && rows[0].type === 'client';
    return {
      clues: meaning.clues,
      party: isOneParty ? { id: rows[0].id, name: rows[0].label } : undefined,
      document: isOneDocument ? { tag: 'document', type, id: rows[0].id, typed: rows[0].label } : undefined,
    };
  }
  if (answer.kind === 'answer' && meaning.intent === 'brief') return { clues: meaning.clues.filter((it) => it.match) };
  return (answer.kind === 'unclear' && earlier) || {};
}

export async function askAssistant(ctx, input) {
  const last = await lastExchange(ctx);
  const earlier = last?.context.clues && last.context;
  const meaning = await understand(ctx, input, earlier);
  const own = await respond(ctx, meaning, input.question);
  const isForModel = own.kind === 'unclear' && ctx.providers.model;
  const { areas, ...answer } = isForModel ? await askModel(ctx, input, last) : own;
  const context = contextAfter(meaning, answer, earlier);
  const named = (context.clues ?? []).flatMap((clue) => clue.matches ?? clue.match ?? []).map(({ area }) => area);
  const message = await saveMessage(ctx, {
    question: input.question,
    areas: distinct([...areas, ...named], String),
    context,
    answer: { ...published(ctx, answer), chosenIds: input.chosenIds },
  });
  return presentMessage(ctx, message);
}

// The tab asks for these as it opens, which is the moment to load the vocabulary for the question that follows.
export async function suggestQuestions(ctx) {
  await lexiconOf(ctx.language);
  return { questions: suggestionsFor(ctx, SUGGESTED) };
}
