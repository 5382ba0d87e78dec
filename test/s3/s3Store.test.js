import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { readS3Settings } from '../../backend/platform/settings.js';
import { connectToS3, openS3Store } from '../../backend/platform/storage/s3Store.js';
import { startRelay } from '../support/cuttableLink.js';
import { testFileStore } from '../support/fileStoreSuite.js';
import { startTestServer } from '../support/testServer.js';

// A bucket of its own, so that these tests can never touch members' files.
const Bucket = `chalkbridge-test-${randomUUID()}`;
const env = {
  ...Object.fromEntries(Object.entries(process.env).filter(([name]) => name.startsWith('S3_'))),
  S3_BUCKET: Bucket,
};
const s3 = readS3Settings(env);
const client = connectToS3(s3);
await client.createBucket({ Bucket });
const server = await startTestServer({ env });
const store = await openS3Store(s3);

async function listKeys(Prefix) {
  const { Contents = [] } = await client.listObjectsV2({ Bucket, Prefix });
  const { Uploads = [] } = await client.listMultipartUploads({ Bucket, Prefix });
  return [...Contents, ...Uploads].map(({ Key }) => Key);
}

after(async () => {
  await server.stop();
  for (const key of await listKeys()) await store.removeFolder(key.split('/')[0]);
  await client.deleteBucket({ Bucket });
});

testFileStore({
  server,
  store,
  keysUnder: (folder) => listKeys(`${folder}/`),
  async openBrokenStore() {
    const { hostname, port } = new URL(s3.endpoint);
    const relay = await startRelay({ host: hostname, port: port || 80 });
    return openS3Store({ ...s3, endpoint: relay.url }).finally(relay.stop);
  },
});

test('the parts that a killed server left go with their folder', async () => {
  const file = { Bucket, Key: 'killed/original' };
  const { UploadId } = await client.createMultipartUpload(file);
  await client.uploadPart({ ...file, UploadId, PartNumber: 1, Body: Buffer.from('half') });
  assert.deepEqual(await listKeys('killed/'), [file.Key]);
  await store.removeFolder('killed');
  assert.deepEqual(await listKeys('killed/'), []);
});

test('a mistyped key or bucket is named at the start', async () => {
  for (const mistake of [{ secretAccessKey: 'mistyped' }, { bucket: `${Bucket}-2` }])
    await assert.rejects(openS3Store({ ...s3, ...mistake }), /S3_BUCKET cannot be opened: \w/);
});
