import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { after } from 'node:test';

export const says = (content, finish = 'stop') => ({
  choices: [{ index: 0, finish_reason: finish, message: { role: 'assistant', content } }],
});

// calls(['query', { subject: 'invoices' }], …). Arguments that are already text are sent as they are.
export function calls(...wanted) {
  const toolCalls = wanted.map(([name, values], at) => ({
    id: `call_${at}`,
    type: 'function',
    function: { name, arguments: typeof values === 'string' ? values : JSON.stringify(values) },
  }));
  const message = { role: 'assistant', content: null, tool_calls: toolCalls };
  return { choices: [{ index: 0, finish_reason: 'tool_calls', message }] };
}

// A stand-in for a chat-completions server. `reply(toolResults, response)` gives the body of each answer, or writes
// the response itself and gives nothing.
export async function startModel() {
  const model = { requests: [], reply: () => says('No reply was set.') };
  const server = createServer(async (request, response) => {
    const body = await json(request);
    model.requests.push({ ...body, path: request.url, authorization: request.headers.authorization });
    const results = body.messages.filter(({ role }) => role === 'tool').map(({ content }) => JSON.parse(content));
    const answer = await model.reply(results, response);
    if (answer) response.writeHead(200, { 'Content-Type': 'application/json' }).end(JSON.stringify(answer));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  after(() => server.close().closeAllConnections());
  return Object.assign(model, { url: `http://127.0.0.1:${server.address().port}/v1` });
}
