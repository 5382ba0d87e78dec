import { drawCertificate } from './sheet.js';
import { WORDING } from './wording.js';

process.on('message', ({ locale, ...sheet }) =>
  process.send(drawCertificate({ words: WORDING[locale], ...sheet })),
);
