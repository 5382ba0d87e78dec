import { once } from 'node:events';
import http from 'node:http';
import escapeHtml from 'escape-html';

const LETTERS_KEPT = 100;

const letterHtml = ({ to, subject, text, sentAt }) => `
  <article>
    <h2>${escapeHtml(subject)}</h2>
    <small>To ${escapeHtml(to)} at ${sentAt.toLocaleTimeString()}</small>
    <p>${escapeHtml(text)}</p>
  </article>`;

const pageHtml = (letters) => `<!doctype html>
  <html lang="en">
  <meta name="viewport" content="width=device-width">
  <meta name="color-scheme" content="light dark">
  <title>Chalkbridge mailbox</title>
  <style>
    body { font: 16px/1.5 system-ui; max-width: 40rem; margin: 2rem auto; padding: 0 1rem }
    article { border: 1px solid #8886; border-radius: 12px; padding: 1rem; margin: 1rem 0 }
    h2 { font-size: 1.1rem; margin: 0 }
    article p { white-space: pre-wrap; overflow-wrap: anywhere; margin-bottom: 0 }
  </style>
  <h1>Mailbox</h1>
  <p>What the development server has sent since it started, newest first. Reload for new mail.</p>
  ${letters.map(letterHtml).join('') || '<p>No mail yet. Sign up or reset a password.</p>'}`;

/** A mailer that sends nothing: it prints each letter and shows it on a page of this computer. */
export async function openMailbox(port, print = console.log) {
  let letters = [];
  const page = http.createServer((request, response) =>
    response.setHeader('Content-Type', 'text/html; charset=utf-8').end(pageHtml(letters)),
  );
  await once(page.listen(port, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${page.address().port}`,
    async send(letter) {
      letters = [{ ...letter, sentAt: new Date() }, ...letters].slice(0, LETTERS_KEPT);
      print(`\nMail to ${letter.to}: ${letter.subject}\n${letter.text.replace(/^/gm, '  │ ')}\n`);
    },
    stop() {
      page.close().closeAllConnections();
    },
  };
}
