import { LIMITS } from '#domain/limits.js';
import { list, listOf, object, text } from '#domain/schemas/fields.js';
import { planSchema } from '#server/assistant/query/schema.js';
import * as assistant from '#server/controllers/assistant/index.js';
import { inPerson, staff } from '#server/pipeline/access.js';
import { get, post, remove } from '#server/pipeline/declare.js';
import { fields, pageOf, RAW } from '#server/pipeline/shapes.js';

const FIGURES = { ...fields('integer', 'amount count'), ...fields('number', 'quantity days hours percent average') };
const ROW = { ...fields('string', 'type id label shortLabel detail figure href question'), ...FIGURES, size: 'number' };

const READING = { label: 'string', plan: 'json' };

const MESSAGE = {
  ...fields('string', 'id question kind text headline steps figure view seeAll'),
  at: 'instant',
  links: [fields('string', 'type id label')],
  result: {
    ...FIGURES,
    inCurrencies: [{ currency: 'string', amount: FIGURES.amount }],
    rows: [{ ...ROW, parts: [ROW] }],
  },
  reading: ['string'],
  plan: 'json',
  chips: [{ ...fields('string', 'kind label'), isUnset: 'boolean', without: 'json', options: [READING] }],
  suggestions: [READING],
  examples: ['string'],
  choices: [fields('string', 'id label detail')],
  chosenIds: ['string'],
  action: fields('string', 'label href'),
};

const question = object({ question: text(LIMITS.assistantQuestion), plan: planSchema, chosenIds: list(text(), 4) });
const may = staff('assistant', 'view');
const READS = {
  transaction: false,
  longRead: true,
  remember: false,
  limits: [{ name: 'questions', points: 600, seconds: 60, perServer: true, by: ({ user }) => user.id }],
};

export default [
  // The answer is kept only in the history, which checks the role again each time that it is read.
  post('/assistant', may, assistant.askAssistant, { ...READS, input: question, output: MESSAGE }),
  post('/mcp', may, assistant.serveMcp, { ...READS, rawBody: true, output: RAW }),
  get('/mcp', may, assistant.refuseMcpStream, { output: RAW }),
  get('/assistant/messages', inPerson(may), assistant.listMessages, { input: listOf(), output: pageOf(MESSAGE) }),
  remove('/assistant/messages', inPerson(may), assistant.clearMessages, { audit: false }),
  get('/assistant/suggestions', may, assistant.suggestQuestions, { output: { questions: ['string'] } }),
];
