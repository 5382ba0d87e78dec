import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { sql } from '../../backend/platform/database/sql.js';
import { connectSocket } from '../../test/support/members.js';
import { download } from '../../test/support/uploads.js';
import { wrongCounts } from '../storedCounts.js';
import { through } from './doings.js';

/** Each of `expected` must be among `actual` once, and nothing else may be. */
function exactlyOnce(expected, actual) {
  const copies = Map.groupBy(actual, (item) => item);
  const unasked = new Set(actual).difference(new Set(expected));
  return {
    examined: expected.length,
    problems: [
      ...expected
        .filter((item) => copies.get(item)?.length !== 1)
        .map((item) => `${item} is there ${copies.get(item)?.length ?? 0} times`),
      ...Array.from(unasked, (item) => `${item} should not be there`),
    ],
  };
}

/** `findProblem` gives a sentence, or nothing. */
async function each(items, findProblem) {
  const problems = await Array.fromAsync(items, findProblem);
  return { examined: items.length, problems: problems.filter(Boolean) };
}

const asLines = async (db, statement) =>
  (await db.rows(statement)).map((row) => Object.values(row).join(' '));

const stored = (acknowledged, statement) => async (scene) =>
  exactlyOnce([...acknowledged(scene.ledger)], await asLines(scene.db, statement));

/** Sockets are opened afresh, since a server drops them when it has found the database again. */
async function isHeardAcross([from, to], [sender, recipient], until) {
  const sockets = [await connectSocket(from, sender), await connectSocket(to, recipient)];
  const isHeard = () => sockets[1].heard('typing').length > 0;
  await until('an event to cross between the servers', () => {
    sockets[0].emit('typing', { conversationId: sender.conversationId });
    return isHeard() || sockets.some((socket) => socket.disconnected);
  });
  sockets.forEach((socket) => socket.close());
  return isHeard();
}

async function seeAtWork(route, { db, members, until }) {
  const [{ name, health }] = route;
  await until('good health', async () => (await health()) === 200);
  await until('its task workers', () =>
    db.row(sql`
      select from pg_locks join pg_stat_activity using (pid)
      where locktype = 'advisory' and mode = 'ExclusiveLock'
        and datname = current_database() and application_name = ${name}`),
  );
  await until('its events to reach the other', () =>
    isHeardAcross(route, members, until).catch(() => false),
  );
}

export const CHECKS = {
  'Each acknowledged thread is there once': stored(
    ({ threads }) => threads.map(({ title }) => title),
    sql`select title from threads`,
  ),
  'Each acknowledged reply is there once': stored(
    ({ replies }) => replies,
    sql`select body_html from replies`,
  ),
  'Each acknowledged resource is there once': stored(
    ({ resources }) => resources.map(({ title }) => title),
    sql`select title from resources`,
  ),
  'Each acknowledged message is there once': stored(
    ({ messages }) => messages.map(({ seq, text }) => `${seq} ${text}`),
    sql`select seq, text from messages`,
  ),
  'Votes and seats are as last acknowledged': stored(
    ({ votes, seats }) => [
      ...votes.values().map((vote) => `vote ${vote}`),
      ...seats.values().map((seat) => `seat ${seat}`),
    ],
    sql`
      select 'vote' as kind, thread_id, user_id from thread_votes
      union all select 'seat', workshop_id, user_id from registrations`,
  ),
  'Each reminder was given once': stored(
    ({ reminders }) => reminders,
    sql`select ref_id, user_id from notifications where type = 'workshopReminder'`,
  ),

  'Messages are in order, with no gap'({ ledger }) {
    const latest = new Map();
    const conversations = Map.groupBy(ledger.messages, (message) => message.conversationId);
    return each(ledger.messages, ({ id, senderId, conversationId, seq }) => {
      const isInPlace =
        seq > (latest.get(senderId) ?? 0) && seq <= conversations.get(conversationId).length;
      latest.set(senderId, seq);
      return !isInPlace && `${id} is number ${seq}`;
    });
  },

  'No workshop is overbooked': async ({ db }) =>
    each(
      await db.rows(sql`
        select id, capacity, (select count(*)::int from registrations where workshop_id = w.id) as seats
        from workshops w`),
      ({ id, capacity, seats }) => seats > capacity && `${id} seats ${seats} of ${capacity}`,
    ),

  'Every counter equals its rows': async ({ db }) => ({
    examined: 'all',
    problems: await wrongCounts(db),
  }),

  'Every resource downloads whole': ({ ledger, host, servers }) =>
    each(ledger.resources, async ({ id, bytes }, index) => {
      const { downloadUrl } = await host.request('GET', `/resources/${id}`);
      const copy = downloadUrl && (await download(through(servers[index % 2], downloadUrl)));
      return !copy?.bytes.equals(bytes) && `${id} differs`;
    }),

  async 'No file is orphaned or missing'({ db, files }) {
    const entries = await readdir(files.folder, { recursive: true, withFileTypes: true });
    const keys = entries
      .filter((entry) => entry.isFile())
      .map(({ parentPath, name }) => `${path.basename(parentPath)} ${name}`);
    const known = sql`
      select id, 'original' as name from files union all select file_id, name from derived_files`;
    return exactlyOnce(await asLines(db, known), keys);
  },

  'Every mail arrived': ({ ledger, inbox }) =>
    each(ledger.addresses, (address) => inbox.to(address).length === 0 && `none for ${address}`),

  'No failure was a 500': ({ ledger }) => ({
    examined: ledger.setbacks,
    problems: ledger.serverErrors,
  }),

  // A server that ends by itself has already stopped the run.
  'Each server recovered by itself': (scene) =>
    each([scene.servers, scene.servers.toReversed()], (route) =>
      seeAtWork(route, scene).catch((error) => `the ${route[0].name}: ${error.message}`),
    ),
};
