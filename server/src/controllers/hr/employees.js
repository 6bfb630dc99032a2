import { fold, searchTextOf } from '#domain/text.js';
import { exists, filtered, matching } from '#server/db/queries.js';
import { alphabetical, ascending, orBlank, tablePage } from '#server/db/sorting.js';
import { conflict, invalid, notFound } from '#server/errors.js';
import { updateUser } from '../accounts/index.js';

export const employeeSearchColumnsOf = ({ name, jobTitle, phone }) => ({
  sortName: fold(name),
  searchText: searchTextOf(name, jobTitle, phone),
});

// `top` keeps those who have no manager.
function searchEmployees(ctx, { q, id, managerId, top }) {
  const query = filtered(ctx.db.selectFrom('employees'), { 'employees.id': id, 'employees.managerId': managerId });
  return matching(top ? query.where('employees.managerId', 'is', null) : query, q, 'employees.searchText');
}

const countReports = (eb) =>
  eb
    .selectFrom('employees as reports')
    .select(eb.fn.countAll().as('count'))
    .whereRef('reports.managerId', '=', 'employees.id')
    .as('reportCount');

// An employee's role is that of the account they sign in with.
const described = (query) =>
  query
    .leftJoin('employees as managers', 'managers.id', 'employees.managerId')
    .leftJoin('users', 'users.id', 'employees.userId')
    .leftJoin('roles', 'roles.id', 'users.roleId')
    .selectAll('employees')
    .select(['managers.name as managerName', 'users.displayName as userName', 'roleId', 'roles.name as roleName'])
    .select(countReports);

export const EMPLOYEE_TABLE = {
  ids: ['employees.id'],
  indexed: { name: ascending('employees.sortName', 'employees.id') },
  sorted: {
    jobTitle: alphabetical('employees.jobTitle'),
    managerName: orBlank('managers.sortName'),
    roleName: alphabetical('roles.name'),
  },
};

export const listEmployees = (ctx, input) =>
  tablePage(ctx, described(searchEmployees(ctx, input)), input, EMPLOYEE_TABLE);

export const showEmployee = (ctx, { id }) =>
  described(searchEmployees(ctx, { id })).executeTakeFirstOrThrow(() => notFound());

// Writers to a workspace take turns, so the chain cannot change between this walk and the save.
async function checkManager(ctx, managerId, employeeId) {
  let above = await ctx.db.find('employees', managerId, 'managerId');
  if (above.id === employeeId) throw conflict('hr:ownManager', {}, 'managerId');
  while (employeeId && above.managerId) {
    if (above.managerId === employeeId) throw conflict('hr:managerCycle', {}, 'managerId');
    above = await ctx.db.find('employees', above.managerId);
  }
}

async function checkAccount(ctx, userId) {
  if ((await ctx.db.get('users', userId))?.kind !== 'staff') throw notFound('userId');
  const linked = ctx.db.selectFrom('employees').where('userId', '=', userId);
  if (await exists(linked)) throw conflict('hr:accountTaken', {}, 'userId');
}

async function checkLinks(ctx, { managerId, userId }, before = {}) {
  if (managerId && managerId !== before.managerId) await checkManager(ctx, managerId, before.id);
  if (userId && userId !== before.userId) await checkAccount(ctx, userId);
}

async function giveRole(ctx, { userId }, roleId) {
  ctx.demand('settings', 'edit');
  await ctx.db.find('roles', roleId, 'newRoleId');
  if (!userId) throw invalid({ newRoleId: 'hr:roleNeedsAccount' });
  await updateUser(ctx, { id: userId, roleId });
}

export async function createEmployee(ctx, { newRoleId, ...input }) {
  await checkLinks(ctx, input);
  const employee = await ctx.db.create('employees', { ...input, ...employeeSearchColumnsOf(input) });
  ctx.audit('create', 'employee', employee);
  if (newRoleId) await giveRole(ctx, employee, newRoleId);
  return showEmployee(ctx, employee);
}

export async function updateEmployee(ctx, { newRoleId, ...changes }) {
  const before = await ctx.db.find('employees', changes.id);
  await checkLinks(ctx, changes, before);
  const searchable = employeeSearchColumnsOf({ ...before, ...changes });
  const employee = await ctx.db.update('employees', before, { ...changes, ...searchable });
  ctx.audit('edit', 'employee', employee, { before });
  if (newRoleId) await giveRole(ctx, employee, newRoleId);
  return showEmployee(ctx, employee);
}

export const unlinkAccount = (ctx, user) =>
  ctx.db
    .updateTable('employees')
    .set((eb) => ({ userId: null, version: eb('version', '+', 1) }))
    .where('userId', '=', user.id)
    .execute();

// Their shifts go with them, and their reports move up to their own manager.
export async function deleteEmployee(ctx, { id }) {
  const employee = await ctx.db.find('employees', id);
  await ctx.db
    .updateTable('employees')
    .set((eb) => ({ managerId: employee.managerId, version: eb('version', '+', 1) }))
    .where('managerId', '=', id)
    .execute();
  await ctx.db.remove('employees', id);
  ctx.audit('delete', 'employee', employee);
}
