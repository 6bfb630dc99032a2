import { CRM_SUBJECTS } from './crm.js';
import { DOCUMENT_SUBJECTS } from './documents.js';
import { FIGURE_SUBJECTS } from './figures.js';
import { tickets } from './helpdesk.js';
import { employees, shifts } from './hr.js';
import { INVENTORY_SUBJECTS } from './inventory.js';
import { payers } from './payers.js';
import { PAYMENT_SUBJECTS } from './payments.js';

export const completed = (subject) => ({
  ...{ measures: {}, dates: {}, states: {}, means: {}, refs: {}, groups: {}, groupKeys: {}, stored: [] },
  ...subject,
});

// Everything that can be asked about. A module adds its declaration here.
const DECLARED = {
  ...DOCUMENT_SUBJECTS,
  ...FIGURE_SUBJECTS,
  ...PAYMENT_SUBJECTS,
  ...CRM_SUBJECTS,
  ...INVENTORY_SUBJECTS,
  payers,
  tickets,
  employees,
  shifts,
};

export const SUBJECTS = Object.fromEntries(Object.entries(DECLARED).map(([name, it]) => [name, completed(it)]));
