import { saysTotal } from './carryOver.js';
import { has, is, without } from './clues.js';
import { LEADS_IN } from './fragments.js';
import { intentOf } from './intents.js';
import { clientIn, nameClue } from './pronouns.js';

const SETTLING = 'verb.pay is.accepted is.declined is.viewed is.handled';

// After one document, "when is it due?" and "what's the balance?" are about it.
export function aboutLastDocument(clues, setting) {
  const { document, plans: [last] = [] } = setting.earlier;
  const [number, ...more] = without(clues, LEADS_IN);
  if (document && !last.subject && is(number, 'number') && more.length === 0 && Number.isInteger(number.value))
    return intentOf([{ ...number, tag: 'document', type: document.type, serial: number.value }], setting);
  if (!document || clues.length === 0 || (document.isBehind && !has(clues, 'noun.invoices'))) return undefined;
  const isOwn = clues.some(
    (it) => is(it, 'name document rank period ask.count ask.average of.credit') || (is(it, 'noun') && !it.singular),
  );
  // A list that happens to hold one document is still narrowed as a list.
  const isSingledOut = !last.subject || last.limit === 1;
  // In German and French an invoice is a "she".
  const isShe =
    !last.subject &&
    has(clues, 'they') &&
    has(clues, 'tense.past') &&
    has(clues, 'ask.sum') &&
    !has(clues, 'noun verb is of');
  const asksIfPaid =
    has(clues, SETTLING) &&
    clues.every((it) => is(it, `${SETTLING} yesNo tense and soft when us ${has(clues, 'when') ? '' : 'they'}`));
  const leans =
    isShe || has(clues, 'soft.it that those')
      ? (isSingledOut || !has(clues, has(clues, 'those') ? 'is verb' : 'is')) &&
        !(last.subject && has(clues, 'those') && !has(clues, 'is verb'))
      : isSingledOut &&
        (asksIfPaid || !has(clues, `we us our they is.overdue follow and ${last.subject ? 'noun verb' : ''}`));
  const isOfOthers = has(clues, 'they') && has(clues, 'those');
  const isOfAll = has(clues, 'is.unpaid') && (has(clues, 'side.purchases') || saysTotal(clues));
  return leans && !isOwn && !isOfOthers && !isOfAll && intentOf([document, ...clues], setting);
}

// "What's their phone number?" is about the client of the last answer.
export function aboutLastClient(clues, setting) {
  const match = clientIn(setting.earlier);
  const isBare =
    clues.every((it) => !is(it, 'noun') || it.singular) &&
    (setting.earlier.field || !has(clues, 'ask which rank when'));
  const leans =
    (has(clues, 'they those field') || (isBare && has(clues, 'is.email'))) &&
    has(clues, 'field brief is.email where do') &&
    !has(clues, 'name');
  const own = clues.filter((it) => !is(it, 'they those'));
  return match && leans && intentOf([...own, nameClue(match)], setting);
}

// "Send them a reminder" and "they just paid it" are about the client or the document of the last answer.
export function withLastRecord(clues, earlier) {
  const match = clientIn(earlier);
  if (!earlier || has(clues, 'name.client document') || !has(clues, 'they those that soft.it')) return clues;
  const isOfDocument = earlier.document && !earlier.document.isBehind && !has(clues, 'they do.create name.item');
  if (isOfDocument) return [earlier.document, ...clues];
  return match ? [nameClue(match), ...clues] : clues;
}
