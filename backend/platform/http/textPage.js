import { oneOf } from '@chalkbridge/rules/fields';
import { LOCALES } from '@chalkbridge/rules/vocabulary';
import { z } from 'zod';

const escaped = (text) => text.replace(/[&<>]/g, (sign) => `&#${sign.charCodeAt(0)};`);
const element = (name, text) => (text ? `<${name}>${escaped(text)}</${name}>` : '');

/** The contract of a page that anyone may read in a browser, without the app. */
export const TEXT_PAGE = {
  access: 'public',
  query: z.object({ locale: oneOf(LOCALES).optional() }),
  produces: 'text/html',
};

/**
 * `write(locale)` gives `{ title, sections: [{ heading?, text }], button? }`, all in plain text.
 * The button posts to the page's own address.
 */
export function sendTextPage({ query, request, response }, write) {
  const locale = query.locale ?? (request.acceptsLanguages(LOCALES) || LOCALES[0]);
  const { title, sections, button } = write(locale);
  response.vary('Accept-Language').type('html').send(`<!doctype html>
<html lang="${locale}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="light dark">
${element('title', `${title} · Chalkbridge`)}
<style>main { max-width: 40rem; margin: auto; padding: 1rem; font: 1rem/1.6 system-ui, sans-serif } h2 { font-size: 1.1rem } button { min-height: 44px; padding: 0 1rem; font: inherit }</style>
<main>
${element('h1', title)}
${sections.map(({ heading, text }) => element('h2', heading) + element('p', text)).join('\n')}
${button ? `<form method="post">${element('button', button)}</form>` : ''}
</main>
</html>`);
}
