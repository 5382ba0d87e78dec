import pg from 'pg';

const { DATE, TIMESTAMPTZ } = pg.types.builtins;

/** Rows hold times and dates as the API writes them. Ids are bigints, which arrive as strings. */
export const apiTypes = new pg.TypeOverrides();
apiTypes.setTypeParser(TIMESTAMPTZ, (text) => new Date(text).toISOString());
apiTypes.setTypeParser(DATE, (text) => text);

export function createPool({ settings, log }, options) {
  const pool = new pg.Pool({
    connectionString: settings.databaseUrl,
    connectionTimeoutMillis: 10_000,
    ...options,
  });
  // Without listeners on both, a dropped connection would end the process.
  pool.on('error', () => {});
  pool.on('connect', (client) =>
    client.on('error', (err) => log.warn({ err }, 'database connection lost')),
  );
  return pool;
}
