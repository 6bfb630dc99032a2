import { SUBJECTS } from '../query/subjects/index.js';
import { FIGURE_NOUNS, has, is } from './clues.js';
import { OURS, PARTIES } from './pronouns.js';
import { agree, offering, torn } from './readings.js';

const WITH_SOMEBODY = 'verb.buy verb.sell verb.invoice verb.quote verb.pay verb.owe verb.contact';

export const saysTotal = (list) => list.some((it) => /\btotal|gesamt|overall|altogether|all told/i.test(it.typed));

// Whether a question that is whole by itself is still about the last client: true, false, or undefined for either.
function keepsClient(list, [alone], { isRelated, isOfThose, isAfterBrief, isLedIn, partyKind }) {
  if (has(list, `${PARTIES} soft.everyone`) || saysTotal(list)) return false;
  if (has(list, 'soft.orThey ask.average')) return undefined;
  // "When did we last speak?" leaves out to whom.
  if (has(list, OURS) && has(list, 'rank.newest') && has(list, 'verb') && !has(list, 'name period'))
    return has(list, 'verb.contact') || undefined;
  // "What did we buy?" may leave out from whom.
  const { side } = SUBJECTS[alone.subject].words;
  const isOfTheirSide = isAfterBrief ? (side === 'purchases') === (partyKind === 'supplier') : isRelated;
  const lacksObject = has(list, 'we') && has(list, WITH_SOMEBODY) && !has(list, 'name period noun rank');
  if (has(list, OURS)) return lacksObject && isOfTheirSide && undefined;
  // "And the open quotes?" goes on about them. With a period or a tally of its own, it may not.
  if (isLedIn && !alone.groupBy && !list[0].isOfHaving) return !has(list, 'period ask.count') || undefined;
  if (!isRelated && !isOfThose) return false;
  if (has(list, 'period') && has(list, FIGURE_NOUNS) && !isAfterBrief) return false;
  if (alone.groupBy || has(list, `period ${FIGURE_NOUNS}`)) return undefined;
  return isOfThose || !list.some((it) => is(it, 'noun') && !it.singular) || undefined;
}

// Likewise for the last period.
function keepsPeriod(list, [alone], { isRelated, isSentence, isLedIn }) {
  const { isFigure } = SUBJECTS[alone.subject];
  if (SUBJECTS[alone.subject].lists && !has(list, 'is.new')) return false;
  if (has(list, 'name') && saysTotal(list)) return undefined;
  if (has(list, 'tense.past soft.among')) return isRelated || isFigure || undefined;
  // "Who paid the most?" breaks down the figure that was just given.
  if (isFigure && isRelated && has(list, 'rank') && has(list, 'verb') && !has(list, `${OURS} name`)) return true;
  if (isLedIn && !has(list, 'is.new'))
    return isFigure ? isRelated || !has(list, 'rank') || undefined : isRelated && undefined;
  if (has(list, 'rank ask.average is.new')) return has(list, OURS) ? false : undefined;
  if (!isFigure && !has(list, 'of.tax')) return false;
  // "What is our revenue?" and "how much has Harbour paid?" speak of the present.
  return isSentence && has(list, `name ${OURS} verb.owe`) && !has(list, 'verb.spend verb.earn verb.invoice of.tax')
    ? undefined
    : true;
}

// What the words do not settle is asked, and never guessed.
export function asWhole(list, { alone, within }, facts) {
  const [moved, timed, named] = [
    within(facts.isWhole ? {} : undefined),
    within({ names: false }),
    within({ period: false }),
  ];
  const differs = (reading) => Boolean(reading.plans) && !agree(reading, alone);
  if (!differs(moved)) return alone;
  const client = differs(named) && keepsClient(list, alone.plans, facts);
  if (client) return offering(moved, alone);
  const period = differs(timed) && keepsPeriod(list, alone.plans, facts);
  if (client === undefined || period === undefined || (period && differs(named)))
    return torn(list, ...(differs(named) ? [moved] : []), timed, alone);
  return period ? offering(timed, alone) : offering(alone, differs(named) ? moved : timed);
}
