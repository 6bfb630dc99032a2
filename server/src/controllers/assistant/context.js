import { areaOf } from '#domain/documents.js';
import { areasOf } from '#server/assistant/query/plan.js';
import { SUBJECTS } from '#server/assistant/query/subjects/index.js';

const refTo = ({ id, name, area, partyKind }) => ({ kind: 'client', id, name, area, partyKind, excluded: false });

// An answer that is no query still has a client or a period for the next question to lean on.
const setting = (client, period) => [
  { refs: client ? [refTo(client)] : [], periods: period ? [period] : [], states: [], notStates: [], thresholds: [] },
];

function afterQuery({ plans, joined, varies }, { result, subjectParty }) {
  const [plan] = plans;
  const [{ documentType: type, lists, areas, words }, rows] = [SUBJECTS[plan.subject], result.rows];
  const only = plans.length === 1 && rows.length === 1 ? rows[0] : {};
  const partyKind = words.side === 'purchases' ? 'supplier' : 'customer';
  const party =
    (plan.groupBy ?? lists) === 'client' && only.type === 'client'
      ? { id: only.id, name: only.label, area: 'crm' }
      : subjectParty;
  return {
    // A share goes on as its part.
    ...(joined === 'share' ? { plans: [plan] } : { plans, joined, varies }),
    party: party && refTo({ area: areas[0], partyKind, ...party }),
    document: type && only.type === 'document' ? { tag: 'document', type, id: only.id, typed: only.label } : undefined,
  };
}

// What the next question may lean on. A question that was not understood leaves the earlier context standing.
export function contextAfter(meaning, answer, { choice: _choice, ...earlier } = {}) {
  if (answer.kind === 'choice') return { ...earlier, choice: meaning.name && { clues: meaning.clues } };
  if (answer.kind === 'unclear') return earlier;
  if (answer.kind !== 'answer' || !answer.result) return {};
  if (meaning.intent === 'query') return afterQuery(meaning, answer);
  if (meaning.intent === 'brief') return { plans: setting(meaning.client) };
  if (meaning.intent === 'overview') return { plans: setting(undefined, answer.period) };
  if (meaning.intent !== 'document') return {};
  const { document } = meaning;
  const party = refTo({ ...answer.subjectParty, area: areaOf(document) });
  return { document, party, plans: earlier.document?.id === document.id && document.id ? earlier.plans : setting() };
}

// A context holds names, so it is withheld with the areas that they came from.
export const areasIn = ({ plans = [], party, choice }) => [
  ...plans.flatMap((plan) => (plan.subject ? areasOf(plan) : plan.refs.map(({ area }) => area))),
  ...(party ? [party.area] : []),
  ...(choice?.clues ?? []).flatMap((clue) => clue.matches ?? clue.match ?? []).map(({ area }) => area),
];
