import { z } from 'zod';
import { sql } from '../database/sql.js';
import { Refusal } from '../refusal.js';
import { describeApi } from './openapi.js';

export function operationRoutes(routes, { db }) {
  routes.get(
    '/health',
    {
      summary: 'Whether this server can reach its database',
      access: 'public',
      returns: z.object({ status: z.literal('ok') }),
    },
    () =>
      db.row(sql`select 'ok' as status`).catch(() => Promise.reject(new Refusal('unavailable'))),
  );

  let description;
  routes.get(
    '/openapi.json',
    { summary: 'This description', access: 'public', produces: 'application/json' },
    ({ response }) => {
      description ??= JSON.stringify(describeApi(routes.declared));
      response.type('json').send(description);
    },
  );
}
