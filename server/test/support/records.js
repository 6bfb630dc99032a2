export const line = (qty, unitPrice, taxRate = 0, rest) => ({ description: 'Work', qty, unitPrice, taxRate, ...rest });

export const addClient = (caller, details) => caller.post('/clients', { name: 'Harbour Tools', ...details });

export const addProduct = (caller, details) =>
  caller.post('/items', { name: 'Valve', kind: 'product', price: 1000, ...details });

// A sales invoice for a new client, unless `details` says otherwise.
export async function addDraft(caller, lines, details) {
  const partyId = details?.partyId ?? (await addClient(caller)).id;
  return caller.post('/documents', { type: 'salesInvoice', lines, ...details, partyId });
}

export const send = (caller, { id }) => caller.post(`/documents/${id}/send`);

export const addIssued = async (caller, lines, details) => send(caller, await addDraft(caller, lines, details));

export const pay = (caller, { id }, amount, details) =>
  caller.post(`/documents/${id}/payments`, { amount, method: 'bank', ...details });

export const creditNote = async (owner, { id, lines }, qty) =>
  send(owner, await owner.post(`/documents/${id}/return`, { lines: [{ lineId: lines[0].id, qty }] }));

export const reread = (caller, { id }) => caller.get(`/documents/${id}`);

export const stockOf = async (caller, { id }) => (await caller.get(`/items/${id}`)).stock;
