import { isCalendarDate } from '#domain/dates.js';
import { choice, date, listOf, object, rule, text } from '#domain/schemas/fields.js';
import { CALENDAR_KINDS, listCalendarEntries, showCalendar, showCharts } from '#server/controllers/insights/index.js';
import { staff } from '#server/pipeline/access.js';
import { get } from '#server/pipeline/declare.js';
import { fields, pageOf } from '#server/pipeline/shapes.js';

const BY_MONTH = { total: 'integer', rows: [{ month: 'string', amount: 'integer' }] };
const STOCK = {
  ...fields('integer', 'total count'),
  rows: [{ ...fields('string', 'itemId name'), amount: 'integer' }],
};
const CHARTS = { revenue: BY_MONTH, expenses: BY_MONTH, stockValue: STOCK, tickets: BY_MONTH };
const MONTH = { kinds: ['string'], days: [{ date: 'date', ...fields('integer', CALENDAR_KINDS.join(' ')) }] };
const ENTRY = { ...fields('string', 'id name number currency'), ...fields('instant', 'start end'), amount: 'integer' };

const views = staff('insights', 'view');

export default [
  get('/insights/charts', views, showCharts, { output: CHARTS, longRead: true }),
  get('/insights/calendar', views, showCalendar, {
    input: object({ month: rule(text(7), 'date', (month) => isCalendarDate(`${month}-01`)) }),
    output: MONTH,
  }),
  get('/insights/calendar/entries', views, listCalendarEntries, {
    input: listOf({ kind: choice(CALENDAR_KINDS).required(), date: date().required() }),
    output: pageOf(ENTRY),
  }),
];
