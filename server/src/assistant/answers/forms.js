import { areaOf, INVOICE_TYPE_OF_SIDE } from '#domain/documents.js';
import { Clues, is, nameOf } from '../planner/clues.js';
import { sideOf } from '../planner/sides.js';
import { documentNumbered } from './document.js';
import { linesOrdered, minorOf, numbersIn, typedFrom, withAmounts } from './orderLines.js';
import { say } from './reading.js';

const FORMS = {
  'noun.items': ['inventory', '/items/new'],
  'noun.tickets': ['helpdesk', '/tickets/new'],
  'noun.employees': ['hr', '/employees/new'],
  'noun.inquiries': ['crm', '/inquiries/new'],
};

const withQuery = (path, values) => `${path}?${new URLSearchParams(Object.entries(values).filter(([, it]) => it))}`;

function documentForm(ctx, clues, question, party) {
  const isPurchase = clues.has('side.purchases') || party?.partyKind === 'supplier';
  const isProposal = clues.has('noun.proposals verb.quote');
  const type = isProposal ? 'proposal' : INVOICE_TYPE_OF_SIDE[isPurchase ? 'purchases' : 'sales'];
  // A stranger's name is no wording for a line.
  const stranger = !clues.has('name.client') && clues.after(clues.find('for to'));
  const lines = linesOrdered(
    ctx,
    clues.list.filter((it) => it !== stranger || !is(it, 'unknown')),
    question,
  );
  const [{ itemId, qty, ...plain } = {}] = lines;
  const values = lines.length > 1 || itemId || qty ? { lines: JSON.stringify(lines) } : plain;
  return [areaOf({ type }), withQuery('/documents/new', { type, partyId: party?.id, ...values })];
}

// What a payment and an expense have in common: how much, and on which day.
function moneyIn(ctx, clues) {
  const [number, other] = numbersIn(clues.list);
  const day = clues.all('period').find(({ value }) => value.unit === 'day');
  return { amount: number && !other && minorOf(ctx, number), date: day?.value.from };
}

function paymentForm(ctx, clues, party) {
  const side = sideOf(clues);
  const method = nameOf(clues.find('is.cash is.bank is.cheque is.card')) ?? (clues.has('soft.cash') && 'cash');
  const href = withQuery('/payments/new', { side, partyId: party?.id, ...moneyIn(ctx, clues), method });
  return [areaOf({ type: INVOICE_TYPE_OF_SIDE[side] }), href, 'edit'];
}

function expenseForm(ctx, clues, question) {
  const [{ description } = {}] = linesOrdered(
    ctx,
    clues.list.filter((it) => !is(it, 'number')),
    question,
  );
  return [
    'purchases',
    withQuery('/expenses/new', {
      ...moneyIn(ctx, clues),
      description: description?.replace(/\s+((for|für|por|pour) )?\S*\d.*$/, ''),
    }),
  ];
}

function clientForm(clues, question) {
  const noun = clues.find('noun.clients noun.suppliers');
  const first =
    clues.list.find((clue) => clue.start > noun.start && !is(clue, 'soft is.call noun.interactions for')) ??
    clues.find('unknown name');
  return [
    'crm',
    withQuery('/clients/new', {
      name: first && typedFrom(question, first.start),
      kind: is(noun, 'noun.suppliers') && 'supplier',
    }),
  ];
}

function formFor(ctx, clues, question, party, creates) {
  const noun = clues.find('noun');
  const hasAmount = numbersIn(clues.list).length > 0;
  const hasParty = clues.has('name.client') || clues.list.some((it) => it.matches);
  const spends =
    clues.has('verb.spend verb.buy noun.expenses name.costs') ||
    (clues.has('soft.orFigure') && clues.has('side.purchases'));
  if (hasAmount && !hasParty && (spends || (clues.has('verb.pay') && sideOf(clues) === 'purchases')))
    return expenseForm(ctx, clues, question);
  if (clues.has('verb.pay verb.collect verb.get noun.payments') && (hasAmount || creates))
    return paymentForm(ctx, clues, party);
  if (!creates) return undefined;
  if (hasAmount && clues.has('verb.invoice verb.sell verb.quote verb.buy'))
    return documentForm(ctx, clues, question, party);
  if (is(noun, 'noun.clients noun.suppliers')) return clientForm(clues, question);
  if (is(noun, 'noun.invoices noun.proposals')) return documentForm(ctx, clues, question, party);
  return FORMS[noun?.tag];
}

// The assistant changes nothing. It offers the screen on which the user can, if the role allows.
export async function answerOrder(ctx, { clues: list, creates }, question) {
  const clues = new Clues(withAmounts(list));
  const party = clues.find('name.client')?.match;
  const wanted = clues.find('document');
  const document = wanted && ctx.can(areaOf(wanted)) && (await documentNumbered(ctx, wanted));
  const [area, href, action = 'create'] = (!wanted && formFor(ctx, clues, question, party, creates)) || [];
  const offer = (key, link, areas) => ({
    headline: `${say(ctx, 'neverWrites')} ${say(ctx, key)}`,
    action: link,
    areas,
    result: null,
  });
  const open = (name, path) => ({ label: say(ctx, 'open', { name }), href: path });

  if (document) return offer('offer.record', open(document.number, `/documents/${document.id}`), [areaOf(document)]);
  if (area && !ctx.can(area, action)) return offer('offer.notAllowed');
  if (area)
    return offer(
      'offer.form',
      { label: say(ctx, 'openForm'), href },
      list.flatMap(({ match }) => (match ? [match.area] : [])),
    );
  if (party && ctx.can('crm')) return offer('offer.record', open(party.name, `/clients/${party.id}`), ['crm']);
  return offer('offer.none');
}
