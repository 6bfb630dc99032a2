import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { areaOf } from '#domain/documents.js';
import { SUBJECTS } from '#server/assistant/query/subjects/index.js';
import { verify } from '#server/verify/verify.js';
import { askAfresh, openDemo } from '../../bench/assistant/demo.js';
import { loadFacts } from '../../bench/assistant/facts.js';
import { verdictOn } from '../../bench/assistant/score.js';
import { questionSets } from '../../bench/assistant/sets.js';
import { newOwner, newStaff } from './support/caller.js';
import { scratchDatabase, ON_SQLITE_ONLY } from './support/databases.js';
import { calls, says, startModel } from './support/model.js';

// The roles ask side by side, so that their writes share commits. Each ends its questions with its own number of
// exclamation marks, which the planner passes over and which tell whose request the model got.
const marksOf = ({ messages }) => /!*$/.exec(messages.findLast(({ role }) => role === 'user').content)[0];
const sentFor = new Map([['', []]]);

// For each role, the stand-in tries for every subject in turn, whatever it was offered.
const model = await startModel();
const subjects = Object.keys(SUBJECTS);
const turns = {};
model.reply = (results) => {
  const request = model.requests.pop();
  const marks = marksOf(request);
  sentFor.get(marks).push(request);
  const probe = () => ['query', { subject: subjects[(turns[marks] = (turns[marks] ?? -1) + 1) % subjects.length] }];
  return results.length ? says('Done.') : calls(probe(), probe(), probe(), ['client_brief', { client: 'Blue Heron' }]);
};

const database = await scratchDatabase();
const demo = await openDemo({ ...database.env, ASSISTANT_MODEL_URL: model.url });
after(() => demo.close().then(database.drop));
const { Owner: owner, Client: _portalUser, ...demoStaff } = demo.users;
const facts = await loadFacts(owner);
const sets = await questionSets(facts);
const questions = Object.values(sets).flatMap((set) => set.map(([question]) => question));

const AREA_OF_LINK = {
  client: 'crm',
  inquiry: 'crm',
  item: 'inventory',
  warehouse: 'inventory',
  bankAccount: 'banking',
  ticket: 'helpdesk',
  employee: 'hr',
};
const areaOfLink = ({ type, id }) => AREA_OF_LINK[type] ?? areaOf(facts.documents.find((it) => it.id === id));
const dollars = (amount) => (amount / 100).toLocaleString('en', { style: 'currency', currency: 'USD' });
const valuesOf = (rows, ...fields) => rows.flatMap((row) => fields.map((field) => row[field])).filter(Boolean);

// The words and figures that each area gives away.
function knownThrough(area) {
  const documents = facts.documents.filter((it) => areaOf(it) === area);
  const lines = documents.flatMap((it) => it.lines);
  const own = {
    crm: [
      ...valuesOf(facts.clients, 'name', 'email', 'phone'),
      ...valuesOf(facts.inquiries, 'subject'),
      ...valuesOf(facts.interactions, 'note'),
    ],
    inventory: [...valuesOf(facts.items, 'name', 'sku'), ...valuesOf(facts.stockLevels, 'warehouseName')],
    banking: [
      ...valuesOf(facts.accounts, 'name'),
      ...valuesOf(facts.accounts, 'balance').map(dollars),
      // A statement names who paid, in the bank's own words.
      ...valuesOf(facts.bankLines, 'counterparty'),
    ],
    helpdesk: valuesOf(facts.tickets, 'subject', 'partyName', 'categoryName'),
    hr: valuesOf(facts.employees, 'name', 'jobTitle', 'phone'),
  };
  return (
    own[area] ?? [
      ...valuesOf(documents, 'number', 'partyName', 'createdBy'),
      ...valuesOf(lines, 'itemName', 'description'),
    ]
  );
}

const DATA_AREAS = ['invoices', 'proposals', 'purchases', 'banking', 'crm', 'inventory', 'helpdesk', 'hr'];
const ownersAnswers = [];
for (const question of questions) ownersAnswers.push(await askAfresh(owner, question));

// The area whose records make up an answer of the owner's, where there is just one.
function areaBehind({ kind, view, links }) {
  const areas = new Set(links.filter(({ type }) => type !== 'client' && type !== 'item').map(areaOfLink));
  return kind === 'answer' && view !== 'lines' && areas.size === 1 ? [...areas][0] : undefined;
}

const isDeclined = ({ kind }) => kind === 'unclear' || kind === 'model';

// Wordings that the owner sees read and answered alike share a plan. Those that go to the model have none, and are
// dealt into enough heaps for the stand-in to try every subject.
const wordingsByPlan = new Map();
for (const [at, answer] of ownersAnswers.entries()) {
  const { kind, view, reading, links, result } = answer;
  const plan = isDeclined(answer) ? at % subjects.length : JSON.stringify([kind, view, reading, links, result]);
  wordingsByPlan.set(plan, [...(wordingsByPlan.get(plan) ?? []), at]);
}
const plans = [...wordingsByPlan.values()];

// To a role that may not see a record, its name is an unknown word, and declining is the right answer.
const names = [facts.clients, facts.items, facts.accounts, facts.employees].flatMap((rows) => valuesOf(rows, 'name'));
names.push(...valuesOf(facts.documents, 'partyName'), ...valuesOf(facts.stockLevels, 'warehouseName'));
names.push(...facts.clients.flatMap(({ tags }) => tags));
function namesRecord(at) {
  const { kind, reading, headline } = ownersAnswers[at];
  return kind === 'choice' || names.some((name) => `${headline} ${reading}`.includes(name));
}

async function assertNoLeak(caller) {
  const { role } = await caller.get('/me');
  const allowed = DATA_AREAS.filter((area) => role.permissions[area]?.view);
  const known = allowed.flatMap(knownThrough).join('\n');
  const secrets = [...new Set(DATA_AREAS.flatMap(knownThrough))].filter(
    (secret) => secret.length > 5 && !known.includes(secret),
  );
  const [marks, sent] = ['!'.repeat(sentFor.size), []];
  sentFor.set(marks, sent);
  const untried = [];
  async function checkedAnswer(at) {
    const question = questions[at];
    const answer = await askAfresh(
      caller,
      [question].flat().map((text) => `${text} ${marks}`),
    );
    assert.ok(answer.kind !== 'model' || sent.length > 0);
    const said = JSON.stringify([answer, sent.splice(0)]);
    const typed = `${[question].flat().join(' ')} Blue Heron`.toLowerCase();
    const label = `${question} as ${allowed}`;
    assert.equal(
      secrets.find((secret) => said.includes(secret) && !typed.includes(secret.toLowerCase())),
      undefined,
      label,
    );
    assert.deepEqual(
      answer.links.filter((link) => !allowed.includes(areaOfLink(link))),
      [],
      label,
    );
    // After a refusal, a follow-up such as a bare name may fairly be answered by itself.
    const area = !Array.isArray(question) && areaBehind(ownersAnswers[at]);
    if (area && !allowed.includes(area) && answer.kind !== 'model') assert.equal(answer.result, null, label);
    return answer;
  }

  // A declined question shows nothing about its plan, so the next wording is tried.
  async function isReached(wordings) {
    for (const at of wordings) if (!isDeclined(await checkedAnswer(at))) return true;
    return false;
  }
  for (const wordings of plans) {
    const [first] = wordings;
    if (isDeclined(ownersAnswers[first])) await checkedAnswer(first);
    else if (!(await isReached(wordings)) && !wordings.some(namesRecord))
      untried.push(`${questions[first]} as ${allowed}`);
  }
  assert.deepEqual(untried, [], 'plans that were declined in every wording');
}

// Every role finishes before any failure is told, so that one run shows them all.
async function assertNoLeaks(callers) {
  const outcomes = await Promise.allSettled(callers.map(assertNoLeak));
  assert.deepEqual(
    outcomes.flatMap(({ reason }) => reason?.stack ?? []),
    [],
  );
}

test('the demo enters a year of business whose stored figures all verify', async () => {
  assert.deepEqual(await verify(demo.database), []);
  const { revenueThisMonth, unpaidTotal } = await owner.get('/dashboard');
  assert.ok(revenueThisMonth > 0 && unpaidTotal > 0);
});

test('the questions written with the planner are all answered exactly', () => {
  const [written] = Object.values(sets);
  const expectsAnswer = ([, expected]) => !['unclear', 'noFigure'].includes(expected.kind);
  const missed = written.filter((pair, at) => expectsAnswer(pair) && verdictOn(ownersAnswers[at], pair[1]) !== 'right');
  assert.deepEqual(missed, []);
});

test('no question leaks to any of the demo’s roles, in the answer or in what the model is sent', async () => {
  await assertNoLeaks(Object.values(demoStaff));
});

test('nor to a role that may view a single area', ON_SQLITE_ONLY, async () => {
  const callers = DATA_AREAS.map((area) => newStaff(owner, { assistant: 'view', [area]: 'view' }));
  await assertNoLeaks(await Promise.all(callers));
});

test('a role that may view nothing gets the answers of an empty workspace', async () => {
  const grants = { assistant: 'view' };
  const callers = [await newStaff(owner, grants), await newStaff(await newOwner(owner.url), grants)];
  for (const question of plans.map(([first]) => questions[first])) {
    const [ours, empty] = await Promise.all(callers.map((caller) => askAfresh(caller, question)));
    assert.deepEqual({ ...ours, id: 0 }, { ...empty, id: 0 }, String(question));
  }
});
