import { appLink } from '../../platform/appLink.js';

const DATE_LOCALES = { en: 'en-GB', vi: 'vi-VN' };

const MOMENT = {
  weekday: 'long',
  day: 'numeric',
  month: 'long',
  year: 'numeric',
  hour: '2-digit',
  minute: '2-digit',
  timeZoneName: 'shortOffset',
};

export function presentLetter(letter, facts, { email, locale, timeZone }, { publicUrl }) {
  const { subject, paragraphs } = letter[locale](facts, {
    localTime: (iso) => new Date(iso).toLocaleString(DATE_LOCALES[locale], { ...MOMENT, timeZone }),
    appLink: (path) => appLink({ publicUrl }, path),
  });
  return {
    to: facts.to ?? email,
    subject,
    text: [...paragraphs, `Chalkbridge\n${publicUrl}`].join('\n\n'),
    headers: { 'Auto-Submitted': 'auto-generated', ...facts.headers },
  };
}
