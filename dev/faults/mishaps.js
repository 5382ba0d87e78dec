import assert from 'node:assert/strict';
import { sql } from '../../backend/platform/database/sql.js';
import { hostWorkshop, takeSeat } from './doings.js';

const healthBecomes = (stage, servers, status) =>
  Promise.all(
    servers.map((server) =>
      stage.until(`/health to answer ${status}`, async () => (await server.health()) === status),
    ),
  );

async function newcomersMailIs({ stage, crowd }, state, condition) {
  const { id } = await crowd.addMember();
  const task = sql`select from graphile_worker.jobs where flags ? ${`member:${id}`} and ${condition}`;
  await stage.until(`a mail to be ${state}`, () => stage.db.row(task));
}

async function whileDown({ crowd }, server) {
  await crowd.progress();
  await server.start();
}

/** A lock on the workshop's row holds its reminder still, so that the kill cannot miss it. */
async function killDuringReminder({ stage, crowd }) {
  const { db, servers } = stage;
  const { ledger, host, members } = crowd;
  const { id } = await hostWorkshop(host, members.length);
  await Promise.all(members.map((member) => takeSeat(member, ledger, { id })));
  ledger.reminders.push(...members.map((member) => `${id} ${member.id}`));
  await db.run(sql`update workshops set starts_at = now() + interval '20 hours' where id = ${id}`);
  await db.run(sql`
    update registrations set reminded_until = now() - interval '1 day' where workshop_id = ${id}`);

  const [locked, killed] = [Promise.withResolvers(), Promise.withResolvers()];
  const holding = db.transaction(async (tx) => {
    locked.resolve(
      tx.row(sql`select pg_backend_pid() as pid from workshops where id = ${id} for update`),
    );
    await killed.promise;
  });
  try {
    const { pid } = await locked.promise;
    await db.run(sql`
      select from graphile_worker.add_job('advanceWorkshop', ${{ workshopId: id }},
        job_key => ${`workshop:${id}`})`);
    const { name } = await stage.until('a server to start on the reminder', () =>
      db.row(sql`
        select application_name as name from pg_stat_activity
        where datname = current_database() and ${pid} = any(pg_blocking_pids(pid))`),
    );
    const victim = servers.find((server) => server.name === name);
    await victim.end('SIGKILL');
    return victim;
  } finally {
    killed.resolve();
    await holding;
  }
}

/** Each lasts until it has been felt, not for a time, so a slow machine runs the same test. */
export const MISHAPS = {
  'A server is killed in the middle of a reminder': async (scene) =>
    whileDown(scene, await killDuringReminder(scene)),

  async 'A server is told to stop'(scene) {
    assert.equal(await scene.victim.end('SIGTERM'), 0, 'The server did not stop cleanly.');
    await whileDown(scene, scene.victim);
  },

  async 'Both servers lose the database in the middle of a mail'({ stage, crowd }) {
    const { servers, mailLink } = stage;
    mailLink.stallAnswers();
    await newcomersMailIs({ stage, crowd }, 'on its way', sql`locked_at is not null`);
    servers.forEach((server) => server.databaseLink.cut());
    mailLink.mend();
    await healthBecomes(stage, servers, 503);
    await crowd.suffer();
    servers.forEach((server) => server.databaseLink.mend());
    await healthBecomes(stage, servers, 200);
  },

  async 'One server’s database hangs, and its answers are lost'({ stage, victim }) {
    victim.databaseLink.stallAnswers();
    await healthBecomes(stage, [victim], 503);
    victim.databaseLink.cut();
    victim.databaseLink.mend();
    await healthBecomes(stage, [victim], 200);
  },

  async 'The mail server is down'({ stage, crowd }) {
    stage.mailLink.cut();
    await newcomersMailIs({ stage, crowd }, 'deferred', sql`last_error is not null`);
    stage.mailLink.mend();
  },

  async 'The file store refuses writes'({ stage, crowd }) {
    await stage.files.refuse();
    assert.equal(await crowd.upload(), '503 unavailable');
    await crowd.progress();
    await stage.files.mend();
  },
};
