import { CRM_SUBJECTS } from './crm.js';
import { DOCUMENT_SUBJECTS } from './documents.js';
import { FIGURE_SUBJECTS } from './figures.js';
import { tickets } from './helpdesk.js';
import { employees, shifts } from './hr.js';
import { INVENTORY_SUBJECTS } from './inventory.js';
import { LINE_SUBJECTS } from './lines.js';
import { payers } from './payers.js';
import { PAYMENT_SUBJECTS } from './payments.js';
import { REPORT_SUBJECTS } from './reports.js';
import { GOODS_WORDS } from '../words/goods.js';
import { MONEY_WORDS } from '../words/money.js';
import { PEOPLE_WORDS } from '../words/people.js';

export const completed = (subject) => ({
  ...{ measures: {}, dates: {}, states: {}, means: {}, refs: {}, groups: {}, groupKeys: {}, stored: [] },
  ...subject,
});

// Everything that can be asked about. A module adds its declaration here.
const DECLARED = {
  ...DOCUMENT_SUBJECTS,
  ...FIGURE_SUBJECTS,
  ...LINE_SUBJECTS,
  ...PAYMENT_SUBJECTS,
  ...CRM_SUBJECTS,
  ...INVENTORY_SUBJECTS,
  ...REPORT_SUBJECTS,
  payers,
  tickets,
  employees,
  shifts,
};

const WORDS = { ...MONEY_WORDS, ...GOODS_WORDS, ...PEOPLE_WORDS };

export const SUBJECTS = Object.fromEntries(
  Object.entries(DECLARED).map(([name, it]) => [name, completed({ ...it, words: WORDS[name] ?? { cues: [] } })]),
);
