import { addChat, addNetwork } from './contacts.js';
import { addForum } from './forum.js';
import { addJobs, addNews } from './jobsAndNews.js';
import { addLibrary } from './library.js';
import { addModeration } from './moderation.js';
import { addAccountDetails, addPeople } from './people.js';
import { addWorkshops } from './workshops.js';
import { recordCreations } from './writer.js';

const AREAS = [
  addAccountDetails,
  addNetwork,
  addForum,
  addLibrary,
  addWorkshops,
  addJobs,
  addNews,
  addChat,
  addModeration,
];

/**
 * A small community, made through the API, in which `owner` and `school` have used every feature.
 * Each text field holds a word of its own, which `dress` may wrap. Gives:
 * - `people`, as API clients
 * - `things`: ids and other values, by name
 * - `words` and `files`: lists of `{ label, author }` with the `word` or the `fileKey`. A label
 *   starts with the name of its thing, as in `thread.title`.
 */
export async function buildWorld(server, dress = (word) => word) {
  const world = { server, things: {}, words: [], files: [] };
  world.people = await addPeople(world, dress);
  const stops = Object.values(world.people).map(recordCreations);
  for (const addArea of AREAS) Object.assign(world.things, await addArea(world.people, world));
  for (const stop of stops) stop();
  await server.finishPreviews();
  await server.finishTasks();
  return world;
}
