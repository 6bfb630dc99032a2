import { byId, changesTo, date, flag, id, listOf } from '#domain/schemas/fields.js';
import { employeeSchema, shiftSchema } from '#domain/schemas/hr.js';
import * as hr from '#server/controllers/hr/index.js';
import { staff } from '#server/pipeline/access.js';
import { create, get, patch, remove } from '#server/pipeline/declare.js';
import { fields, pageOf } from '#server/pipeline/shapes.js';

const EMPLOYEE = {
  ...fields('string', 'id workspaceId name jobTitle phone managerId managerName userId userName roleId roleName'),
  hireDate: 'date',
  ...fields('integer', 'version reportCount'),
};
const SHIFT = {
  ...fields('string', 'id employeeId employeeName'),
  ...fields('instant', 'start end'),
  note: 'string',
  version: 'integer',
};

const may = (action) => staff('hr', action);

export default [
  get('/employees', may('view'), hr.listEmployees, {
    input: listOf({ managerId: id(), top: flag() }),
    output: pageOf(EMPLOYEE),
    table: hr.EMPLOYEE_TABLE,
  }),
  create('/employees', may('create'), hr.createEmployee, { input: employeeSchema, output: EMPLOYEE }),
  get('/employees/:id', may('view'), hr.showEmployee, { input: byId, output: EMPLOYEE }),
  patch('/employees/:id', may('edit'), hr.updateEmployee, { input: changesTo(employeeSchema), output: EMPLOYEE }),
  remove('/employees/:id', may('delete'), hr.deleteEmployee, { input: byId }),

  get('/shifts', may('view'), hr.listShifts, {
    input: listOf({ employeeId: id(), from: date(), to: date() }),
    output: pageOf(SHIFT),
  }),
  create('/shifts', may('create'), hr.createShift, { input: shiftSchema, output: SHIFT }),
  get('/shifts/:id', may('view'), hr.showShift, { input: byId, output: SHIFT }),
  patch('/shifts/:id', may('edit'), hr.updateShift, { input: changesTo(shiftSchema), output: SHIFT }),
  remove('/shifts/:id', may('delete'), hr.deleteShift, { input: byId }),
];
