import dropRightWhile from 'lodash/dropRightWhile';
import { addDays } from '#domain/dates.js';
import { supplyOf, usualNotesOf, usualTermsOf } from '#domain/documents.js';
import { pricingOptionsOf, usualPricing } from '#domain/pricing/index.js';
import { termsIn } from '@/features/currencies/terms';
import { slotsOf } from '../../registry/Slot';
import { isUnusedSpare, lineInput, savedLine } from './lineValues';
import { linkedLines } from './linkedLines';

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
const FIELDS = [...Object.keys(BLANK), 'type', 'issueDate', 'dueDate', 'notes', 'currency', 'exchangeRate'];

const addedValues = (document) =>
  Object.assign({}, ...slotsOf('editorSections').map((section) => section.initialValues?.(document)));

export const valuesOf = (document) => ({
  ...Object.fromEntries(FIELDS.map((name) => [name, document[name]])),
  ...pricingOptionsOf(document),
  lines: document.lines.map(savedLine),
  ...addedValues(document),
});

export function newValues({ type, party, lines = [], workspace, today, taxes }) {
  const usualTerms = usualTermsOf(type, party, workspace);
  const pricing = { ...usualPricing(workspace, { type }), ...termsIn(party?.currency, workspace) };
  return {
    ...BLANK,
    ...(party && { partyId: party.id, partyName: party.name }),
    type,
    usualTerms,
    startedOn: today,
    issueDate: today,
    dueDate: addDays(today, usualTerms),
    notes: usualNotesOf({ type }, workspace),
    ...pricing,
    lines: linkedLines(lines, {
      party,
      taxes,
      pricing,
      base: workspace.currency,
      isPurchase: type === 'purchaseInvoice',
    }),
    ...addedValues({ type }),
  };
}

export const withLineInputs = (values) => ({
  ...values,
  lines: dropRightWhile(values.lines, isUnusedSpare).map(lineInput),
});
