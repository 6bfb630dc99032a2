import { DOCUMENT_AREAS } from '#domain/documents.js';

// A result opens at /<group>/<id>.
export const GROUPS = {
  clients: { areas: ['crm'], icon: 'person-outline' },
  documents: { areas: DOCUMENT_AREAS, icon: 'document-text-outline' },
  inquiries: { areas: ['crm'], icon: 'chatbox-ellipses-outline' },
  items: { areas: ['inventory'], icon: 'cube-outline' },
  tickets: { areas: ['helpdesk'], icon: 'help-buoy-outline' },
  employees: { areas: ['hr'], icon: 'id-card-outline' },
};

export const groupsFor = (can) => Object.keys(GROUPS).filter((name) => GROUPS[name].areas.some((area) => can(area)));
