import { addDays } from '#domain/dates.js';
import { usualNotesOf, usualTermsOf } from '#domain/documents.js';
import { pricingOptionsOf, usualPricing } from '#domain/pricing/index.js';
import { slotsOf } from '../../registry/additions';
import { lineInput, savedLine } from './lineValues';

const BLANK = {
  partyId: null,
  partyName: '',
  warehouseId: null,
  orderReference: '',
  supplierNumber: '',
  attachmentUrl: null,
  privateNotes: '',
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
function linkedLines({ description = '', amount }, taxRate) {
  const unitPrice = /^\d{1,13}$/.test(amount) ? Number(amount) : undefined;
  return description || unitPrice ? [savedLine({ description, qty: 1, unitPrice, taxRate, discount: 0 }, 0)] : [];
}

export function newValues({ type, party, params, workspace, today, taxRate }) {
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
    lines: linkedLines(params, taxRate),
    ...addedValues({ type }),
  };
}

export const withLineInputs = (values) => ({ ...values, lines: values.lines.map(lineInput) });
