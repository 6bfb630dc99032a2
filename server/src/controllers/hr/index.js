export {
  createEmployee,
  deleteEmployee,
  employeeSearchColumnsOf,
  listEmployees,
  showEmployee,
  updateEmployee,
} from './employees.js';
export { createShift, deleteShift, listShifts, showShift, updateShift } from './shifts.js';
