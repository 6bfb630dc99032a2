import { LIMITS } from '../limits.js';
import { choice, decimal, flag, id, idList, integer, percent, rule, signedAmount, text } from '../schemas/fields.js';

// The server writes these kinds. Their figures come from another document, and are carried instead of worked out.
const CARRIED_KINDS = ['deposit', 'deduction', 'return', 'credit', 'stated'];

export const isCarried = ({ kind }) => CARRIED_KINDS.includes(kind);
export const isHeading = ({ kind }) => kind === 'heading';
export const isDeduction = ({ kind }) => kind === 'deduction';
export const hasQuantity = ({ kind }) => kind !== 'heading' && kind !== 'credit';

// An optional line of a proposal counts only once it is ticked.
export const isCounted = (line) => !isHeading(line) && (!line.optional || Boolean(line.selected));

const neededWithQuantity = (schema) =>
  schema.required().when('kind', ([kind], it) => (hasQuantity({ kind }) ? it : it.optional()));

export const quantity = () =>
  rule(decimal(-LIMITS.quantity, LIMITS.quantity), 'notZero', (qty, { parent }) => qty !== 0 || !hasQuantity(parent));

// How many units a price may be for.
export const PRICE_UNITS = [1, 10, 100, 1000];

export const taxIds = () => idList(LIMITS.lineTaxes);

const TAX = { id: 'string', name: 'string', rate: 'number', category: 'string', reason: 'string', amount: 'integer' };

// Every field of a line. `input` checks one that people type, and `blank` is its value when they don't.
// `shape` is its type in answers, which leave the `internal` ones out for clients.
const LINE_FIELDS = {
  id: { shape: 'string', input: id() },
  kind: { shape: 'string', input: choice(['item', 'heading', ...CARRIED_KINDS]), blank: 'item' },
  itemId: { shape: 'string', input: id(), blank: null, internal: true },
  description: { shape: 'string', input: text(LIMITS.description), blank: '' },
  qty: { shape: 'number', input: neededWithQuantity(quantity()), blank: 0 },
  unit: { shape: 'string', input: text(20), blank: '' },
  unitPrice: { shape: 'integer', input: neededWithQuantity(signedAmount()), blank: 0 },
  per: { shape: 'integer', input: integer(1, 1000).oneOf(PRICE_UNITS), blank: 1 },
  discount: { shape: 'number', input: percent(), blank: 0 },
  taxRate: { shape: 'number', input: percent(), blank: 0 },
  taxIds: { shape: ['string'], input: taxIds(), blank: [], internal: true },
  optional: { shape: 'boolean', input: flag(), blank: false },
  selected: { shape: 'boolean', input: flag(), blank: false },
  packageName: { shape: 'string', input: text(60), blank: '' },
  sourceLineId: { shape: 'string', input: id(), blank: null, internal: true },
  // Quantity times price, less the line's own discount: with tax where prices include it.
  lineTotal: { shape: 'integer' },
  discountShare: { shape: 'integer' },
  // Before tax, and after the line's share of the document's discount.
  amount: { shape: 'integer' },
  tax: { shape: 'integer' },
  taxes: { shape: [TAX] },
};

// { name: property } of the fields that have it.
export const lineFieldsAs = (property, isWanted = () => true) =>
  Object.fromEntries(
    Object.entries(LINE_FIELDS)
      .filter(([, field]) => property in field && isWanted(field))
      .map(([name, field]) => [name, field[property]]),
  );

export const BLANK_LINE = lineFieldsAs('blank');

// What was typed on a line, without its id and its figures.
export const typedPartOf = (line) =>
  Object.fromEntries(Object.entries(BLANK_LINE).map(([name, blank]) => [name, line[name] ?? blank]));
