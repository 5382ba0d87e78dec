import assert from 'node:assert/strict';
import { test } from 'node:test';
import withServer from '../../frontend/app.config.js';
import appJson from '../../frontend/app.json' with { type: 'json' };
import { startTestServer } from '../support/testServer.js';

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
