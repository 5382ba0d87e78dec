import { glob } from 'node:fs/promises';
import { after } from 'node:test';
import { openFileStore } from '../../backend/platform/storage/fileStore.js';
import { testFileStore } from '../support/fileStoreSuite.js';
import { startTestServer } from '../support/testServer.js';

const server = await startTestServer();
const store = await openFileStore(server.settings);
after(() => server.stop());

testFileStore({
  server,
  store,
  keysUnder: (folder) => Array.fromAsync(glob(`${folder}/*`, { cwd: server.settings.filesDir })),
  openBrokenStore: () => openFileStore({ filesDir: import.meta.filename }),
});
