import { areasOf, mayViewAll } from '../query/plan.js';
import { writtenPlan } from '../query/schema.js';
import { areaOf } from '#domain/documents.js';
import { whole } from '../query/calendar.js';
import { labelOfPlan, periodName, say } from './reading.js';

const MOST_READINGS = 3;

function offerOf(ctx, meaning) {
  if (meaning.plans) {
    const label = meaning.plans.map((plan) => labelOfPlan(ctx, plan)).join(' | ');
    return { label, plan: writtenPlan(meaning), areas: meaning.plans.flatMap(areasOf) };
  }
  if (meaning.intent === 'attention')
    return { label: say(ctx, 'ask.attention'), plan: { subject: 'attention' }, areas: [] };
  if (meaning.intent === 'overview') {
    const { from, to } = meaning.period ?? whole(ctx.today, 'month');
    return {
      label: say(ctx, 'briefOn', { name: periodName(ctx, { from, to }) }),
      plan: { subject: 'overview', periods: [{ from, to }] },
      areas: [],
    };
  }
  if (meaning.intent === 'document' && meaning.document.start >= 0) {
    const { typed } = meaning.document;
    return {
      label: say(ctx, 'briefOn', { name: typed }),
      plan: { subject: 'document', search: typed, measure: meaning.figure },
      areas: [areaOf(meaning.document)],
    };
  }
  if (meaning.intent !== 'brief') return undefined;
  const { id, name, area } = meaning.client;
  const plan = { subject: 'brief', refs: [{ kind: 'client', id }], measure: meaning.field };
  return { label: say(ctx, 'briefOn', { name }), plan, areas: [meaning.field ? 'crm' : area] };
}

// The nearest other ways to read a question that the role may ask, each one tap from its answer.
export function nearReadings(ctx, { near = [] }, most = MOST_READINGS) {
  const offers = near.map((it) => offerOf(ctx, it)).filter((it) => it && mayViewAll(ctx, it.areas));
  const shown = offers.filter((it, at) => offers.findIndex(({ label }) => label === it.label) === at).slice(0, most);
  return { suggestions: shown.map(({ label, plan }) => ({ label, plan })), areas: shown.flatMap((it) => it.areas) };
}
