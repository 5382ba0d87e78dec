import { createTransport } from 'nodemailer';

// The defaults run to ten minutes, for which a silent mail server would hold a task worker.
const TIMEOUTS_MS = {
  dnsTimeout: 10_000,
  connectionTimeout: 10_000,
  greetingTimeout: 10_000,
  socketTimeout: 30_000,
};

/** A mailer is `{ send({ to, subject, text, headers? }) }`, and rejects when the mail was not taken. */
export function createSmtpMailer({ smtpUrl, mailFrom }) {
  const transport = createTransport({ url: smtpUrl, ...TIMEOUTS_MS }, { from: mailFrom });
  return { send: (letter) => transport.sendMail(letter) };
}
