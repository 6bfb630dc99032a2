import { fileForm } from '../support/caller.js';

const inAnyArea = (action) =>
  ['crm', 'inventory', 'invoices', 'purchases'].map((area) => `${area}:${action}`).join(' ');

export const seed = async (owner) => ({
  clientImport: await owner.post('/imports/clients', fileForm('Name\nSample Import\n', 'clients.csv')),
});

export const routes = {
  'POST /imports/clients': ['crm:create'],
  'POST /imports/items': ['inventory:create'],
  'POST /imports/invoices': ['invoices:create purchases:create'],
  'GET /imports': [inAnyArea('create')],
  'POST /imports/:id/undo': [inAnyArea('delete'), (it) => ({ id: it.clientImport.id })],
};
