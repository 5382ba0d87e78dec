import { found } from '../../../platform/refusal.js';
import { createPrinter } from './printer.js';
import { findCertificateByCode, findOwnCertificate } from './queries.js';
import { describeCertificate } from './wording.js';

// One member cannot fill the printer's queue.
const DRAWINGS = { code: 'too_many_certificates', times: 30, seconds: 60 };

export function createCertificateService({ db, settings, rateLimits }) {
  const print = createPrinter();

  async function draw(member, workshopId, chosenLocale) {
    const certificate = found(await findOwnCertificate(db, member.id, workshopId));
    await rateLimits.spend(DRAWINGS, member.id);
    const locale = chosenLocale ?? certificate.locale;
    return print({
      locale,
      facts: describeCertificate(certificate, locale),
      checkUrl: `${settings.publicUrl}/certificates/${certificate.code}`,
    });
  }

  return { draw, check: (code) => findCertificateByCode(db, code) };
}
