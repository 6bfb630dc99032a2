export async function keysAndWebhooks({ owner, receiverUrl }) {
  const key = { name: 'Shop', roleId: (await owner.get('/me')).roleId };
  await owner.post('/api-keys', key);
  await owner.remove(`/api-keys/${(await owner.post('/api-keys', { ...key, name: 'Spare' })).id}`);

  const receiver = { url: receiverUrl, events: ['invoice.paid'] };
  const { id, version } = await owner.post('/webhook-endpoints', receiver);
  await owner.patch(`/webhook-endpoints/${id}`, { events: ['invoice.paid', 'client.created'], version });
  await owner.post(`/webhook-endpoints/${id}/test`);
  await owner.remove(`/webhook-endpoints/${(await owner.post('/webhook-endpoints', receiver)).id}`);
}

export async function preferences({ owner }) {
  const [kept, dropped] = [
    await owner.post('/client-fields', { label: 'Plate' }),
    await owner.post('/client-fields', { label: 'Spare' }),
  ];
  await owner.patch(`/client-fields/${kept.key}`, { label: 'Number plate' });
  await owner.remove(`/client-fields/${dropped.key}`);
  const filter = { name: 'To call', filters: { quietDays: 90 } };
  await owner.remove(`/client-filters/${(await owner.post('/client-filters', filter)).id}`);
  await owner.put('/default-taxes', { taxIds: [] });
  await owner.put('/workspace/two-step', { required: false });
}
