import { byId, flag } from '@chalkbridge/rules/fields';
import { z } from 'zod';
import { receiveBody, sendFile } from './transfer.js';

const signed = z.object({ proof: z.string().default('') });

export function fileRoutes(routes, files, uploads) {
  routes.put(
    '/files/:id',
    {
      summary: 'Send the bytes of an upload to its uploadUrl',
      access: 'public',
      params: byId,
      query: signed,
      consumes: 'application/octet-stream',
    },
    ({ params, query, request }) =>
      receiveBody(request, (body) => uploads.receiveAt({ ...params, ...query }, body)),
  );

  routes.get(
    '/files/:id/:part',
    {
      summary: 'Follow a signed link to a file, or to a range of it',
      access: 'public',
      params: byId.extend({ part: z.string() }),
      query: signed.extend({
        expires: z.string().default(''),
        evenHidden: flag.default(false),
        grant: z.string().default(''),
      }),
      produces: 'application/octet-stream',
    },
    async ({ params, query, request, response }) =>
      sendFile(request, response, await files.followLink({ ...params, ...query })),
  );
}
