import { say } from '#server/assistant/answers/reading.js';
import { choice, questionFor, respond } from '#server/assistant/answers/respond.js';
import { isSuggested, suggestionsFor } from '#server/assistant/answers/suggestions.js';
import { askModel } from '#server/assistant/model/converse.js';
import { checkWords } from '#server/assistant/planner/checkWords.js';
import { meaningOfPlan, NeedsChoice, UnsoundPlan } from '#server/assistant/planner/given.js';
import { lexiconOf } from '#server/assistant/planner/lexicon.js';
import { understand } from '#server/assistant/planner/understand.js';
import { invalid } from '#server/errors.js';
import { contextAfter, areasIn } from './context.js';
import { lastExchange, presentMessage, saveMessage } from './history.js';

const SUGGESTED = 6;

checkWords();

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

async function answerToPlan(ctx, { plan, chosenIds }) {
  try {
    const meaning = await meaningOfPlan(ctx, plan, chosenIds);
    const answer = await respond(ctx, meaning);
    return { meaning, answer, question: answer.kind === 'refused' ? '…' : questionFor(ctx, meaning) };
  } catch (error) {
    if (error instanceof UnsoundPlan) throw invalid({ [`plan.${error.message}`]: 'invalid' });
    if (!(error instanceof NeedsChoice)) throw error;
    return { meaning: {}, answer: choice(ctx, error.typed, error.matches), question: error.typed };
  }
}

async function answerToQuestion(ctx, input, last) {
  const meaning = await understand(ctx, input, isSuggested(ctx, input.question) ? undefined : last?.context);
  const own = await respond(ctx, meaning, input.question);
  // Between two whole readings, the user chooses and not the model.
  const isForModel = own.kind === 'unclear' && ctx.providers.model && !meaning.isTorn && meaning.intent !== 'guide';
  return { meaning, answer: isForModel ? await askModel(ctx, input, last) : own, question: input.question };
}

export async function askAssistant(ctx, input) {
  if (!input.question && !input.plan) throw invalid({ question: 'required' });
  const last = await lastExchange(ctx);
  const asked = await (input.question ? answerToQuestion(ctx, input, last) : answerToPlan(ctx, input));
  const { areas, ...answer } = asked.answer;
  const context = contextAfter(asked.meaning, answer, last?.context);
  const message = await saveMessage(ctx, {
    question: asked.question,
    areas: distinct([...areas, ...areasIn(context)], String),
    context,
    answer: { ...published(ctx, answer), chosenIds: input.chosenIds },
  });
  return presentMessage(ctx, message, { isLatest: true });
}

// The tab asks for these as it opens, which is the moment to load the vocabulary for the question that follows.
export async function suggestQuestions(ctx) {
  await lexiconOf(ctx.language);
  return { questions: suggestionsFor(ctx, SUGGESTED) };
}
