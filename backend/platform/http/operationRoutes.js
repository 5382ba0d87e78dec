import { z } from 'zod';
import { sql } from '../database/sql.js';
import { Refusal } from '../refusal.js';
import { describeApi } from './openapi.js';

const HEALTH_LIMIT_MS = 2000;

export function operationRoutes(routes, { db }) {
  routes.get(
    '/health',
    {
      summary: 'Whether this server can reach its database',
      access: 'public',
      returns: z.object({ status: z.literal('ok') }),
    },
    () =>
      new Promise((resolve, reject) => {
        const giveUp = () => reject(new Refusal('unavailable'));
        const timer = setTimeout(giveUp, HEALTH_LIMIT_MS);
        db.row(sql`select 'ok' as status`)
          .then(resolve, giveUp)
          .finally(() => clearTimeout(timer));
      }),
  );

  let description;
  routes.get(
    '/openapi.json',
    { summary: 'This description', access: 'public', produces: 'application/json' },
    ({ response }) => {
      description ??= Buffer.from(JSON.stringify(describeApi(routes.declared)));
      response.type('json').send(description);
    },
  );
}
