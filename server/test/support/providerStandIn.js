import { once } from 'node:events';
import express from 'express';

// What the Stripe and PayPal stand-ins share: a server on this machine that logs requests and can be made to fail.
// `fault(request)` may answer "down", "hang" (nothing happens) or "lose" (it happens, but no answer comes),
// or the { status, body } of a refusal.
export async function startProviderStandIn({ keyHeader, addRoutes }) {
  const standIn = { requests: [], events: [], fault: () => null, now: () => new Date().toISOString() };
  const answers = new Map();
  const app = express()
    .set('query parser', 'extended')
    .use(express.urlencoded({ extended: true }), express.json({ verify: (req, res, raw) => (req.raw = String(raw)) }))
    .use((req, res, next) => {
      const request = { method: req.method, path: req.path, query: req.query, body: req.body, headers: req.headers };
      standIn.requests.push(request);
      const [fault, key] = [standIn.fault(request), req.headers[keyHeader]];
      if (fault === 'hang') return;
      if (fault === 'down') return void res.status(503).type('html').end('<h1>Unavailable</h1>');
      if (fault?.status) return void res.status(fault.status).json(fault.body ?? { error: { message: 'Refused' } });
      const send = res.json.bind(res);
      res.json = (body) => {
        if (key && res.statusCode < 300) answers.set(key, structuredClone(body));
        return fault === 'lose' ? res : send(body);
      };
      if (answers.has(key)) res.json(answers.get(key));
      else next();
    });
  addRoutes(app, standIn);
  const server = app.listen(0, '127.0.0.1').unref();
  await once(server, 'listening');

  return Object.assign(standIn, {
    url: `http://127.0.0.1:${server.address().port}`,
    close: () => server.close().closeAllConnections(),
    // Posts one event to the owner's workspace. `forge` may change the signed { body, headers } first.
    async deliver(owner, event, forge = (signed) => signed) {
      const url = `${owner.url}/api/webhooks/${standIn.name}/${owner.workspace.id}`;
      const { body, headers } = forge(standIn.sign(JSON.stringify(event, null, 1)));
      const response = await fetch(url, {
        method: 'POST',
        body,
        headers: { 'Content-Type': 'application/json', ...headers },
      });
      await response.arrayBuffer();
      return response.status;
    },
    // Delivers every waiting event once, in order.
    async deliverAll(owner) {
      while (standIn.events.length) await standIn.deliver(owner, standIn.events.shift());
    },
  });
}

export const refOf = (checkoutUrl) => checkoutUrl.split('/').at(-1);
