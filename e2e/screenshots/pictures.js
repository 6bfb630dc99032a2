import { button } from '../support/controls.js';

const first = async (api, list) => (await api.get(list)).items[0];
const INVOICE = '/documents?type=salesInvoice&overdue=true';

const screen = (path) => (page) => page.goto(path);
const record = (list, path) => async (page, api) => page.goto(`${path}/${(await first(api, list)).id}`);
const invoice = record(INVOICE, '/documents');
const pressing = (open, name) => async (page, api) => {
  await open(page, api);
  await button(page, name).first().click();
};

async function sharedPage(page, api) {
  const { url } = await api.post(`/documents/${(await first(api, INVOICE)).id}/share-link`, {});
  await page.goto(url);
}

async function editor(page, api) {
  const copy = await api.post(`/documents/${(await first(api, INVOICE)).id}/duplicate`, {});
  await page.goto(`/documents/${copy.id}/edit`);
}

async function assistant(page) {
  await page.goto(`/assistant?question=${encodeURIComponent('Who owes us the most?')}`);
  await page.getByRole('group', { name: 'Answer' }).waitFor();
}

async function printed(page, api) {
  const { url } = await api.post(`/documents/${(await first(api, INVOICE)).id}/share-link`, {});
  return (await page.request.get(`${url}/pdf`)).body();
}

export const WIDE = ['wide'];

// A picture's name in docs/images, and how to reach it as the demo's owner: (page, api).
// One that answers a PDF gets a picture of its first page.
export const PICTURES = {
  home: screen('/'),
  invoices: screen('/documents?type=salesInvoice'),
  invoice,
  wide: async (page, api) =>
    page.goto(`/documents?type=salesInvoice&record=${(await first(api, '/documents?type=salesInvoice')).id}`),
  'record-payment': pressing(invoice, 'Record payment'),
  reminders: screen('/reminders'),
  client: record('/clients?sort=balance', '/clients'),
  inquiries: screen('/inquiries'),
  pipeline: screen('/pipeline'),
  items: screen('/items'),
  receivables: screen('/reports/receivables'),
  import: screen('/imports'),
  people: screen('/settings/people'),
  assistant,
  'shared-page': sharedPage,
  editor,
  pdf: printed,
};
