export const routes = {
  'GET /idempotency-keys/:key': ['user key', () => ({ key: 'key' })],
};
