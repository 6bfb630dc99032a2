import Big from 'big.js';
import { areaOf, INVOICE_TYPE_OF_SIDE } from '#domain/documents.js';
import { LIMITS } from '#domain/limits.js';
import { fromMajorText } from '#domain/money.js';
import { Clues, is } from '../planner/clues.js';

import { documentNumbered } from './document.js';
import { say } from './reading.js';

const FORMS = {
  'noun.items': ['inventory', '/items/new'],
  'noun.tickets': ['helpdesk', '/tickets/new'],
  'noun.employees': ['hr', '/employees/new'],
  'noun.inquiries': ['crm', '/inquiries/new'],
};

const withQuery = (path, values) => `${path}?${new URLSearchParams(Object.entries(values).filter(([, it]) => it))}`;

// What is typed from one clue up to the next that belongs to another field.
function textFrom(question, first, stops) {
  const end = stops.find((clue) => clue?.start > first.start)?.start;
  return question
    .slice(first.start, end)
    .replace(/\s+\p{L}{1,4}\s+$/u, '')
    .replace(/^["“'\s]+|["”'.,!?\s]+$/g, '')
    .slice(0, LIMITS.name);
}

function documentForm(ctx, clues, question, party) {
  const isPurchase = clues.has('side.purchases') || clues.find('name.client')?.match.partyKind === 'supplier';
  const type = clues.has('noun.proposals') ? 'proposal' : INVOICE_TYPE_OF_SIDE[isPurchase ? 'purchases' : 'sales'];
  const [name, numbers] = [clues.find('name.client'), clues.all('number year').filter((it) => !it.isHarmless)];
  const price =
    numbers.find((it) => it.isMoney) ??
    (numbers.length === 1 && !is(clues.after(numbers[0]), 'unknown name.item of.hours') ? numbers[0] : undefined);
  const fields = [name, price].filter(Boolean).sort((a, b) => a.start - b.start);
  const first = clues.list.find(
    (clue) => is(clue, 'unknown name beyond') && clue !== name && (name || clue !== clues.after(clues.find('for to'))),
  );
  const quantity = first && numbers.find((it) => it !== price && it.start < first.start);
  const amount = price && fromMajorText(Big(price.value).toFixed(), ctx.workspace.currency);
  const values = {
    type,
    partyId: party?.id,
    description: first && textFrom(question, quantity ?? first, fields),
    amount,
  };
  return [areaOf({ type }), withQuery('/documents/new', values)];
}

function clientForm(clues, question) {
  const noun = clues.find('noun.clients noun.suppliers');
  const first =
    clues.list.find((clue) => clue.start > noun.start && !is(clue, 'soft is.call noun.interactions for')) ??
    clues.find('unknown name');
  return [
    'crm',
    withQuery('/clients/new', {
      name: first && textFrom(question, first, []),
      kind: is(noun, 'noun.suppliers') && 'supplier',
    }),
  ];
}

function formFor(ctx, clues, question, party) {
  const noun = clues.find('noun');
  if (is(noun, 'noun.clients noun.suppliers')) return clientForm(clues, question);
  if (is(noun, 'noun.invoices noun.proposals')) return documentForm(ctx, clues, question, party);
  return FORMS[noun?.tag];
}

// The assistant changes nothing. It offers the screen on which the user can, if the role allows.
export async function answerOrder(ctx, { clues: list, creates, isOpen }, question) {
  const clues = new Clues(list);
  const party = isOpen ? undefined : clues.find('name.client')?.match;
  const wanted = clues.find('document');
  const document = wanted && ctx.can(areaOf(wanted)) && (await documentNumbered(ctx, wanted));
  const [area, href] = (creates && !wanted && formFor(ctx, clues, question, party)) || [];
  const offer = (key, action, areas) => ({
    headline: `${say(ctx, 'neverWrites')} ${say(ctx, key)}`,
    action,
    areas,
    result: null,
  });
  const open = (name, path) => ({ label: say(ctx, 'open', { name }), href: path });

  if (document) return offer('offer.record', open(document.number, `/documents/${document.id}`), [areaOf(document)]);
  if (area && !ctx.can(area, 'create')) return offer('offer.notAllowed');
  if (area) return offer('offer.form', { label: say(ctx, 'openForm'), href }, party && [party.area]);
  if (party && ctx.can('crm')) return offer('offer.record', open(party.name, `/clients/${party.id}`), ['crm']);
  return offer('offer.none');
}
