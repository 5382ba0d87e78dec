import assert from 'node:assert/strict';

/**
 * `get`, `post`, `put`, `patch` and `delete` give the body and fail on a refusal.
 * `send` gives `{ status, body, headers }` whatever the answer; `refusal` gives "403 suspended".
 */
export function createApiClient(baseUrl, accessToken) {
  const client = {
    accessToken,

    async send(method, path, body, headers) {
      const response = await fetch(new URL(path, baseUrl), {
        method,
        body: JSON.stringify(body),
        headers: {
          'content-type': 'application/json',
          ...(client.accessToken && { authorization: `Bearer ${client.accessToken}` }),
          ...headers,
        },
      });
      const isJson = response.headers.get('content-type')?.includes('json');
      return {
        status: response.status,
        headers: response.headers,
        body: await (isJson ? response.json() : response.text()),
      };
    },

    async refusal(...request) {
      const { status, body } = await client.send(...request);
      return `${status} ${body.code}`;
    },
  };

  for (const method of ['GET', 'POST', 'PUT', 'PATCH', 'DELETE']) {
    client[method.toLowerCase()] = async (path, ...rest) => {
      const { status, body } = await client.send(method, path, ...rest);
      assert.ok(status < 300, `${method} ${path} answered ${status} ${JSON.stringify(body)}`);
      return body;
    };
  }
  return client;
}
