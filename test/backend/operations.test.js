import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { readSettings } from '../../backend/platform/settings.js';
import { createServer } from '../../backend/server.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
after(() => server.stop());

test('the API description holds every route, with its limits', async () => {
  const { paths } = await server.guest.get('/openapi.json');
  assert.equal(Object.values(paths).flatMap(Object.keys).length, server.routes.length);
  const { title } =
    paths['/threads'].post.requestBody.content['application/json'].schema.properties;
  assert.deepEqual(title, { type: 'string', minLength: 5, maxLength: 150 });
});

test('health needs no sign-in', async () => {
  assert.deepEqual(await server.guest.get('/health'), { status: 'ok' });
});

test('every missing or weak setting is named at once', () => {
  const start = () =>
    readSettings({ TOKEN_SECRET: 'a'.repeat(40), PUBLIC_URL: 'https://chalkbridge.example' });
  assert.throws(
    start,
    /DATABASE_URL is missing\nTOKEN_SECRET is weak.*\nSMTP_URL is missing\nMAIL_FROM is missing\nTRUST_PROXY is missing/,
  );
});

test('a development server refuses a production database', async (t) => {
  const development = createServer({ settings: server.settings, purpose: 'development' });
  t.after(() => development.stop());
  await assert.rejects(development.start(), /production database/);
});
