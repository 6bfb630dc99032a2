import assert from 'node:assert/strict';

// Calls the API as one user, for the demo, the tests and the benchmarks.
// get, post, put, patch and remove insist on success; `call` answers { status, body }.
export function callerAt(url, session = {}) {
  async function call(method, path, body, headers) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(`${url}/api${path}`, {
      method,
      body: isJson ? JSON.stringify(body) : body,
      headers: {
        ...(isJson && { 'Content-Type': 'application/json' }),
        ...(session.accessToken && { Authorization: `Bearer ${session.accessToken}` }),
        ...headers,
      },
    });
    const answersJson = response.headers.get('content-type')?.includes('json');
    const answer = answersJson ? await response.json() : Buffer.from(await response.arrayBuffer());
    return { status: response.status, headers: response.headers, body: answer };
  }

  const succeeding = (method) => async (path, body, headers) => {
    const answer = await call(method, path, body, headers);
    assert.ok(answer.status < 300, `${method} ${path} answered ${answer.status} ${JSON.stringify(answer.body)}`);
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
    async refused(status, ...request) {
      const answer = await call(...request);
      assert.equal(answer.status, status, `${request[0]} ${request[1]} answered ${JSON.stringify(answer.body)}`);
      return answer.body.error;
    },
  };
}

export function fileForm(content, name, type) {
  const form = new FormData();
  form.append('file', new Blob([content], { type }), name);
  return form;
}
