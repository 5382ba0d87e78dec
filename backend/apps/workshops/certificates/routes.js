import { byId } from '@chalkbridge/rules/fields';
import { byCertificateCode, certificateQuery } from '@chalkbridge/rules/workshops';
import { sendAttachment } from '../../../platform/http/attachment.js';
import { sendTextPage, TEXT_PAGE } from '../../../platform/http/textPage.js';
import { writeCheckPage } from './wording.js';

const PDF = 'application/pdf';

export function certificateRoutes(routes, certificates) {
  routes.get(
    '/workshops/:id/certificate.pdf',
    {
      summary: 'My certificate of attendance',
      params: byId,
      query: certificateQuery,
      produces: PDF,
    },
    async ({ member, params, query, response }) =>
      sendAttachment(response, {
        fileName: 'certificate.pdf',
        mimeType: PDF,
        content: await certificates.draw(member, params.id, query.locale),
      }),
  );

  routes.get(
    '/certificates/:code',
    { summary: 'Check a certificate', params: byCertificateCode, ...TEXT_PAGE },
    async (input) => {
      const { params, response } = input;
      const certificate = params.code && (await certificates.check(params.code));
      response.status(certificate ? 200 : 404).set('X-Robots-Tag', 'noindex');
      sendTextPage(input, (locale) => writeCheckPage(certificate, locale));
    },
  );
}
