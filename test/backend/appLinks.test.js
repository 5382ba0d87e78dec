import assert from 'node:assert/strict';
import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test } from 'node:test';
import withServer from '../../frontend/app.config.js';
import appJson from '../../frontend/app.json' with { type: 'json' };
import { startTestServer } from '../support/testServer.js';

test('a phone build is refused without an https server, which the web does not need', async (t) => {
  const projectRoot = await mkdtemp(path.join(tmpdir(), 'chalkbridge-'));
  t.after(() => rm(projectRoot, { recursive: true }));
  const configure = () => withServer({ config: appJson.expo, projectRoot });
  delete process.env.PUBLIC_URL;
  assert.equal(configure(), appJson.expo);

  await mkdir(path.join(projectRoot, 'android'));
  assert.throws(configure, /PUBLIC_URL=https/);
  process.env.PUBLIC_URL = 'http://chalkbridge.example';
  assert.throws(configure, /PUBLIC_URL=https/);
});

test('a phone build and its server name each other, for links under /app/ only', async (t) => {
  const fingerprint = Array(32).fill('AB').join(':');
  const appId = `ABCDE12345.${appJson.expo.ios.bundleIdentifier}`;
  const env = { IOS_APP_ID: appId, ANDROID_CERT_SHA256: fingerprint.toLowerCase() };
  const server = await startTestServer({ env });
  t.after(() => server.stop());
  process.env.PUBLIC_URL = 'https://chalkbridge.example/';
  const { extra, ios, android } = withServer({ config: appJson.expo });

  assert.equal(extra.serverUrl, 'https://chalkbridge.example');
  assert.deepEqual(ios.associatedDomains, ['applinks:chalkbridge.example']);
  assert.deepEqual(android.intentFilters[0].data, [
    { scheme: 'https', host: 'chalkbridge.example', pathPrefix: '/app/' },
  ]);

  const { applinks } = await server.guest.get('/.well-known/apple-app-site-association');
  assert.deepEqual(applinks.details, [{ appIDs: [appId], components: [{ '/': '/app/*' }] }]);
  const [{ target }] = await server.guest.get('/.well-known/assetlinks.json');
  assert.deepEqual(target, {
    namespace: 'android_app',
    package_name: android.package,
    sha256_cert_fingerprints: [fingerprint],
  });
});
