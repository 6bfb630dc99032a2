export { showDashboard } from './dashboard.js';
export { CALENDAR_KINDS, listCalendarEntries, showCalendar } from './calendar.js';
export { showCharts } from './charts.js';
export { hideFirstSteps, listFirstSteps } from './firstSteps.js';
export { showToday } from './today.js';
