import { sql } from 'kysely';
import { formatDate, formatInstant } from '#domain/dates.js';
import { daysFrom } from '#server/db/queries.js';
import { listWith } from './lists.js';
import { day, details, hours, instant, lookUp, state } from './parts.js';

export const employees = {
  areas: ['hr'],
  from: (ctx) => ctx.db.selectFrom('employees'),
  dates: { hired: day('hireDate') },
  means: { active: '' },
  refs: { employee: 'id', manager: 'managerId' },
  lists: 'employee',
  who: null,
  searchable: true,
  order: { column: 'sortName', direction: 'asc' },
  row: {
    columns: [
      'id',
      'name',
      'jobTitle',
      'hireDate',
      'phone',
      lookUp('employees', 'name', 'employees.managerId').as('manager'),
    ],
    present: (ctx, row) => ({
      type: 'employee',
      id: row.id,
      label: row.name,
      detail: details(
        row.jobTitle,
        row.manager && ctx.t('assistant:reportsTo', { name: row.manager }),
        row.hireDate && ctx.t('assistant:on.hired', { date: formatDate(row.hireDate, ctx.language) }),
        row.phone,
      ),
    }),
  },
  seeAll: listWith('/employees', { all: {} }),
};

export const shifts = {
  areas: ['hr'],
  from: (ctx) => ctx.db.selectFrom('shifts'),
  measures: { hours: hours((ctx) => sql`24 * ${daysFrom('start', 'end')(ctx)}`) },
  dates: { starts: instant('start', { looksAhead: true }) },
  states: {
    onDuty: state((ctx) => sql`start <= ${ctx.now} and "end" > ${ctx.now}`),
    mine: state((ctx) => sql`${lookUp('employees', 'userId', 'shifts.employeeId')} = ${ctx.user.id}`),
  },
  refs: { employee: 'employeeId' },
  who: null,
  order: { by: 'starts', direction: 'asc' },
  row: {
    columns: ['employeeId', 'start', 'end', lookUp('employees', 'name', 'shifts.employeeId').as('name')],
    present: (ctx, row) => ({
      type: 'employee',
      id: row.employeeId,
      label: row.name,
      detail: [row.start, row.end].map((at) => formatInstant(at, ctx.language, ctx.workspace.timeZone)).join(' – '),
    }),
  },
};
