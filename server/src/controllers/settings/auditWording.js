import { formatDate, formatInstant, isCalendarDate } from '#domain/dates.js';
import { LANGUAGE_NAMES } from '#domain/languages.js';
import { memoize } from '#domain/memoize.js';
import { formatDecimal } from '#domain/money.js';
import { ACTIONS, AREAS, MODULES } from '#domain/permissions.js';
import { translator } from '#server/config/translate.js';
import { isId, MONEY_FIELDS, spacedOut } from '#server/formats/columns.js';

const USERS = ['users', 'displayName'];
// Where the name behind an id is. A change of any other id is left out of the wording.
const NAMED_IDS = {
  roleId: ['roles', 'name'],
  managerId: ['employees', 'name'],
  employeeId: ['employees', 'name'],
  categoryId: ['ticketCategories', 'name', 'expenseCategories'],
  clientId: ['clients', 'name'],
  partyId: ['clients', 'name'],
  warehouseId: ['warehouses', 'name'],
  bankAccountId: ['bankAccounts', 'name'],
  userId: USERS,
  ownerId: USERS,
  assigneeId: USERS,
};
const INSTANT = /^\d{4}-\d\d-\d\dT[\d:.]+Z$/;
const CHOICES = ['type', 'status', 'method', 'priority', 'kind', 'outcome', 'answeredVia'];

// Looking a string up costs more than the rest of an entry, and a page repeats the same few.
const say = memoize((language, keys, fallback) => translator(language)(keys.split(' '), { defaultValue: fallback }));

const isPair = (change) => Array.isArray(change) && change.length === 2;

// The log is never rewritten, so one odd entry must not close it. Anything but [before, after] reads as a new value.
function pairsOf(changes) {
  const fields = changes?.constructor === Object ? Object.entries(changes) : [];
  return fields.map(([field, change]) => [field, isPair(change) ? change : [null, change]]);
}

async function namesIn(ctx, entries) {
  const names = new Map();
  for (const [field, [table, column, ...otherTables]] of Object.entries(NAMED_IDS)) {
    const ids = entries.flatMap(({ changes }) => changes?.[field]).filter((id) => typeof id === 'string');
    if (ids.length === 0) continue;
    for (const source of [table, ...otherTables]) {
      const rows = await ctx.db.selectFrom(source).select(['id', column]).where('id', 'in', ids).execute();
      for (const row of rows) names.set(row.id, row[column]);
    }
  }
  return names;
}

function wordingFor(ctx, names) {
  const { language } = ctx;
  const word = (keys, fallback = '') => say(language, keys, fallback);
  const fieldName = (field) => word(`audit:field.${field} exports:column.${field}`, spacedOut(field));
  const moduleName = (module) => word(`terms:module.${module}`, module);

  function spell(field, value, currency) {
    if (value === null || value === undefined || value === '') return '';
    if (field in NAMED_IDS) return names.get(value) ?? word(`terms:expenseCategory.${value} audit:gone`);
    if (Array.isArray(value))
      return value.map((it) => spell(field, it)).join(typeof value[0] === 'object' ? '\n' : ', ');
    if (typeof value === 'object') return spellRecord(value);
    if (typeof value === 'boolean') return word(`audit:${value}`);
    if (typeof value === 'number')
      return MONEY_FIELDS.has(field) ? ctx.money(value, currency) : formatDecimal(value, language);
    if (/language$/i.test(field)) return LANGUAGE_NAMES[value] ?? value;
    if (CHOICES.includes(field)) return word(`terms:${field}.${value} audit:choice.${value}`, value);
    if (isCalendarDate(value)) return formatDate(value, language);
    const isInstant = INSTANT.test(value) && !Number.isNaN(Date.parse(value));
    return isInstant ? formatInstant(value, language, ctx.workspace.timeZone) : value;
  }

  const spellRecord = (record) =>
    Object.entries(record)
      .filter(([field, value]) => !isId(field) && value)
      .map(([field, value]) => `${fieldName(field)}: ${spell(field, value)}`)
      .join(', ');

  const grants = (grid, area) =>
    ACTIONS.filter((action) => grid?.[area]?.[action])
      .map((action) => word(`terms:action.${action}`))
      .join(', ');

  function detailsOf(field, [before, after], currencies) {
    if (field === 'permissions') {
      return AREAS.map((area) => ({
        field: moduleName(area),
        before: grants(before, area),
        after: grants(after, area),
      }));
    }
    if (field === 'enabledModules') {
      const isOn = (modules, module) => spell('enabled', [modules].flat().includes(module));
      return MODULES.map((it) => ({ field: moduleName(it), before: isOn(before, it), after: isOn(after, it) }));
    }
    if (isId(field) && !(field in NAMED_IDS)) return [];
    const [was, is] = field.startsWith('base') ? [] : currencies.map((it) => it ?? undefined);
    return [{ field: fieldName(field), before: spell(field, before, was), after: spell(field, after, is) }];
  }

  return (entry) => ({
    ...entry,
    userName: entry.keyName
      ? ctx.t('audit:actor.apiKey', { name: entry.keyName })
      : (entry.userName ?? word(`audit:actor.${entry.actor}`)),
    summary: [
      word(`audit:record.${entry.recordType} terms:ledger.${entry.recordType}`, moduleName(entry.module)),
      word(`audit:action.${entry.action}`, spacedOut(entry.action)),
    ].join(' · '),
    details: pairsOf(entry.changes)
      .flatMap(([field, change]) =>
        detailsOf(field, change, isPair(entry.changes.currency) ? entry.changes.currency : []),
      )
      .filter(({ before, after }) => before !== after),
  });
}

// Adds what the viewer reads, in their language: `summary`, and `details` of { field, before, after }.
export const describeEntries = async (ctx, entries) => entries.map(wordingFor(ctx, await namesIn(ctx, entries)));
