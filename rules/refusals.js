import chat from './refusals/chat.js';
import common from './refusals/common.js';
import files from './refusals/files.js';
import forum from './refusals/forum.js';
import identity from './refusals/identity.js';
import jobs from './refusals/jobs.js';
import library from './refusals/library.js';
import moderation from './refusals/moderation.js';
import network from './refusals/network.js';
import news from './refusals/news.js';
import workshops from './refusals/workshops.js';

/** Every code that the server answers with, as `code: [status, message]`. The app translates the code. */
export const REFUSALS = {
  ...chat,
  ...common,
  ...files,
  ...forum,
  ...identity,
  ...jobs,
  ...network,
  ...library,
  ...workshops,
  ...news,
  ...moderation,
};
