import { parseArgs } from 'node:util';
import { email as emailAddress } from '@chalkbridge/rules/identity';
import { grantModerator, revokeModerator, RoleError } from './apps/identity/index.js';
import { createDatabase } from './platform/database/database.js';
import { createLog } from './platform/log.js';

const USAGE = `Usage: npm run admin -- grant-moderator EMAIL [--unconfirmed]
       npm run admin -- revoke-moderator EMAIL`;

const COMMANDS = new Map([
  ['grant-moderator', { run: grantModerator, outcome: 'is now a moderator' }],
  ['revoke-moderator', { run: revokeModerator, outcome: 'is now an ordinary member' }],
]);

function stop(message) {
  console.error(message);
  process.exit(1);
}

const { positionals, values } = parseArgs({ strict: false });
const { unconfirmed, ...unknownOptions } = values;
const command = COMMANDS.get(positionals[0]);
const email = emailAddress.safeParse(positionals[1]).data;
const databaseUrl = process.env.DATABASE_URL;

if (!command || positionals.length !== 2 || Object.keys(unknownOptions).length > 0) stop(USAGE);
if (!email) stop(`${positionals[1]} is not an e-mail address.`);
if (!databaseUrl) stop('DATABASE_URL is missing.');

const db = createDatabase({ settings: { databaseUrl }, log: createLog('error') });
try {
  await command.run(db, email, { unconfirmed: unconfirmed === true });
  console.log(`${email} ${command.outcome}.`);
  await db.close();
} catch (error) {
  if (error instanceof RoleError) stop(error.message);
  stop(`The database at DATABASE_URL cannot be used: ${error.message || error.code}`);
}
