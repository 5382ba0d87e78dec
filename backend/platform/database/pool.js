import pg from 'pg';

const { DATE, TIMESTAMPTZ } = pg.types.builtins;

// Going through `Date` for every time took more of a list's processor time than any other code here.
function isoTime(text) {
  if (!text.endsWith('+00')) return new Date(text).toISOString();
  const milliseconds = text.slice(20, -3).padEnd(3, '0').slice(0, 3);
  return `${text.slice(0, 10)}T${text.slice(11, 19)}.${milliseconds}Z`;
}

/** Rows hold times and dates as the API writes them. Ids are bigints, which arrive as strings. */
export const apiTypes = new pg.TypeOverrides();
apiTypes.setTypeParser(TIMESTAMPTZ, isoTime);
apiTypes.setTypeParser(DATE, (text) => text);

// A machine that vanishes closes nothing, and PostgreSQL would keep its locks for two hours.
const NOTICE_SILENCE =
  '-c tcp_keepalives_idle=20 -c tcp_keepalives_interval=10 -c tcp_user_timeout=50000';

export function createPool({ settings, log }, { options = '', ...config }) {
  const pool = new pg.Pool({
    connectionString: settings.databaseUrl,
    connectionTimeoutMillis: 10_000,
    // A closed connection takes its prepared statements with it.
    idleTimeoutMillis: 120_000,
    query_timeout: 30_000,
    keepAlive: true,
    keepAliveInitialDelayMillis: 20_000,
    options: `${NOTICE_SILENCE} ${options}`,
    ...config,
  });
  // Without listeners on both, a dropped connection would end the process.
  pool.on('error', () => {});
  pool.on('connect', (client) =>
    client.on('error', (err) => log.warn({ err }, 'database connection lost')),
  );
  return pool;
}
