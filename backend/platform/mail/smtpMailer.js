import { createTransport } from 'nodemailer';

/** A mailer is `{ send({ to, subject, text, headers? }) }`, and rejects when the mail was not taken. */
export function createSmtpMailer({ smtpUrl, mailFrom }) {
  const transport = createTransport(smtpUrl, { from: mailFrom });
  return { send: (letter) => transport.sendMail(letter) };
}
