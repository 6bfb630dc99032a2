import { inCurrency, mentionOf, nameFinder } from '../query/directories.js';
import { flawOf, planOf } from '../query/plan.js';
import { SUBJECTS } from '../query/subjects/index.js';
import { fold } from '#domain/text.js';
import { recordsNamed } from './names.js';

import { is } from './clues.js';
import { readQuestion } from './read.js';

const CLIENT_FIELDS = 'contact people terms owner added email phone address taxNumber'.split(' ');
const DOCUMENT_FIGURES = ['balance', 'paidAmount', 'taxTotal', 'subtotal'];

// Names the part of a plan that cannot be run.
export class UnsoundPlan extends Error {}

// Only the user can say which of several records is meant.
export class NeedsChoice extends Error {
  constructor(typed, matches) {
    super(typed);
    Object.assign(this, { typed, matches });
  }
}

async function matchOf(ctx, { kind, id, name }, chosenIds) {
  const typed = id || name || '';
  if (kind === 'currency') return inCurrency(typed.toUpperCase());
  if (kind === 'tag') return { id: fold(typed), name: typed, area: 'crm' };
  if (['place', 'wording', 'costs', 'tax'].includes(kind)) return typed && mentionOf(ctx, kind, typed);
  const found = id ? [await nameFinder(ctx).withId(id)] : await recordsNamed(ctx, typed);
  const matches = found.filter((match) => match?.kind === (kind === 'manager' ? 'employee' : kind));
  const chosen = matches.find((match) => chosenIds.includes(match.id));
  if (!chosen && (matches.length > 1 || matches[0]?.isAmongMany)) throw new NeedsChoice(typed, matches);
  return chosen ?? matches[0];
}

async function refsOf(ctx, { refs = [] }, chosenIds) {
  const resolved = [];
  for (const ref of refs) {
    const match = await matchOf(ctx, ref, chosenIds);
    if (!match) throw new UnsoundPlan('refs');
    const { id, name, area, partyKind } = match;
    resolved.push({ kind: ref.kind, id, name, area, partyKind, excluded: Boolean(ref.excluded) });
  }
  return resolved;
}

async function checkedPlan(ctx, { beside: _beside, joined: _joined, ...given }, chosenIds) {
  if (!Object.hasOwn(SUBJECTS, given.subject)) throw new UnsoundPlan('subject');
  const subject = SUBJECTS[given.subject];
  const [usualDate] = Object.keys(subject.dates);
  const plan = planOf({
    ...given,
    measure: given.measure || undefined,
    countEach: given.countEach ?? (given.ask === 'count' && !given.countsGroups),
    refs: await refsOf(ctx, given, chosenIds),
    periods: (given.periods ?? [])
      .filter((it) => it.from || it.to)
      .map((it) => ({ ...it, date: it.date || usualDate })),
    also: given.also && (await checkedPlan(ctx, given.also, chosenIds)),
  });
  const countsAFigure = subject.isFigure && !plan.groupBy && plan.ask === 'count' && 'ask';
  const flaw = flawOf(plan) || countsAFigure;
  if (flaw) throw new UnsoundPlan(flaw);
  return plan;
}

const differIn = (plans, part) => new Set(plans.map((plan) => JSON.stringify(plan[part]))).size > 1;

function variesOf(plans) {
  if (differIn(plans, 'subject')) return 'topic';
  if (differIn(plans, 'refs')) return 'name';
  return differIn(plans, 'periods') && plans.every((plan) => plan.periods.length) ? 'period' : 'state';
}

// The meaning of a plan that was sent, as if the planner had made it. Its names are looked up as the asking user.
export async function meaningOfPlan(ctx, given, chosenIds = []) {
  const { subject, beside = [], joined = 'listed' } = given;
  if (subject === 'attention') return { intent: subject };
  if (subject === 'overview') return { intent: subject, period: given.periods?.find((it) => it.from && it.to) };
  if (subject === 'guide') return { intent: subject, question: given.search ?? '' };
  if (subject === 'document') {
    const [[document]] = await readQuestion(ctx, given.search ?? '');
    if (!is(document, 'document')) throw new UnsoundPlan('search');
    return { intent: subject, document, figure: DOCUMENT_FIGURES.find((it) => it === given.measure) ?? 'total' };
  }
  if (subject === 'brief') {
    const [client] = await refsOf(ctx, given, chosenIds);
    if (client?.kind !== 'client') throw new UnsoundPlan('refs');
    return { intent: subject, client, field: CLIENT_FIELDS.find((it) => it === given.measure) };
  }
  const plans = [];
  for (const each of [given, ...beside]) plans.push(await checkedPlan(ctx, each, chosenIds));
  if (joined === 'share' && plans.length !== 2) throw new UnsoundPlan('beside');
  return { intent: 'query', plans, joined, varies: variesOf(plans) };
}
