import { archiveView, contactView, deletionInput } from '@chalkbridge/rules/privacy';
import { PRIVACY_NOTICE } from '@chalkbridge/rules/privacyNotice';
import { z } from 'zod';
import { sendTextPage, TEXT_PAGE } from '../../platform/http/textPage.js';
import { sendZip } from '../../platform/http/zipFile.js';

export function ownDataRoutes({ routes, log }, { deletion, archives }) {
  routes.delete(
    '/me',
    { summary: 'Delete my account', access: 'account', whileSuspended: true, body: deletionInput },
    ({ member, body, request }) => deletion.deleteAccount(member, body, request.ip),
  );

  routes.get(
    '/me/archive',
    { summary: 'A short-lived link to a zip of my data', returns: archiveView },
    ({ member }) => archives.offer(member),
  );

  routes.get(
    '/archives/:id',
    {
      summary: "Follow a signed link to a zip of a member's data",
      access: 'public',
      params: z.object({ id: z.guid() }),
      query: z.object({ expires: z.string().default(''), proof: z.string().default('') }),
      produces: 'application/zip',
    },
    async ({ params, query, response }) =>
      sendZip(response, await archives.followLink({ ...params, ...query }), log),
  );
}

export function noticeRoutes({ routes, settings: { contactEmail } }) {
  function write(locale) {
    const { title, introduction, sections, contact } = PRIVACY_NOTICE[locale];
    return {
      title,
      sections: [{ text: introduction }, ...sections, contact, { text: contactEmail }],
    };
  }

  routes.get('/privacy', { summary: 'The privacy notice', ...TEXT_PAGE }, (input) =>
    sendTextPage(input, write),
  );

  routes.get(
    '/privacy/contact',
    { summary: "The operator's contact address", access: 'public', returns: contactView },
    () => ({ contactEmail }),
  );
}
