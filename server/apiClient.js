import assert from 'node:assert/strict';
import { request } from 'node:http';

async function encoded(body) {
  if (body === undefined) return {};
  if (!(body instanceof FormData)) return { type: 'application/json', bytes: Buffer.from(JSON.stringify(body)) };
  const form = new Response(body);
  return { type: form.headers.get('content-type'), bytes: Buffer.from(await form.arrayBuffer()) };
}

// Not with fetch, which costs more than the server's work on most calls.
const exchange = (url, options, bytes) =>
  new Promise((resolve, reject) => {
    const read = (response) => {
      const chunks = [];
      response.on('data', (chunk) => chunks.push(chunk)).on('error', reject);
      response.on('end', () => resolve({ response, bytes: Buffer.concat(chunks) }));
    };
    request(url, options, read).on('error', reject).end(bytes);
  });

// Calls the API as one user, for the demo, the tests and the benchmarks.
// get, post, put, patch and remove insist on success; `call` answers { status, headers, body }.
export function callerAt(url, session = {}) {
  async function call(method, path, body, extraHeaders) {
    const sent = await encoded(body);
    const headers = {
      ...(sent.bytes && { 'Content-Type': sent.type, 'Content-Length': sent.bytes.length }),
      ...(session.accessToken && { Authorization: `Bearer ${session.accessToken}` }),
      ...extraHeaders,
    };
    const { response, bytes } = await exchange(`${url}/api${path}`, { method, headers }, sent.bytes);
    return {
      status: response.statusCode,
      get headers() {
        return new Headers(response.headers);
      },
      body: response.headers['content-type']?.includes('json') ? JSON.parse(bytes) : bytes,
    };
  }

  const succeeding = (method) => async (path, body, headers) => {
    const answer = await call(method, path, body, headers);
    if (answer.status >= 300) assert.fail(`${method} ${path} answered ${answer.status} ${JSON.stringify(answer.body)}`);
    return answer.body;
  };

  return {
    url,
    session,
    call,
    get: succeeding('GET'),
    post: succeeding('POST'),
    put: succeeding('PUT'),
    patch: succeeding('PATCH'),
    remove: succeeding('DELETE'),
    // await owner.refused(409, 'POST', path, body) answers the error.
    async refused(status, ...asked) {
      const answer = await call(...asked);
      assert.equal(answer.status, status, `${asked[0]} ${asked[1]} answered ${JSON.stringify(answer.body)}`);
      return answer.body.error;
    },
  };
}

export function fileForm(content, name, type) {
  const form = new FormData();
  form.append('file', new Blob([content], { type }), name);
  return form;
}
