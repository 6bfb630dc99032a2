import { addDays } from '#domain/dates.js';
import { supplyOf, usualNotesOf, usualTermsOf } from '#domain/documents.js';
import { BLANK_LINE, pricingOptionsOf, usualPricing } from '#domain/pricing/index.js';
import { slotsOf } from '../../registry/additions';
import { usualTaxFor, withPartyTaxes } from './lineTaxes';
import { lineInput, savedLine } from './lineValues';

const BLANK = {
  partyId: null,
  partyName: '',
  warehouseId: null,
  orderReference: '',
  supplierNumber: '',
  attachmentUrl: null,
  privateNotes: '',
  ...supplyOf({}),
};
const FIELDS = [...Object.keys(BLANK), 'type', 'issueDate', 'dueDate', 'notes'];

const addedValues = (document) =>
  Object.assign({}, ...slotsOf('editorSections').map((section) => section.initialValues?.(document)));

export const valuesOf = (document) => ({
  ...Object.fromEntries(FIELDS.map((name) => [name, document[name]])),
  ...pricingOptionsOf(document),
  lines: document.lines.map(savedLine),
  ...addedValues(document),
});

// A link may bring a first line: its `description`, and its `amount` in minor units.
function linkedLines({ description = '', amount }, party, taxes) {
  const unitPrice = /^\d{1,13}$/.test(amount) ? Number(amount) : undefined;
  if (!description && !unitPrice) return [];
  const line = savedLine({ ...BLANK_LINE, description, qty: 1, unitPrice, ...usualTaxFor(null, taxes) }, 0);
  return [withPartyTaxes(line, party?.taxIds, taxes)];
}

export function newValues({ type, party, params, workspace, today, taxes }) {
  const usualTerms = usualTermsOf(type, party, workspace);
  return {
    ...BLANK,
    ...(party && { partyId: party.id, partyName: party.name }),
    type,
    usualTerms,
    startedOn: today,
    issueDate: today,
    dueDate: addDays(today, usualTerms),
    notes: usualNotesOf({ type }, workspace),
    ...usualPricing(workspace, { type }),
    lines: linkedLines(params, party, taxes),
    ...addedValues({ type }),
  };
}

export const withLineInputs = (values) => ({ ...values, lines: values.lines.map(lineInput) });
