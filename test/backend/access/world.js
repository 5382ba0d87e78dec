import { after } from 'node:test';
import { takeCheckpoint } from '../../support/checkpoint.js';
import { startTestServer } from '../../support/testServer.js';
import { buildWorld } from '../../support/world/index.js';

export const server = await startTestServer();
after(() => server.stop());

export const { people, things, words, files } = await buildWorld(server);

const checkpoint = await takeCheckpoint(server);
after(checkpoint.discard);

/** Puts the world back as it was built. */
export const { restore } = checkpoint;
