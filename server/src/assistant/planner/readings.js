import { isSamePlan } from './candidates.js';

export const agree = (one, other) => one.plans?.every((it, at) => other.plans?.[at] && isSamePlan(it, other.plans[at]));
const nearOf = (reading) => (reading.plans ? [reading] : (reading.near ?? []));

export function offering(chosen, ...others) {
  const near = others.filter((it) => !agree(chosen, it)).flatMap(chosen.plans ? (it) => (it.plans ? it : []) : nearOf);
  return { ...chosen, near: [...(chosen.plans ? [] : nearOf(chosen)), ...near] };
}

export const torn = (list, ...readings) => ({ leftover: list, isTorn: true, near: readings.flatMap(nearOf) });

export const isUnderstood = (meaning) => meaning.intent !== 'unclear';
