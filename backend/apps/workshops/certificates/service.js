import { found } from '../../../platform/refusal.js';
import { findCertificateByCode, findOwnCertificate } from './queries.js';
import { describeCertificate, WORDING } from './wording.js';

// Drawing holds the server's one thread for a moment.
const DRAWINGS = { code: 'too_many_certificates', times: 30, seconds: 60 };

export function createCertificateService({ db, settings, rateLimits }) {
  async function draw(member, workshopId, chosenLocale) {
    const certificate = found(await findOwnCertificate(db, member.id, workshopId));
    await rateLimits.spend(DRAWINGS, member.id);
    const locale = chosenLocale ?? certificate.locale;
    // A server that is never asked for a certificate never loads the drawing library.
    const { drawCertificate } = await import('./sheet.js');
    return drawCertificate({
      words: WORDING[locale],
      facts: describeCertificate(certificate, locale),
      checkUrl: `${settings.publicUrl}/certificates/${certificate.code}`,
    });
  }

  return { draw, check: (code) => findCertificateByCode(db, code) };
}
