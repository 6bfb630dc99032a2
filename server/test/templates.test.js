import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LANGUAGES } from '#domain/languages.js';
import { TEMPLATE_EVENTS } from '#domain/templateEvents.js';
import { placeholderProblems, renderTemplate } from '#domain/templates.js';
import { defaultText, defaultWording } from '#server/controllers/notifications/templates/wording.js';
import { addIssued, line } from './support/records.js';
import { startServer } from './support/server.js';

const server = await startServer();

test('every event has a name and sound default wording in every language', () => {
  for (const event of Object.keys(TEMPLATE_EVENTS)) {
    for (const language of LANGUAGES) {
      for (const part of ['name', 'subject', 'body'])
        assert.doesNotMatch(defaultText(event, part, language), /^templates\./);
      assert.equal(placeholderProblems(event, defaultWording(event, language)), null, `${event} in ${language}`);
    }
  }
});

test('values are filled in once, and a line with nothing to say is left out', () => {
  const wording = { subject: 'For {{ a.name }}', body: 'Hi {{a.name}}\n\nPay: {{a.link}}\n\nBye' };
  const filled = renderTemplate(wording, { a: { name: '$& {{a.link}}\n<b>', link: null } });
  assert.deepEqual(filled, { subject: 'For $& {{a.link}} <b>', body: 'Hi $& {{a.link}}\n<b>\n\nBye' });
});

test('a workspace’s own wording is used for its language only, until it is reset', async () => {
  const [owner, neighbour] = [await server.newOwner(), await server.newOwner()];
  const invoice = await addIssued(owner, [line(2, 1000, 10)]);
  const subjectOf = async () => (await owner.get(`/documents/${invoice.id}/email-draft`)).subject;
  const wording = { kind: 'email', event: 'invoiceSent', subject: '{{client.name}}: {{invoice.total}}', body: 'Hi' };
  await owner.post('/templates', { ...wording, language: 'de' });
  assert.equal(await subjectOf(), 'Invoice INV-0001 from Test Works');

  const { id, version } = await owner.post('/templates', { ...wording, language: 'en' });
  assert.equal(await subjectOf(), 'Harbour Tools: $22.00');
  assert.equal((await neighbour.get(`/templates/${id}`)).isDefault, true);
  await owner.patch(`/templates/${id}`, { subject: 'Changed', version });
  await owner.refused(409, 'PATCH', `/templates/${id}`, { subject: 'Late', version });
  assert.deepEqual(
    (await owner.get('/templates?q=changed')).items.map((it) => it.id),
    [id],
  );
  await owner.remove(`/templates/${id}`);
  assert.equal(await subjectOf(), 'Invoice INV-0001 from Test Works');
});

test('an unknown or broken placeholder is refused, and the password reset cannot be reworded', async () => {
  const owner = await server.newOwner();
  const changes = { subject: '{{client.name}', body: '{{invoice.cost}}' };
  const { fields } = await owner.refused(400, 'PATCH', '/templates/invoiceSent-en', changes);
  assert.match(fields.body, /invoice\.cost/);
  assert.match(fields.subject, /braces/);
  await owner.refused(404, 'PATCH', '/templates/passwordReset-en', { body: 'Hi' });
});
