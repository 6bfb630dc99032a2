import { areaOf, INVOICE_TYPE_OF_SIDE, sideOf } from '#domain/documents.js';
import { areasOf } from '#server/assistant/query/plan.js';
import { SUBJECTS } from '#server/assistant/query/subjects/index.js';
import { writtenPlan } from '#server/assistant/query/schema.js';

// As many as "the third one" can name.
const PLACES = 3;

const refTo = ({ id, name, area, partyKind }) => ({ kind: 'client', id, name, area, partyKind, excluded: false });

// An answer that is no query still has a client or a period for the next question to lean on.
const setting = (client, period) => [
  { refs: client ? [refTo(client)] : [], periods: period ? [period] : [], states: [], notStates: [], thresholds: [] },
];

// What "they" or "it" would stand for, if this row were meant.
function meantBy(plan, { type, id, label }, owner) {
  const { documentType, areas, words } = SUBJECTS[plan.subject];
  const party = type === 'client' ? { id, name: label, area: 'crm' } : owner;
  // A payment's or a line's invoice is meant only when a question says "invoice".
  const documentOf = { type: documentType ?? INVOICE_TYPE_OF_SIDE[words.side], isBehind: !documentType };
  return {
    party:
      party && refTo({ area: areas[0], partyKind: words.side === 'purchases' ? 'supplier' : 'customer', ...party }),
    item: type === 'item' && plan.limit ? { kind: 'item', id, name: label, area: 'inventory' } : undefined,
    document: type === 'document' && documentOf.type ? { tag: 'document', id, typed: label, ...documentOf } : undefined,
  };
}

function afterQuery({ plans, joined, varies }, { result: { rows }, subjectParty }) {
  const [plan] = plans;
  const isOne = plans.length === 1 && rows.length === 1;
  return {
    // A share goes on as its part.
    ...(joined === 'share' ? { plans: [plan] } : { plans, joined, varies }),
    ...(isOne && meantBy(plan, rows[0], subjectParty)),
    listed: plans.length === 1 && rows.length > 1 ? rows.slice(0, PLACES).map((row) => meantBy(plan, row)) : undefined,
  };
}

// The first reading that was offered, which the role may therefore view.
function likeliestOf({ near = [] }, { suggestions: [first] = [] }) {
  const offered =
    first && near.find((it) => it.plans && JSON.stringify(writtenPlan(it)) === JSON.stringify(first.plan));
  return offered && { plans: offered.plans.slice(0, 1) };
}

// What the next question may lean on. After one that was not understood, that only yields readings to offer.
export function contextAfter(
  meaning,
  answer,
  { choice: _choice, isUnanswered: _was, isRefused: _refused, ...earlier } = {},
) {
  if (answer.kind === 'choice')
    return { ...earlier, isUnanswered: true, choice: meaning.name && { clues: meaning.clues } };
  if (answer.kind === 'unclear') return { ...(likeliestOf(meaning, answer) ?? earlier), isUnanswered: true };
  if (answer.kind === 'refused') return { isRefused: true };
  if (answer.kind === 'help') return earlier;
  if (answer.kind !== 'answer' || !answer.result) return {};
  if (meaning.intent === 'query') return afterQuery(meaning, answer);
  if (meaning.intent === 'brief') return { plans: setting(meaning.client), field: meaning.field };
  if (meaning.intent === 'overview') return { plans: setting(undefined, answer.period) };
  if (meaning.intent !== 'document') return {};
  const { document } = meaning;
  const partyKind = sideOf(document) === 'purchases' ? 'supplier' : 'customer';
  const party = refTo({ ...answer.subjectParty, partyKind, area: areaOf(document) });
  return { document, party, plans: earlier.document?.id === document.id && document.id ? earlier.plans : setting() };
}

// A context holds names, so it is withheld with the areas that they came from.
export const areasIn = ({ plans = [], party, item, listed = [], choice }) => [
  ...plans.flatMap((plan) => (plan.subject ? areasOf(plan) : plan.refs.map(({ area }) => area))),
  ...[party, item, listed[0]?.party, listed[0]?.item].flatMap((it) => (it ? [it.area] : [])),
  ...(choice?.clues ?? []).flatMap((clue) => clue.matches ?? clue.match ?? []).map(({ area }) => area),
];
