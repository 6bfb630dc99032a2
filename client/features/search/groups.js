import { DOCUMENT_AREAS } from '#domain/documents.js';

export const GROUPS = {
  clients: { areas: ['crm'], icon: 'person-outline' },
  documents: { areas: DOCUMENT_AREAS, icon: 'document-text-outline' },
  payments: { areas: ['invoices', 'purchases'], icon: 'cash-outline' },
  inquiries: { areas: ['crm'], icon: 'chatbox-ellipses-outline' },
  items: { areas: ['inventory'], icon: 'cube-outline' },
  tickets: { areas: ['helpdesk'], icon: 'help-buoy-outline' },
  employees: { areas: ['hr'], icon: 'id-card-outline' },
  shifts: { areas: ['hr'], icon: 'time-outline' },
};

export const groupsFor = (can) => Object.keys(GROUPS).filter((name) => GROUPS[name].areas.some((area) => can(area)));

// A shift opens its day in the schedule.
export const hrefOf = ({ group, id, start, employeeId }, { dayOf }) =>
  group === 'shifts' ? `/schedule?date=${dayOf(start)}&employeeId=${employeeId}` : `/${group}/${id}`;
