// The bodies that are not JSON, which badInput.test.js cannot reach: files, the forms of pages, MCP and providers' events.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { verify } from '#server/verify/verify.js';
import { fileForm } from './support/caller.js';
import { ON_SQLITE_ONLY } from './support/databases.js';
import { addBuyer, newEInvoicer, xmlOf } from './support/eInvoices.js';
import { linkFor, startPayingServer } from './support/payments.js';
import { addProposal, linkTo, visit } from './support/proposals.js';
import { addIssued, line } from './support/records.js';

const { server, stripe, paypal } = await startPayingServer();
const owner = await newEInvoicer(server);
const { id: partyId } = await addBuyer(owner, { eInvoiceFormat: 'peppol' });
const invoice = await addIssued(owner, [line(1, 100_000, 19)], { partyId });
const account = await owner.post('/bank-accounts', { name: 'Current' });

const ODD = [
  '',
  'a\0b',
  '-1',
  '1e400',
  '{"a":',
  '[[0]]',
  '__proto__',
  '{{a}} $t(errors:internal) <b>\r\n',
  'ﷺ'.repeat(5000),
];
const fieldsOf = (name) => Object.keys(server.app.declarations.find((it) => it.name === name).input?.fields ?? {});
const assertHandled = ({ status }, what) => assert.ok(status < 500, `${what.slice(0, 120)} answered ${status}`);

// Each has a file that it takes.
const UPLOADS = {
  'POST /uploads': 'Some text',
  'POST /imports/clients': 'Name,Email\nHarbour,harbour@example.com',
  'POST /imports/items': 'Name,Price\nValve,4.25',
  'POST /imports/invoices': 'Number,Client,Date,Total\nOLD-1,Harbour,2026-01-15,12.50',
  'POST /imports/e-invoice': await xmlOf(owner, invoice),
  'POST /bank-accounts/:id/statements': 'Date,Amount,Reference\n2026-01-15,12.50,OLD-1',
};

const proposalLink = async () => linkTo(owner, await addProposal(owner, [line(1, 1000, 19)], { partyId }));

// Each has its ways to be sent: [the page's address, a form that it takes].
const FORMS = {
  'POST /p/d/:token': [
    [proposalLink, { intent: 'accept', name: 'Buyer', shownTotal: 1190 }],
    [proposalLink, { intent: 'decline', name: 'Buyer' }],
    [() => linkTo(owner, invoice), { intent: 'pay', provider: 'local', amount: '1.00' }],
  ],
  'POST /p/ask/:token': [
    [
      async () => (await owner.put('/inquiry-form', { enabled: true })).url,
      { senderName: 'Sender', senderEmail: 'sender@example.com', subject: 'Shelves', body: 'How much?' },
    ],
  ],
  'POST /p/checkout/:id/local': [[() => linkFor(owner, invoice, 'local'), { outcome: 'failed' }]],
};

const RAW = ['POST /mcp', 'POST /webhooks/stripe/:workspaceId', 'POST /webhooks/paypal/:workspaceId'];

test('every endpoint whose body is not JSON is tried here', () => {
  const others = server.app.declarations.filter((it) => it.upload || it.rawBody || (it.page && it.method !== 'GET'));
  const tried = [...Object.keys({ ...UPLOADS, ...FORMS }), ...RAW];
  assert.deepEqual(others.map(({ name }) => name).sort(), tried.sort());
});

const postRaw = (path, body, type = 'application/json') =>
  fetch(`${server.url}/api${path}`, {
    ...{ method: 'POST', body },
    headers: {
      ...{ 'Content-Type': type, Accept: 'application/json, text/event-stream' },
      Authorization: `Bearer ${owner.session.accessToken}`,
    },
  });

test('broken files, and odd fields beside a good one, never fail the server', async () => {
  for (const [name, good] of Object.entries(UPLOADS)) {
    const path = name.slice('POST '.length).replace(':id', account.id);
    const noise = Buffer.from(Array.from({ length: 999 }, (_, at) => (at * at * 31) % 256));
    const files = ['', noise, 'PK\x03\x04', '%PDF-1.7', '<a><b>', good.slice(0, -9), good.replace(/.$/s, '\0"')];
    for (const file of files) assertHandled(await owner.call('POST', path, fileForm(file, 'a.csv')), `${name} ${file}`);
    for (const field of [...fieldsOf(name), 'fileName']) {
      for (const values of [...ODD.map((it) => [it]), ['a', 'b']]) {
        const form = fileForm(good, 'a.csv');
        for (const value of values) form.append(field, value);
        assertHandled(await owner.call('POST', path, form), `${name} with ${field}=${values}`);
      }
    }
    await owner.refused(400, 'POST', path, new FormData());
    const cutOff = '--x\r\nContent-Disposition: form-data; name="file"; filename="a.csv"\r\n\r\nName';
    assert.equal((await postRaw(path, cutOff, 'multipart/form-data; boundary=x')).status, 400, name);
    await owner.post(path, fileForm(good, 'a.csv'));
  }
});

test('odd values in the forms of pages never fail the server', async () => {
  for (const [name, ways] of Object.entries(FORMS)) {
    for (const [open, good] of ways) {
      let url = await open();
      for (const field of fieldsOf(name).filter((it) => !name.includes(`:${it}`))) {
        const others = Object.entries(good).filter(([key]) => key !== field);
        const pairs = [...ODD.map((it) => [[field, it]]), ['a', 'b'].map((it) => [field, it]), [[`${field}[a]`, 'b']]];
        for (const odd of pairs) {
          const answer = await visit(url, [...others, ...odd]);
          assertHandled(answer, `${name} with ${odd}`);
          if (answer.status === 303) url = await open();
        }
      }
      assert.equal((await visit(url, good)).status, 303, name);
    }
  }
});

test('MCP and the providers’ addresses refuse what is no message of theirs', async () => {
  for (const provider of [stripe, paypal]) await owner.put(`/payment-connections/${provider.name}`, provider.keys);
  for (const name of RAW) {
    const path = name.slice('POST '.length).replace(':workspaceId', owner.workspace.id);
    for (const body of [...ODD, 'null', '{}', '{"jsonrpc":"2.0","id":1,"method":7}', '['.repeat(100_000)]) {
      const { status } = await postRaw(path, body);
      assert.ok(status >= 400 && status < 500, `${name} answered ${status} to ${body.slice(0, 30)}`);
    }
  }
});

test('no odd argument makes an MCP tool fail', ON_SQLITE_ONLY, async () => {
  const ask = async (method, params) =>
    (await postRaw('/mcp', JSON.stringify({ jsonrpc: '2.0', id: 1, method, params }))).json();
  const { tools } = (await ask('tools/list')).result;
  assert.ok(tools.length > 1);
  for (const { name, inputSchema } of tools) {
    for (const field of Object.keys(inputSchema.properties)) {
      for (const value of [...ODD, null, true, -1, 1e300, {}, [null], [{}], ['constructor']]) {
        const answer = await ask('tools/call', { name, arguments: { subject: 'invoices', [field]: value } });
        const what = `${name} with ${field}=${JSON.stringify(value).slice(0, 30)}`;
        assert.doesNotMatch(answer.result.content[0].text, /The tool failed/, what);
      }
    }
  }
});

test('the books verify after all that', async () => {
  assert.deepEqual(await verify(server.app.services.database), []);
});
