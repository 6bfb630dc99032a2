import { LIMITS } from '#domain/limits.js';
import { list, listOf, object, text } from '#domain/schemas/fields.js';
import * as assistant from '#server/controllers/assistant/index.js';
import { inPerson, staff } from '#server/pipeline/access.js';
import { get, post, remove } from '#server/pipeline/declare.js';
import { fields, pageOf } from '#server/pipeline/shapes.js';

const FIGURES = { ...fields('integer', 'amount count'), ...fields('number', 'quantity days hours percent average') };
const ROW = { ...fields('string', 'type id label shortLabel detail figure href question'), ...FIGURES, size: 'number' };

const MESSAGE = {
  ...fields('string', 'id question kind text headline figure view seeAll'),
  at: 'instant',
  links: [fields('string', 'type id label')],
  result: { ...FIGURES, rows: [ROW] },
  reading: ['string'],
  suggestions: ['string'],
  choices: [fields('string', 'id label detail')],
  chosenIds: ['string'],
  action: fields('string', 'label href'),
};

const question = object({ question: text(LIMITS.assistantQuestion).required(), chosenIds: list(text(), 4) });
const may = staff('assistant', 'view');

export default [
  // The answer is kept only in the history, which checks the role again each time that it is read.
  post('/assistant', may, assistant.askAssistant, {
    input: question,
    output: MESSAGE,
    transaction: false,
    longRead: true,
    remember: false,
    limits: [{ name: 'questions', points: 600, seconds: 60, perServer: true, by: ({ user }) => user.id }],
  }),
  get('/assistant/messages', inPerson(may), assistant.listMessages, { input: listOf(), output: pageOf(MESSAGE) }),
  remove('/assistant/messages', inPerson(may), assistant.clearMessages, { audit: false }),
  get('/assistant/suggestions', may, assistant.suggestQuestions, { output: { questions: ['string'] } }),
];
